import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, Column, Footnote, OptionCard, Sheet, Text } from '@/components/ui';
import { isTestOutcome, listAvailableOutcomes } from '@/domain/cycle/outcome';
import type { CycleDetail, Outcome } from '@/domain/cycle/types';
import { useRecordOutcome } from '@/hooks/queries/useCycles';
import { useToday } from '@/hooks/useClock';

interface OutcomeSheetProps {
  cycle: CycleDetail;
  isVisible: boolean;
  onClose(): void;
}

export function OutcomeSheet({ cycle, isVisible, onClose }: OutcomeSheetProps) {
  const { t } = useTranslation();
  const recordOutcome = useRecordOutcome();
  const [chosenOutcome, setChosenOutcome] = useState<Outcome | null>(null);
  const outcome = chosenOutcome ?? cycle.outcome;
  const outcomes = listAvailableOutcomes(cycle, useToday());
  return (
    <Sheet
      isVisible={isVisible}
      title={t('cycle.outcome.title')}
      onClose={onClose}
      onHidden={() => setChosenOutcome(null)}
      footer={
        <ButtonRow>
          <Button variant="neutral" label={t('common.cancel')} onPress={onClose} />
          <Button
            label={t('common.save')}
            isBusy={recordOutcome.isPending}
            onPress={() =>
              recordOutcome.mutate({ cycleId: cycle.id, outcome }, { onSuccess: onClose })
            }
          />
        </ButtonRow>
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
