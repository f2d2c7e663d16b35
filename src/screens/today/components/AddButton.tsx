import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, IconButton, type SheetAction } from '@/components/ui';
import { needsTriggerTime } from '@/domain/cycle/triggerShot';
import type { CycleDetail } from '@/domain/cycle/types';
import type { LocalDate } from '@/domain/time/types';

export function useResultActions(cycleId: string): SheetAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return [
    {
      icon: 'test-tube',
      title: t('today.add.bloodTest'),
      onPress: () => navigation.navigate('EditBloodDraw', { cycleId }),
    },
    {
      icon: 'chart-bubble',
      title: t('today.add.follicleScan'),
      onPress: () => navigation.navigate('EditFollicleScan', { cycleId }),
    },
  ];
}

interface AddButtonProps {
  cycle: CycleDetail;
  /** The date that a new task starts with. */
  date: LocalDate;
}

export function AddButton({ cycle, date }: AddButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const cycleId = cycle.id;
  const triggerAction: SheetAction = {
    icon: 'timer-outline',
    title: t('today.add.trigger'),
    onPress: () => navigation.navigate('EditTrigger', { cycleId }),
  };
  const actions: SheetAction[] = [
    {
      icon: 'pill',
      title: t('today.add.medication'),
      onPress: () => navigation.navigate('EditMedication', { cycleId }),
    },
    {
      icon: 'calendar-check-outline',
      title: t('today.add.task'),
      onPress: () => navigation.navigate('EditTask', { cycleId, date }),
    },
    ...(needsTriggerTime(cycle) ? [triggerAction] : []),
    ...useResultActions(cycleId),
  ];
  return (
    <>
      <IconButton
        icon="plus"
        label={t('common.add')}
        isTinted
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        isVisible={isSheetVisible}
        title={t('today.add.title')}
        actions={actions}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
