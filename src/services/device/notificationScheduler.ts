import * as notifeeLibrary from '@notifee/react-native';

import type { NotificationScheduler } from '../notificationScheduler';
import { createNotifeeScheduler } from './notifeeScheduler';

export function createDeviceNotificationScheduler(): NotificationScheduler {
  return createNotifeeScheduler(notifeeLibrary);
}
