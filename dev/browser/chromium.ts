import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** Uses the Chromium at CHROMIUM_PATH or on PATH, so Playwright downloads no browser. */
export function getChromiumLaunchOptions(): LaunchOptions {
  return { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') };
}
