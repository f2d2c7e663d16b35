import { getDaysBetween, getWeekday, listDates } from '@/domain/time/calendar';
import { addMinutes, getMinutesBetween } from '@/domain/time/instant';
import type { Instant, LocalDate, TimeOfDay, TimeZone } from '@/domain/time/types';
import { toInstant } from '@/domain/time/zone';

import type {
  DateRange,
  DoseLog,
  DoseReference,
  DoseStatus,
  MedicationRecord,
  Quantity,
  ScheduledDose,
  SchedulePeriod,
} from './types';

export const MISSED_DOSE_THRESHOLD_MINUTES = 180;

export function getDoseKey({ medicationId, date, time }: DoseReference): string {
  return `${medicationId}/${date}/${time}`;
}

/** Ignores the period's start and end dates. */
export function matchesFrequency(period: SchedulePeriod, date: LocalDate): boolean {
  switch (period.frequency) {
    case 'daily':
      return true;
    case 'every_other_day':
      return getDaysBetween(period.anchorDate, date) % 2 === 0;
    case 'weekdays':
      return period.weekdays.includes(getWeekday(date));
    case 'once':
      return date === period.anchorDate;
  }
}

export function findPeriod(
  periods: readonly SchedulePeriod[],
  date: LocalDate,
): SchedulePeriod | undefined {
  return periods.find(({ startDate, endDate }) => startDate <= date && date <= (endDate ?? date));
}

/**
 * Returns the latest `dueAt` that stays listed after the medication was stopped or its cycle
 * ended: doses that were already missed then remain history, and open ones are cancelled.
 */
export function getCutoff(record: MedicationRecord, zone: TimeZone): Instant | null {
  const { stoppedAt, cycleEndedAt } = record;
  const [endedAt] = [stoppedAt && toInstant(stoppedAt.date, stoppedAt.time, zone), cycleEndedAt]
    .filter((instant) => instant !== null)
    .sort();
  return endedAt ? addMinutes(endedAt, -MISSED_DOSE_THRESHOLD_MINUTES) : null;
}

function listMedicationDoses(
  record: MedicationRecord,
  dates: readonly LocalDate[],
  getDueAt: (date: LocalDate, time: TimeOfDay) => Instant,
  cutoff: Instant | null,
): ScheduledDose[] {
  function createDose(date: LocalDate, time: TimeOfDay, quantity: Quantity, log: DoseLog | null) {
    const { doseAmount, unit } = quantity;
    const dueAt = getDueAt(date, time);
    return {
      medicationId: record.id,
      medication: record,
      date,
      time,
      dueAt,
      doseAmount,
      unit,
      log,
    };
  }

  const logsByDate = new Map<LocalDate, DoseLog[]>();
  const [start = '', end = start] = [dates[0], dates.at(-1)];
  for (const log of record.logs) {
    if (log.scheduledDate >= start && log.scheduledDate <= end) {
      logsByDate.set(log.scheduledDate, [...(logsByDate.get(log.scheduledDate) ?? []), log]);
    }
  }
  return dates.flatMap((date) => {
    const logs = logsByDate.get(date) ?? [];
    const loggedDoses = logs.map((log) => createDose(date, log.scheduledTime, log, log));
    const period = findPeriod(record.periods, date);
    if (!period || !matchesFrequency(period, date)) {
      return loggedDoses;
    }
    const unloggedDoses = period.times
      .filter((time) => !logs.some((log) => log.scheduledTime === time))
      .map((time) => createDose(date, time, period, null))
      .filter((dose) => cutoff === null || dose.dueAt <= cutoff);
    return [...loggedDoses, ...unloggedDoses];
  });
}

/**
 * Returns the doses of `range` by `dueAt`, and in the order of `records` within a minute.
 * A logged dose is always listed, with the log's amount, whatever the schedule has become.
 */
export function listDoses(
  records: readonly MedicationRecord[],
  range: DateRange,
  zone: TimeZone,
): ScheduledDose[] {
  const dates = listDates(range.start, range.end);
  // Medications mostly share their times, and zone conversion is the main cost here.
  const dueAtByWallClock = new Map<string, Instant>();
  function getDueAt(date: LocalDate, time: TimeOfDay): Instant {
    const dueAt = dueAtByWallClock.get(date + time) ?? toInstant(date, time, zone);
    dueAtByWallClock.set(date + time, dueAt);
    return dueAt;
  }
  return records
    .flatMap((record) => listMedicationDoses(record, dates, getDueAt, getCutoff(record, zone)))
    .sort((left, right) => Number(left.dueAt > right.dueAt) - Number(left.dueAt < right.dueAt));
}

export function listDosesOn(
  record: MedicationRecord,
  date: LocalDate,
  zone: TimeZone,
): ScheduledDose[] {
  return listDoses([record], { start: date, end: date }, zone);
}

export function getDoseStatus(dose: ScheduledDose, now: Instant): DoseStatus {
  if (dose.log) {
    return dose.log.status;
  }
  if (dose.date < dose.medication.enteredOn) {
    return 'notRecorded';
  }
  if (now < dose.dueAt) {
    return 'upcoming';
  }
  return getMinutesBetween(dose.dueAt, now) < MISSED_DOSE_THRESHOLD_MINUTES ? 'due' : 'missed';
}

/** True for a dose that is still to be taken. */
export function isDosePending(dose: ScheduledDose, now: Instant): boolean {
  const status = getDoseStatus(dose, now);
  return status === 'upcoming' || status === 'due';
}
