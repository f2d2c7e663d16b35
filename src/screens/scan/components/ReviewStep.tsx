import { useState } from 'react';
import { FormProvider, useFieldArray, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { useResultText } from '@/components/result/useResultText';
import { useSaveNewResults } from '@/components/result/useSaveNewResults';
import { Button, Column, Row, SCREEN_CONTENT_STYLE, StackScreen, Text } from '@/components/ui';
import { createBlankDraft } from '@/domain/result/measurementDraft';
import { KNOWN_MARKERS } from '@/domain/result/units';
import type { ReportRow } from '@/domain/scan/types';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { Photo } from '@/services/imagePicker';
import { showToast } from '@/store/toastStore';
import { SPACING } from '@/theme';

import { useReviewForm, type ReviewValues } from '../reviewForm';
import { useDuplicateCheck } from '../useDuplicateCheck';
import { useRowScrolling } from '../useRowScrolling';
import { DuplicatesBanner, MissingDateBanner } from './ReviewBanners';
import { ReviewRowCard } from './ReviewRowCard';
import { ZoomablePhoto } from './ZoomablePhoto';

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
  const { scrollViewRef, contentRef, registerRow, scrollToRow } = useRowScrolling();
  // Flagged rows come first, so that none can be saved unseen at the end of a long report.
  const listedRows = fields
    .map(({ id, isFlagged }, rowIndex) => ({ id, isFlagged, rowIndex }))
    .sort((first, second) => Number(second.isFlagged) - Number(first.isFlagged));
  const flaggedCount = fields.filter(({ isFlagged }) => isFlagged).length;

  function showFirstError(errors: FieldErrors<ReviewValues>): void {
    const invalidRow = listedRows.find(({ rowIndex }) => errors.rows?.[rowIndex]);
    if (invalidRow) {
      Keyboard.dismiss();
      scrollToRow(invalidRow.id);
    }
  }

  const submit = form.handleSubmit(
    ({ samples }) =>
      requestSave(
        samples.map((sample) => ({ ...sample, cycleId, sampledTime: null, source: 'ocr' })),
      ),
    showFirstError,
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
        <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
          <View ref={contentRef} style={SCREEN_CONTENT_STYLE}>
            <Column>
              <Row gap="sm" style={styles.summary}>
                <Text role="heading" variant="bodyStrong">
                  {t('scan.review.found', { count: reportRows.length })}
                </Text>
                {flaggedCount > 0 && (
                  <Text variant="captionStrong" tone="warning">
                    {t('scan.review.flaggedCount', { count: flaggedCount })}
                  </Text>
                )}
              </Row>
              <Text variant="caption" tone="neutral">
                {t(fields.length > 0 ? 'scan.review.intro' : 'scan.review.noRows')}
              </Text>
            </Column>
            <FormProvider {...form}>
              <MissingDateBanner />
              <DuplicatesBanner isDuplicate={isDuplicate} onRemove={remove} />
              {listedRows.map(({ id, rowIndex }) => (
                <View key={id} ref={(view) => registerRow(id, view)}>
                  <ReviewRowCard
                    rowIndex={rowIndex}
                    isDuplicate={isDuplicate}
                    onRemove={() => removeRow(rowIndex)}
                  />
                </View>
              ))}
            </FormProvider>
            <Button variant="tinted" icon="plus" label={t('scan.review.add')} onPress={addRow} />
          </View>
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
  summary: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 },
  hidden: { display: 'none' },
});
