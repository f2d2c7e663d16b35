import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';

import type { Connection } from '@/db/database';
import type { ClockReading } from '@/domain/time/types';
import { useServices } from '@/services/appServices';
import { showToast } from '@/store/toastStore';

import { readClock } from '../useClock';
import { APP_SCOPE, getScopeKey, QueryScopeContext, refreshAfterWrite } from './queryScopes';

interface DatabaseQueryOptions<Data> extends Pick<UseQueryOptions<Data>, 'placeholderData'> {
  /** Keeps one cache entry for all callers, which follows every write even from a hidden tab. */
  isAppWide?: boolean;
}

/** Reads from SQLite. `key` must hold every value that `read` depends on. */
export function useDatabaseQuery<Data>(
  key: readonly unknown[],
  read: (connection: Connection) => Promise<Data>,
  { isAppWide, placeholderData }: DatabaseQueryOptions<Data> = {},
): UseQueryResult<Data> {
  const { database } = useServices();
  const scope = useContext(QueryScopeContext);
  return useQuery({
    queryKey: [...getScopeKey(isAppWide ? APP_SCOPE : scope), ...key],
    queryFn: () => database.runExclusive(read),
    // The default follows only the fields read so far, and a deferred body reads the status late.
    notifyOnChangeProps: ['data', 'status'],
    placeholderData,
  });
}

/**
 * Writes in one transaction, then refreshes the reminders and every screen but the hidden tabs.
 * A failure shows a toast and leaves the caller's input as it is.
 */
export function useDatabaseMutation<Input = void, Result = void>(
  write: (connection: Connection, input: Input, clock: ClockReading) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const { t } = useTranslation();
  const { database, clock } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) =>
      database.runTransaction((connection) => write(connection, input, readClock(clock))),
    onSuccess: () => refreshAfterWrite(queryClient),
    onError: () => showToast({ message: t('common.saveFailed'), isError: true }),
  });
}
