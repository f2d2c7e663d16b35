import type { UseQueryResult } from '@tanstack/react-query';
import { useDeferredValue, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { LoadingState, QueryState, SCREEN_CONTENT_STYLE } from '@/components/ui';

interface ListQueryStateProps<Item> {
  query: UseQueryResult<Item[]>;
  emptyState: ReactNode;
  /** A virtualised list, rendered when there is at least one item. */
  children(items: Item[]): ReactNode;
}

/** Gives the loading, error and empty states the scroll view and gutter that the list brings itself. */
export function ListQueryState<Item>({ query, emptyState, children }: ListQueryStateProps<Item>) {
  const hasItems = query.isSuccess && query.data.length > 0;
  // Deferred, so that the list and its chart mount in slices.
  const canMountList = useDeferredValue(hasItems, false);
  if (hasItems && canMountList) {
    return children(query.data);
  }
  return (
    <ScrollView contentContainerStyle={SCREEN_CONTENT_STYLE}>
      {hasItems ? <LoadingState /> : <QueryState query={query}>{() => emptyState}</QueryState>}
    </ScrollView>
  );
}
