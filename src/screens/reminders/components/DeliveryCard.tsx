import { useTranslation } from 'react-i18next';

import { useOpenSystemSettings } from '@/components/reminder/useReminderProblem';
import { ListCard, ListRow } from '@/components/ui';
import { addMinutes } from '@/domain/time/instant';
import { useNotificationStatus } from '@/hooks/queries/useReminders';
import { useServices } from '@/services/appServices';
import { TEST_NOTIFICATION_ID } from '@/services/notificationScheduler';
import { showToast } from '@/store/toastStore';

/** Long enough to lock the phone, so that the test takes the same path as a real reminder. */
const TEST_DELAY_SECONDS = 10;

export function DeliveryCard() {
  const { t } = useTranslation();
  const { notificationScheduler, clock } = useServices();
  const status = useNotificationStatus().data;
  const openSettings = useOpenSystemSettings();

  async function sendTestReminder(): Promise<void> {
    if (status && !status.isPermissionGranted) {
      showToast({ message: t('reminder.settings.test.blocked'), isError: true });
      return;
    }
    const refusedIds = await notificationScheduler
      .schedule([
        {
          id: TEST_NOTIFICATION_ID,
          fireAt: addMinutes(clock.getNow(), TEST_DELAY_SECONDS / 60),
          title: t('reminder.settings.test.notificationTitle'),
          body: t('reminder.settings.test.notificationBody'),
          urgency: 'timeSensitive',
          payload: '',
        },
      ])
      .catch(() => [TEST_NOTIFICATION_ID]);
    showToast(
      refusedIds.length > 0
        ? { message: t('reminder.settings.test.failed'), isError: true }
        : { message: t('reminder.settings.test.sent', { seconds: TEST_DELAY_SECONDS }) },
    );
  }

  return (
    <ListCard>
      <ListRow
        icon="bell-ring-outline"
        title={t('reminder.settings.test.title')}
        subtitle={t('reminder.settings.test.subtitle')}
        trailing={null}
        onPress={sendTestReminder}
      />
      {status?.isBatteryOptimized && (
        <ListRow
          icon="battery-alert-variant-outline"
          tone="warning"
          title={t('reminder.settings.battery.title')}
          subtitle={t('reminder.settings.battery.subtitle')}
          onPress={() => openSettings('battery')}
        />
      )}
      {status?.hasPowerManager && (
        <ListRow
          icon="cellphone-cog"
          title={t('reminder.settings.power.title')}
          subtitle={t('reminder.settings.power.subtitle')}
          onPress={() => openSettings('power')}
        />
      )}
    </ListCard>
  );
}
