import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from '../dev/browser/chromium';

export default defineConfig({
  outputDir: '../test-results',
  reporter: 'list',
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/London',
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
});
