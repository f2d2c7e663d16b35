import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getStageName } from '@/components/cycle/cycleLabels';
import { MoodFace } from '@/components/mood/MoodFace';
import { getMoodName } from '@/components/mood/moodLabels';
import { Card, Column, Divider, IconTile, QueryState, Row, Text } from '@/components/ui';
import type { CycleDetail } from '@/domain/cycle/types';
import { getTrendEnd, groupMoodsByStage, type StageMoods } from '@/domain/mood/trend';
import { useMoodEntries } from '@/hooks/queries/useMoodEntries';
import { useToday } from '@/hooks/useClock';

import { MoodTrendChart } from './MoodTrendChart';

interface StageRowProps {
  stageNumber: number;
  name: string;
  stage: StageMoods;
}

function StageRow({ stageNumber, name, stage: { averageMood, entries } }: StageRowProps) {
  const { t } = useTranslation();
  return (
    <Row accessible gap="sm">
      <Text variant="captionStrong" tone="neutral" isCentered style={styles.stageNumber}>
        {stageNumber}
      </Text>
      <Column isFlexible>
        <Text variant="captionStrong">{name}</Text>
        <Text variant="caption" tone="neutral">
          {averageMood
            ? t('mood.trend.average', {
                mood: getMoodName(averageMood),
                count: entries.length,
              })
            : t('mood.trend.noEntries')}
        </Text>
      </Column>
      {averageMood && <MoodFace mood={averageMood} size={32} />}
    </Row>
  );
}

export function MoodTrend({ cycle }: { cycle: CycleDetail }) {
  const { t } = useTranslation();
  const today = useToday();
  const query = useMoodEntries(cycle.startDate, getTrendEnd(cycle, today));
  return (
    <QueryState query={query}>
      {(entries) => {
        const stages = groupMoodsByStage(cycle, entries, today);
        return stages.some(({ averageMood }) => averageMood) ? (
          <Card>
            <MoodTrendChart stages={stages} />
            <Divider />
            {stages.map((stage, index) => (
              <StageRow
                key={stage.type}
                stageNumber={index + 1}
                name={getStageName(cycle.protocol, stage.type)}
                stage={stage}
              />
            ))}
          </Card>
        ) : (
          <Card>
            <Row>
              <IconTile name="chart-timeline-variant" />
              <Text variant="caption" tone="neutral" style={styles.message}>
                {t('mood.trend.empty')}
              </Text>
            </Row>
          </Card>
        );
      }}
    </QueryState>
  );
}

const styles = StyleSheet.create({ stageNumber: { minWidth: 22 }, message: { flex: 1 } });
