import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  ButtonRow,
  Chip,
  ChipRow,
  Column,
  DateTimeField,
  Sheet,
  SheetHeading,
  useActionAfterHide,
} from '@/components/ui';
import { findCurrentStage, findNextStage } from '@/domain/cycle/progress';
import { isSingleDayStage } from '@/domain/cycle/protocols';
import {
  clampCurrentStage,
  suggestNextStageStart,
  validateStageDate,
} from '@/domain/cycle/transitions';
import type { CycleDetail } from '@/domain/cycle/types';
import { addDays } from '@/domain/time/calendar';
import { useCompleteStage, useUndoStageCompletion } from '@/hooks/queries/useCycles';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { showToast } from '@/store/toastStore';

import { formatStageDateError, getStageName } from './cycleLabels';

const SHORTCUT_DAY_OFFSETS = [-1, 0, 1];

interface StageDoneFormProps {
  initialCycle: CycleDetail;
  onCancel(): void;
  onCompleted(advancedCycle: CycleDetail, stageName: string): void;
}

function StageDoneForm({ initialCycle, onCancel, onCompleted }: StageDoneFormProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const completeStage = useCompleteStage();
  // Held in state, so that the sheet does not show the following stage while it leaves.
  const [cycle] = useState(initialCycle);
  const [nextStart, setNextStart] = useState(() => suggestNextStageStart(cycle, today));
  const stage = findCurrentStage(cycle);
  if (!stage) {
    return null;
  }

  const clampedCycle = clampCurrentStage(cycle, today);
  const nextStage = findNextStage(clampedCycle);
  const error = nextStage && validateStageDate(clampedCycle, nextStage, nextStart, today);
  const stageName = getStageName(cycle.protocol, stage.type);
  const nextStageName = nextStage && getStageName(cycle.protocol, nextStage.type);
  const sentences = [
    stage.plannedStart > today &&
      t('cycle.stageDone.early', { date: formatter.formatDate(stage.plannedStart) }),
    stage.plannedStart < today &&
      isSingleDayStage(stage.type) &&
      t('cycle.stageDone.recorded', { date: formatter.formatDate(stage.plannedStart) }),
    nextStageName ? t('cycle.stageDone.next') : t('cycle.stageDone.last'),
  ];

  return (
    <Column gap="lg">
      <SheetHeading
        icon="check-circle-outline"
        title={t('cycle.stageDone.title', { stage: stageName })}
        message={sentences.filter(Boolean).join(' ')}
      />
      {stage.type === 'trigger' && cycle.triggerShot?.takenAt === null && (
        <Banner icon="timer-outline" title={t('cycle.stageDone.unloggedTrigger')} />
      )}
      {nextStage && (
        <Column gap="xs">
          <DateTimeField
            mode="date"
            label={t('cycle.stageDone.field', { stage: nextStageName })}
            value={nextStart}
            onChange={setNextStart}
            hint={stage.type === 'retrieval' ? t('cycle.stageDone.noTransfer') : undefined}
            error={error ? formatStageDateError(error, cycle.protocol, formatter) : undefined}
          />
          <ChipRow role="radiogroup">
            {SHORTCUT_DAY_OFFSETS.map((offset) => addDays(today, offset))
              .filter((date) => !validateStageDate(clampedCycle, nextStage, date, today))
              .map((date) => (
                <Chip
                  key={date}
                  role="radio"
                  label={formatter.formatRelativeDate(date, today)}
                  isSelected={date === nextStart}
                  onPress={() => setNextStart(date)}
                />
              ))}
          </ChipRow>
        </Column>
      )}
      <ButtonRow>
        <Button variant="neutral" label={t('common.cancel')} onPress={onCancel} />
        <Button
          label={t('cycle.stageDone.confirm')}
          isDisabled={Boolean(error)}
          isBusy={completeStage.isPending || completeStage.isSuccess}
          onPress={() =>
            completeStage.mutate(
              { stageId: stage.id, nextStart },
              { onSuccess: (advancedCycle) => onCompleted(advancedCycle, stageName) },
            )
          }
        />
      </ButtonRow>
    </Column>
  );
}

interface StageDoneSheetProps {
  cycle: CycleDetail;
  isVisible: boolean;
  onClose(): void;
}

/** Must stay mounted after the stage advances, since it navigates once it has left. */
export function StageDoneSheet({ cycle, isVisible, onClose }: StageDoneSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const undoStageCompletion = useUndoStageCompletion();
  const { closeThenRun, runPendingAction } = useActionAfterHide(onClose);

  function announceCompletion(advancedCycle: CycleDetail, stageName: string): void {
    if (findCurrentStage(advancedCycle)?.type === 'trigger' && !advancedCycle.triggerShot) {
      navigation.navigate('EditTrigger', { cycleId: advancedCycle.id });
      return;
    }
    showToast({
      message: t('cycle.stageDone.toast', { stage: stageName }),
      action: {
        label: t('common.undo'),
        onPress: () => undoStageCompletion.mutate(advancedCycle.id),
      },
    });
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('cycle.stageDone.button')}
      isTitleHidden
      onClose={onClose}
      onHidden={runPendingAction}
    >
      <StageDoneForm
        initialCycle={cycle}
        onCancel={onClose}
        onCompleted={(advancedCycle, stageName) =>
          closeThenRun(() => announceCompletion(advancedCycle, stageName))
        }
      />
    </Sheet>
  );
}
