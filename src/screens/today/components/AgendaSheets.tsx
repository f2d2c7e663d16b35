import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDoseSheet } from '@/components/dose/ConfirmDoseSheet';
import { ConfirmTriggerSheet } from '@/components/dose/ConfirmTriggerSheet';
import { AppCoveredContext } from '@/components/ui';
import { findOpenSubject } from '@/domain/reminder/payload';
import { listOpenSubjects } from '@/domain/reminder/planReminders';
import type { ReminderSource } from '@/domain/reminder/types';
import { useReminderSource } from '@/hooks/queries/useReminders';
import { readClock } from '@/hooks/useClock';
import { useServices } from '@/services/appServices';
import { useAgendaSheetStore } from '@/store/agendaSheetStore';
import { useReminderStore } from '@/store/reminderStore';
import { showToast } from '@/store/toastStore';

import { useOpenItem } from '../useOpenItem';

/** Opens the subject of a pressed notification, once Today has focus and the app is unlocked. */
function usePressedSubject(onNotificationPress: () => void): void {
  const { t } = useTranslation();
  const { clock } = useServices();
  const openItem = useOpenItem();
  const isFocused = useIsFocused();
  const isAppCovered = useContext(AppCoveredContext);
  const source = useReminderSource().data;
  const pressedSubjectKeys = useReminderStore((state) => state.pressedSubjectKeys);

  const openPressedSubject = useEffectEvent((keys: string[], currentSource: ReminderSource) => {
    useReminderStore.setState({ pressedSubjectKeys: null });
    onNotificationPress();
    const subject = findOpenSubject(keys, listOpenSubjects(currentSource, readClock(clock)));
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
}

function closeSheet(): void {
  useAgendaSheetStore.setState({ item: null });
}

/** The confirmation sheets, for a pressed row and for a pressed notification alike. */
export function AgendaSheets({ onNotificationPress }: { onNotificationPress(): void }) {
  const item = useAgendaSheetStore((state) => state.item);
  usePressedSubject(onNotificationPress);
  // Android can destroy the activity and keep the stores, which must not reopen the sheet later.
  useEffect(() => closeSheet, []);
  return (
    <>
      <ConfirmDoseSheet dose={item?.type === 'dose' ? item.dose : null} onClose={closeSheet} />
      <ConfirmTriggerSheet
        cycleId={item?.type === 'trigger' ? item.shot.cycleId : null}
        onClose={closeSheet}
      />
    </>
  );
}
