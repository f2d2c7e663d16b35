import { keepPreviousData } from '@tanstack/react-query';

import { readDaySource } from '@/db/todayRepository';
import type { LocalDate } from '@/domain/time/types';

import { useClock } from '../useClock';
import { useDatabaseQuery } from './useDatabase';

/** While another day loads, the data is still the previous day's, as its `date` says. */
export function useDaySource(date: LocalDate) {
  const clock = useClock();
  // The key omits `now`: every dose from before yesterday evening is past the missed threshold.
  return useDatabaseQuery(
    ['daySource', date, clock.today, clock.zone],
    (connection) => readDaySource(connection, date, clock),
    { placeholderData: keepPreviousData },
  );
}
