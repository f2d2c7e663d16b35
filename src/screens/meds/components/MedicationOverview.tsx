import { useNavigation } from '@react-navigation/native';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDoseText } from '@/components/dose/useDoseText';
import { useSupplyText } from '@/components/dose/useSupplyText';
import { Banner, Column, ListCard, ListRow, SectionHeader } from '@/components/ui';
import type { MedicationRecord, SchedulePeriod } from '@/domain/medication/types';
import { useFormatter } from '@/hooks/useFormatter';

import type { MedicationFormValues } from '../medicationForm';
import { useScheduleText } from '../useScheduleText';

export function InactiveNotice({ record }: { record: MedicationRecord }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { setValue } = useFormContext<MedicationFormValues>();
  const restartAction = {
    label: t('medication.stop.restart'),
    onPress: () => setValue('isRestarting', true, { shouldDirty: true }),
  };
  return (
    <Banner
      icon="bell-off-outline"
      tone="info"
      title={
        record.stoppedAt
          ? t('medication.list.stoppedOn', { date: formatDate(record.stoppedAt.date) })
          : t('medication.stop.finished')
      }
      message={t('medication.stop.inactiveMessage')}
      actions={record.cycleEndedAt === null ? [restartAction] : undefined}
    />
  );
}

export function MedicationLinks(props: { record: MedicationRecord; isActive: boolean }) {
  const { id: medicationId, cycleId, logs, supply } = props.record;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRemaining } = useSupplyText();
  return (
    <ListCard>
      {props.isActive && (
        <ListRow
          icon="package-variant"
          tone="neutral"
          title={t('medication.supply.title')}
          subtitle={supply ? formatRemaining(logs, supply) : t('medication.supply.untracked')}
          onPress={() => navigation.navigate('Supply', { medicationId })}
        />
      )}
      <ListRow
        icon="history"
        tone="neutral"
        title={t('medication.history.title')}
        onPress={() => navigation.navigate('DoseHistory', { cycleId, medicationId })}
      />
    </ListCard>
  );
}

/** Lists each period, latest first. A single running period is already shown by the form. */
export function PeriodList({
  periods,
  isActive,
}: {
  periods: SchedulePeriod[];
  isActive: boolean;
}) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { formatAmount } = useDoseText();
  const { formatSchedule } = useScheduleText();
  if (isActive && periods.length < 2) {
    return null;
  }

  function formatRange({ startDate, endDate }: SchedulePeriod): string {
    const start = formatDate(startDate);
    if (endDate === null) {
      return t('medication.form.periodFrom', { start });
    }
    return endDate === startDate
      ? start
      : t('medication.form.periodRange', { start, end: formatDate(endDate) });
  }

  return (
    <Column gap="sm">
      <SectionHeader title={t('medication.form.periods')} />
      <ListCard>
        {[...periods].reverse().map((period) => (
          <ListRow
            key={period.startDate}
            title={formatAmount(period)}
            subtitle={`${formatRange(period)} · ${formatSchedule(period)}`}
          />
        ))}
      </ListCard>
    </Column>
  );
}
