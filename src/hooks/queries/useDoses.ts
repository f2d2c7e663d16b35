import {
  deleteDoseLog,
  findDose,
  listRecentInjections,
  logDoseSkipped,
  logDoseTaken,
} from '@/db/doseLogRepository';
import { getDoseKey } from '@/domain/medication/doses';
import type { DoseReference } from '@/domain/medication/types';
import type { TimeZone } from '@/domain/time/types';

import { useDatabaseMutation, useDatabaseQuery } from './useDatabase';

export function useDose(reference: DoseReference, zone: TimeZone) {
  return useDatabaseQuery(['dose', getDoseKey(reference), zone], (connection) =>
    findDose(connection, reference, zone),
  );
}

export function useRecentInjections() {
  return useDatabaseQuery(['recentInjections'], listRecentInjections);
}

export function useLogDoseTaken() {
  return useDatabaseMutation(logDoseTaken);
}

export function useLogDoseSkipped() {
  return useDatabaseMutation(logDoseSkipped);
}

export function useDeleteDoseLog() {
  return useDatabaseMutation(deleteDoseLog);
}
