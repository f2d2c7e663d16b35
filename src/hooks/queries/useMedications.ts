import {
  createMedication,
  deleteMedication,
  findMedication,
  listCycleMedications,
  stopMedications,
  undoStopMedications,
  updateMedication,
} from '@/db/medicationRepository';
import { markMedicationsReviewed } from '@/db/triggerShotRepository';

import { useDatabaseMutation, useDatabaseQuery } from './useDatabase';

export function useCycleMedications(cycleId: string) {
  return useDatabaseQuery(['medications', cycleId], (connection) =>
    listCycleMedications(connection, cycleId),
  );
}

/** The data is null without `id`, and after the medication was deleted. */
export function useMedication(id: string | undefined) {
  return useDatabaseQuery(['medication', id], async (connection) =>
    id === undefined ? null : findMedication(connection, id),
  );
}

export function useCreateMedication() {
  return useDatabaseMutation(createMedication);
}

export function useUpdateMedication() {
  return useDatabaseMutation(updateMedication);
}

export function useStopMedications() {
  return useDatabaseMutation(stopMedications);
}

export function useUndoStopMedications() {
  return useDatabaseMutation(undoStopMedications);
}

export function useDeleteMedication() {
  return useDatabaseMutation(deleteMedication);
}

/** Stops the chosen medications and records the answer in one transaction. */
export function useStopMedicationsAfterTrigger() {
  return useDatabaseMutation(
    async (connection, input: { triggerShotId: string; medicationIds: string[] }, clock) => {
      await stopMedications(connection, input.medicationIds, clock);
      await markMedicationsReviewed(connection, input.triggerShotId);
    },
  );
}
