import {
  createHormoneResults,
  findLatestUnits,
  follicleScanTable,
  hormoneResultTable,
  listFollicleScans,
  listHormoneResults,
  saveFollicleScan,
  updateHormoneResult,
} from '@/db/resultRepository';

import { useDatabaseMutation, useDatabaseQuery } from './useDatabase';

export function useHormoneResults(cycleId: string) {
  return useDatabaseQuery(['hormoneResults', cycleId], (connection) =>
    listHormoneResults(connection, cycleId),
  );
}

export function useHormoneResult(resultId: string) {
  return useDatabaseQuery(['hormoneResult', resultId], (connection) =>
    hormoneResultTable.getById(connection, resultId),
  );
}

export function useLatestUnits() {
  return useDatabaseQuery(['latestUnits'], findLatestUnits);
}

export function useCreateHormoneResults() {
  return useDatabaseMutation(createHormoneResults);
}

export function useUpdateHormoneResult() {
  return useDatabaseMutation(updateHormoneResult);
}

export function useDeleteHormoneResult() {
  return useDatabaseMutation(hormoneResultTable.deleteById);
}

export function useFollicleScans(cycleId: string) {
  return useDatabaseQuery(['follicleScans', cycleId], (connection) =>
    listFollicleScans(connection, cycleId),
  );
}

export function useFollicleScan(scanId: string) {
  return useDatabaseQuery(['follicleScan', scanId], (connection) =>
    follicleScanTable.getById(connection, scanId),
  );
}

export function useSaveFollicleScan() {
  return useDatabaseMutation(saveFollicleScan);
}

export function useDeleteFollicleScan() {
  return useDatabaseMutation(follicleScanTable.deleteById);
}
