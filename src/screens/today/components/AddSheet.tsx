import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui';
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

interface AddSheetProps {
  isVisible: boolean;
  cycle: CycleDetail;
  /** The date that a new task starts with. */
  date: LocalDate;
  onClose(): void;
}

export function AddSheet({ isVisible, cycle, date, onClose }: AddSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
    <ActionSheet
      isVisible={isVisible}
      title={t('today.add.title')}
      actions={actions}
      onClose={onClose}
    />
  );
}
