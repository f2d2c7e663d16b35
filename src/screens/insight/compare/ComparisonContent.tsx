import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useDoseText } from '@/components/dose/useDoseText';
import { Footnote, ListCard, SCREEN_CONTENT_STYLE, SectionHeader, Text } from '@/components/ui';
import { alignMedicationTotals, compareCycles } from '@/domain/insight/comparison';
import type { CycleReport } from '@/domain/insight/report';
import { useToday } from '@/hooks/useClock';

import { getMedicationLabel } from '../medicationLabel';
import { useCycleFacts, type Fact } from '../useCycleFacts';
import { ComparisonRow, type ComparisonRowProps } from './ComparisonRow';
import { OverlayChart } from './OverlayChart';
import { useCycleName } from './useCycleName';

type RowValues = Omit<ComparisonRowProps, 'cycleNames'>;

/** Turns one list of facts per cycle into rows, without those that no cycle has. */
function alignFacts(factsByCycle: Fact[][]): RowValues[] {
  return (factsByCycle[0] ?? [])
    .map(({ label }, index) => ({
      label,
      values: factsByCycle.map((facts) => facts[index]?.value ?? null),
    }))
    .filter(({ values }) => values.some((value) => value !== null));
}

interface SectionProps {
  title: string;
  emptyMessage: string;
  rows: RowValues[];
  cycleNames: readonly string[];
}

function Section({ title, emptyMessage, rows, cycleNames }: SectionProps) {
  return (
    <>
      <SectionHeader title={title} />
      {rows.length > 0 ? (
        <ListCard>
          {rows.map((row, index) => (
            <ComparisonRow key={index} {...row} cycleNames={cycleNames} />
          ))}
        </ListCard>
      ) : (
        <Text variant="caption" tone="neutral">
          {emptyMessage}
        </Text>
      )}
    </>
  );
}

export function ComparisonContent({ reports }: { reports: CycleReport[] }) {
  const { t } = useTranslation();
  const { formatAmount } = useDoseText();
  const { listOverviewFacts, listEmbryoFacts } = useCycleFacts();
  const getCycleName = useCycleName();
  const comparison = compareCycles(reports, useToday());
  const cycleNames = reports.map(({ cycle }) => getCycleName(cycle));
  const medicationRows = alignMedicationTotals(reports).map((total, _, totals) => ({
    label: getMedicationLabel(total, totals),
    values: total.amounts.map((doseAmount) =>
      doseAmount === null ? null : formatAmount({ doseAmount, unit: total.unit }),
    ),
  }));
  return (
    <ScrollView tabIndex={0} contentContainerStyle={SCREEN_CONTENT_STYLE}>
      <OverlayChart
        title={t('result.marker.E2.full')}
        unit={comparison.estradiolUnit}
        emptyMessage={t('insight.compare.noEstradiol')}
        dayKind={comparison.dayKind}
        valuesByCycle={comparison.estradiol}
        cycleNames={cycleNames}
      />
      <OverlayChart
        title={t('insight.compare.leadFollicle')}
        unit={t('insight.millimetres')}
        emptyMessage={t('insight.compare.noFollicles')}
        dayKind={comparison.dayKind}
        valuesByCycle={comparison.leadFollicle}
        cycleNames={cycleNames}
      />
      <Section
        title={t('insight.overview')}
        emptyMessage={t('insight.compare.noOverview')}
        rows={alignFacts(reports.map(listOverviewFacts))}
        cycleNames={cycleNames}
      />
      <Section
        title={t('insight.totalTaken')}
        emptyMessage={t('insight.compare.noMedications')}
        rows={medicationRows}
        cycleNames={cycleNames}
      />
      <Section
        title={t('insight.embryos')}
        emptyMessage={t('insight.compare.noEmbryos')}
        rows={alignFacts(reports.map(listEmbryoFacts))}
        cycleNames={cycleNames}
      />
      <Footnote icon="information-outline" text={t('insight.compare.note')} />
    </ScrollView>
  );
}
