import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getStageName } from '@/components/cycle/cycleLabels';
import { StageDoneSheet } from '@/components/cycle/StageDoneSheet';
import { Icon, Touchable } from '@/components/ui';
import { findCurrentStage } from '@/domain/cycle/progress';
import { isSingleDayStage } from '@/domain/cycle/protocols';
import type { CycleDetail, Stage } from '@/domain/cycle/types';
import { useUndoStageCompletion } from '@/hooks/queries/useCycles';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { SPACING } from '@/theme';

import { StageCard } from './StageCard';
import { StageDateSheet } from './StageDateSheet';
import { TimelineItem, TimelineLabel } from './TimelineItem';

interface StageTimelineProps {
  cycle: CycleDetail;
  onRecordOutcome(): void;
}

export function StageTimeline({ cycle, onRecordOutcome }: StageTimelineProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const undoStageCompletion = useUndoStageCompletion();
  const currentStageId = findCurrentStage(cycle)?.id;
  // A choice lasts until the current stage changes, which then expands by itself.
  const [choice, setChoice] = useState({ currentStageId, expandedId: currentStageId });
  const expandedId = choice.currentStageId === currentStageId ? choice.expandedId : currentStageId;
  const expandedStage = cycle.stages.find(({ id }) => id === expandedId);
  const [openSheet, setOpenSheet] = useState<'date' | 'done' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function formatStageDates({ type, order, status, plannedStart, plannedEnd }: Stage): string {
    const date = formatDate(plannedStart);
    if (status === 'skipped') {
      return t('cycle.timeline.skipped');
    }
    if (status === 'upcoming') {
      return t('cycle.timeline.estimate', { date });
    }
    if (isSingleDayStage(type) || plannedEnd === null || plannedEnd === plannedStart) {
      return date;
    }
    const isEndKnown =
      status === 'current' ? plannedEnd >= today : cycle.stages[order + 1]?.status !== 'skipped';
    return isEndKnown
      ? t('cycle.timeline.range', { start: date, end: formatDate(plannedEnd) })
      : t('cycle.timeline.since', { date });
  }

  return (
    <View>
      {cycle.stages.map((stage) => {
        const title = getStageName(cycle.protocol, stage.type);
        const dates = formatStageDates(stage);
        const isSkipped = stage.status === 'skipped';
        const isExpanded = stage.id === expandedId && !isSkipped;
        return (
          <TimelineItem key={stage.id} status={stage.status} isLast={stage.plannedEnd === null}>
            {isSkipped ? (
              <TimelineLabel title={title} detail={dates} isMuted />
            ) : (
              <Touchable
                aria-label={t('cycle.timeline.spokenRow', {
                  stage: title,
                  status: t(`cycle.timeline.statuses.${stage.status}`),
                  dates,
                })}
                aria-expanded={isExpanded}
                onPress={() =>
                  setChoice({ currentStageId, expandedId: isExpanded ? undefined : stage.id })
                }
                style={styles.header}
              >
                <TimelineLabel title={title} detail={dates} />
                <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />
              </Touchable>
            )}
            {isExpanded && (
              <StageCard
                cycle={cycle}
                stage={stage}
                onEditDate={() => setOpenSheet('date')}
                onComplete={() => setOpenSheet('done')}
                onReopen={() => undoStageCompletion.mutate(cycle.id)}
                onRecordOutcome={onRecordOutcome}
              />
            )}
          </TimelineItem>
        );
      })}
      {expandedStage && (
        <StageDateSheet
          cycle={cycle}
          stage={expandedStage}
          isVisible={openSheet === 'date'}
          onClose={closeSheet}
        />
      )}
      <StageDoneSheet cycle={cycle} isVisible={openSheet === 'done'} onClose={closeSheet} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
