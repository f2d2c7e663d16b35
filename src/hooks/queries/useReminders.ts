import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { z } from 'zod';

import { readReminderSource } from '@/db/reminderRepository';
import { useServices } from '@/services/appServices';
import { refreshReminders, useReminderStore } from '@/store/reminderStore';
import { useSetting, type Setting } from '@/store/settingsStore';

import { useToday } from '../useClock';
import { useDatabaseQuery } from './useDatabase';

/** Android reports a permission that was never requested as denied, so the app keeps track. */
const HAS_REQUESTED_PERMISSION_SETTING: Setting<boolean> = {
  key: 'hasRequestedNotificationPermission',
  schema: z.boolean(),
  defaultValue: false,
};

export function useReminderSource() {
  const today = useToday();
  return useDatabaseQuery(
    ['reminderSource', today],
    (connection) => readReminderSource(connection, today),
    { isAppWide: true },
  );
}

/** Read again after each `refreshReminders`, which includes every return to the foreground. */
export function useNotificationStatus() {
  const { notificationScheduler } = useServices();
  const refreshCount = useReminderStore((state) => state.refreshCount);
  return useQuery({
    queryKey: ['notificationStatus', refreshCount],
    queryFn: () => notificationScheduler.getStatus(),
    placeholderData: keepPreviousData,
  });
}

export function useNotificationPermission() {
  const { notificationScheduler } = useServices();
  const [hasRequested, setHasRequested] = useSetting(HAS_REQUESTED_PERMISSION_SETTING);
  return {
    hasRequested,
    async requestPermission(): Promise<void> {
      await Promise.allSettled([setHasRequested(true), notificationScheduler.requestPermission()]);
      refreshReminders();
    },
  };
}
