import { createStore } from './createStore';

/** The cycle that Cycle, Meds and Data show. Null means the latest active one. */
export const useSelectedCycleStore = createStore<{ cycleId: string | null }>({ cycleId: null });

export function selectCycle(cycleId: string | null): void {
  useSelectedCycleStore.setState({ cycleId });
}
