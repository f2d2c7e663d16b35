import { addDays } from '@/domain/time/calendar';
import type { ClockReading, LocalDate } from '@/domain/time/types';

import { isDosePending, listDoses } from './doses';
import type { MedicationRecord, ScheduledDose, SchedulePeriod } from './types';

/** Every frequency repeats within this many days. */
export const MAX_DOSE_INTERVAL_DAYS = 7;

export type CourseStatus = 'active' | 'finished' | 'stopped';

/** Returns null for a course with no end date. */
export function getCourseEndDate(periods: readonly SchedulePeriod[]): LocalDate | null {
  return periods.at(-1)?.endDate ?? null;
}

export function getCourseStatus(record: MedicationRecord, today: LocalDate): CourseStatus {
  if (!record.active) {
    return 'stopped';
  }
  const hasEnded = (getCourseEndDate(record.periods) ?? today) < today;
  return hasEnded || record.cycleEndedAt !== null ? 'finished' : 'active';
}

/** Yields the doses up to `end` that are still to be taken. Each week is built only when reached. */
export function* iteratePendingDoses(
  record: MedicationRecord,
  end: LocalDate,
  { now, zone, today }: ClockReading,
): Generator<ScheduledDose> {
  const yesterday = addDays(today, -1);
  for (const period of record.periods) {
    const lastDate = period.endDate !== null && period.endDate < end ? period.endDate : end;
    let start = period.startDate > yesterday ? period.startDate : yesterday;
    while (start <= lastDate) {
      const weekEnd = addDays(start, MAX_DOSE_INTERVAL_DAYS - 1);
      const range = { start, end: weekEnd < lastDate ? weekEnd : lastDate };
      yield* listDoses([record], range, zone).filter((dose) => isDosePending(dose, now));
      start = addDays(weekEnd, 1);
    }
  }
}

/** Returns the first `count` doses that are still to be taken, however far ahead they start. */
export function listNextDoses(
  record: MedicationRecord,
  count: number,
  clock: ClockReading,
): ScheduledDose[] {
  const latestStartDate = record.periods.at(-1)?.startDate ?? clock.today;
  const lastStartDate = latestStartDate > clock.today ? latestStartDate : clock.today;
  const end = addDays(lastStartDate, count * MAX_DOSE_INTERVAL_DAYS);
  const doses: ScheduledDose[] = [];
  for (const dose of iteratePendingDoses(record, end, clock)) {
    if (doses.push(dose) === count) {
      break;
    }
  }
  return doses;
}

/** Returns the period in force, else the next one to start, else the last one. */
export function getCurrentPeriod(
  periods: readonly SchedulePeriod[],
  today: LocalDate,
): SchedulePeriod | undefined {
  return periods.find(({ endDate }) => (endDate ?? today) >= today) ?? periods.at(-1);
}
