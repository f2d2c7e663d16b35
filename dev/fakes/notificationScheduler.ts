import type { Clock } from '@/services/clock';
import type { NotificationScheduler } from '@/services/notificationScheduler';

export function createFakeNotificationScheduler(_clock: Clock): NotificationScheduler {
  return {};
}
