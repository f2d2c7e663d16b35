import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDoseText } from '@/components/dose/useDoseText';
import { Column, Text } from '@/components/ui';
import { listNextDoses } from '@/domain/medication/course';
import type { MedicationRecord } from '@/domain/medication/types';
import { useClock } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { SPACING } from '@/theme';

import type { MedicationFormSchema } from '../medicationForm';
import { useScheduleDraft } from '../useScheduleDraft';

interface ChangeSummaryProps {
  schema: MedicationFormSchema;
  record: MedicationRecord;
}

/** Sits beside Save, so that a change is never saved with its effective date scrolled out of view. */
export function ChangeSummary({ schema, record }: ChangeSummaryProps) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const { formatAmount, formatDayAndTime } = useDoseText();
  const clock = useClock();
  const draft = useScheduleDraft(schema, record);
  if (draft?.kind !== 'change' && draft?.kind !== 'restart') {
    return null;
  }
  const [nextDose] = listNextDoses(draft.record, 1, clock);
  const date = formatRelativeDate(draft.effectiveDate, clock.today);
  return (
    <Column role="status" style={styles.summary}>
      <Text variant="captionStrong" tone="brand" isCentered>
        {t(`medication.form.summary.${draft.kind}`, { date })}
      </Text>
      {nextDose && (
        <Text variant="caption" isCentered>
          {t('medication.form.summary.nextDose', {
            when: formatDayAndTime(nextDose, clock.today),
            amount: formatAmount(nextDose),
          })}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ summary: { marginBottom: SPACING.sm } });
