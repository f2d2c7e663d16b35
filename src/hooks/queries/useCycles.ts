import { keepPreviousData } from '@tanstack/react-query';

import {
  completeStage,
  countCycles,
  createCycle,
  deleteCycle,
  endCycle,
  findCycleOrDefault,
  getCycle,
  listCycles,
  recordOutcome,
  reopenCycle,
  setStageDate,
  undoStageCompletion,
} from '@/db/cycleRepository';
import { useSelectedCycleStore } from '@/store/selectedCycleStore';

import { useDatabaseMutation, useDatabaseQuery } from './useDatabase';

/** Every cycle without its stages: active ones first, then the latest start first. */
export function useCycles() {
  return useDatabaseQuery(['cycles'], listCycles);
}

export function useCycleCount() {
  return useDatabaseQuery(['cycleCount'], countCycles, { isAppWide: true });
}

export function useCycle(cycleId: string) {
  return useDatabaseQuery(['cycle', cycleId], (connection) => getCycle(connection, cycleId));
}

/** The cycle chosen in the switcher, by default the first of `useCycles`. Null with no cycle. */
export function useSelectedCycle() {
  const cycleId = useSelectedCycleStore((state) => state.cycleId);
  return useDatabaseQuery(
    ['selectedCycle', cycleId],
    (connection) => findCycleOrDefault(connection, cycleId),
    { placeholderData: keepPreviousData, isAppWide: true },
  );
}

export function useCreateCycle() {
  return useDatabaseMutation(createCycle);
}

export function useSetStageDate() {
  return useDatabaseMutation(setStageDate);
}

export function useCompleteStage() {
  return useDatabaseMutation(completeStage);
}

export function useUndoStageCompletion() {
  return useDatabaseMutation(undoStageCompletion);
}

export function useRecordOutcome() {
  return useDatabaseMutation(recordOutcome);
}

export function useEndCycle() {
  return useDatabaseMutation(endCycle);
}

export function useReopenCycle() {
  return useDatabaseMutation(reopenCycle);
}

export function useDeleteCycle() {
  return useDatabaseMutation(deleteCycle);
}
