import { useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { MarkerPicker } from '@/components/result/MarkerPicker';
import { MeasurementFields } from '@/components/result/MeasurementFields';
import { useResultText } from '@/components/result/useResultText';
import { Badge, Card, Column, FieldError, IconButton, Row, Text, Touchable } from '@/components/ui';
import { useFieldStyles } from '@/components/ui/Field';
import type { ReviewRow } from '@/domain/scan/review';
import type { LocalDate } from '@/domain/time/types';
import { useToday } from '@/hooks/useClock';
import { useVisitText } from '@/screens/data/useVisitText';
import { useServices } from '@/services/appServices';
import { createStyles, SPACING } from '@/theme';

import type { ReviewValues } from '../reviewForm';

interface DateButtonProps {
  title: string;
  date: LocalDate | null;
  isInvalid: boolean;
  onChange(date: LocalDate): void;
}

function DateButton({ title, date, isInvalid, onChange }: DateButtonProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { formatVisitDate } = useVisitText();
  const today = useToday();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={date ? `${title}, ${formatVisitDate(date)}` : title}
        style={[fieldStyles.box, styles.dateButton, isInvalid && fieldStyles.invalidBox]}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(true);
        }}
      >
        <Text tone={date ? undefined : 'neutral'}>
          {date ? formatVisitDate(date) : t('scan.review.date')}
        </Text>
      </Touchable>
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={title}
          value={date && date <= today ? date : today}
          maxDate={today}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={(pickedDate) => {
            setIsPickerOpen(false);
            onChange(pickedDate);
          }}
        />
      )}
    </>
  );
}

interface ReviewRowCardProps {
  rowIndex: number;
  isDuplicate(row: ReviewRow): boolean;
  onRemove(): void;
}

export function ReviewRowCard({ rowIndex, isDuplicate, onRemove }: ReviewRowCardProps) {
  const { t } = useTranslation();
  const { getTestName } = useResultText();
  const styles = useStyles();
  const { control, getValues, setValue, formState } = useFormContext<ReviewValues>();
  const row = useWatch({ control, name: `rows.${rowIndex}` });
  const date = useController({ control, name: `rows.${rowIndex}.sampledOn` });
  const dateError = date.fieldState.error?.message;
  const name = getTestName(row);
  const isSaved = isDuplicate(row);

  /** A report usually has one sample date, so the pick also fills every row that has none. */
  function changeDate(pickedDate: LocalDate): void {
    getValues('rows').forEach(({ sampledOn }, index) => {
      if (index === rowIndex || sampledOn === null) {
        setValue(`rows.${index}.sampledOn`, pickedDate, { shouldValidate: formState.isSubmitted });
      }
    });
  }

  return (
    <Card gap="xs" style={[styles.card, isSaved && styles.saved, row.isFlagged && styles.flagged]}>
      <Row gap="xs" style={styles.header}>
        <Row gap="xs" isFlexible style={styles.heading}>
          <MarkerPicker rowIndex={rowIndex} />
          {row.isFlagged && (
            <Column>
              <Badge tone="warning" label={t('scan.review.flagged')} />
            </Column>
          )}
          {isSaved && (
            <Column>
              <Badge tone="info" label={t('scan.review.duplicate')} />
            </Column>
          )}
        </Row>
        <IconButton
          icon="trash-can-outline"
          label={t('scan.review.remove', { name })}
          onPress={onRemove}
        />
      </Row>
      <MeasurementFields rowIndex={rowIndex} inputRef={date.field.ref}>
        <DateButton
          title={t('scan.review.dateOf', { name })}
          date={date.field.value}
          isInvalid={dateError !== undefined}
          onChange={changeDate}
        />
      </MeasurementFields>
      {dateError !== undefined && <FieldError message={dateError} />}
    </Card>
  );
}

const useStyles = createStyles(({ tones }) => ({
  card: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  flagged: { borderColor: tones.warning.foreground },
  saved: { borderColor: tones.info.foreground },
  header: { alignItems: 'flex-start', marginLeft: SPACING.xs, marginRight: -SPACING.sm },
  heading: { flexWrap: 'wrap' },
  dateButton: { flexGrow: 1, minWidth: 80, paddingHorizontal: SPACING.md },
}));
