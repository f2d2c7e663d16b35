import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, Row, Text } from '@/components/ui';
import { listReportedCounts } from '@/domain/embryo/eggCounts';
import { COUNT_STEPS, type EggCounts } from '@/domain/embryo/types';
import { createStyles, RADII } from '@/theme';

/** One centred bar per step, as wide as its share of the largest count. */
export function EggFunnel({ counts }: { counts: EggCounts }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const reportedCounts = listReportedCounts(counts);
  const maxCount = Math.max(1, ...reportedCounts.map(({ count }) => count));
  // After a count of 0 there is nothing left to wait for.
  const steps =
    reportedCounts.at(-1)?.count === 0 ? reportedCounts.map(({ step }) => step) : COUNT_STEPS;
  return steps.map((step) => {
    const count = counts[step];
    const label = t(`embryo.counts.steps.${step}`);
    const value = count === null ? t('embryo.counts.notReported') : String(count);
    const barStyle = { width: `${(100 * (count ?? 0)) / maxCount}%` } as const;
    return (
      <Column
        key={step}
        gap="xs"
        accessible
        role="img"
        aria-label={t('embryo.counts.spoken', { step: label, value })}
      >
        <Row style={styles.labels}>
          <Text variant="captionStrong" tone="neutral" style={styles.label}>
            {label}
          </Text>
          <Text
            variant={count === null ? 'caption' : 'subheading'}
            tone={count === null ? 'neutral' : undefined}
          >
            {value}
          </Text>
        </Row>
        <View style={[styles.track, count === null && styles.emptyTrack]}>
          <View style={[styles.bar, barStyle]} />
        </View>
      </Column>
    );
  });
}

const useStyles = createStyles(({ colors }) => ({
  labels: { minHeight: 24 },
  label: { flex: 1 },
  track: {
    height: 24,
    alignItems: 'center',
    borderRadius: RADII.badge,
    backgroundColor: colors.inset,
  },
  emptyTrack: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  bar: { flex: 1, borderRadius: RADII.badge, backgroundColor: colors.brand },
}));
