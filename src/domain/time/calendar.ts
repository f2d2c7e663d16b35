import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import type { LocalDate, Weekday } from './types';

dayjs.extend(utc);

export const MILLISECONDS_PER_DAY = 86_400_000;

// Day arithmetic runs inside schedule loops, so it uses `Date` directly instead of dayjs objects.
export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns the number of days from `start` to `end`, negative when `end` is earlier. */
export function getDaysBetween(start: LocalDate, end: LocalDate): number {
  return (Date.parse(end) - Date.parse(start)) / MILLISECONDS_PER_DAY;
}

/** Returns every date from `start` to `end`, both included. */
export function listDates(start: LocalDate, end: LocalDate): LocalDate[] {
  return Array.from({ length: getDaysBetween(start, end) + 1 }, (_, index) =>
    addDays(start, index),
  );
}

export function getWeekday(date: LocalDate): Weekday {
  return new Date(date).getUTCDay();
}

export function getWeekStart(date: LocalDate, firstWeekday: Weekday): LocalDate {
  return addDays(date, -((getWeekday(date) - firstWeekday + 7) % 7));
}

/** Moves `date` by whole months, clamping the day to the length of the target month. */
export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  return dayjs.utc(date).add(monthCount, 'month').format('YYYY-MM-DD');
}

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}
