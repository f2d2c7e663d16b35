import { keepPreviousData } from '@tanstack/react-query';

import { readCycleReport } from '@/db/insightRepository';

import { useDatabaseQuery } from './useDatabase';

export function useCycleReport(cycleId: string) {
  return useDatabaseQuery(['cycleReport', cycleId], (connection) =>
    readCycleReport(connection, cycleId),
  );
}

export function useCycleReportPair(firstId: string, secondId: string) {
  return useDatabaseQuery(
    ['cycleReportPair', firstId, secondId],
    async (connection) => [
      await readCycleReport(connection, firstId),
      await readCycleReport(connection, secondId),
    ],
    { placeholderData: keepPreviousData },
  );
}
