import type { ClockReading, Instant, LocalDate, TimeZone } from '@/domain/time/types';

import { listDoses } from './doses';
import type { MedicationRecord, ScheduledDose } from './types';
import { getLoggedWallClocks, listUnloggedDates } from './unloggedDoses';

export interface HistoryDates {
  /** The days up to today that have a dose, latest first. */
  all: LocalDate[];
  /** Those of them that have a dose without a log. */
  unlogged: LocalDate[];
}

function sortLatestFirst(dates: LocalDate[]): LocalDate[] {
  return [...new Set(dates)].sort().reverse();
}

/** Lists dates only, so that a virtualised list builds the doses of just the days that it shows. */
export function listHistoryDates(
  records: readonly MedicationRecord[],
  today: LocalDate,
  zone: TimeZone,
): HistoryDates {
  const unloggedDates = records.flatMap((record) =>
    listUnloggedDates(record, getLoggedWallClocks(record), { end: today }, zone),
  );
  const loggedDates = records.flatMap(({ logs }) => logs.map((log) => log.scheduledDate));
  return {
    all: sortLatestFirst(loggedDates.concat(unloggedDates)),
    unlogged: sortLatestFirst(unloggedDates),
  };
}

/** True for a dose whose time has come and that has no log. */
export function isDoseAwaitingLog({ log, dueAt }: ScheduledDose, now: Instant): boolean {
  return log === null && dueAt <= now;
}

/** Removes today from `unloggedDates` while all its unlogged doses are still ahead. */
export function filterDatesAwaitingLog(
  records: readonly MedicationRecord[],
  unloggedDates: readonly LocalDate[],
  { now, today, zone }: ClockReading,
): LocalDate[] {
  const doses = listDoses(records, { start: today, end: today }, zone);
  const isTodayAwaitingLog = doses.some((dose) => isDoseAwaitingLog(dose, now));
  return unloggedDates.filter((date) => date < today || isTodayAwaitingLog);
}
