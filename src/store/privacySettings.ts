import { z } from 'zod';

import type { Setting } from './settingsStore';

export const APP_LOCK_SETTING: Setting<boolean> = {
  key: 'isAppLockEnabled',
  schema: z.boolean(),
  defaultValue: false,
};

export const CRASH_REPORTS_SETTING: Setting<boolean> = {
  key: 'areCrashReportsEnabled',
  schema: z.boolean(),
  defaultValue: false,
};
