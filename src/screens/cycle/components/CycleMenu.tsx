import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, ConfirmationSheet, IconButton, type SheetAction } from '@/components/ui';
import { canReopenCycle } from '@/domain/cycle/freeTier';
import type { Cycle } from '@/domain/cycle/types';
import { useCycles, useDeleteCycle, useReopenCycle } from '@/hooks/queries/useCycles';
import { useEntitlement } from '@/hooks/queries/useEntitlement';
import { useFormatter } from '@/hooks/useFormatter';

interface CycleMenuProps {
  cycle: Cycle;
  onRecordOutcome(): void;
  onEnd(): void;
}

export function CycleMenu({ cycle, onRecordOutcome, onEnd }: CycleMenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const cycles = useCycles().data ?? [];
  const { isVip } = useEntitlement();
  const reopenCycle = useReopenCycle();
  const deleteCycle = useDeleteCycle();
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const endAction: SheetAction = {
    icon: 'archive-outline',
    title: t('cycle.end.action'),
    subtitle: t('cycle.end.detail'),
    onPress: onEnd,
  };
  const reopenAction: SheetAction = {
    icon: 'archive-arrow-up-outline',
    title: t('cycle.end.reopen'),
    subtitle: t('cycle.end.reopenDetail'),
    onPress: () =>
      canReopenCycle(cycles, isVip)
        ? reopenCycle.mutate(cycle.id)
        : navigation.navigate('Paywall', { feature: 'cycles' }),
  };
  const actions: SheetAction[] = [
    {
      icon: 'flag-outline',
      title: t(cycle.outcome === 'pending' ? 'cycle.outcome.record' : 'cycle.outcome.change'),
      onPress: onRecordOutcome,
    },
    cycle.status === 'active' ? endAction : reopenAction,
    { icon: 'plus', title: t('cycle.menu.start'), onPress: () => navigation.navigate('NewCycle') },
    {
      icon: 'trash-can-outline',
      tone: 'danger',
      title: t('cycle.remove.action'),
      onPress: () => setOpenSheet('delete'),
    },
  ];

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        isTinted
        label={t('cycle.menu.title')}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isVisible={openSheet === 'menu'}
        title={t('cycle.menu.title')}
        actions={actions}
        onClose={closeSheet}
      />
      <ConfirmationSheet
        isVisible={openSheet === 'delete'}
        isDestructive
        icon="trash-can-outline"
        title={t('cycle.remove.title', { date: formatDate(cycle.startDate, 'withYear') })}
        message={t('cycle.remove.message')}
        confirmLabel={t('common.delete')}
        onConfirm={() => deleteCycle.mutate(cycle.id)}
        onClose={closeSheet}
      />
    </>
  );
}
