import { useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { MarkerPicker } from '@/components/result/MarkerPicker';
import { MeasurementFields } from '@/components/result/MeasurementFields';
import { useResultText } from '@/components/result/useResultText';
import { Badge, Card, FieldError, IconButton, Row, Text, Touchable } from '@/components/ui';
import { useFieldStyles } from '@/components/ui/Field';
import type { ReviewRow } from '@/domain/scan/review';
import type { LocalDate } from '@/domain/time/types';
import { useVisitText } from '@/screens/data/useVisitText';
import { createStyles, SPACING } from '@/theme';

import type { ReviewValues } from '../reviewForm';
import { useSampleDates } from '../useSampleDates';
import { SampleDatePicker } from './SampleDatePicker';

interface DateButtonProps {
  title: string;
  date: LocalDate | null;
  isInvalid: boolean;
  onChange(date: LocalDate): void;
}

function DateButton({ title, date, isInvalid, onChange }: DateButtonProps) {
  const { t } = useTranslation();
  const { formatVisitDate } = useVisitText();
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
        <SampleDatePicker
          title={title}
          date={date}
          onPick={onChange}
          onClose={() => setIsPickerOpen(false)}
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
  const { control } = useFormContext<ReviewValues>();
  const { changeRowDate } = useSampleDates();
  const row = useWatch({ control, name: `rows.${rowIndex}` });
  const date = useController({ control, name: `rows.${rowIndex}.sampledOn` });
  const dateError = date.fieldState.error?.message;
  const name = getTestName(row);
  const isSaved = isDuplicate(row);

  return (
    <Card gap="xs" style={[styles.card, isSaved && styles.saved, row.isFlagged && styles.flagged]}>
      <Row gap="xs" style={styles.header}>
        <Row gap="xs" isFlexible style={styles.heading}>
          <MarkerPicker rowIndex={rowIndex} />
          {(row.isFlagged || isSaved) && (
            <Row gap="xs" style={styles.badges}>
              {row.isFlagged && <Badge tone="warning" label={t('scan.review.flagged')} />}
              {isSaved && <Badge tone="info" label={t('scan.review.duplicate')} />}
            </Row>
          )}
        </Row>
        <IconButton
          icon="trash-can-outline"
          label={t('scan.review.remove', { name })}
          onPress={onRemove}
        />
      </Row>
      <MeasurementFields rowIndex={rowIndex}>
        <DateButton
          title={t('scan.review.dateOf', { name })}
          date={date.field.value}
          isInvalid={dateError !== undefined}
          onChange={(pickedDate) => changeRowDate(rowIndex, pickedDate)}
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
  heading: { flexWrap: 'wrap', rowGap: 0 },
  badges: { flexShrink: 1, flexWrap: 'wrap', paddingVertical: SPACING.xs },
  dateButton: {
    flexGrow: 1,
    minWidth: 66,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
  },
}));
