import { listDates } from '@/domain/time/calendar';
import type { LocalDate, TimeZone } from '@/domain/time/types';
import { toInstant, toLocalDateTime } from '@/domain/time/zone';

import { getCutoff, matchesFrequency } from './doses';
import type { DateRange, MedicationRecord } from './types';

/** The date and time of each log, concatenated. */
type LoggedWallClocks = ReadonlySet<string>;

export function getLoggedWallClocks({ logs }: MedicationRecord): LoggedWallClocks {
  return new Set(logs.map((log) => log.scheduledDate + log.scheduledTime));
}

/**
 * Returns the date of each dose of `range` that has no log. It builds no doses, so a whole course
 * costs a fraction of `listDoses`. A range without `start` begins with the course.
 */
export function listUnloggedDates(
  record: MedicationRecord,
  loggedWallClocks: LoggedWallClocks,
  range: { start?: LocalDate; end: LocalDate },
  zone: TimeZone,
): LocalDate[] {
  const cutoff = getCutoff(record, zone);
  const cutoffDate = cutoff && toLocalDateTime(cutoff, zone).date;
  const lastDate = cutoffDate !== null && cutoffDate < range.end ? cutoffDate : range.end;
  const unloggedDates: LocalDate[] = [];
  for (const period of record.periods) {
    const start = range.start && range.start > period.startDate ? range.start : period.startDate;
    const end = period.endDate !== null && period.endDate < lastDate ? period.endDate : lastDate;
    for (const date of listDates(start, end).filter((day) => matchesFrequency(period, day))) {
      for (const time of period.times) {
        if (
          !loggedWallClocks.has(date + time) &&
          (cutoff === null || toInstant(date, time, zone) <= cutoff)
        ) {
          unloggedDates.push(date);
        }
      }
    }
  }
  return unloggedDates;
}

/** `range` must end before yesterday, so that none of its doses is still due. */
export function countMissedDoses(
  record: MedicationRecord,
  loggedWallClocks: LoggedWallClocks,
  range: DateRange,
  zone: TimeZone,
): number {
  return listUnloggedDates(record, loggedWallClocks, range, zone).filter(
    (date) => date >= record.enteredOn,
  ).length;
}
