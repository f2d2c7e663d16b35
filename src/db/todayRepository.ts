import { addDays } from '@/domain/time/calendar';
import type { ClockReading, LocalDate } from '@/domain/time/types';
import { countUnlistedMissedDoses, type DaySource } from '@/domain/today/agenda';

import { listActiveCycles } from './cycleRepository';
import type { Connection } from './database';
import { countMissedDosesByCycle } from './doseLogRepository';
import { listActiveCycleMedications } from './medicationRepository';
import { listActiveTasks, listOverdueTasks } from './taskRepository';

/** Reaches both ends of the week that holds a date, whichever weekday starts it. */
const WEEK_RADIUS_DAYS = 6;
/** Earlier missed doses are left to the dose history. */
const MISSED_DOSE_SUMMARY_DAYS = 14;

export async function readDaySource(
  connection: Connection,
  date: LocalDate,
  today: LocalDate,
): Promise<DaySource> {
  const logRange = { start: addDays(date, -1), end: date };
  const weekStart = addDays(date, -WEEK_RADIUS_DAYS);
  return {
    date,
    cycles: await listActiveCycles(connection),
    medications: await listActiveCycleMedications(connection, logRange),
    weekTasks: await listActiveTasks(connection, weekStart, addDays(date, WEEK_RADIUS_DAYS)),
    overdueTasks: date === today ? await listOverdueTasks(connection, today) : [],
  };
}

/** Returns each active cycle's number of missed doses that are too old for today's list. */
export async function countOlderMissedDoses(
  connection: Connection,
  clock: ClockReading,
): Promise<{ cycleId: string; count: number }[]> {
  const yesterday = addDays(clock.today, -1);
  const records = await listActiveCycleMedications(connection, {
    start: yesterday,
    end: yesterday,
  });
  const range = {
    start: addDays(clock.today, -MISSED_DOSE_SUMMARY_DAYS),
    end: addDays(yesterday, -1),
  };
  const countByCycleId = await countMissedDosesByCycle(connection, records, range, clock.zone);
  return Object.entries(countByCycleId)
    .map(([cycleId, earlierCount]) => {
      const cycleRecords = records.filter((record) => record.cycleId === cycleId);
      return { cycleId, count: earlierCount + countUnlistedMissedDoses(cycleRecords, clock) };
    })
    .filter(({ count }) => count > 0);
}
