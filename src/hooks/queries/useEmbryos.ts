import { getCycle, listCycles } from '@/db/cycleRepository';
import {
  embryoTable,
  getEggCounts,
  listCycleEmbryos,
  listFrozenEmbryos,
  saveEggCounts,
  saveEmbryo,
} from '@/db/embryoRepository';

import { useDatabaseMutation, useDatabaseQuery } from './useDatabase';

export function useEmbryoOverview(cycleId: string) {
  return useDatabaseQuery(['embryoOverview', cycleId], async (connection) => ({
    cycle: await getCycle(connection, cycleId),
    cycles: await listCycles(connection),
    counts: await getEggCounts(connection, cycleId),
    cycleEmbryos: await listCycleEmbryos(connection, cycleId),
    frozenEmbryos: await listFrozenEmbryos(connection),
  }));
}

export type EmbryoOverview = NonNullable<ReturnType<typeof useEmbryoOverview>['data']>;

export function useCycleEmbryos(cycleId: string) {
  return useDatabaseQuery(['cycleEmbryos', cycleId], (connection) =>
    listCycleEmbryos(connection, cycleId),
  );
}

export function useSaveEggCounts() {
  return useDatabaseMutation(saveEggCounts);
}

export function useSaveEmbryo() {
  return useDatabaseMutation(saveEmbryo);
}

export function useDeleteEmbryo() {
  return useDatabaseMutation(embryoTable.deleteById);
}
