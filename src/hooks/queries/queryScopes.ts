import { notifyManager, useQueryClient, type Query, type QueryClient } from '@tanstack/react-query';
import { createContext, useCallback, useContext, useSyncExternalStore } from 'react';

import { createStore } from '@/store/createStore';

const DATABASE_KEY = 'database';

/** Holds the queries of stack screens and app-wide effects, which follow every write. */
export const APP_SCOPE = 'app';

/**
 * `APP_SCOPE`, or the name of the surrounding tab. Scopes share no cache entry, so the stale data
 * of a hidden tab cannot reach another screen.
 */
export const QueryScopeContext = createContext(APP_SCOPE);

/** A tab stays selected under a stack screen, whose back gesture uncovers it. */
const useSelectedTabStore = createStore<{ tabName: string | null }>({ tabName: null });

export function getScopeKey(scope: string): string[] {
  return [DATABASE_KEY, scope];
}

function isInHiddenTab({ queryKey: [, scope] }: Query): boolean {
  return scope !== APP_SCOPE && scope !== useSelectedTabStore.getState().tabName;
}

/** Reads the visible queries again, and only marks those of hidden tabs as stale. */
export function refreshAfterWrite(queryClient: QueryClient): Promise<void> {
  const queryKey = [DATABASE_KEY];
  // An unmounted query is dropped, so that a form never opens on the values from before a write.
  queryClient.removeQueries({ queryKey, type: 'inactive' });
  void queryClient.invalidateQueries({ queryKey, predicate: isInHiddenTab, refetchType: 'none' });
  return queryClient.refetchQueries({ queryKey, predicate: (query) => !isInHiddenTab(query) });
}

/** Reads the tab's stale queries again, unless they are already being read. */
export function refreshTab(queryClient: QueryClient, tabName: string): void {
  void queryClient.refetchQueries(
    { queryKey: getScopeKey(tabName), predicate: ({ state }) => state.isInvalidated },
    { cancelRefetch: false },
  );
}

export function selectTab(queryClient: QueryClient, tabName: string): void {
  useSelectedTabStore.setState({ tabName });
  refreshTab(queryClient, tabName);
}

/** True while a query of the surrounding scope holds data from before a write. */
export function useHasStaleData(): boolean {
  const queryCache = useQueryClient().getQueryCache();
  const queryKey = getScopeKey(useContext(QueryScopeContext));
  // Batched like the queries' own notifications, so that the result changes with their data.
  const subscribe = useCallback(
    (onChange: () => void) => queryCache.subscribe(notifyManager.batchCalls(onChange)),
    [queryCache],
  );
  return useSyncExternalStore(subscribe, () =>
    queryCache
      .findAll({ queryKey, type: 'active' })
      .some(({ state }) => state.isInvalidated && state.status === 'success'),
  );
}
