import { listDates } from '@/domain/time/calendar';
import type { TimeZone } from '@/domain/time/types';
import { toInstant } from '@/domain/time/zone';

import { getCutoff, matchesFrequency } from './doses';
import type { DateRange, MedicationRecord } from './types';

/**
 * Counts the missed doses of `range`, which must end before yesterday, without building them.
 * `loggedWallClocks` holds the date and time of each log, concatenated.
 */
export function countMissedDoses(
  record: MedicationRecord,
  loggedWallClocks: ReadonlySet<string>,
  range: DateRange,
  zone: TimeZone,
): number {
  const cutoff = getCutoff(record, zone);
  const firstDate = range.start > record.enteredOn ? range.start : record.enteredOn;
  let missedCount = 0;
  for (const period of record.periods) {
    const start = period.startDate > firstDate ? period.startDate : firstDate;
    const end = period.endDate !== null && period.endDate < range.end ? period.endDate : range.end;
    for (const date of listDates(start, end).filter((day) => matchesFrequency(period, day))) {
      missedCount += period.times.filter(
        (time) =>
          !loggedWallClocks.has(date + time) &&
          (cutoff === null || toInstant(date, time, zone) <= cutoff),
      ).length;
    }
  }
  return missedCount;
}
