import { addDays, listDates } from '@/domain/time/calendar';
import type { LocalDate, TimeZone } from '@/domain/time/types';
import { toInstant } from '@/domain/time/zone';

import { getCutoff, matchesFrequency } from './doses';
import type { MedicationRecord } from './types';

/**
 * Counts the missed doses before `beforeDate`, which must be yesterday or earlier, without building
 * them. `loggedWallClocks` holds the date and time of each log, concatenated.
 */
export function countMissedDoses(
  record: MedicationRecord,
  loggedWallClocks: ReadonlySet<string>,
  beforeDate: LocalDate,
  zone: TimeZone,
): number {
  const cutoff = getCutoff(record, zone);
  const lastDate = addDays(beforeDate, -1);
  let missedCount = 0;
  for (const period of record.periods) {
    const start = period.startDate > record.enteredOn ? period.startDate : record.enteredOn;
    const end = period.endDate !== null && period.endDate < lastDate ? period.endDate : lastDate;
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
