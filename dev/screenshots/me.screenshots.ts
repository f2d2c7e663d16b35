import type { Page } from '@playwright/test';

import { openTab, press, setSqlFault, typeText } from '../browser/actions';
import type { Screenshot } from './screenshot';

async function openFromMe(page: Page, name: string | RegExp) {
  await openTab(page, 'Me');
  await press(page, name);
}

async function exportFromMe(page: Page): Promise<string> {
  await openFromMe(page, 'Export all data');
  const download = page.waitForEvent('download');
  await press(page, /^Export$/);
  await download;
  return page.evaluate(() => window.fakeServices.fileSharing.sharedTextFiles[0]?.text ?? '');
}

async function chooseFile(page: Page, text: string) {
  await press(page, 'Restore from a file');
  const fileChooser = page.waitForEvent('filechooser');
  await press(page, 'Choose a file');
  const file = { name: 'export.json', mimeType: 'application/json', buffer: Buffer.from(text) };
  await (await fileChooser).setFiles(file);
  await page.getByRole('button', { name: 'Choose another file' }).waitFor();
}

async function fillLongestProfile(page: Page) {
  await openFromMe(page, 'Edit profile');
  await typeText(page, 'Nickname', 'Wilhelmina-Alexandra');
  await typeText(page, 'Clinic', 'The Wolfson Centre for Reproductive Medicine and Gynaecology');
}

const PREPARATIONS: Record<string, (page: Page) => Promise<unknown>> = {
  overview: (page) => openTab(page, 'Me'),
  async 'overview-end'(page) {
    await exportFromMe(page);
    await page.getByText('Your data stays on this device.').scrollIntoViewIfNeeded();
  },
  async 'overview-longest'(page) {
    await fillLongestProfile(page);
    await press(page, 'Save');
  },
  profile: (page) => openFromMe(page, 'Edit profile'),
  async 'profile-invalid'(page) {
    await openFromMe(page, 'Edit profile');
    await typeText(page, 'Birth year', '91');
    await typeText(page, 'Height', '1.68');
    await press(page, 'Save');
  },
  async 'profile-save-failed'(page) {
    await fillLongestProfile(page);
    await setSqlFault(page, 'writeError');
    await press(page, 'Save');
  },
  appearance: (page) => openFromMe(page, 'Appearance'),
  privacy: (page) => openFromMe(page, /^Privacy/),
  async 'privacy-no-passcode'(page) {
    await page.evaluate(() => window.fakeServices.appLock.setResult('unavailable'));
    await openFromMe(page, /^Privacy/);
    await press(page, 'App lock', 'switch');
  },
  async locked(page) {
    await openFromMe(page, /^Privacy/);
    await press(page, 'App lock', 'switch');
    await page.getByRole('switch', { name: 'App lock', checked: true }).waitFor();
    await page.evaluate(() => {
      const { appLifecycle, appLock, clock } = window.fakeServices;
      appLock.setResult('rejected');
      appLifecycle.emit('background');
      clock.setNow('2027-01-14T10:00:00Z');
      appLifecycle.emit('active');
    });
  },
  about: (page) => openFromMe(page, 'About Tendril'),
  export: (page) => openFromMe(page, 'Export all data'),
  restore: (page) => openFromMe(page, 'Restore from a file'),
  'restore-summary': async (page) => chooseFile(page, await exportFromMe(page)),
  async 'restore-confirm'(page) {
    await chooseFile(page, await exportFromMe(page));
    await press(page, /^Restore$/);
  },
  async 'restore-failed'(page) {
    await chooseFile(page, await exportFromMe(page));
    await setSqlFault(page, 'writeError');
    await press(page, /^Restore$/);
    await press(page, 'Replace');
    await page.getByText('The restore didn’t finish').last().waitFor();
  },
  'restore-truncated': async (page) => chooseFile(page, (await exportFromMe(page)).slice(0, 500)),
  'restore-invalid': async (page) =>
    chooseFile(page, (await exportFromMe(page)).replace('"20:00"', '"25:00"')),
  'delete-all': (page) => openFromMe(page, 'Delete all data'),
  async 'delete-all-unconfirmed'(page) {
    await openFromMe(page, 'Delete all data');
    await press(page, 'Delete everything');
  },
};

export const screenshots: Screenshot[] = Object.entries(PREPARATIONS).map(([name, prepare]) => ({
  name,
  scenario: 'history',
  prepare: async (page) => void (await prepare(page)),
}));
