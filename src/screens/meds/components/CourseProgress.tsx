import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSupplyText } from '@/components/dose/useSupplyText';
import { Badge, Row, Text } from '@/components/ui';
import { getCourseProgress, summarizeCourse } from '@/domain/medication/progress';
import { forecastSupply } from '@/domain/medication/supply';
import type { MedicationRecord } from '@/domain/medication/types';
import { useClock } from '@/hooks/useClock';
import { createStyles, RADII } from '@/theme';

const EXCEPTION_STATUSES = ['missed', 'skipped', 'notRecorded'] as const;

interface CourseProgressProps {
  record: MedicationRecord;
  isActive: boolean;
}

export function CourseProgress({ record, isActive }: CourseProgressProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { describeForecast } = useSupplyText();
  const clock = useClock();
  const { today, zone } = clock;
  const courseSummary = useMemo(() => summarizeCourse(record, today, zone), [record, today, zone]);
  const progress = getCourseProgress(courseSummary, clock);
  const { taken: count, total } = progress;
  const summary = [
    total
      ? t('medication.list.takenOfTotal', { count, total })
      : t('medication.list.taken', { count }),
    ...EXCEPTION_STATUSES.filter((status) => progress[status] > 0).map((status) =>
      t(`medication.list.${status}`, { count: progress[status] }),
    ),
  ].join(' · ');
  const supply =
    isActive && record.supply && describeForecast(forecastSupply(record, record.supply, clock));

  return (
    <>
      {progress.segments.length > 0 && (
        <Row aria-hidden gap="xs">
          {progress.segments.map((status, index) => (
            <View key={index} style={[styles.segment, styles[status]]} />
          ))}
        </Row>
      )}
      <Row gap="sm" style={styles.summary}>
        <Text variant="caption" tone="neutral">
          {summary}
        </Text>
        {supply && (
          <Badge label={supply.text} tone={supply.needsAttention ? 'warning' : 'neutral'} />
        )}
      </Row>
    </>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  summary: { flexWrap: 'wrap', justifyContent: 'space-between' },
  segment: { flex: 1, height: 6, borderRadius: RADII.pill },
  taken: { backgroundColor: colors.brand },
  due: { backgroundColor: colors.brandBorder },
  upcoming: { backgroundColor: colors.border },
  missed: { borderWidth: 1.5, borderColor: tones.warning.foreground },
  skipped: { backgroundColor: colors.controlBorder },
  notRecorded: { borderWidth: 1, borderColor: colors.controlBorder },
}));
