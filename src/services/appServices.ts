import { createContext, useContext, type ComponentType } from 'react';

import type { Database } from '@/db/database';
import type { LocaleSettings } from '@/domain/locale/localeSettings';

import type { Api } from './api';
import type { AppInfo } from './appInfo';
import type { AppLifecycle } from './appLifecycle';
import type { AppLock } from './appLock';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type { CrashReporter } from './crashReporter';
import type { FileSharing } from './fileSharing';
import type { ImagePicker } from './imagePicker';
import type { NetworkStatus } from './networkStatus';
import type { NotificationScheduler } from './notificationScheduler';
import type { SettingsStorage } from './settingsStorage';
import type { TokenStorage } from './tokenStorage';
import type { ViewCapture } from './viewCapture';
import type { DateTimePickerProps, GradientViewProps } from './nativeViews';

/** Everything that the app needs from a device. The entry point supplies it. */
export interface AppServices {
  database: Database;
  clock: Clock;
  appLifecycle: AppLifecycle;
  settingsStorage: SettingsStorage;
  notificationScheduler: NotificationScheduler;
  billing: Billing;
  api: Api;
  tokenStorage: TokenStorage;
  networkStatus: NetworkStatus;
  imagePicker: ImagePicker;
  viewCapture: ViewCapture;
  fileSharing: FileSharing;
  crashReporter: CrashReporter;
  appLock: AppLock;
  appInfo: AppInfo;
  getLocaleSettings(): LocaleSettings;
  /** Sets the scheme of native dialogs and keyboards. `unspecified` follows the system. */
  setColorScheme(scheme: 'light' | 'dark' | 'unspecified'): void;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  GradientView: ComponentType<GradientViewProps>;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesContext provider');
  }
  return services;
}
