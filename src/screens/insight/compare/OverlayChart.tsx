import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LineChart } from '@/components/charts/LineChart';
import { useResultText } from '@/components/result/useResultText';
import { Card, Divider, Text } from '@/components/ui';
import { createLinearAxis } from '@/domain/chart/axis';
import { findDefaultDay, type Comparison, type DayValue } from '@/domain/insight/comparison';
import { SPACING } from '@/theme';

import { ComparisonRow } from './ComparisonRow';
import { useSeriesStyle } from './SeriesKey';

const MAX_DAY_LABEL_COUNT = 12;

interface OverlayChartProps {
  title: string;
  unit: string;
  emptyMessage: string;
  dayKind: Comparison['dayKind'];
  valuesByCycle: DayValue[][];
  cycleNames: readonly string[];
}

function listDayLabels(lastDay: number) {
  const step = Math.ceil(lastDay / MAX_DAY_LABEL_COUNT);
  return Array.from({ length: Math.ceil(lastDay / step) }, (_, index) => {
    const day = 1 + index * step;
    return { x: day, text: String(day) };
  });
}

/** One line per cycle, with the values of the touched day below. */
export function OverlayChart(props: OverlayChartProps) {
  const { title, unit, dayKind, valuesByCycle, cycleNames } = props;
  const { t } = useTranslation();
  const { formatConvertedQuantity } = useResultText();
  const getSeriesStyle = useSeriesStyle();
  const [touchedDay, setTouchedDay] = useState<number | null>(null);
  const formatValue = (value: DayValue) => formatConvertedQuantity({ ...value, unit });

  const series = valuesByCycle.map((values, index) => ({
    ...getSeriesStyle(index),
    key: String(index),
    points: values.map(({ day, value, comparator }) => ({
      x: day,
      y: value,
      isHollow: comparator !== null,
    })),
  }));
  const points = series.flatMap((item) => item.points);
  const days = points.map(({ x }) => x);
  const selectedDay =
    touchedDay !== null && days.includes(touchedDay) ? touchedDay : findDefaultDay(valuesByCycle);
  const spokenSeries = valuesByCycle.map((values, index) => {
    const spokenPoints = values.map((value) =>
      t('insight.compare.spokenPoint', { day: value.day, value: formatValue(value) }),
    );
    return `${cycleNames[index]}: ${spokenPoints.join('; ') || t('insight.compare.spokenNoValue')}`;
  });

  return (
    <Card gap="xs" style={selectedDay !== undefined && styles.chartCard}>
      <Text role="heading" variant="subheading">
        {title}
      </Text>
      <Text variant="caption" tone="neutral">
        {selectedDay === undefined
          ? props.emptyMessage
          : t(`insight.compare.axis.${dayKind}`, { unit })}
      </Text>
      {selectedDay !== undefined && (
        <>
          <LineChart
            series={series}
            xLabels={listDayLabels(Math.max(...days))}
            valueAxis={createLinearAxis(Math.max(...points.map(({ y }) => y)))}
            spokenSummary={[title, ...spokenSeries].join('. ')}
            selectedPoint={points.find(({ x }) => x === selectedDay)}
            onSelectPoint={({ x }) => setTouchedDay(x)}
          />
          <Divider />
          <ComparisonRow
            label={t(`insight.compare.day.${dayKind}`, { day: selectedDay })}
            cycleNames={cycleNames}
            values={valuesByCycle.map(
              (values) =>
                values
                  .filter(({ day }) => day === selectedDay)
                  .map(formatValue)
                  .join(', ') || null,
            )}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ chartCard: { paddingBottom: SPACING.xs } });
