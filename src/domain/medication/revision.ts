import { addDays, getDaysBetween } from '@/domain/time/calendar';
import type { ClockReading, LocalDate, TimeOfDay, TimeZone } from '@/domain/time/types';
import { toLocalDateTime } from '@/domain/time/zone';

import { getCourseStatus } from './course';
import { findPeriod, getCutoff, listDosesOn } from './doses';
import type { MedicationRecord, Prescription, SchedulePeriod } from './types';

/**
 * - `replace`: the start date of a medication without logs moved, and its changes move with it.
 * - `change`: amount, times or frequency differ from an effective date on.
 * - `restart`: a stopped or finished medication resumes on an effective date.
 * - `planned`: a change that has not begun stays as it is, or starts earlier.
 * - `endDate`: at most the end date differs.
 */
export type RevisionKind = 'replace' | 'change' | 'restart' | 'planned' | 'endDate';

export function createPeriod(prescription: Prescription): SchedulePeriod {
  const { doseAmount, unit, frequency, startDate, endDate } = prescription;
  return {
    doseAmount,
    unit,
    frequency,
    weekdays: frequency === 'weekdays' ? [...prescription.weekdays].sort() : [],
    times: [...prescription.times].sort(),
    startDate,
    endDate: frequency === 'once' ? startDate : endDate,
    anchorDate: startDate,
  };
}

function getRegimenKey(prescription: Prescription): string {
  const { doseAmount, unit, frequency, weekdays, times } = createPeriod(prescription);
  return JSON.stringify([doseAmount, unit, frequency, weekdays, times]);
}

export function getRevisionKind(
  record: MedicationRecord,
  prescription: Prescription,
  today: LocalDate,
): RevisionKind {
  const latestPeriod = record.periods.at(-1);
  if (getCourseStatus(record, today) !== 'active') {
    return 'restart';
  }
  const hasStartMoved = prescription.startDate !== record.periods[0]?.startDate;
  if (!latestPeriod || (hasStartMoved && record.logs.length === 0)) {
    return 'replace';
  }
  if (getRegimenKey(latestPeriod) !== getRegimenKey(prescription)) {
    return 'change';
  }
  return record.periods.length > 1 && latestPeriod.startDate > today ? 'planned' : 'endDate';
}

function truncatePeriods(periods: readonly SchedulePeriod[], end: LocalDate): SchedulePeriod[] {
  return periods
    .filter((period) => period.startDate <= end)
    .map((period) => ((period.endDate ?? end) < end ? period : { ...period, endDate: end }));
}

/** Returns periods that give the record's current doses without the help of `stoppedAt`. */
export function applyCutoff(record: MedicationRecord, zone: TimeZone): SchedulePeriod[] {
  const cutoff = getCutoff(record, zone);
  if (cutoff === null) {
    return record.periods;
  }
  const { date } = toLocalDateTime(cutoff, zone);
  const earlierPeriods = truncatePeriods(record.periods, addDays(date, -1));
  const period = findPeriod(record.periods, date);
  const listedTimes = listDosesOn(record, date, zone).map((dose) => dose.time);
  const times = period?.times.filter((time) => listedTimes.includes(time)) ?? [];
  if (!period || times.length === 0) {
    return earlierPeriods;
  }
  return times.length === period.times.length
    ? truncatePeriods(record.periods, date)
    : [...earlierPeriods, { ...period, times, startDate: date, endDate: date }];
}

function getMinuteDistance(left: TimeOfDay, right: TimeOfDay): number {
  const toMinutes = (time: TimeOfDay) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
  return Math.abs(toMinutes(left) - toMinutes(right));
}

/**
 * Returns the times for the day on which a change starts. A dose that is already logged at a time
 * that was moved takes the position of the nearest added time, so it is not asked for again.
 */
