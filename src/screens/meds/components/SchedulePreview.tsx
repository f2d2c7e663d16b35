import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDoseText } from '@/components/dose/useDoseText';
import { Banner, Card, DateTimeField, Icon, Row, Text } from '@/components/ui';
import { listNextDoses } from '@/domain/medication/course';
import { getDoseKey } from '@/domain/medication/doses';
import type { ScheduleDraft } from '@/domain/medication/draft';
import type { MedicationRecord } from '@/domain/medication/types';
import { useClock, useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';

import type { MedicationFormSchema, MedicationFormValues } from '../medicationForm';
import { useScheduleDraft } from '../useScheduleDraft';

const PREVIEW_DOSE_COUNT = 4;

function EffectiveDateField({ draft }: { draft: ScheduleDraft }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const { control } = useFormContext<MedicationFormValues>();
  const { field } = useController({ control, name: 'effectiveDate' });
  const { kind, effectiveDate, effectiveDateRange, effectOnToday, replacedStartDate } = draft;
  const isPostponed = effectiveDate > today && field.value === null && kind === 'change';
  return (
    <>
      {effectiveDateRange && (
        <DateTimeField
          mode="date"
          label={t(
            kind === 'restart' ? 'medication.form.restartDate' : 'medication.form.effectiveDate',
          )}
          hint={t(
            isPostponed && effectOnToday
              ? `medication.form.postponed.${effectOnToday}`
              : 'medication.form.effectiveHint',
          )}
          error={draft.error ? t(`medication.errors.${draft.error}`) : undefined}
          value={effectiveDate}
          minDate={effectiveDateRange.min}
          maxDate={effectiveDateRange.max}
          onChange={field.onChange}
        />
      )}
      {effectiveDate === today && effectOnToday && (
        <Banner
          icon="alert-outline"
          title={t(`medication.form.effect.${effectOnToday}`)}
          message={t('medication.form.effect.message')}
        />
      )}
      {replacedStartDate !== null && (
        <Banner
          icon="calendar-alert-outline"
          title={t('medication.form.replacesPlanned', { date: formatDate(replacedStartDate) })}
        />
      )}
    </>
  );
}

interface SchedulePreviewProps {
  schema: MedicationFormSchema;
  record: MedicationRecord | null;
}

/** Shows when an edit takes effect, and the doses that saving it would give. */
export function SchedulePreview({ schema, record }: SchedulePreviewProps) {
  const { t } = useTranslation();
  const { formatAmount, formatDayAndTime } = useDoseText();
  const clock = useClock();
  const draft = useScheduleDraft(schema, record);
  const doses = draft ? listNextDoses(draft.record, PREVIEW_DOSE_COUNT, clock) : [];
  return (
    <>
      {draft && <EffectiveDateField draft={draft} />}
      <Card gap="sm">
        <Row gap="sm">
          <Icon name="calendar-clock-outline" size={20} tone="brand" />
          <Text role="heading" variant="bodyStrong">
            {t('medication.form.preview')}
          </Text>
        </Row>
        {doses.map((dose) => (
          <Row key={getDoseKey(dose)} gap="xs" style={styles.dose}>
            <Text>{formatDayAndTime(dose, clock.today)}</Text>
            <Text tone="neutral">{formatAmount(dose)}</Text>
          </Row>
        ))}
        {doses.length === 0 && (
          <Text variant="caption" tone="neutral">
            {t(draft ? 'medication.form.previewEmpty' : 'medication.form.previewIncomplete')}
          </Text>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ dose: { flexWrap: 'wrap', justifyContent: 'space-between' } });
