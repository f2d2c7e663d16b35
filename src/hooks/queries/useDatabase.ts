import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Connection } from '@/db/database';
import type { ClockReading } from '@/domain/time/types';
import { useServices } from '@/services/appServices';
import { showToast } from '@/store/toastStore';

import { readClock } from '../useClock';

const DATABASE_KEY = 'database';

/** Reads from SQLite. `key` must hold every value that `read` depends on. */
export function useDatabaseQuery<Data>(
  key: readonly unknown[],
  read: (connection: Connection) => Promise<Data>,
  options: Pick<UseQueryOptions<Data>, 'enabled' | 'placeholderData'> = {},
): UseQueryResult<Data> {
  const { database } = useServices();
  return useQuery({
    queryKey: [DATABASE_KEY, ...key],
    queryFn: () => database.runExclusive(read),
    // The default follows only the fields read so far, and a deferred body reads the status late.
    notifyOnChangeProps: ['data', 'status'],
    ...options,
  });
}

/**
 * Writes in one transaction, then refreshes every mounted database query, so no screen or reminder
 * can be stale. A failure shows a toast and leaves the caller's input as it is.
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
    onSuccess: () => {
      // An unmounted query is dropped, so that a form never opens on the values from before a write.
      queryClient.removeQueries({ queryKey: [DATABASE_KEY], type: 'inactive' });
      return queryClient.invalidateQueries({ queryKey: [DATABASE_KEY] });
    },
    onError: () => showToast({ message: t('common.saveFailed'), isError: true }),
  });
}
