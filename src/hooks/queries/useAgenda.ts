import { keepPreviousData } from '@tanstack/react-query';

import { countOlderMissedDoses, readDaySource } from '@/db/todayRepository';
import type { LocalDate } from '@/domain/time/types';

import { useClock, useToday } from '../useClock';
import { useDatabaseQuery } from './useDatabase';

/** While another day loads, the data is still the previous day's, as its `date` says. */
export function useDaySource(date: LocalDate) {
  const today = useToday();
  return useDatabaseQuery(
    ['daySource', date, today],
    (connection) => readDaySource(connection, date, today),
    { placeholderData: keepPreviousData },
  );
}

export function useOlderMissedDoses() {
  const clock = useClock();
  // The key omits `now`: every dose from before yesterday evening is past the missed threshold.
  return useDatabaseQuery(['olderMissedDoses', clock.today, clock.zone], (connection) =>
    countOlderMissedDoses(connection, clock),
  );
}
