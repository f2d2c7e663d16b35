import { useNavigation } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';

import { AppCoveredContext } from '@/components/ui';
import { decodeSubjectKeys } from '@/domain/reminder/payload';
import {
  useNotificationPermission,
  useNotificationStatus,
  useReminderSource,
} from '@/hooks/queries/useReminders';
import { useServices } from '@/services/appServices';
import { useReminderStore } from '@/store/reminderStore';

import { useReminderScheduling } from './reminders/useReminderScheduling';

/** Asks once, when the first medication or trigger shot makes the reason plain. */
function useFirstPermissionRequest(): void {
  const source = useReminderSource().data;
  const status = useNotificationStatus().data;
  const isAppCovered = useContext(AppCoveredContext);
  const { hasRequested, requestPermission } = useNotificationPermission();
  const hasDoses = Boolean(source?.medications.length || source?.triggerShots.length);
  const shouldRequest =
    hasDoses && !hasRequested && !isAppCovered && status?.isPermissionGranted === false;
  const runRequest = useEffectEvent(requestPermission);

  useEffect(() => {
    if (shouldRequest) {
      void runRequest();
    }
  }, [shouldRequest]);
}

/** Brings Today to the front. It opens the subject once it has focus and the app is unlocked. */
function usePressRouting(): void {
  const { notificationScheduler } = useServices();
  const navigation = useNavigation();
  useEffect(
    () =>
      notificationScheduler.subscribeToPresses((payload) => {
        const pressedSubjectKeys = decodeSubjectKeys(payload);
        if (pressedSubjectKeys.length > 0) {
          navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
          useReminderStore.setState(({ pressedPayloads }) => ({
            pressedPayloads: [...pressedPayloads, payload],
            pressedSubjectKeys,
          }));
        }
      }),
    [navigation, notificationScheduler],
  );
}

export function ReminderEffects() {
  useReminderScheduling();
  useFirstPermissionRequest();
  usePressRouting();
  return null;
}
