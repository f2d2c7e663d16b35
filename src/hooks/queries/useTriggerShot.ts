import {
  confirmTriggerShot,
  deleteTriggerShot,
  markMedicationsReviewed,
  saveTriggerShot,
  undoTriggerShot,
} from '@/db/triggerShotRepository';

import { useDatabaseMutation } from './useDatabase';

export function useSaveTriggerShot() {
  return useDatabaseMutation(saveTriggerShot);
}

export function useConfirmTriggerShot() {
  return useDatabaseMutation(confirmTriggerShot);
}

export function useUndoTriggerShot() {
  return useDatabaseMutation(undoTriggerShot);
}

export function useMarkMedicationsReviewed() {
  return useDatabaseMutation(markMedicationsReviewed);
}

export function useDeleteTriggerShot() {
  return useDatabaseMutation(deleteTriggerShot);
}
