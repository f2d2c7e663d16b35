import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { readAllRecords, replaceAllRecords, validateRecords } from '@/db/backupRepository';
import { BACKUP_TABLES } from '@/db/backupTables';
import { parseBackup } from '@/domain/backup/parseBackup';
import { serializeBackup } from '@/domain/backup/serializeBackup';
import { BackupError, MAX_BACKUP_MEGABYTES, type Backup } from '@/domain/backup/types';
import { localDateSchema, type LocalDate } from '@/domain/time/types';
import { useServices } from '@/services/appServices';
import { createThreadYielder } from '@/services/threadYielder';
import { useSetting, writeSetting, type Setting } from '@/store/settingsStore';
import { showToast } from '@/store/toastStore';

import { readClock } from '../useClock';
import { useRestartApp } from '../useRestartApp';

const BYTES_PER_MEGABYTE = 1_000_000;

const LAST_EXPORT_DATE_SETTING: Setting<LocalDate | null> = {
  key: 'lastExportDate',
  schema: localDateSchema.nullable(),
  defaultValue: null,
};

export function useLastExportDate(): LocalDate | null {
  const [lastExportDate] = useSetting(LAST_EXPORT_DATE_SETTING);
  return lastExportDate;
}

/** Writes every record to a JSON file and opens the share sheet. */
export function useExportBackup() {
  const { t } = useTranslation();
  const { clock, database, fileSharing, settingsStorage } = useServices();
  return useMutation({
    mutationFn: async () => {
      const { now, today } = readClock(clock);
      const tables = await database.runExclusive(readAllRecords);
      const isShared = await fileSharing.shareTextFile({
        fileName: `tendril-export-${today}.json`,
        mimeType: 'application/json',
        chunks: serializeBackup({ exportedAt: now, tables }),
      });
      if (isShared) {
        await writeSetting(settingsStorage, LAST_EXPORT_DATE_SETTING, today);
      }
    },
    onError: () => showToast({ message: t('me.export.failed'), isError: true }),
  });
}

/** Lets the user pick an export, and validates it. Resolves to null when the user cancels. */
export function usePickBackup() {
  const { database, fileSharing } = useServices();
  return useMutation({
    mutationFn: async (): Promise<Backup | null> => {
      const file = await fileSharing.pickTextFile(MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE);
      if (file.status === 'cancelled') {
        return null;
      }
      if (file.status !== 'picked') {
        throw new BackupError(file.status);
      }
      const backup = await parseBackup(file.text, BACKUP_TABLES, createThreadYielder());
      await database.runExclusive((connection) => validateRecords(connection, backup.tables));
      return backup;
    },
    // Releases the records as soon as the screen closes.
    gcTime: 0,
  });
}

/** Replaces every record in one transaction. The restart then rebuilds screens and reminders. */
export function useRestoreBackup() {
  const { t } = useTranslation();
  const { database } = useServices();
  const restartApp = useRestartApp();
  return useMutation({
    mutationFn: ({ tables }: Backup) =>
      database.runTransaction((connection) => replaceAllRecords(connection, tables)),
    onSuccess: () => {
      restartApp();
      showToast({ message: t('me.restore.succeeded') });
    },
    onError: () => showToast({ message: t('me.restore.failed'), isError: true }),
    gcTime: 0,
  });
}
