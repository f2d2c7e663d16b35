import { addDays, listDates } from '@/domain/time/calendar';
import type { ClockReading, LocalDate } from '@/domain/time/types';

import { MAX_DOSE_INTERVAL_DAYS } from './course';
import { isDosePending, listDosesOn, matchesFrequency } from './doses';
import { getRevisionKind, reviseSchedule } from './revision';
import type { MedicationRecord, Prescription } from './types';

/** A log can be dated after `today` when the phone has since travelled west. */
export function getEarliestEffectiveDate(record: MedicationRecord, today: LocalDate): LocalDate {
  return record.logs.reduce(
    (latest, { scheduledDate }) => (scheduledDate > latest ? scheduledDate : latest),
    today,
  );
}

/** Returns what a change that starts today does to today's number of doses. */
export function getEffectOnToday(
  record: MedicationRecord,
  prescription: Prescription,
  clock: ClockReading,
): 'addsDose' | 'dropsDose' | null {
  const { today, zone, now } = clock;
  const currentDoses = listDosesOn(record, today, zone);
  const revisedDoses = listDosesOn(reviseSchedule(record, prescription, today, clock), today, zone);
  const currentPendingCount = currentDoses.filter((dose) => isDosePending(dose, now)).length;
  const revisedPendingCount = revisedDoses.filter((dose) => isDosePending(dose, now)).length;
  // A missed dose may have been taken without a log, so asking for it again adds a dose too.
  if (revisedDoses.length > currentDoses.length || revisedPendingCount > currentPendingCount) {
    return 'addsDose';
  }
  return revisedPendingCount < currentPendingCount ? 'dropsDose' : null;
}

/** Returns the first date that fits the old alternation and has a dose still to be taken. */
function getDefaultRestartDate(
  record: MedicationRecord,
  prescription: Prescription,
  clock: ClockReading,
): LocalDate {
  const start = getEarliestEffectiveDate(record, clock.today);
  const latestPeriod = record.periods.at(-1);
  const restartDate = listDates(start, addDays(start, MAX_DOSE_INTERVAL_DAYS)).find(
    (date) =>
      (latestPeriod?.frequency !== 'every_other_day' || matchesFrequency(latestPeriod, date)) &&
      listDosesOn(reviseSchedule(record, prescription, date, clock), date, clock.zone).some(
        (dose) => isDosePending(dose, clock.now),
      ),
  );
  return restartDate ?? start;
}

/** Today, unless that adds a dose, drops a pending one, or today's doses are all logged. */
export function getDefaultEffectiveDate(
  record: MedicationRecord,
  prescription: Prescription,
  clock: ClockReading,
): LocalDate {
  const { today, zone } = clock;
  const latestStartDate = record.periods.at(-1)?.startDate ?? today;
  if (getRevisionKind(record, prescription, today) === 'restart') {
    const restartDate = getDefaultRestartDate(record, prescription, clock);
    const firstStartDate = record.periods[0]?.startDate ?? today;
    return firstStartDate > restartDate ? firstStartDate : restartDate;
  }
  const earliestDate = getEarliestEffectiveDate(record, today);
  // The form shows the latest period, so an edit of one that has not begun starts with it.
  if (latestStartDate > earliestDate) {
    return latestStartDate;
  }
  const doses = listDosesOn(record, earliestDate, zone);
  const isDayLogged = doses.length > 0 && doses.every((dose) => dose.log);
  const isPostponed =
    earliestDate > today || isDayLogged || getEffectOnToday(record, prescription, clock) !== null;
  return isPostponed ? addDays(earliestDate, 1) : today;
}
