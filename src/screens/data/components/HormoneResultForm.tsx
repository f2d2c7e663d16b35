import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DeleteRecordButton } from '@/components/DeleteRecordButton';
import { MarkerPicker } from '@/components/result/MarkerPicker';
import { MeasurementFields } from '@/components/result/MeasurementFields';
import { useHormoneRecheckItems, useRecheckedSave } from '@/components/result/useRecheckedSave';
import { useResultText } from '@/components/result/useResultText';
import { Button, Card, StackScreen } from '@/components/ui';
import { createDraft } from '@/domain/result/measurementDraft';
import type { HormoneResult } from '@/domain/result/types';
import { useDeleteHormoneResult, useUpdateHormoneResult } from '@/hooks/queries/useResults';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormatter } from '@/hooks/useFormatter';
import { revealResults } from '@/store/dataViewStore';
import { showToast } from '@/store/toastStore';
import { SPACING } from '@/theme';

import { useBloodDrawForm } from '../bloodDrawForm';
import { SampleTimeFields } from './SampleTimeFields';

/** Edits or deletes one saved result. */
export function HormoneResultForm({ result }: { result: HormoneResult }) {
  const { t } = useTranslation();
  const { formatDate, formatNumberInput } = useFormatter();
  const { getTestName, formatQuantity } = useResultText();
  const listRecheckItems = useHormoneRecheckItems();
  const form = useBloodDrawForm({
    sampledOn: result.sampledOn,
    sampledTime: result.sampledTime,
    rows: [createDraft(result, formatNumberInput)],
  });
  const { discardSheet, leaveScreen } = useDiscardGuard(form.formState.isDirty);
  const deleteMutation = useDeleteHormoneResult();
  const { isSaving, requestSave, recheckSheet } = useRecheckedSave({
    mutation: useUpdateHormoneResult(),
    listRecheckItems: (editedResult) => listRecheckItems([editedResult]),
    onSaved(editedResult) {
      revealResults([editedResult]);
      leaveWithToast(t('result.draw.saved', { count: 1 }));
    },
  });
  const submit = form.handleSubmit(({ samples: [sample] }) =>
    requestSave({ ...result, ...sample }),
  );

  function leaveWithToast(message: string): void {
    showToast({ message });
    leaveScreen();
  }

  return (
    <StackScreen
      title={t('result.draw.editTitle')}
      footer={<Button label={t('common.save')} isBusy={isSaving} onPress={submit} />}
    >
      <FormProvider {...form}>
        <SampleTimeFields />
        <Card gap="xs" style={styles.card}>
          <MarkerPicker rowIndex={0} />
          <MeasurementFields rowIndex={0} />
        </Card>
      </FormProvider>
      <DeleteRecordButton
        label={t('result.draw.delete')}
        confirmationTitle={t('result.draw.deleteTitle')}
        confirmationMessage={t('result.draw.deleteMessage', {
          name: getTestName(result),
          quantity: formatQuantity(result),
          date: formatDate(result.sampledOn),
        })}
        onDelete={() =>
          deleteMutation.mutate(result.id, {
            onSuccess: () => leaveWithToast(t('result.draw.deleted')),
          })
        }
      />
      {recheckSheet}
      {discardSheet}
    </StackScreen>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: SPACING.xs } });
