import { createDatabase } from '@/db/database';
import type { Instant, TimeZone } from '@/domain/time/types';
import type { AppServices } from '@/services/appServices';

import { createFakeApi } from './api';
import { createFakeAppInfo } from './appInfo';
import { createFakeAppLifecycle } from './appLifecycle';
import { createFakeAppLock } from './appLock';
import { createFakeBilling } from './billing';
import { createFakeClock } from './clock';
import { createFakeCrashReporter } from './crashReporter';
import { createFakeFileSharing } from './fileSharing';
import { createFakeImagePicker } from './imagePicker';
import { createFakeNetworkStatus } from './networkStatus';
import { createFakeNotificationScheduler } from './notificationScheduler';
import { createFakeSettingsStorage } from './settingsStorage';
import { createFakeTokenStorage } from './tokenStorage';
import { createFakeViewCapture } from './viewCapture';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeGradientView } from './FakeGradientView';
import { LOCALES, type LocaleName } from './locales';
import { createSqlJsDriver, type SqlJsOptions } from './sqlJsDriver';

export interface FakeServiceOptions {
  now?: Instant;
  zone?: TimeZone;
  locale?: LocaleName;
  sqlJs?: SqlJsOptions;
}

export function createFakeServices({
  now = '2027-01-14T09:00:00Z',
  zone = 'Europe/London',
  locale = 'en-GB',
  sqlJs,
}: FakeServiceOptions = {}) {
  const sqlDriver = createSqlJsDriver(sqlJs);
  const clock = createFakeClock(now, zone);
  const services = {
    database: createDatabase(sqlDriver),
    clock,
    appLifecycle: createFakeAppLifecycle(),
    settingsStorage: createFakeSettingsStorage(),
    notificationScheduler: createFakeNotificationScheduler(clock),
    billing: createFakeBilling(clock),
    api: createFakeApi(clock),
    tokenStorage: createFakeTokenStorage(),
    networkStatus: createFakeNetworkStatus(),
    imagePicker: createFakeImagePicker(),
    viewCapture: createFakeViewCapture(),
    fileSharing: createFakeFileSharing(),
    crashReporter: createFakeCrashReporter(),
    appLock: createFakeAppLock(),
    appInfo: createFakeAppInfo(),
    getLocaleSettings: () => LOCALES[locale],
    setColorScheme: () => {},
    DateTimePicker: FakeDateTimePicker,
    GradientView: FakeGradientView,
  } satisfies AppServices;
  return { ...services, sqlDriver };
}

/** `AppServices`, with the controls of each stand-in. */
export type FakeServices = ReturnType<typeof createFakeServices>;
