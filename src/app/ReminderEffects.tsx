import { useNavigation } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useState } from 'react';

import { AppCoveredContext, closeAllSheets } from '@/components/ui';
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

/** Once the app is unlocked and no sheet is open, brings Today to the front to open the subject. */
function usePressRouting(): void {
  const { notificationScheduler } = useServices();
  const navigation = useNavigation();
  const isAppCovered = useContext(AppCoveredContext);
  const [unroutedKeys, setUnroutedKeys] = useState<string[]>([]);

  useEffect(
    () =>
      notificationScheduler.subscribeToPresses((payload) => {
        setUnroutedKeys(decodeSubjectKeys(payload));
        useReminderStore.setState(({ pressedPayloads }) => ({
          pressedPayloads: [...pressedPayloads, payload],
        }));
      }),
    [notificationScheduler],
  );

  const routePress = useEffectEvent(async (pressedSubjectKeys: string[]) => {
    setUnroutedKeys([]);
    await closeAllSheets();
    navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
    useReminderStore.setState({ pressedSubjectKeys });
  });

  useEffect(() => {
    if (unroutedKeys.length > 0 && !isAppCovered) {
      void routePress(unroutedKeys);
    }
  }, [unroutedKeys, isAppCovered]);
}

export function ReminderEffects() {
  useReminderScheduling();
  useFirstPermissionRequest();
  usePressRouting();
  return null;
}
