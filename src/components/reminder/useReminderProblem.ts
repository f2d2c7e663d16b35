import { useTranslation } from 'react-i18next';

import { useNotificationPermission, useNotificationStatus } from '@/hooks/queries/useReminders';
import { useServices } from '@/services/appServices';
import type { SystemSettingsPage } from '@/services/notificationScheduler';
import { refreshReminders, useReminderStore } from '@/store/reminderStore';
import { showToast } from '@/store/toastStore';

interface ReminderProblem {
  type: 'permissionNotRequested' | 'permission' | 'channel' | 'scheduling' | 'exactAlarm';
  resolve(): void;
}

export function useOpenSystemSettings(): (page: SystemSettingsPage) => void {
  const { t } = useTranslation();
  const { notificationScheduler } = useServices();
  return (page) =>
    notificationScheduler
      .openSettings(page)
      .catch(() => showToast({ message: t('reminder.settingsFailed'), isError: true }));
}

/** Returns the most serious thing that stands between the user and a reminder on time. */
export function useReminderProblem(): ReminderProblem | null {
  const { data: status, isError } = useNotificationStatus();
  const { hasRequested, requestPermission } = useNotificationPermission();
  const hasSchedulingFailed = useReminderStore((state) => state.hasSchedulingFailed);
  const openSettings = useOpenSystemSettings();

  if (status && !status.isPermissionGranted) {
    return hasRequested
      ? { type: 'permission', resolve: () => openSettings('permission') }
      : { type: 'permissionNotRequested', resolve: requestPermission };
  }
  if (status?.hasBlockedChannel) {
    return { type: 'channel', resolve: () => openSettings('channel') };
  }
  if (hasSchedulingFailed || isError) {
    return { type: 'scheduling', resolve: refreshReminders };
  }
  if (status && !status.canScheduleExactAlarms) {
    return { type: 'exactAlarm', resolve: () => openSettings('exactAlarm') };
  }
  return null;
}
