import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatTriggerDrugs } from '@/components/cycle/cycleLabels';
import { useDoseText } from '@/components/dose/useDoseText';
import { TendrilMark } from '@/components/ui';
import type { TriggerShot } from '@/domain/cycle/types';
import { splitIntoBlocks, type FlowColumn } from '@/domain/insight/flowSheet';
import { listMedicationTotals, type CycleReport } from '@/domain/insight/report';
import { toLocalDateTime } from '@/domain/time/zone';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { LIGHT_COLORS } from '@/theme/colors';

import { getMedicationLabel } from '../medicationLabel';
import { useCycleFacts, type Fact } from '../useCycleFacts';
import { FlowTable } from './FlowTable';
import { createPageStyles, type PageStyles } from './pageStyles';
import { PageText } from './PageText';
import { useFlowRows } from './useFlowRows';

interface FactListProps {
  title: string;
  facts: Fact[];
  styles: PageStyles;
}

function FactList({ title, facts, styles }: FactListProps) {
  const recordedFacts = facts.filter(({ value }) => value !== null);
  if (recordedFacts.length === 0) {
    return null;
  }
  return (
    <View style={styles.flexible}>
      <PageText style={styles.heading}>{title}</PageText>
      {recordedFacts.map(({ label, value }, index) => (
        <View key={index} accessible style={styles.fact}>
          <PageText style={styles.factLabel}>{label}</PageText>
          <PageText style={styles.factValue}>{value}</PageText>
        </View>
      ))}
    </View>
  );
}

function useTriggerFacts(shot: TriggerShot | null): Fact[] {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (!shot?.takenAt) {
    return [];
  }
  const { date, time } = toLocalDateTime(shot.takenAt, shot.zone);
  return [
    ...shot.drugs.map((drug) => ({
      label: t('insight.facts.trigger'),
      value: formatTriggerDrugs({ drugs: [drug] }, formatter),
    })),
    {
      label: t('insight.summary.triggerTaken'),
      value: t('insight.summary.dateAndTime', {
        date: formatter.formatDate(date),
        time: formatter.formatTime(time),
      }),
    },
  ];
}

interface SummaryPageProps {
  report: CycleReport;
  columns: FlowColumn[];
  scale: number;
}

/** The shared image. Memoised, since its hundreds of cells do not depend on the screen's state. */
export const SummaryPage = memo(function Page({ report, columns, scale }: SummaryPageProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { formatAmount } = useDoseText();
  const { listOverviewFacts, listEmbryoFacts } = useCycleFacts();
  const today = useToday();
  const rows = useFlowRows(report);
  const { protocol, startDate, endedOn, triggerShot } = report.cycle;
  const triggerFacts = useTriggerFacts(triggerShot);
  const styles = createPageStyles(scale);
  const totalFacts = listMedicationTotals(report.medications).map((total, _, totals) => ({
    label: getMedicationLabel(total, totals),
    value: formatAmount({ doseAmount: total.totalAmount, unit: total.unit }),
  }));
  const footerLines = [
    columns.some(({ start, end }) => start !== end) && t('insight.summary.rangeNote'),
    report.scans.some((scan) => scan.leftSmallCount + scan.rightSmallCount > 0) &&
      t('insight.summary.smallNote'),
    t('insight.summary.footer', { date: formatDate(today, 'withYear') }),
  ];
  return (
    <View style={styles.page}>
      <View style={styles.header}>
        <View style={styles.flexible}>
          <PageText style={styles.title}>{t('insight.summary.pageTitle')}</PageText>
          <PageText style={styles.subtitle}>
            {t(endedOn ? 'insight.summary.ended' : 'insight.summary.started', {
              protocol: t(`cycle.protocols.${protocol}`),
              start: formatDate(startDate, 'withYear'),
              end: formatDate(endedOn ?? today, 'withYear'),
            })}
          </PageText>
        </View>
        <TendrilMark size={48 * scale} color={LIGHT_COLORS.brand} />
      </View>
      {splitIntoBlocks(columns).map((block, index) => (
        <FlowTable key={index} columns={block} rows={rows} styles={styles} />
      ))}
      <View style={styles.factColumns}>
        <FactList
          title={t('insight.overview')}
          facts={[...listOverviewFacts(report), ...triggerFacts]}
          styles={styles}
        />
        <FactList title={t('insight.totalTaken')} facts={totalFacts} styles={styles} />
        <FactList title={t('insight.embryos')} facts={listEmbryoFacts(report)} styles={styles} />
      </View>
      <PageText style={styles.footer}>{footerLines.filter(Boolean).join(' ')}</PageText>
    </View>
  );
});
