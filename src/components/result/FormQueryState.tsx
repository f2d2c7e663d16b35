import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { QueryState, StackScreen } from '@/components/ui';

interface FormQueryStateProps<Data> {
  query: UseQueryResult<Data>;
  /** The whole screen. */
  children(data: Data): ReactNode;
}

/** Once loaded, the form stays mounted even if a later read fails, as it does after a delete. */
export function FormQueryState<Data>({ query, children }: FormQueryStateProps<Data>) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <StackScreen>
      <QueryState query={query}>{children}</QueryState>
    </StackScreen>
  );
}
