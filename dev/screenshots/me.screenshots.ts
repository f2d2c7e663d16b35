import type { Page } from '@playwright/test';

import { press } from '../browser/actions';
import type { Screenshot } from './screenshot';
import {
  defineScreenshots,
  fillField,
  injectSqlFault,
  scrollToText,
  selectTab,
  toggleControl,
  waitForText,
  type Step,
} from './steps';

const OPEN_ME = selectTab('Me');
const OPEN_PRIVACY = [OPEN_ME, /^Privacy/];
const FILL_LONGEST_PROFILE = [
  OPEN_ME,
  'Edit profile',
  fillField('Nickname', 'Wilhelmina-Alexandra'),
  fillField('Clinic', 'The Wolfson Centre for Reproductive Medicine and Gynaecology'),
];
const EXPORT_DATA: Step[] = [
  OPEN_ME,
  'Export all data',
  (page) => Promise.all([page.waitForEvent('download'), press(page, /^Export$/)]),
];

/** Exports the data, then chooses the export for a restore after `editText` has changed it. */
function chooseExport(editText = (text: string) => text): Step[] {
  async function chooseFile(page: Page): Promise<void> {
    const text = await page.evaluate(
      () => window.fakeServices.fileSharing.sharedTextFiles[0]?.text ?? '',
    );
    const fileChooser = page.waitForEvent('filechooser');
    await press(page, 'Choose a file');
    const buffer = Buffer.from(editText(text));
    await (
      await fileChooser
    ).setFiles({ name: 'export.json', mimeType: 'application/json', buffer });
  }
  return [...EXPORT_DATA, 'Restore from a file', chooseFile, waitForText('Choose another file')];
}

async function lockApp(page: Page): Promise<void> {
  await page.getByRole('switch', { name: 'App lock', checked: true }).waitFor();
  await page.evaluate(() => {
    const { appLifecycle, appLock, clock } = window.fakeServices;
    appLock.setResult('rejected');
    appLifecycle.emit('background');
    clock.setNow('2027-01-14T10:00:00Z');
    appLifecycle.emit('active');
  });
}

export const screenshots: Screenshot[] = defineScreenshots('history', {
  overview: [OPEN_ME],
  'overview-end': [...EXPORT_DATA, scrollToText('Your data stays on this device.')],
  'overview-longest': [...FILL_LONGEST_PROFILE, 'Save'],
  profile: [OPEN_ME, 'Edit profile'],
  'profile-invalid': [
    OPEN_ME,
    'Edit profile',
    fillField('Birth year', '91'),
    fillField('Height', '1.68'),
    'Save',
  ],
  'profile-save-failed': [...FILL_LONGEST_PROFILE, injectSqlFault('writeError'), 'Save'],
  appearance: [OPEN_ME, 'Appearance'],
  privacy: OPEN_PRIVACY,
  'privacy-no-passcode': [
    (page) => page.evaluate(() => window.fakeServices.appLock.setResult('unavailable')),
    ...OPEN_PRIVACY,
    toggleControl('App lock'),
  ],
  locked: [...OPEN_PRIVACY, toggleControl('App lock'), lockApp],
  about: [OPEN_ME, 'About Tendril'],
  export: [OPEN_ME, 'Export all data'],
  restore: [OPEN_ME, 'Restore from a file'],
  'restore-summary': chooseExport(),
  'restore-confirm': [...chooseExport(), /^Restore$/],
  'restore-failed': [
    ...chooseExport(),
    injectSqlFault('writeError'),
    /^Restore$/,
    'Replace',
    waitForText('The restore didn’t finish'),
  ],
  'restore-truncated': chooseExport((text) => text.slice(0, 500)),
  'restore-invalid': chooseExport((text) => text.replace('"20:00"', '"25:00"')),
  'delete-all': [OPEN_ME, 'Delete all data'],
  'delete-all-unconfirmed': [OPEN_ME, 'Delete all data', 'Delete everything'],
});
