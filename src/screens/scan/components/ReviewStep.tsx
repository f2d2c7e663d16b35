import { useState } from 'react';
import { FormProvider, useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { useResultText } from '@/components/result/useResultText';
import { useSaveNewResults } from '@/components/result/useSaveNewResults';
import { Banner, Button, Column, SCREEN_CONTENT_STYLE, StackScreen, Text } from '@/components/ui';
import { createBlankDraft } from '@/domain/result/measurementDraft';
import { KNOWN_MARKERS } from '@/domain/result/units';
import type { ReviewRow } from '@/domain/scan/review';
import type { ReportRow } from '@/domain/scan/types';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { Photo } from '@/services/imagePicker';
import { showToast } from '@/store/toastStore';
import { SPACING } from '@/theme';

import { useReviewForm, type ReviewValues } from '../reviewForm';
import { useDuplicateCheck } from '../useDuplicateCheck';
import { ReviewRowCard } from './ReviewRowCard';
import { ZoomablePhoto } from './ZoomablePhoto';

interface DuplicatesBannerProps {
  isDuplicate(row: ReviewRow): boolean;
  onRemove(rowIndexes: number[]): void;
}

function DuplicatesBanner({ isDuplicate, onRemove }: DuplicatesBannerProps) {
  const { t } = useTranslation();
  const { control } = useFormContext<ReviewValues>();
  const rows = useWatch({ control, name: 'rows' });
  const rowIndexes = rows.flatMap((row, index) => (isDuplicate(row) ? index : []));
  const count = rowIndexes.length;
  if (count === 0) {
    return null;
  }
  return (
    <Banner
      icon="content-duplicate"
      tone="info"
      title={t('scan.review.duplicates', { count })}
      actions={[
        {
          label: t('scan.review.removeDuplicates', { count }),
          onPress: () => onRemove(rowIndexes),
        },
      ]}
    />
  );
}

interface ReviewStepProps {
  cycleId: string;
  photo: Photo;
  reportRows: readonly ReportRow[];
}

export function ReviewStep({ cycleId, photo, reportRows }: ReviewStepProps) {
  const { t } = useTranslation();
  const { getTestName } = useResultText();
  const [isPhotoExpanded, setIsPhotoExpanded] = useState(false);
  const form = useReviewForm(reportRows);
  const { fields, append, insert, remove } = useFieldArray({ control: form.control, name: 'rows' });
  const isDuplicate = useDuplicateCheck(cycleId);
  const { discardSheet, leaveScreen } = useDiscardGuard(fields.length > 0);
  const { isSaving, requestSave, recheckSheet } = useSaveNewResults(leaveScreen);
  const submit = form.handleSubmit(({ samples }) =>
    requestSave(
      samples.map((sample) => ({ ...sample, cycleId, sampledTime: null, source: 'ocr' })),
    ),
  );

  function addRow(): void {
    const rows = form.getValues('rows');
    const marker = KNOWN_MARKERS.find((item) => rows.every((row) => row.marker !== item));
    const sampledOn = rows[rows.length - 1]?.sampledOn ?? null;
    append(
      { ...createBlankDraft(marker ?? 'other'), sampledOn, isFlagged: false },
      { focusName: `rows.${rows.length}.valueText` },
    );
  }

  function removeRow(rowIndex: number): void {
    const row = form.getValues(`rows.${rowIndex}`);
    remove(rowIndex);
    showToast({
      message: t('scan.review.removed', { name: getTestName(row) }),
      action: {
        label: t('common.undo'),
        onPress: () => insert(rowIndex, row, { shouldFocus: false }),
      },
    });
  }

  return (
    <StackScreen
      title={t('scan.review.title')}
      leadingButton="close"
      isScrollable={false}
      footer={
        !isPhotoExpanded && (
          <Button
            label={t('scan.review.save', { count: fields.length })}
            isBusy={isSaving}
            isDisabled={fields.length === 0}
            onPress={submit}
          />
        )
      }
    >
      {/* The photo stays in view beside every row, and shrinks with the list when the keyboard opens. */}
      <View style={styles.photo}>
        <ZoomablePhoto
          photo={photo}
          isExpanded={isPhotoExpanded}
          onToggleExpanded={() => {
            Keyboard.dismiss();
            setIsPhotoExpanded(!isPhotoExpanded);
          }}
        />
      </View>
      <View style={[styles.rows, isPhotoExpanded && styles.hidden]}>
        <ScrollView
          contentContainerStyle={SCREEN_CONTENT_STYLE}
          keyboardShouldPersistTaps="handled"
        >
          <Column>
            <Text role="heading" variant="bodyStrong">
              {t('scan.review.found', { count: reportRows.length })}
            </Text>
            <Text variant="caption" tone="neutral">
              {t(fields.length > 0 ? 'scan.review.intro' : 'scan.review.noRows')}
            </Text>
          </Column>
          <FormProvider {...form}>
            <DuplicatesBanner isDuplicate={isDuplicate} onRemove={remove} />
            {fields.map(({ id }, index) => (
              <ReviewRowCard
                key={id}
                rowIndex={index}
                isDuplicate={isDuplicate}
                onRemove={() => removeRow(index)}
              />
            ))}
          </FormProvider>
          <Button variant="tinted" icon="plus" label={t('scan.review.add')} onPress={addRow} />
        </ScrollView>
      </View>
      {recheckSheet}
      {discardSheet}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  rows: { flex: 2 },
  hidden: { display: 'none' },
});
