import { clearSupply, listSuppliedMedications, updateSupply } from '@/db/medicationRepository';

import { useDatabaseMutation, useDatabaseQuery } from './useDatabase';

export function useSuppliedMedications() {
  return useDatabaseQuery(['suppliedMedications'], listSuppliedMedications);
}

export function useUpdateSupply() {
  return useDatabaseMutation(updateSupply);
}

export function useClearSupply() {
  return useDatabaseMutation(clearSupply);
}
