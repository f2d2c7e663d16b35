import { useTranslation } from 'react-i18next';

import { useResultText } from '@/components/result/useResultText';
import { getCycleDay } from '@/domain/cycle/progress';
import type { FlowColumn } from '@/domain/insight/flowSheet';
import { listMedicationTotals, type CycleReport } from '@/domain/insight/report';
import { SIDES, type Side } from '@/domain/result/follicles';
import { getSeriesKey } from '@/domain/result/series';
import type { FollicleScan, HormoneResult } from '@/domain/result/types';
import { MARKERS } from '@/domain/result/units';
import { useFormatter } from '@/hooks/useFormatter';

import { getMedicationLabel } from '../medicationLabel';

const SIZES_PER_LINE = 2;

export interface FlowRow {
  group: 'day' | 'dose' | 'hormone' | 'scan';
  label: string;
  unit?: string;
  /** The lines of the row's cell in `column`: none for an empty cell. */
  listLines(column: FlowColumn): string[];
}

/** Each unit has its own row, so that the clinic sees the values as its laboratory gave them. */
function getTestKey(result: HormoneResult): string {
  return `${getSeriesKey(result)} ${result.unit.toLowerCase()}`;
}

/** Returns every row that the flow sheet of `report` can have, the header row first. */
export function useFlowRows({ cycle, medications, results }: CycleReport): FlowRow[] {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatter();
  const { formatValue, getTestName } = useResultText();

  function listDayLines({ start, end, cycleDay }: FlowColumn): string[] {
    if (cycleDay < 1) {
      return [start.slice(0, 4), formatDate(start)];
    }
    return start === end
      ? [String(cycleDay), formatDate(start)]
      : [
          t('insight.summary.dayRange', { start: cycleDay, end: getCycleDay(cycle, end) }),
          formatDate(start),
          t('insight.summary.untilDate', { date: formatDate(end) }),
        ];
  }

  function listDoseLines(amounts: readonly number[] = []): string[] {
    return [...new Set(amounts)].map((value) => {
      const amount = formatNumber(value);
      const count = amounts.filter((item) => item === value).length;
      return count > 1 ? t('insight.summary.repeatedDose', { amount, count }) : amount;
    });
  }

  function listFollicleLines(scan: FollicleScan, side: Side): string[] {
    const sizes = [...scan[`${side}SizesMm`]]
      .sort((first, second) => second - first)
      .map((size) => formatNumber(size));
    const sizeLines = Array.from({ length: Math.ceil(sizes.length / SIZES_PER_LINE) }, (_, index) =>
      sizes.slice(index * SIZES_PER_LINE, (index + 1) * SIZES_PER_LINE).join('  '),
    );
    const count = scan[`${side}SmallCount`];
    return count > 0 ? [...sizeLines, t('insight.summary.smallCount', { count })] : sizeLines;
  }

  const tests = [...new Map(results.map((result) => [getTestKey(result), result])).values()].sort(
    (first, second) => MARKERS.indexOf(first.marker) - MARKERS.indexOf(second.marker),
  );

  return [
    { group: 'day', label: t('insight.summary.cycleDay'), listLines: listDayLines },
    {
      group: 'day',
      label: t('insight.summary.stimulationDay'),
      listLines: ({ stimulationDay }) => (stimulationDay === null ? [] : [String(stimulationDay)]),
    },
    {
      group: 'day',
      label: t('insight.summary.event'),
      listLines: ({ events }) => events.map((kind) => t(`insight.summary.events.${kind}`)),
    },
    ...listMedicationTotals(medications).map<FlowRow>((total, _, totals) => ({
      group: 'dose',
      label: getMedicationLabel(total, totals),
      unit: total.unit === 'other' ? undefined : t(`dose.units.${total.unit}`),
      listLines: ({ amountsByMedication }) => listDoseLines(amountsByMedication[total.key]),
    })),
    ...tests.map<FlowRow>((test) => ({
      group: 'hormone',
      label: getTestName(test, 'short'),
      unit: test.unit,
      listLines: (column) =>
        column.results.filter((result) => getTestKey(result) === getTestKey(test)).map(formatValue),
    })),
    ...SIDES.map<FlowRow>((side) => ({
      group: 'scan',
      label: t(`insight.summary.follicles.${side}`),
      unit: t('insight.millimetres'),
      listLines: ({ scans }) => scans.flatMap((scan) => listFollicleLines(scan, side)),
    })),
    {
      group: 'scan',
      label: t('insight.summary.lining'),
      unit: t('insight.millimetres'),
      listLines: ({ scans }) =>
        scans.flatMap(({ endometriumMm }) => (endometriumMm ? [formatNumber(endometriumMm)] : [])),
    },
  ];
}
