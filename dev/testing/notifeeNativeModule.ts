import type * as NotifeeLibrary from '@notifee/react-native';

type NativeNotification = NotifeeLibrary.Notification & { id: string };

interface NativeTrigger {
  timestamp: number;
  alarmManager: { type: NotifeeLibrary.AlarmType };
}

/** `SET_EXACT`, `SET_EXACT_AND_ALLOW_WHILE_IDLE` and `SET_ALARM_CLOCK`. */
const EXACT_ALARM_TYPES = [2, 3, 4];

/** Stands in for notifee's native half, so that its real JavaScript and validators can run. */
export function createNotifeeNativeModule() {
  const state = {
    authorizationStatus: 1,
    isExactAlarmAllowed: true,
    maxAlarmCount: 500,
    channels: new Map<string, NotifeeLibrary.AndroidChannel & { blocked: boolean }>(),
    rows: new Map<string, { notification: NativeNotification; trigger: NativeTrigger }>(),
    alarmIds: new Set<string>(),
    displayed: new Map<string, NativeNotification>(),
    initialNotification: null as { notification: NativeNotification } | null,
    openedChannelIds: [] as (string | null)[],
  };

  const nativeModule = {
    ANDROID_API_LEVEL: 34,
    addListener() {},
    removeListeners() {},
    getNotificationSettings: async () => ({
      authorizationStatus: state.authorizationStatus,
      android: { alarm: Number(state.isExactAlarmAllowed) },
    }),
    async createChannels(channels: NotifeeLibrary.AndroidChannel[]) {
      // Creating a channel again does not undo what the user set.
      for (const channel of channels.filter(({ id }) => !state.channels.has(id))) {
        state.channels.set(channel.id, { ...channel, blocked: false });
      }
    },
    getChannels: async () => [...state.channels.values()],
    isBatteryOptimizationEnabled: async () => true,
    getPowerManagerInfo: async () => ({ activity: null }),
    async openNotificationSettings(channelId: string | null) {
      state.openedChannelIds.push(channelId);
    },
    async createTriggerNotification(notification: NativeNotification, trigger: NativeTrigger) {
      if (!state.alarmIds.has(notification.id) && state.alarmIds.size >= state.maxAlarmCount) {
        throw new Error('Maximum limit of concurrent alarms reached');
      }
      // The row is stored first, and an exact alarm without permission is dropped with no error.
      state.rows.set(notification.id, { notification, trigger });
      if (state.isExactAlarmAllowed || !EXACT_ALARM_TYPES.includes(trigger.alarmManager.type)) {
        state.alarmIds.add(notification.id);
      }
    },
    getTriggerNotifications: async () => [...state.rows.values()],
    getDisplayedNotifications: async () =>
      [...state.displayed.values()].map((notification) => ({ id: notification.id, notification })),
    /** `type` is 1 for displayed notifications and 2 for triggers. */
    async cancelAllNotificationsWithIds(ids: string[], type: number) {
      const collections = type === 1 ? [state.displayed] : [state.rows, state.alarmIds];
      ids.forEach((id) => collections.forEach((collection) => collection.delete(id)));
    },
    async getInitialNotification() {
      const { initialNotification } = state;
      state.initialNotification = null;
      return initialNotification;
    },
  };

  return { state, nativeModule };
}
