import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, ConfirmationSheet } from '@/components/ui';
import type { MedicationRecord } from '@/domain/medication/types';
import {
  useDeleteMedication,
  useStopMedications,
  useUndoStopMedications,
} from '@/hooks/queries/useMedications';
import { showToast } from '@/store/toastStore';

interface MedicationActionsProps {
  record: MedicationRecord;
  isActive: boolean;
  /** Called after the medication was stopped or deleted. */
  onDone(): void;
}

export function MedicationActions({ record, isActive, onDone }: MedicationActionsProps) {
  const { id, name, logs } = record;
  const { t } = useTranslation();
  const stopMedications = useStopMedications();
  const undoStop = useUndoStopMedications();
  const deleteMedication = useDeleteMedication();
  const [openSheet, setOpenSheet] = useState<'stop' | 'delete' | null>(null);

  function finishStop() {
    showToast({
      message: t('medication.stop.done', { name }),
      action: { label: t('common.undo'), onPress: () => undoStop.mutate([id]) },
    });
    onDone();
  }

  return (
    <Column gap="xs">
      {isActive && (
        <Button
          variant="neutral"
          icon="stop-circle-outline"
          label={t('medication.stop.action')}
          onPress={() => setOpenSheet('stop')}
        />
      )}
      <Button
        variant="dangerText"
        icon="trash-can-outline"
        label={t('medication.remove.action')}
        onPress={() => setOpenSheet('delete')}
      />
      <ConfirmationSheet
        isVisible={openSheet === 'stop'}
        icon="stop-circle-outline"
        title={t('medication.stop.title', { name })}
        message={t('medication.stop.message')}
        confirmLabel={t('medication.stop.confirm')}
        onConfirm={() => stopMedications.mutate([id], { onSuccess: finishStop })}
        onClose={() => setOpenSheet(null)}
      />
      <ConfirmationSheet
        isVisible={openSheet === 'delete'}
        isDestructive
        icon="trash-can-outline"
        title={t('medication.remove.title', { name })}
        message={t('medication.remove.message', { count: logs.length })}
        confirmLabel={t('common.delete')}
        onConfirm={() => deleteMedication.mutate(id, { onSuccess: () => onDone() })}
        onClose={() => setOpenSheet(null)}
      />
    </Column>
  );
}
