import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatStageDateError, getStageName } from '@/components/cycle/cycleLabels';
import { Button, ButtonRow, Column, DateTimeField, Footnote, Sheet } from '@/components/ui';
import { findFixedSuccessor, validateStageDate } from '@/domain/cycle/transitions';
import type { CycleDetail, Stage } from '@/domain/cycle/types';
import { useSetStageDate } from '@/hooks/queries/useCycles';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';

interface StageDateFormProps {
  cycle: CycleDetail;
  stage: Stage;
  onClose(): void;
}

function StageDateForm({ cycle, stage, onClose }: StageDateFormProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const setStageDate = useSetStageDate();
  const [date, setDate] = useState(stage.plannedStart);
  const error = validateStageDate(cycle, stage, date, useToday());
  return (
    <Column gap="lg">
      <DateTimeField
        mode="date"
        label={t('cycle.stageDate.field')}
        value={date}
        onChange={setDate}
        hint={t(
          `cycle.stageDate.${findFixedSuccessor(cycle, stage) ? 'keepsLater' : 'movesLater'}`,
        )}
        error={error ? formatStageDateError(error, cycle.protocol, formatter) : undefined}
      />
      {cycle.triggerShot?.takenAt === null && (
        <Footnote icon="timer-outline" text={t('cycle.stageDate.keepsTrigger')} />
      )}
      <ButtonRow>
        <Button variant="neutral" label={t('common.cancel')} onPress={onClose} />
        <Button
          label={t('common.save')}
          isDisabled={error !== null}
          isBusy={setStageDate.isPending}
          onPress={() => setStageDate.mutate({ stageId: stage.id, date }, { onSuccess: onClose })}
        />
      </ButtonRow>
    </Column>
  );
}

export function StageDateSheet({
  isVisible,
  ...props
}: StageDateFormProps & { isVisible: boolean }) {
  return (
    <Sheet
      isVisible={isVisible}
      title={getStageName(props.cycle.protocol, props.stage.type)}
      onClose={props.onClose}
    >
      <StageDateForm {...props} />
    </Sheet>
  );
}
