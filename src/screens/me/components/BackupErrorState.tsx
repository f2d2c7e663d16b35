import { useTranslation } from 'react-i18next';

import { EmptyState, Footnote } from '@/components/ui';
import { BackupError, MAX_BACKUP_MEGABYTES } from '@/domain/backup/types';

export function BackupErrorState({ error }: { error: Error }) {
  const { t } = useTranslation();
  const { code, path } =
    error instanceof BackupError ? error : { code: 'unreadable' as const, path: '' };
  return (
    <>
      <EmptyState
        icon="file-alert-outline"
        tone="warning"
        title={t(`me.restore.errors.${code}.title`)}
        message={t(`me.restore.errors.${code}.message`, { path, megabytes: MAX_BACKUP_MEGABYTES })}
      />
      <Footnote icon="shield-check-outline" text={t('me.restore.unchanged')} />
    </>
  );
}
