import type * as NotifeeLibrary from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { i18n } from '@/i18n';
import { LIGHT_COLORS } from '@/theme/colors';

import type {
  NotificationRequest,
  NotificationScheduler,
  StoredNotification,
  SystemSettingsPage,
} from '../notificationScheduler';

const CHANNEL_IDS = ['reminders', 'timeCritical'] as const;

/** notifee throws for a timestamp that is not in the future when the call reaches it. */
const MIN_DELAY_MS = 2000;

function toStoredNotification({ id = '', data }: NotifeeLibrary.Notification): StoredNotification {
  return { id, payload: String(data?.payload ?? '') };
}

/** Registers notifee's single background handler, so it must be created once, at start-up. */
export function createNotifeeScheduler(library: typeof NotifeeLibrary): NotificationScheduler {
  const { default: notifee, AlarmType, AndroidImportance, AndroidNotificationSetting } = library;
  let pressListener: ((payload: string) => void) | null = null;
  let undeliveredPayload: string | null = null;
  const pressedIds = new Set<string | undefined>();

  function reportPress(notification: NotifeeLibrary.Notification | undefined): void {
    // A press that starts the app arrives as an event and as the initial notification, which
    // Android returns again on every call, since it stays in the activity's intent.
    if (!notification || pressedIds.has(notification.id)) {
      return;
    }
    pressedIds.add(notification.id);
    const { payload } = toStoredNotification(notification);
    undeliveredPayload = pressListener ? null : payload;
    pressListener?.(payload);
  }

  async function handleEvent({ type, detail }: NotifeeLibrary.Event): Promise<void> {
    if (type === library.EventType.PRESS) {
      reportPress(detail.notification);
    }
  }

  async function findBlockedChannelId(): Promise<string | undefined> {
    const channels = await notifee.getChannels();
    return channels.find(({ id, blocked }) => blocked && CHANNEL_IDS.some((own) => own === id))?.id;
  }

  function createChannels(): Promise<void> {
    return notifee.createChannels(
      CHANNEL_IDS.map((id) => ({
        id,
        name: i18n.t(`reminder.channels.${id}`),
        importance: AndroidImportance.HIGH,
        sound: 'default',
      })),
    );
  }

  async function createNotification(request: NotificationRequest, isExact: boolean) {
    const { id, title, body, payload, urgency, fireAt } = request;
    const exactAlarmType =
      urgency === 'alarm' ? AlarmType.SET_ALARM_CLOCK : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
    await notifee.createTriggerNotification(
      {
        id,
        title,
        body,
        data: { payload },
        android: {
          channelId: urgency === 'alarm' ? 'timeCritical' : 'reminders',
          category: library.AndroidCategory[urgency === 'alarm' ? 'ALARM' : 'REMINDER'],
          // Android 7 has no channels and reads the importance and the sound from here.
          importance: AndroidImportance.HIGH,
          sound: 'default',
          smallIcon: 'ic_notification',
          color: LIGHT_COLORS.brand,
          pressAction: { id: 'default' },
          style: { type: library.AndroidStyle.BIGTEXT, text: body },
        },
        ios: {
          sound: 'default',
          interruptionLevel: urgency === 'standard' ? 'active' : 'timeSensitive',
        },
      },
      {
        type: library.TriggerType.TIMESTAMP,
        timestamp: Math.max(Date.parse(fireAt), Date.now() + MIN_DELAY_MS),
        // Without the permission, notifee resolves for an exact alarm and sets none.
        alarmManager: { type: isExact ? exactAlarmType : AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  }

  const settingsOpeners: Record<SystemSettingsPage, () => Promise<void>> = {
    permission: () =>
      Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings(),
    exactAlarm: () => notifee.openAlarmPermissionSettings(),
    channel: async () => notifee.openNotificationSettings(await findBlockedChannelId()),
    battery: () => notifee.openBatteryOptimizationSettings(),
    power: () => notifee.openPowerManagerSettings(),
  };

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return {
    async getStatus() {
      const [settings, blockedChannelId, isBatteryOptimized, powerManager] = await Promise.all([
        notifee.getNotificationSettings(),
        findBlockedChannelId(),
        notifee.isBatteryOptimizationEnabled(),
        notifee.getPowerManagerInfo(),
      ]);
      return {
        isPermissionGranted:
          settings.authorizationStatus === library.AuthorizationStatus.AUTHORIZED,
        canScheduleExactAlarms: settings.android.alarm !== AndroidNotificationSetting.DISABLED,
        hasBlockedChannel: blockedChannelId !== undefined,
        isBatteryOptimized,
        hasPowerManager: Boolean(powerManager.activity),
      };
    },
    async requestPermission() {
      await notifee.requestPermission();
    },
    openSettings: (page) => settingsOpeners[page](),
    async schedule(requests) {
      const [settings] = await Promise.all([notifee.getNotificationSettings(), createChannels()]);
      const isExact = settings.android.alarm !== AndroidNotificationSetting.DISABLED;
      const refusedIds: string[] = [];
      // One at a time, in the caller's order of priority, for devices that stop at a low count.
      for (const request of requests) {
        await createNotification(request, isExact).catch(() => refusedIds.push(request.id));
      }
      return refusedIds;
    },
    async listPending() {
      const entries = await notifee.getTriggerNotifications();
      return entries.map(({ notification }) => toStoredNotification(notification));
    },
    cancelPending: (ids) => notifee.cancelTriggerNotifications(ids),
    async listDisplayed() {
      const entries = await notifee.getDisplayedNotifications();
      return entries.map(({ notification }) => toStoredNotification(notification));
    },
    removeDisplayed: (ids) => notifee.cancelDisplayedNotifications(ids),
    clearAll: () => notifee.cancelAllNotifications(),
    subscribeToPresses(listener) {
      pressListener = listener;
      if (undeliveredPayload !== null) {
        listener(undeliveredPayload);
        undeliveredPayload = null;
      }
      void notifee.getInitialNotification().then((initial) => reportPress(initial?.notification));
      return () => {
        pressListener = null;
      };
    },
  };
}
