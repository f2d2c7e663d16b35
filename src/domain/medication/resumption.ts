import { addDays } from '@/domain/time/calendar';
import { addMinutes } from '@/domain/time/instant';
import type { ClockReading } from '@/domain/time/types';
import { toLocalDateTime } from '@/domain/time/zone';

import { MISSED_DOSE_THRESHOLD_MINUTES } from './doses';
import { applyCutoff } from './revision';
import type { MedicationRecord, SchedulePeriod } from './types';

/**
 * Returns the periods for reopening the record's ended cycle, without the days on which it was
 * ended. Null leaves them as they are: a cycle that is reopened by the next day was probably ended
 * by mistake, and the user must see the doses that had no reminder.
 */
export function planResumedPeriods(
  record: MedicationRecord,
  { now, zone }: ClockReading,
): SchedulePeriod[] | null {
  // Not today's date, since a dose of last night can still be open after midnight.
  const resumeDate = toLocalDateTime(addMinutes(now, -MISSED_DOSE_THRESHOLD_MINUTES), zone).date;
  const endedOn = record.cycleEndedAt && toLocalDateTime(record.cycleEndedAt, zone).date;
  if (!record.active || endedOn === null || resumeDate <= addDays(endedOn, 1)) {
    return null;
  }
  const resumedPeriods = record.periods
    .filter(({ endDate }) => endDate === null || endDate >= resumeDate)
    .map((period) =>
      period.startDate < resumeDate ? { ...period, startDate: resumeDate } : period,
    );
  const periods = [...applyCutoff(record, zone), ...resumedPeriods];
  // A course that lay wholly in the gap is kept, since a medication needs a period.
  return periods.length > 0 ? periods : null;
}
