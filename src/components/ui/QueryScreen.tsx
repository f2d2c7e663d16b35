import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { StackScreen } from './Screen';
import { ErrorState, LoadingState } from './States';

interface QueryScreenProps<Data> {
  query: UseQueryResult<Data>;
  title: string;
  /** Renders the whole screen, so that it can have its own footer. */
  children(data: Data): ReactNode;
}

/** Stands in for a screen until `query` has data. A failed refresh keeps the screen and its input. */
export function QueryScreen<Data>({ query, title, children }: QueryScreenProps<Data>) {
  return query.data === undefined ? (
    <StackScreen title={title}>
      {query.isError ? <ErrorState onRetry={query.refetch} /> : <LoadingState />}
    </StackScreen>
  ) : (
    children(query.data)
  );
}
