import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatTriggerDrugs } from '@/components/cycle/cycleLabels';
import { Button, ButtonRow, Column, Icon, Row, Text, Touchable } from '@/components/ui';
import { estimateRetrievalTime, type TriggerPhase } from '@/domain/cycle/triggerShot';
import type { TriggerShot } from '@/domain/cycle/types';
import { getMinutesBetween } from '@/domain/time/instant';
import type { LocalDate, LocalDateTime } from '@/domain/time/types';
import { toLocalDateTime } from '@/domain/time/zone';
import { getDayPart } from '@/domain/today/dayPart';
import { useCallClinic } from '@/hooks/useCallClinic';
import { useClock } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/services/appServices';
import { GRADIENTS, RADII, SPACING, useTheme } from '@/theme';

import { useOriginalTriggerTime } from './TriggerRow';

const { stops, foreground } = GRADIENTS.trigger;

interface TriggerCardProps {
  shot: TriggerShot;
  phase: TriggerPhase;
  onOpen(): void;
}

/** "Tomorrow" for 01:30 could be read as the following night. */
function getDayKey({ date, time }: LocalDateTime, today: LocalDate) {
  const dayPart = getDayPart(time);
  if (date === today) {
    return dayPart === 'evening' ? 'tonight' : 'today';
  }
  return dayPart === 'night' ? 'afterMidnight' : 'tomorrow';
}

function LateCard({ shot, onOpen }: Omit<TriggerCardProps, 'phase'>) {
  const { t } = useTranslation();
  const { now } = useClock();
  const { tones } = useTheme();
  const formatter = useFormatter();
  const { callClinic } = useCallClinic();
  return (
    <Column gap="md" style={[styles.card, { backgroundColor: tones.danger.background }]}>
      <Row gap="sm">
        <Icon name="timer-alert-outline" tone="danger" />
        <Text role="alert" variant="subheading" tone="danger" style={styles.shrink}>
          {t('today.trigger.headings.late')}
        </Text>
      </Row>
      <Text variant="caption">
        {t('today.trigger.overdue', {
          duration: formatter.formatDuration(Math.floor(getMinutesBetween(shot.dueAt, now))),
          drugs: formatTriggerDrugs(shot, formatter),
        })}
      </Text>
      <Text variant="bodyStrong">{t('today.trigger.lateAdvice')}</Text>
      <ButtonRow>
        <Button variant="onTint" label={t('today.trigger.log')} onPress={onOpen} />
        <Button variant="danger" label={t('cycle.call.button')} onPress={callClinic} />
      </ButtonRow>
    </Column>
  );
}

function CountdownCard({ shot, phase, onOpen }: TriggerCardProps) {
  const { t } = useTranslation();
  const { GradientView } = useServices();
  const { now, zone, today } = useClock();
  const formatter = useFormatter();
  const originalTime = useOriginalTriggerTime(shot);
  const due = toLocalDateTime(shot.dueAt, zone);
  const retrieval = toLocalDateTime(estimateRetrievalTime(shot), zone);
  const drugs = formatTriggerDrugs(shot, formatter);
  const duration = formatter.formatDuration(Math.ceil(getMinutesBetween(now, shot.dueAt)));

  return (
    <Touchable onPress={onOpen}>
      <GradientView colors={stops} style={styles.card}>
        <Row gap="sm">
          <Icon name="timer-outline" color={foreground} />
          <Text variant="bodyStrong" color={foreground} style={styles.shrink}>
            {t(`today.trigger.headings.${phase === 'due' ? phase : getDayKey(due, today)}`)}
          </Text>
        </Row>
        <Text variant="hero" color={foreground}>
          {formatter.formatTime(due.time)}
        </Text>
        <Text color={foreground}>
          {phase === 'due' ? drugs : t('today.trigger.countdown', { duration, drugs })}
        </Text>
        {originalTime && (
          <Text variant="caption" color={foreground}>
            {originalTime}
          </Text>
        )}
        <View style={styles.divider} />
        <Text variant="caption" color={foreground}>
          {t('today.trigger.retrieval', {
            day: formatter.formatDate(retrieval.date, 'weekday'),
            time: formatter.formatTime(retrieval.time),
          })}
        </Text>
      </GradientView>
    </Touchable>
  );
}

export function TriggerCard(props: TriggerCardProps) {
  return props.phase === 'late' ? <LateCard {...props} /> : <CountdownCard {...props} />;
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 20, paddingVertical: SPACING.lg, borderRadius: RADII.hero },
  shrink: { flexShrink: 1 },
  divider: { height: 1, marginVertical: 10, opacity: 0.3, backgroundColor: foreground },
});
