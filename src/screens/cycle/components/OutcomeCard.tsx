import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { OutcomeIcon } from '@/components/cycle/OutcomeIcon';
import { Banner, Button, ButtonRow, Card, Column, Row, Text } from '@/components/ui';
import { findLastDoneStage, isUnsuccessfulOutcome } from '@/domain/cycle/progress';
import type { CycleDetail } from '@/domain/cycle/types';

import { RedFlagBanner } from './RedFlagBanner';

interface OutcomeCardProps {
  cycle: CycleDetail;
  onRecordOutcome(): void;
  onEnd(): void;
}

/** Takes the place of the current stage once an active cycle has none. */
export function OutcomeCard({ cycle, onRecordOutcome, onEnd }: OutcomeCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outcome } = cycle;
  const lastStage = findLastDoneStage(cycle);
  return (
    <Card>
      <Row>
        <OutcomeIcon outcome={outcome} />
        <Column isFlexible>
          <Text role="heading" variant="subheading">
            {t(`cycle.outcomes.${outcome}`)}
          </Text>
        </Column>
      </Row>
      <Text>{t(`cycle.outcome.messages.${outcome}`)}</Text>
      {isUnsuccessfulOutcome(outcome) && (
        <Text variant="caption" tone="neutral">
          {t('cycle.outcome.remindersContinue')}
        </Text>
      )}
      {outcome === 'cancelled' && cycle.triggerShot?.takenAt === null && (
        <Banner
          icon="timer-outline"
          tone="danger"
          title={t('cycle.outcome.triggerSetTitle')}
          message={t('cycle.outcome.triggerSetMessage')}
          onPress={() => navigation.navigate('EditTrigger', { cycleId: cycle.id })}
        />
      )}
      {lastStage && <RedFlagBanner protocol={cycle.protocol} type={lastStage.type} />}
      {outcome === 'pending' ? (
        <Button label={t('cycle.outcome.record')} onPress={onRecordOutcome} />
      ) : (
        <ButtonRow>
          <Button
            variant="neutral"
            label={t('cycle.outcome.changeShort')}
            onPress={onRecordOutcome}
          />
          <Button variant="neutral" label={t('cycle.end.action')} onPress={onEnd} />
        </ButtonRow>
      )}
    </Card>
  );
}
