import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { deleteAllRecords, eraseFreePages } from '@/db/backupRepository';
import { useAccountServices } from '@/services/account';
import { useServices } from '@/services/appServices';
import { showToast } from '@/store/toastStore';

import { useRestartApp } from '../useRestartApp';
import { useDatabaseMutation } from './useDatabase';

/** Erases everything that the app holds on the phone, then restarts it. Safe to repeat. */
export function useDeleteAllData() {
  const { t } = useTranslation();
  const { crashReporter, database, fileSharing, notificationScheduler, settingsStorage } =
    useServices();
  const { session } = useAccountServices();
  const restartApp = useRestartApp();
  const deleteRecords = useDatabaseMutation(deleteAllRecords);

  return useMutation({
    mutationFn: async () => {
      // First, so that a failure leaves the records with their reminders and their lock.
      await deleteRecords.mutateAsync();
      crashReporter.setEnabled(false);
      const results = await Promise.allSettled([
        database.runExclusive(eraseFreePages),
        notificationScheduler.clearAll(),
        fileSharing.deleteTemporaryFiles(),
        // Signing out writes to the settings, so they are cleared after it.
        session.signOut().finally(() => settingsStorage.clear()),
      ]);
      const failure = results.find((result) => result.status === 'rejected');
      if (failure) {
        throw failure.reason;
      }
    },
    onSuccess: () => {
      restartApp();
      showToast({ message: t('me.deleteAll.succeeded') });
    },
    onError: () => showToast({ message: t('me.deleteAll.failed'), isError: true }),
  });
}
