import { Appearance } from 'react-native';

import { createDatabase } from '@/db/database';

import type { AppServices } from '../appServices';
import { createDeviceApi } from './api';
import { createDeviceAppInfo } from './appInfo';
import { createDeviceAppLifecycle } from './appLifecycle';
import { createDeviceAppLock } from './appLock';
import { createDeviceBilling } from './billing';
import { createDeviceClock } from './clock';
import { createDeviceCrashReporter } from './crashReporter';
import { createDeviceFileSharing } from './fileSharing';
import { createDeviceImagePicker } from './imagePicker';
import { createDeviceNetworkStatus } from './networkStatus';
import { createDeviceNotificationScheduler } from './notificationScheduler';
import { createDeviceSettingsStorage } from './settingsStorage';
import { createDeviceSqlDriver } from './sqlDriver';
import { createDeviceTokenStorage } from './tokenStorage';
import { createDeviceViewCapture } from './viewCapture';
import { DeviceDateTimePicker } from './DeviceDateTimePicker';
import { DeviceGradientView } from './DeviceGradientView';
import { getDeviceLocaleSettings } from './localeSettings';

export function createDeviceServices(): AppServices {
  return {
    database: createDatabase(createDeviceSqlDriver()),
    clock: createDeviceClock(),
    appLifecycle: createDeviceAppLifecycle(),
    settingsStorage: createDeviceSettingsStorage(),
    notificationScheduler: createDeviceNotificationScheduler(),
    billing: createDeviceBilling(),
    api: createDeviceApi(),
    tokenStorage: createDeviceTokenStorage(),
    networkStatus: createDeviceNetworkStatus(),
    imagePicker: createDeviceImagePicker(),
    viewCapture: createDeviceViewCapture(),
    fileSharing: createDeviceFileSharing(),
    crashReporter: createDeviceCrashReporter(),
    appLock: createDeviceAppLock(),
    appInfo: createDeviceAppInfo(),
    getLocaleSettings: getDeviceLocaleSettings,
    setColorScheme: Appearance.setColorScheme,
    DateTimePicker: DeviceDateTimePicker,
    GradientView: DeviceGradientView,
  };
}
