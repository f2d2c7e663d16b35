import { useTranslation } from 'react-i18next';

import { Badge, Button, ButtonRow, Card, Text } from '@/components/ui';
import { getGuidanceKey } from '@/domain/cycle/guidance';
import { getStageDay } from '@/domain/cycle/progress';
import { hasRetrieval, isSingleDayStage } from '@/domain/cycle/protocols';
import { findReopenableStage } from '@/domain/cycle/transitions';
import type { CycleDetail, Stage } from '@/domain/cycle/types';
import { useToday } from '@/hooks/useClock';
import { createStyles, SPACING } from '@/theme';

import { BulletList } from './BulletList';
import { RedFlagBanner } from './RedFlagBanner';

interface StageCardProps {
  cycle: CycleDetail;
  stage: Stage;
  onEditDate(): void;
  onComplete(): void;
  onReopen(): void;
  onRecordOutcome(): void;
}

export function StageCard({ cycle, stage, ...actions }: StageCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const day = getStageDay(stage, useToday());
  const guidance = t(`guidance.stages.${getGuidanceKey(cycle.protocol, stage.type)}`, {
    returnObjects: true,
  });
  const isCurrent = stage.status === 'current';
  const isTransferOptional = stage.type === 'transfer' && hasRetrieval(cycle.protocol);
  const badgeLabel = isCurrent ? formatStageDay() : null;

  function formatStageDay(): string | null {
    if (day < 1) {
      return t('cycle.timeline.countdown', { count: 1 - day });
    }
    if (isSingleDayStage(stage.type)) {
      return day === 1 ? t('common.today') : null;
    }
    return t('cycle.timeline.day', { day });
  }

  return (
    <Card style={[styles.card, isCurrent && styles.currentCard]}>
      {badgeLabel !== null && <Badge label={badgeLabel} />}
      <Text>{guidance.summary}</Text>
      <BulletList title={t('guidance.headings.do')} items={guidance.do} />
      <BulletList title={t('guidance.headings.watch')} items={guidance.watch} />
      <RedFlagBanner protocol={cycle.protocol} type={stage.type} />
      <ButtonRow>
        <Button
          variant="neutral"
          label={t('cycle.timeline.editDates')}
          onPress={actions.onEditDate}
        />
        {isCurrent && <Button label={t('cycle.stageDone.button')} onPress={actions.onComplete} />}
      </ButtonRow>
      {stage.id === findReopenableStage(cycle)?.id && (
        <Button variant="text" label={t('cycle.timeline.reopen')} onPress={actions.onReopen} />
      )}
      {isTransferOptional && stage.status !== 'done' && (
        <Button
          variant="text"
          label={t('cycle.timeline.noTransfer')}
          onPress={actions.onRecordOutcome}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { marginBottom: SPACING.sm },
  currentCard: { borderColor: colors.brandBorder },
}));
