import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ButtonRow,
  Column,
  Footnote,
  OptionCard,
  Sheet,
  SwitchRow,
  Text,
} from '@/components/ui';
import { isTestOutcome, listAvailableOutcomes } from '@/domain/cycle/outcome';
import type { CycleDetail, Outcome } from '@/domain/cycle/types';
import { useRecordOutcome } from '@/hooks/queries/useCycles';
import { useClock } from '@/hooks/useClock';

interface OutcomeSheetProps {
  cycle: CycleDetail;
  isVisible: boolean;
  onClose(): void;
}

export function OutcomeSheet({ cycle, isVisible, onClose }: OutcomeSheetProps) {
  const { t } = useTranslation();
  const { now, today } = useClock();
  const recordOutcome = useRecordOutcome();
  const [chosenOutcome, setChosenOutcome] = useState<Outcome | null>(null);
  const outcome = chosenOutcome ?? cycle.outcome;
  const [keepsTriggerShot, setKeepsTriggerShot] = useState(false);
  const shot = cycle.triggerShot;
  // A clinic that cancels a cycle usually withholds the shot, but not for a change to insemination.
  const isTriggerShotInQuestion =
    cycle.status === 'active' &&
    chosenOutcome === 'cancelled' &&
    shot?.takenAt === null &&
    shot.dueAt > now;
  const removesTriggerShot = isTriggerShotInQuestion && !keepsTriggerShot;
  const outcomes = listAvailableOutcomes(cycle, today);

  function resetChoices(): void {
    setChosenOutcome(null);
    setKeepsTriggerShot(false);
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('cycle.outcome.title')}
      onClose={onClose}
      onHidden={resetChoices}
      footer={
        <>
          {isTriggerShotInQuestion && (
            <SwitchRow
              icon="timer-outline"
              tone="accent"
              title={t('cycle.outcome.keepTrigger')}
              subtitle={t('cycle.outcome.keepTriggerDetail')}
              value={keepsTriggerShot}
              onChange={setKeepsTriggerShot}
            />
          )}
          <ButtonRow>
            <Button variant="neutral" label={t('common.cancel')} onPress={onClose} />
            <Button
              label={t('common.save')}
              isBusy={recordOutcome.isPending}
              onPress={() =>
                recordOutcome.mutate(
                  { cycleId: cycle.id, outcome, removesTriggerShot },
                  { onSuccess: onClose },
                )
              }
            />
          </ButtonRow>
        </>
      }
    >
      {cycle.status === 'active' && <Text tone="neutral">{t('cycle.outcome.message')}</Text>}
      <Column role="radiogroup" gap="sm">
        {outcomes.map((option) => (
          <OptionCard
            key={option}
            title={t(`cycle.outcomes.${option}`)}
            subtitle={t(`cycle.outcome.descriptions.${option}`)}
            isSelected={option === outcome}
            onPress={() => setChosenOutcome(option)}
          />
        ))}
      </Column>
      {!outcomes.some(isTestOutcome) && (
        <Footnote icon="information-outline" text={t('cycle.outcome.testHint')} />
      )}
    </Sheet>
  );
}
