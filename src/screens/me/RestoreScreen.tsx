import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, ConfirmationSheet, EmptyState, StackScreen } from '@/components/ui';
import type { Backup } from '@/domain/backup/types';
import { usePickBackup, useRestoreBackup } from '@/hooks/queries/useBackup';
import { useProfile } from '@/hooks/queries/useProfile';

import { BackupErrorState } from './components/BackupErrorState';
import { BackupSummary } from './components/BackupSummary';

function BackupReview({ backup, onChooseFile }: { backup: Backup; onChooseFile(): void }) {
  const { t } = useTranslation();
  const restoreBackup = useRestoreBackup();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  // Only a profile that is known to be absent, as during onboarding, skips the question.
  const hasExistingData = useProfile().data !== null;
  const startRestore = () => restoreBackup.mutate(backup);

  return (
    <StackScreen
      title={t('me.restore.title')}
      footer={
        <>
          <Button
            label={t('me.restore.restore')}
            isBusy={restoreBackup.isPending}
            onPress={hasExistingData ? () => setIsSheetVisible(true) : startRestore}
          />
          <Button
            variant="text"
            label={t('me.restore.chooseAnotherFile')}
            isDisabled={restoreBackup.isPending}
            onPress={onChooseFile}
          />
        </>
      }
    >
      <BackupSummary backup={backup} />
      <Banner
        icon="bell-outline"
        tone="info"
        title={t('me.restore.remindersTitle')}
        message={t('me.restore.remindersMessage')}
      />
      <ConfirmationSheet
        isVisible={isSheetVisible}
        icon="swap-horizontal"
        isDestructive
        title={t('me.restore.confirmTitle')}
        message={t('me.restore.confirmMessage')}
        confirmLabel={t('me.restore.confirm')}
        onConfirm={startRestore}
        onClose={() => setIsSheetVisible(false)}
      />
    </StackScreen>
  );
}

export function RestoreScreen() {
  const { t } = useTranslation();
  const { data: backup, error, isPending, mutate: pickBackup } = usePickBackup();
  if (backup) {
    return <BackupReview backup={backup} onChooseFile={pickBackup} />;
  }
  return (
    <StackScreen
      title={t('me.restore.title')}
      footer={
        <Button
          label={t(error ? 'me.restore.chooseAnotherFile' : 'me.restore.chooseFile')}
          isBusy={isPending}
          onPress={pickBackup}
        />
      }
    >
      {error ? (
        <BackupErrorState error={error} />
      ) : (
        <EmptyState
          icon="tray-arrow-down"
          title={t('me.restore.introTitle')}
          message={t('me.restore.introMessage')}
        />
      )}
    </StackScreen>
  );
}
