import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { QueryState, SCREEN_CONTENT_STYLE } from '@/components/ui';

interface ListQueryStateProps<Item> {
  query: UseQueryResult<Item[]>;
  emptyState: ReactNode;
  /** A virtualised list, rendered when there is at least one item. */
  children(items: Item[]): ReactNode;
}

/** Gives the loading, error and empty states the scroll view and gutter that the list brings itself. */
export function ListQueryState<Item>({ query, emptyState, children }: ListQueryStateProps<Item>) {
  if (query.isSuccess && query.data.length > 0) {
    return children(query.data);
  }
  return (
    <ScrollView contentContainerStyle={SCREEN_CONTENT_STYLE}>
      <QueryState query={query}>{() => emptyState}</QueryState>
    </ScrollView>
  );
}
