import { create, type StoreApi, type UseBoundStore } from 'zustand';

const resetFunctions: (() => void)[] = [];

/** Creates a zustand store that `resetStores` clears. */
export function createStore<State>(initialState: State): UseBoundStore<StoreApi<State>> {
  const store = create<State>(() => initialState);
  resetFunctions.push(() => store.setState(initialState, true));
  return store;
}

export function resetStores(): void {
  resetFunctions.forEach((resetStore) => resetStore());
}
