import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row, Text } from '@/components/ui';
import { SPACING } from '@/theme';

import { useSeriesStyle } from './SeriesKey';

export interface ComparisonRowProps {
  label: string;
  /** One per cycle. Null when that cycle has no record of it. */
  values: readonly (string | null)[];
  cycleNames: readonly string[];
}

/** A label over one value per cycle, each under that cycle's button. */
export function ComparisonRow({ label, values, cycleNames }: ComparisonRowProps) {
  const { t } = useTranslation();
  const getSeriesStyle = useSeriesStyle();
  const spokenValues = values.map(
    (value, index) => `${cycleNames[index]}: ${value ?? t('insight.compare.spokenNoValue')}`,
  );
  return (
    <Column
      accessible
      role="group"
      aria-label={[label, ...spokenValues].join('. ')}
      style={styles.row}
    >
      <Text variant="caption" tone="neutral">
        {label}
      </Text>
      <Row style={styles.values}>
        {values.map((value, index) => (
          <Text
            key={index}
            variant="bodyStrong"
            maxFontSizeMultiplier={1.5}
            color={getSeriesStyle(index).color}
            style={[styles.value, index > 0 && styles.secondValue]}
          >
            {value ?? t('insight.compare.noValue')}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: 10 },
  values: { alignItems: 'flex-start', gap: 0 },
  value: { width: '50%' },
  secondValue: { paddingLeft: SPACING.lg + SPACING.xs },
});
