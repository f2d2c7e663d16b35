import { isTaskOverdue } from '@/domain/cycle/progress';
import type { MedicationRecord } from '@/domain/medication/types';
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
/** The banner's text names this span. Earlier missed doses are left to the dose history. */
const MISSED_DOSE_SUMMARY_DAYS = 14;

/** Returns each cycle's number of missed doses that are too old for today's list. */
async function countOlderMissedDoses(
  connection: Connection,
  records: MedicationRecord[],
  clock: ClockReading,
): Promise<DaySource['olderMissedDoses']> {
  const range = {
    start: addDays(clock.today, -MISSED_DOSE_SUMMARY_DAYS),
    end: addDays(clock.today, -2),
  };
  const countByCycleId = await countMissedDosesByCycle(connection, records, range, clock.zone);
  return Object.entries(countByCycleId)
    .map(([cycleId, earlierCount]) => {
      const cycleRecords = records.filter((record) => record.cycleId === cycleId);
      return { cycleId, count: earlierCount + countUnlistedMissedDoses(cycleRecords, clock) };
    })
    .filter(({ count }) => count > 0);
}

export async function readDaySource(
  connection: Connection,
  date: LocalDate,
  clock: ClockReading,
): Promise<DaySource> {
  const isToday = date === clock.today;
  const logRange = { start: addDays(date, -1), end: date };
  const weekStart = addDays(date, -WEEK_RADIUS_DAYS);
  const medications = await listActiveCycleMedications(connection, logRange);
  const cycles = await listActiveCycles(connection);
  const earlierTasks = isToday ? await listOverdueTasks(connection, date) : [];
  return {
    date,
    medications,
    cycles,
    weekTasks: await listActiveTasks(connection, weekStart, addDays(date, WEEK_RADIUS_DAYS)),
    overdueTasks: earlierTasks.filter((task) =>
      cycles.some((cycle) => cycle.id === task.cycleId && isTaskOverdue(task, cycle, date)),
    ),
    olderMissedDoses: isToday ? await countOlderMissedDoses(connection, medications, clock) : [],
  };
}
