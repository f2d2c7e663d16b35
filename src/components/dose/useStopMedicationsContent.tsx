import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  CheckMark,
  Column,
  IconTile,
  ListCard,
  SheetHeading,
  Text,
  Touchable,
} from '@/components/ui';
import { getCurrentPeriod } from '@/domain/medication/course';
import type { MedicationRecord } from '@/domain/medication/types';
import {
  useStopMedicationsAfterTrigger,
  useUndoStopMedications,
} from '@/hooks/queries/useMedications';
import { useUndoTriggerShot } from '@/hooks/queries/useTriggerShot';
import { useToday } from '@/hooks/useClock';
import { showToast } from '@/store/toastStore';
import { SPACING } from '@/theme';

import { ROUTE_ICONS } from './routeIcons';
import { useDoseText } from './useDoseText';
import type { SheetContent } from './useTwoStepContent';

/** Asks which of `medications` end after the trigger shot. None is preselected. */
export function useStopMedicationsContent(
  medications: readonly MedicationRecord[],
  triggerShotId: string | undefined,
  onClose: () => void,
): SheetContent {
  const { t } = useTranslation();
  const { formatTitle } = useDoseText();
  const today = useToday();
  const stopMedications = useStopMedicationsAfterTrigger();
  const undoStop = useUndoStopMedications();
  const undoShot = useUndoTriggerShot();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const medicationIds = medications.map(({ id }) => id).filter((id) => selectedIds.includes(id));
  const count = medicationIds.length;

  function finish() {
    onClose();
    setSelectedIds([]);
    if (count > 0) {
      showToast({
        message: t('dose.trigger.stop.done', { count }),
        action: { label: t('common.undo'), onPress: () => undoStop.mutate(medicationIds) },
      });
    }
  }

  function finishUndo() {
    onClose();
    showToast({ message: t('dose.trigger.stop.reopened') });
  }

  function renderOption(medication: MedicationRecord) {
    const { id, name, route } = medication;
    const period = getCurrentPeriod(medication.periods, today);
    const isChecked = selectedIds.includes(id);
    return (
      <Touchable
        key={id}
        role="checkbox"
        aria-checked={isChecked}
        onPress={() =>
          setSelectedIds(
            isChecked ? selectedIds.filter((other) => other !== id) : [...selectedIds, id],
          )
        }
        style={styles.option}
      >
        <IconTile name={ROUTE_ICONS[route]} />
        <Column isFlexible>
          <Text variant="bodyStrong">{period ? formatTitle({ ...period, medication }) : name}</Text>
        </Column>
        <CheckMark isChecked={isChecked} />
      </Touchable>
    );
  }

  return {
    body: (
      <>
        <SheetHeading
          icon="check"
          tone="accent"
          overline={t('dose.trigger.logged')}
          title={t('dose.trigger.stop.title')}
          message={t('dose.trigger.stop.message')}
        />
        <ListCard>{medications.map(renderOption)}</ListCard>
        <Button
          variant="text"
          label={t('dose.trigger.stop.notTaken')}
          onPress={() => triggerShotId && undoShot.mutate(triggerShotId, { onSuccess: finishUndo })}
        />
      </>
    ),
    footer: (
      <>
        <Button
          label={
            count > 0 ? t('dose.trigger.stop.confirm', { count }) : t('dose.trigger.stop.keepAll')
          }
          isBusy={stopMedications.isPending}
          onPress={() =>
            triggerShotId &&
            stopMedications.mutate({ triggerShotId, medicationIds }, { onSuccess: finish })
          }
        />
        <Button variant="text" label={t('dose.trigger.stop.later')} onPress={onClose} />
      </>
    ),
  };
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
});
