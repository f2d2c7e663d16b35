import { addDays } from '@/domain/time/calendar';
import type { ClockReading, LocalDate, TimeZone } from '@/domain/time/types';
import { toLocalDateTime } from '@/domain/time/zone';

import { getCutoff, isDosePending, listDoses } from './doses';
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

/** Returns the first `count` doses that are still to be taken, however far ahead they start. */
export function listNextDoses(
  record: MedicationRecord,
  count: number,
  { now, zone, today }: ClockReading,
): ScheduledDose[] {
  const yesterday = addDays(today, -1);
  return record.periods
    .flatMap((period) => {
      const start = period.startDate > yesterday ? period.startDate : yesterday;
      const limit = addDays(start, (count + 1) * MAX_DOSE_INTERVAL_DAYS);
      const end = period.endDate !== null && period.endDate < limit ? period.endDate : limit;
      return listDoses([record], { start, end }, zone);
    })
    .filter((dose) => isDosePending(dose, now))
    .slice(0, count);
}

/** Returns dates that include the first and the last of the record's doses up to `end`. */
function listBoundaryDates(record: MedicationRecord, end: LocalDate, zone: TimeZone): LocalDate[] {
  const cutoff = getCutoff(record, zone);
  const openEnd = cutoff === null ? end : toLocalDateTime(cutoff, zone).date;
  return [
    ...record.periods.flatMap(({ startDate, endDate }) => [startDate, endDate ?? openEnd]),
    ...record.logs.map((log) => log.scheduledDate),
  ];
}

/** Returns every dose up to `end`. The days after an ended course cost nothing. */
export function listDosesUntil(
  records: readonly MedicationRecord[],
  end: LocalDate,
  zone: TimeZone,
): ScheduledDose[] {
  const dates = records.flatMap((record) => listBoundaryDates(record, end, zone)).sort();
  const lastDate = dates.at(-1) ?? end;
  return listDoses(records, { start: dates[0] ?? end, end: lastDate < end ? lastDate : end }, zone);
}

/** Returns the period in force, else the next one to start, else the last one. */
export function getCurrentPeriod(
  periods: readonly SchedulePeriod[],
  today: LocalDate,
): SchedulePeriod | undefined {
  return periods.find(({ endDate }) => (endDate ?? today) >= today) ?? periods.at(-1);
}
