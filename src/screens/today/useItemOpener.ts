import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppCoveredContext } from '@/components/ui';
import { findOpenSubject } from '@/domain/reminder/payload';
import { listOpenSubjects } from '@/domain/reminder/planReminders';
import type { ReminderSource } from '@/domain/reminder/types';
import type { AgendaItem } from '@/domain/today/agenda';
import { useReminderSource } from '@/hooks/queries/useReminders';
import { useClock } from '@/hooks/useClock';
import { useReminderStore } from '@/store/reminderStore';
import { showToast } from '@/store/toastStore';

/** Opens a dose, the trigger shot or a task, for a row and for a pressed notification alike. */
export function useItemOpener(onNotificationPress: () => void) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const clock = useClock();
  const isFocused = useIsFocused();
  const isAppCovered = useContext(AppCoveredContext);
  const source = useReminderSource().data;
  const pressedSubjectKeys = useReminderStore((state) => state.pressedSubjectKeys);
  const [sheetItem, setSheetItem] = useState<AgendaItem | null>(null);

  function openItem(item: AgendaItem): void {
    setSheetItem(item.type === 'task' ? null : item);
    if (item.type === 'task') {
      navigation.navigate('EditTask', { cycleId: item.task.cycleId, taskId: item.task.id });
    }
  }

  const openPressedSubject = useEffectEvent((keys: string[], currentSource: ReminderSource) => {
    useReminderStore.setState({ pressedSubjectKeys: null });
    onNotificationPress();
    const subject = findOpenSubject(keys, listOpenSubjects(currentSource, clock));
    if (subject) {
      openItem(subject);
    } else {
      showToast({ message: t('today.reminderExpired') });
    }
  });

  useEffect(() => {
    if (pressedSubjectKeys && source && isFocused && !isAppCovered) {
      openPressedSubject(pressedSubjectKeys, source);
    }
  }, [pressedSubjectKeys, source, isFocused, isAppCovered]);

  return {
    dose: sheetItem?.type === 'dose' ? sheetItem.dose : null,
    triggerCycleId: sheetItem?.type === 'trigger' ? sheetItem.shot.cycleId : null,
    openItem,
    closeSheet: () => setSheetItem(null),
  };
}
