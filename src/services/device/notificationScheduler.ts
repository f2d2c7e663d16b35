import type { NotificationScheduler } from '../notificationScheduler';

export function createDeviceNotificationScheduler(): NotificationScheduler {
  return {};
}
