import { useRef } from 'react';
import { Controller, FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { DeleteRecordButton } from '@/components/DeleteRecordButton';
import { useRecheckedSave } from '@/components/result/useRecheckedSave';
import { useResultText } from '@/components/result/useResultText';
import {
  Button,
  DateTimeField,
  FieldPair,
  FormTextField,
  QueryScreen,
  SCREEN_CONTENT_STYLE,
  StackScreen,
  Text,
} from '@/components/ui';
import { ENDOMETRIUM_RECHECK_LIMIT_MM, SIDES } from '@/domain/result/follicles';
import { MAX_SCAN_NOTE_LENGTH, type FollicleScan } from '@/domain/result/types';
import {
  useDeleteFollicleScan,
  useFollicleScan,
  useSaveFollicleScan,
} from '@/hooks/queries/useResults';
import { useToday } from '@/hooks/useClock';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormatter } from '@/hooks/useFormatter';
import type { ScreenProps } from '@/navigation/types';
import { useDataViewStore } from '@/store/dataViewStore';
import { showToast } from '@/store/toastStore';

import { OvaryFields } from './components/OvaryFields';
import { useFollicleScanForm } from './follicleScanForm';

function FollicleScanForm({ cycleId, scan }: { cycleId: string; scan?: FollicleScan }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { formatMillimetres } = useResultText();
  const today = useToday();
  const scrollView = useRef<ScrollView>(null);
  const form = useFollicleScanForm(scan);
  const { discardSheet, leaveScreen } = useDiscardGuard(form.formState.isDirty);
  const deleteMutation = useDeleteFollicleScan();
  const { isSaving, requestSave, recheckSheet } = useRecheckedSave({
    mutation: useSaveFollicleScan(),
    listRecheckItems: ({ endometriumMm }) =>
      endometriumMm !== null && endometriumMm >= ENDOMETRIUM_RECHECK_LIMIT_MM
        ? [{ name: t('result.follicleForm.lining'), quantity: formatMillimetres(endometriumMm) }]
        : [],
    onSaved: () => leaveWithToast(t('result.follicleForm.saved')),
  });
  const submit = form.handleSubmit((fields) => requestSave({ ...fields, cycleId, id: scan?.id }));

  function leaveWithToast(message: string): void {
    useDataViewStore.setState({ tab: 'follicles' });
    showToast({ message });
    leaveScreen();
  }

  return (
    <StackScreen
      title={t(scan ? 'result.follicleForm.editTitle' : 'result.follicleForm.addTitle')}
      isScrollable={false}
      footer={<Button label={t('common.save')} isBusy={isSaving} onPress={submit} />}
    >
      <ScrollView
        ref={scrollView}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        keyboardShouldPersistTaps="handled"
      >
        <FieldPair>
          <Controller
            control={form.control}
            name="scannedOn"
            render={({ field }) => (
              <DateTimeField
                mode="date"
                label={t('result.follicleForm.date')}
                maxDate={today}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
          <FormTextField
            control={form.control}
            name="liningText"
            label={t('result.follicleForm.lining')}
            suffix={t('result.follicleForm.unit')}
            returnKeyType="done"
            isDecimal
          />
        </FieldPair>
        <Text variant="caption" tone="neutral">
          {t('result.follicleForm.sizeHint')}
        </Text>
        <FormProvider {...form}>
          {SIDES.map((side) => (
            <OvaryFields
              key={side}
              side={side}
              onScrollTo={(y) => scrollView.current?.scrollTo({ y })}
            />
          ))}
        </FormProvider>
        <FormTextField
          control={form.control}
          name="note"
          label={t('result.follicleForm.note')}
          maxLength={MAX_SCAN_NOTE_LENGTH}
          multiline
          isOptional
        />
        {scan && (
          <DeleteRecordButton
            label={t('result.follicleForm.delete')}
            confirmationTitle={t('result.follicleForm.deleteTitle')}
            confirmationMessage={t('result.follicleForm.deleteMessage', {
              date: formatDate(scan.scannedOn),
            })}
            onDelete={() =>
              deleteMutation.mutate(scan.id, {
                onSuccess: () => leaveWithToast(t('result.follicleForm.deleted')),
              })
            }
          />
        )}
      </ScrollView>
      {recheckSheet}
      {discardSheet}
    </StackScreen>
  );
}

function SavedScan({ scanId }: { scanId: string }) {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('result.follicleForm.editTitle')} query={useFollicleScan(scanId)}>
      {(scan) => <FollicleScanForm cycleId={scan.cycleId} scan={scan} />}
    </QueryScreen>
  );
}

export function EditFollicleScanScreen({ route: { params } }: ScreenProps<'EditFollicleScan'>) {
  return params.scanId ? (
    <SavedScan scanId={params.scanId} />
  ) : (
    <FollicleScanForm cycleId={params.cycleId} />
  );
}
