import type { Instant } from '@/domain/time/types';

/** The test reminder is outside the plan, and the reconciler leaves it pending. */
export const TEST_NOTIFICATION_ID = 'test';

/** `alarm` uses the system's highest priority and a channel of its own. */
export type NotificationUrgency = 'standard' | 'timeSensitive' | 'alarm';

export interface StoredNotification {
  id: string;
  /** Opaque text that the system returns with a listing or a press. */
  payload: string;
}

export interface NotificationRequest extends StoredNotification {
  fireAt: Instant;
  title: string;
  body: string;
  urgency: NotificationUrgency;
}

export interface NotificationStatus {
  isPermissionGranted: boolean;
  canScheduleExactAlarms: boolean;
  hasBlockedChannel: boolean;
  isBatteryOptimized: boolean;
  /** True when the manufacturer has a power manager that can stop alarms. */
  hasPowerManager: boolean;
}

export type SystemSettingsPage = 'permission' | 'exactAlarm' | 'channel' | 'battery' | 'power';

export interface NotificationScheduler {
  getStatus(): Promise<NotificationStatus>;
  /** Shows the system's question, unless the system has stopped asking it. */
  requestPermission(): Promise<void>;
  openSettings(page: SystemSettingsPage): Promise<void>;
  /** Replaces a pending notification with the same id. Resolves to the ids that were refused. */
  schedule(requests: readonly NotificationRequest[]): Promise<string[]>;
  listPending(): Promise<StoredNotification[]>;
  cancelPending(ids: string[]): Promise<void>;
  listDisplayed(): Promise<StoredNotification[]>;
  removeDisplayed(ids: string[]): Promise<void>;
  /** Removes everything, pending and displayed. On Android it can also remove what is scheduled next. */
  clearAll(): Promise<void>;
  /** Also reports a press made while nothing listened. Returns the function that unsubscribes. */
  subscribeToPresses(listener: (payload: string) => void): () => void;
}
