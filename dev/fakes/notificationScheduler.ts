import type { Clock } from '@/services/clock';
import type {
  NotificationRequest,
  NotificationScheduler,
  NotificationStatus,
  SystemSettingsPage,
} from '@/services/notificationScheduler';

export interface FakeNotificationScheduler extends NotificationScheduler {
  /** Returns the notifications that have not fired, soonest first. */
  getPending(): NotificationRequest[];
  /** Returns the tray: a notification enters it when the clock reaches its `fireAt`. */
  getDisplayed(): NotificationRequest[];
  getOpenedSettingsPages(): SystemSettingsPage[];
  getPermissionRequestCount(): number;
  setStatus(changes: Partial<NotificationStatus>): void;
  /** Sets the user's answer to the permission question. The default is to refuse. */
  setPermissionAnswer(isGranted: boolean): void;
  setRefusesRequests(refusesRequests: boolean): void;
  /** Drops every alarm but keeps it listed, as a force stop does on Android. */
  disarmAlarms(): void;
  /** Presses a displayed notification. */
  press(id: string): void;
}

export function createFakeNotificationScheduler(clock: Clock): FakeNotificationScheduler {
  const pending = new Map<string, NotificationRequest>();
  const displayed = new Map<string, NotificationRequest>();
  const armedIds = new Set<string>();
  const openedSettingsPages: SystemSettingsPage[] = [];
  const status: NotificationStatus = {
    isPermissionGranted: true,
    canScheduleExactAlarms: true,
    hasBlockedChannel: false,
    isBatteryOptimized: false,
    hasPowerManager: false,
  };
  let permissionRequestCount = 0;
  let permissionAnswer = false;
  let isRefusing = false;
  let pressListener: ((payload: string) => void) | null = null;
  let undeliveredPayload: string | null = null;

  function listRequests(requests: Map<string, NotificationRequest>): NotificationRequest[] {
    const now = clock.getNow();
    for (const request of pending.values()) {
      if (request.fireAt <= now && armedIds.has(request.id)) {
        pending.delete(request.id);
        if (status.isPermissionGranted && !status.hasBlockedChannel) {
          displayed.set(request.id, request);
        }
      }
    }
    return [...requests.values()].sort((a, b) => a.fireAt.localeCompare(b.fireAt));
  }

  return {
    getStatus: async () => ({ ...status }),
    async requestPermission() {
      permissionRequestCount += 1;
      status.isPermissionGranted ||= permissionAnswer;
    },
    async openSettings(page) {
      openedSettingsPages.push(page);
    },
    async schedule(requests) {
      if (isRefusing) {
        return requests.map(({ id }) => id);
      }
      for (const request of requests) {
        pending.set(request.id, request);
        armedIds.add(request.id);
      }
      return [];
    },
    listPending: async () => listRequests(pending),
    cancelPending: async (ids) => ids.forEach((id) => pending.delete(id)),
    listDisplayed: async () => listRequests(displayed),
    removeDisplayed: async (ids) => ids.forEach((id) => displayed.delete(id)),
    async clearAll() {
      pending.clear();
      displayed.clear();
    },
    subscribeToPresses(listener) {
      pressListener = listener;
      if (undeliveredPayload !== null) {
        listener(undeliveredPayload);
        undeliveredPayload = null;
      }
      return () => {
        pressListener = null;
      };
    },
    getPending: () => listRequests(pending),
    getDisplayed: () => listRequests(displayed),
    getOpenedSettingsPages: () => [...openedSettingsPages],
    getPermissionRequestCount: () => permissionRequestCount,
    setStatus: (changes) => Object.assign(status, changes),
    setPermissionAnswer(isGranted) {
      permissionAnswer = isGranted;
    },
    setRefusesRequests(refusesRequests) {
      isRefusing = refusesRequests;
    },
    disarmAlarms: () => armedIds.clear(),
    press(id) {
      const request = listRequests(displayed).find((candidate) => candidate.id === id);
      if (!request) {
        throw new Error(`no displayed notification has id ${id}`);
      }
      displayed.delete(id);
      undeliveredPayload = pressListener ? null : request.payload;
      pressListener?.(request.payload);
    },
  };
}
