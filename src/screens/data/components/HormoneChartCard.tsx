import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LineChart } from '@/components/charts/LineChart';
import { useResultText } from '@/components/result/useResultText';
import { Badge, Card, Column, Row, Text } from '@/components/ui';
import { createValueAxis } from '@/domain/chart/axis';
import {
  getValueChange,
  listDatePositions,
  type HormonePoint,
  type HormoneSeries,
  type ValueChange,
} from '@/domain/result/series';
import { getAlternateQuantity } from '@/domain/result/units';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/theme';

import { joinDetails, useVisitText } from '../useVisitText';

function ChangeBadge({ change: { percent, dayCount } }: { change: ValueChange }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const direction = percent > 0 ? 'rise' : 'fall';
  return (
    <Badge
      label={t(`result.hormones.change.${percent === 0 ? 'none' : direction}`, {
        percent: formatNumber(Math.abs(percent)),
        period:
          dayCount === 0
            ? t('result.hormones.change.sameDay')
            : t('result.hormones.change.days', { count: dayCount }),
      })}
    />
  );
}

interface PointReadoutProps {
  series: HormoneSeries;
  point: HormonePoint;
  previousPoint: HormonePoint | undefined;
}

function PointReadout({ series, point, previousPoint }: PointReadoutProps) {
  const { getTestName, formatValue, formatConvertedQuantity } = useResultText();
  const { formatVisitDate } = useVisitText();
  const { result } = point;
  const convertedQuantity =
    result.marker === 'other' || result.value === point.y
      ? getAlternateQuantity(result)
      : { value: point.y, unit: series.unit };
  const change = previousPoint && getValueChange(previousPoint, point);
  return (
    <Column aria-live="polite">
      <Text variant="caption" tone="neutral">
        {joinDetails(
          getTestName(series, 'name'),
          formatVisitDate(result.sampledOn, result.sampledTime),
        )}
      </Text>
      <Row gap="xs" style={styles.quantity}>
        <Text variant="display">{formatValue(result)}</Text>
        <Text>{result.unit}</Text>
      </Row>
      {(convertedQuantity || series.points.length > 1) && (
        <Row gap="sm" style={styles.details}>
          {convertedQuantity && (
            <Text variant="caption" tone="neutral">
              {formatConvertedQuantity({ ...result, ...convertedQuantity })}
            </Text>
          )}
          {change && <ChangeBadge change={change} />}
        </Row>
      )}
    </Column>
  );
}

function useSpokenSummary(series: HormoneSeries): string {
  const { t } = useTranslation();
  const { getTestName, formatQuantity } = useResultText();
  const { formatVisitDate } = useVisitText();
  const { points } = series;
  const maxValue = Math.max(...points.map(({ y }) => y));

  function describePoint(point: HormonePoint | undefined): string | undefined {
    return (
      point &&
      t('result.hormones.summaryPoint', {
        quantity: formatQuantity(point.result),
        date: formatVisitDate(point.result.sampledOn),
      })
    );
  }

  return t('result.hormones.summary', {
    count: points.length,
    name: getTestName(series),
    first: describePoint(points[0]),
    last: describePoint(points[points.length - 1]),
    highest: describePoint(points.find(({ y }) => y === maxValue)),
  });
}

/** The chart of one test, under the value of the touched point, which is at first the latest. */
export function HormoneChartCard({ series }: { series: HormoneSeries }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormatter();
  const spokenSummary = useSpokenSummary(series);
  const [touchedPoint, setTouchedPoint] = useState<HormonePoint | null>(null);
  const { points, valueAxis, xLabels } = useMemo(() => {
    return {
      points: series.points.map((item) => ({ ...item, isHollow: item.result.comparator !== null })),
      valueAxis: createValueAxis(series.points.map(({ y }) => y)),
      xLabels: listDatePositions(series).map(({ date, x }) => ({ x, text: formatDate(date) })),
    };
  }, [series, formatDate]);
  const touchedIndex = points.findIndex((item) => item === touchedPoint);
  const selectedIndex = touchedIndex >= 0 ? touchedIndex : points.length - 1;
  const selectedPoint = points[selectedIndex];
  const notes = [
    series.points.some(({ result, y }) => result.value !== y) &&
      t('result.hormones.chartUnit', { unit: series.unit }),
    valueAxis.isLogarithmic && t('result.hormones.logScale'),
    points.some(({ isHollow }) => isHollow) && t('result.hormones.hollowPoint'),
  ].filter(Boolean);

  return (
    <Card gap="sm">
      {selectedPoint && (
        <PointReadout
          series={series}
          point={selectedPoint}
          previousPoint={points[selectedIndex - 1]}
        />
      )}
      <LineChart
        series={[{ key: series.key, color: colors.brand, points }]}
        valueAxis={valueAxis}
        xLabels={xLabels}
        spokenSummary={spokenSummary}
        selectedPoint={selectedPoint}
        onSelectPoint={(point) => setTouchedPoint(point)}
      />
      {notes.length > 0 && (
        <Text variant="caption" tone="neutral">
          {notes.join(' ')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  quantity: { flexWrap: 'wrap', alignItems: 'baseline' },
  // As high as the badge, so that the chart stays still while a finger moves across it.
  details: { minHeight: 24, flexWrap: 'wrap', marginTop: 2 },
});
