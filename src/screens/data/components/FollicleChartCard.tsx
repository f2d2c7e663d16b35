import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StackedBarChart } from '@/components/charts/StackedBarChart';
import { Card, Column, Row, SectionHeader, Text, useIsLargeText } from '@/components/ui';
import { countByBand, countFollicles, SIZE_BANDS } from '@/domain/result/follicles';
import type { FollicleScan } from '@/domain/result/types';
import { useFormatter } from '@/hooks/useFormatter';
import { SPACING } from '@/theme';
import { useSizeBandColors } from '@/theme/sizeBandColors';

/** The counts per size band at each scan. The legend reads out the touched scan, at first the latest. */
export function FollicleChartCard({ scans }: { scans: readonly FollicleScan[] }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const isLargeText = useIsLargeText();
  const bandColors = useSizeBandColors();
  const [touchedScan, setTouchedScan] = useState<FollicleScan>();
  // A visit that measured only the lining has no bar.
  const countedScans = scans.filter((scan) => countFollicles(scan) > 0);
  const selectedScan =
    countedScans.find((scan) => scan === touchedScan) ?? countedScans[countedScans.length - 1];
  if (!selectedScan) {
    return null;
  }

  const selectedCounts = countByBand(selectedScan);
  const legend = SIZE_BANDS.map((band) => {
    const values = { band: t(`result.follicles.band.${band}`), count: selectedCounts[band] };
    return { ...values, ...bandColors[band], spokenText: t('result.follicles.bandCount', values) };
  });

  return (
    <Card gap="sm">
      <SectionHeader
        title={t('result.follicles.chartTitle')}
        detail={formatDate(selectedScan.scannedOn)}
      />
      <StackedBarChart
        bars={countedScans.map((scan) => {
          const counts = countByBand(scan);
          return {
            label: formatDate(scan.scannedOn),
            segments: SIZE_BANDS.map((band) => ({
              count: counts[band],
              color: bandColors[band].background,
            })),
          };
        })}
        spokenSummary={t('result.follicles.summary', {
          count: countedScans.length,
          date: formatDate(selectedScan.scannedOn),
          bands: legend.map(({ spokenText }) => spokenText).join(', '),
        })}
        selectedIndex={countedScans.indexOf(selectedScan)}
        onSelectIndex={(index) => setTouchedScan(countedScans[index])}
      />
      <Row gap="sm" style={styles.legend}>
        {legend.map(({ band, count, background, spokenText }) => (
          <Column
            key={band}
            accessible
            role="group"
            aria-label={spokenText}
            style={isLargeText && styles.halfWidth}
          >
            <Row gap="sm">
              <View style={[styles.swatch, { backgroundColor: background }]} />
              <Text variant="subheading">{count}</Text>
            </Row>
            <Text variant="caption" tone="neutral">
              {band}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { flexWrap: 'wrap', justifyContent: 'space-between', marginTop: SPACING.xs },
  halfWidth: { width: '47%' },
  swatch: { width: 12, height: 12, borderRadius: SPACING.xs },
});
