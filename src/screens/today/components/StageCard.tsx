import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getStageName } from '@/components/cycle/cycleLabels';
import { OutcomeIcon } from '@/components/cycle/OutcomeIcon';
import { Badge, Card, Column, Row, Text, Touchable } from '@/components/ui';
import { getCycleDay } from '@/domain/cycle/progress';
import type { CycleDetail, StageType } from '@/domain/cycle/types';
import { summarizeStage, type StageSummary } from '@/domain/today/stageSummary';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { selectCycle } from '@/store/selectedCycleStore';

import { StageRing } from './StageRing';

/** The ring has a fixed size, so its text grows very little. */
const RING_FONT_SCALE = 1.15;
/** Clinics count a procedure's day as day 0, so "Day 6" would contradict a day 5 embryo. */
const PROCEDURE_STAGES: readonly StageType[] = ['retrieval', 'transfer'];

function RingCaption({ text }: { text: string }) {
  return (
    <Text variant="caption" tone="neutral" maxFontSizeMultiplier={RING_FONT_SCALE}>
      {text}
    </Text>
  );
}

function ElapsedRing({ progress, count }: { progress: number; count: number }) {
  const { t } = useTranslation();
  return (
    <StageRing progress={progress} label={t('today.stage.elapsedLabel', { count })}>
      <Text variant="display" tone="brand" maxFontSizeMultiplier={RING_FONT_SCALE}>
        {count}
      </Text>
      <RingCaption text={t('today.stage.elapsedUnit', { count })} />
    </StageRing>
  );
}

function SummaryRing({ summary }: { summary: StageSummary }) {
  const { t } = useTranslation();
  if (
    summary.type === 'inProgress' &&
    summary.day > 1 &&
    PROCEDURE_STAGES.includes(summary.stage.type)
  ) {
    return <ElapsedRing progress={summary.progress} count={summary.day - 1} />;
  }
  const isCountdown = summary.type === 'countdown';
  const count = isCountdown ? summary.remainingDays : summary.day;
  return (
    <StageRing
      progress={isCountdown ? 0 : summary.progress}
      label={t(isCountdown ? 'today.stage.countdownLabel' : 'today.stage.dayLabel', { count })}
    >
      <RingCaption text={t(isCountdown ? 'today.stage.countdownPrefix' : 'today.stage.day')} />
      <Text
        variant={isCountdown || count >= 100 ? 'display' : 'hero'}
        tone="brand"
        maxFontSizeMultiplier={RING_FONT_SCALE}
        style={styles.count}
      >
        {count}
      </Text>
      {isCountdown && <RingCaption text={t('today.stage.countdownUnit', { count })} />}
    </StageRing>
  );
}

function StageContent({ cycle, summary }: { cycle: CycleDetail; summary: StageSummary }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const day = getCycleDay(cycle, useToday());
  const protocol = t(`cycle.protocols.${cycle.protocol}`);

  function formatDetail(): string {
    if (summary.type === 'countdown') {
      return t('today.stage.starts', { date: formatDate(summary.stage.plannedStart, 'medium') });
    }
    if (!summary.milestone) {
      return t('today.stage.noMilestone');
    }
    return t('today.stage.expected', {
      milestone: t(`today.stage.milestones.${summary.milestone.type}`),
      count: summary.milestone.remainingDays,
    });
  }

  return (
    <Row gap="lg">
      <SummaryRing summary={summary} />
      <Column gap="xs" isFlexible>
        <Badge label={day > 0 ? t('today.stage.badge', { protocol, day }) : protocol} />
        <Text variant="heading" maxFontSizeMultiplier={1.4}>
          {getStageName(cycle.protocol, summary.stage.type)}
        </Text>
        <Text variant="caption" tone="neutral">
          {formatDetail()}
        </Text>
      </Column>
    </Row>
  );
}

/** No ring and no day count: there is nothing left to make progress on. */
function OutcomeContent({ outcome }: Pick<CycleDetail, 'outcome'>) {
  const { t } = useTranslation();
  return (
    <Row gap="lg">
      <OutcomeIcon outcome={outcome} size={56} />
      <Column gap="xs" isFlexible>
        <Text variant="subheading">{t(`today.outcomes.${outcome}.title`)}</Text>
        <Text variant="caption" tone="neutral">
          {t(`today.outcomes.${outcome}.message`)}
        </Text>
      </Column>
    </Row>
  );
}

/** Opens the cycle's timeline. */
export function StageCard({ cycle }: { cycle: CycleDetail }) {
  const navigation = useNavigation();
  const summary = summarizeStage(cycle, useToday());

  function openCycle(): void {
    selectCycle(cycle.id);
    navigation.navigate('Tabs', { screen: 'Cycle' });
  }

  return (
    <Touchable onPress={openCycle}>
      <Card>
        {summary ? (
          <StageContent cycle={cycle} summary={summary} />
        ) : (
          <OutcomeContent outcome={cycle.outcome} />
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ count: { marginVertical: -2 } });
