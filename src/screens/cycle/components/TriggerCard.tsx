import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatTriggerDrugs } from '@/components/cycle/cycleLabels';
import { ConfirmTriggerSheet } from '@/components/dose/ConfirmTriggerSheet';
import {
  Banner,
  Button,
  ButtonRow,
  Card,
  Column,
  IconTile,
  ListCard,
  ListRow,
  Row,
  Text,
} from '@/components/ui';
import {
  canLogTriggerShot,
  estimateRetrievalTime,
  getTriggerPhase,
  needsTriggerTime,
} from '@/domain/cycle/triggerShot';
import type { CycleDetail } from '@/domain/cycle/types';
import { useCallClinic } from '@/hooks/useCallClinic';
import { useClock } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';

import { useTriggerTimeText } from '../useTriggerTimeText';

export function TriggerCard({ cycle }: { cycle: CycleDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const clock = useClock();
  const { now } = clock;
  const { callClinic } = useCallClinic();
  const { formatInstant, formatOriginalTime } = useTriggerTimeText();
  const [isConfirming, setIsConfirming] = useState(false);
  const shot = cycle.triggerShot;
  const isActive = cycle.status === 'active';
  const openEditor = () => navigation.navigate('EditTrigger', { cycleId: cycle.id });

  if (!shot) {
    return needsTriggerTime(cycle) ? (
      <ListCard>
        <ListRow
          icon="timer-outline"
          tone="accent"
          title={t('cycle.trigger.unset')}
          subtitle={t('cycle.trigger.unsetDetail')}
          onPress={openEditor}
        />
      </ListCard>
    ) : null;
  }

  const retrievalAt = estimateRetrievalTime(shot);
  const isRetrievalAhead = isActive && cycle.outcome !== 'cancelled' && now < retrievalAt;
  const details = [
    formatOriginalTime(shot),
    shot.takenAt && t('cycle.trigger.taken', { when: formatInstant(shot.takenAt) }),
    isRetrievalAhead && t('cycle.trigger.estimate', { when: formatInstant(retrievalAt) }),
  ].filter((detail) => typeof detail === 'string');

  return (
    <Card>
      <Row>
        <IconTile
          name={shot.takenAt ? 'timer-check-outline' : 'timer-outline'}
          tone="accent"
          size={48}
        />
        <Column isFlexible>
          <Text variant="captionStrong" tone="accent">
            {t('cycle.trigger.title')}
          </Text>
          <Text variant="subheading">{formatInstant(shot.dueAt)}</Text>
        </Column>
      </Row>
      <Column gap="xs">
        <Text variant="bodyStrong">{formatTriggerDrugs(shot, formatter)}</Text>
        {details.map((detail) => (
          <Text key={detail} variant="caption" tone="neutral">
            {detail}
          </Text>
        ))}
      </Column>
      {isRetrievalAhead && getTriggerPhase(shot, now) === 'late' && (
        <Banner
          icon="phone-alert-outline"
          tone="danger"
          title={t('cycle.trigger.lateTitle')}
          message={t('cycle.trigger.lateMessage')}
          onPress={callClinic}
        />
      )}
      <ButtonRow>
        <Button variant="neutral" label={t('cycle.trigger.edit')} onPress={openEditor} />
        {canLogTriggerShot(shot, clock) && (
          <Button
            variant={shot.takenAt ? 'neutral' : 'primary'}
            label={t(shot.takenAt ? 'cycle.trigger.correct' : 'cycle.trigger.confirm')}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </ButtonRow>
      <ConfirmTriggerSheet
        cycleId={isConfirming ? cycle.id : null}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}