function getTransitionTimes(record: MedicationRecord, period: SchedulePeriod, zone: TimeZone) {
  const doses = listDosesOn(record, period.startDate, zone);
  const addedTimes = period.times.filter((time) => !doses.some((dose) => dose.time === time));
  const keptTimes = period.times.filter((time) => !addedTimes.includes(time));
  for (const { time, log } of doses) {
    if (log && !period.times.includes(time) && addedTimes.length > 0) {
      addedTimes.sort((a, b) => getMinuteDistance(a, time) - getMinuteDistance(b, time)).shift();
      keptTimes.push(time);
    }
  }
  return [...keptTimes, ...addedTimes].sort();
}

function appendPeriod(record: MedicationRecord, period: SchedulePeriod, zone: TimeZone) {
  const { startDate, endDate } = period;
  const earlierPeriods = truncatePeriods(applyCutoff(record, zone), addDays(startDate, -1));
  if (endDate !== null && endDate < startDate) {
    return truncatePeriods(earlierPeriods, endDate);
  }
  const times = getTransitionTimes(record, period, zone);
  if (times.join() === period.times.join()) {
    return [...earlierPeriods, period];
  }
  const transitionPeriod = { ...period, times, endDate: startDate };
  return endDate === startDate
    ? [...earlierPeriods, transitionPeriod]
    : [...earlierPeriods, transitionPeriod, { ...period, startDate: addDays(startDate, 1) }];
}

function moveEndDate(periods: readonly SchedulePeriod[], endDate: LocalDate | null) {
  const openPeriods = periods.map((period, index) =>
    index === periods.length - 1 && period.frequency !== 'once'
      ? { ...period, endDate: null }
      : period,
  );
  return endDate === null ? openPeriods : truncatePeriods(openPeriods, endDate);
}

/** Shifts every period to the prescription's start date. The prescription replaces the last one. */
function moveStartDate(periods: readonly SchedulePeriod[], prescription: Prescription) {
  const dayCount = getDaysBetween(
    periods[0]?.startDate ?? prescription.startDate,
    prescription.startDate,
  );
  const shiftedPeriods = periods.map((period) => ({
    ...period,
    startDate: addDays(period.startDate, dayCount),
    endDate: period.endDate && addDays(period.endDate, dayCount),
    anchorDate: addDays(period.anchorDate, dayCount),
  }));
  const lastPeriod = shiftedPeriods.pop();
  const newPeriod = createPeriod({
    ...prescription,
    startDate: lastPeriod?.startDate ?? prescription.startDate,
  });
  if (
    lastPeriod?.frequency === 'every_other_day' &&
    newPeriod.frequency === 'every_other_day' &&
    shiftedPeriods.length > 0
  ) {
    newPeriod.anchorDate = lastPeriod.anchorDate;
  }
  return moveEndDate([...shiftedPeriods, newPeriod], prescription.endDate);
}

/** Returns `record` after an edit. A change or restart alters no day before `effectiveDate`. */
export function reviseSchedule(
  record: MedicationRecord,
  prescription: Prescription,
  effectiveDate: LocalDate,
  { today, zone }: ClockReading,
): MedicationRecord {
  const kind = getRevisionKind(record, prescription, today);
  if (kind === 'replace') {
    return { ...record, periods: moveStartDate(record.periods, prescription) };
  }
  if (kind === 'endDate') {
    const isOnce = prescription.frequency === 'once';
    return isOnce
      ? record
      : { ...record, periods: moveEndDate(record.periods, prescription.endDate) };
  }
  const period = createPeriod({ ...prescription, startDate: effectiveDate });
  const previousPeriod = record.periods
    .filter(({ startDate }) => startDate <= effectiveDate)
    .at(-1);
  const keepsAlternation =
    kind !== 'restart' &&
    period.frequency === 'every_other_day' &&
    previousPeriod?.frequency === 'every_other_day';
  const anchorDate = keepsAlternation ? previousPeriod.anchorDate : effectiveDate;
  const periods = appendPeriod(record, { ...period, anchorDate }, zone);
  return { ...record, periods, active: true, stoppedAt: null };
}
