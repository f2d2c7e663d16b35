import { addDays, addMonths, getWeekStart, listDates } from '@/domain/time/calendar';
import type { LocalDate, Weekday } from '@/domain/time/types';

export function getMonthEnd(monthStart: LocalDate): LocalDate {
  return addDays(addMonths(monthStart, 1), -1);
}

/** Returns the full weeks that cover the month, so the first and last may reach outside it. */
export function listMonthWeeks(monthStart: LocalDate, firstWeekday: Weekday): LocalDate[][] {
  return listDates(getWeekStart(monthStart, firstWeekday), getMonthEnd(monthStart))
    .filter((_, index) => index % 7 === 0)
    .map((weekStart) => listDates(weekStart, addDays(weekStart, 6)));
}
