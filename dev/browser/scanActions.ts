import type { Page } from '@playwright/test';

import { openTab, press } from './actions';

/** A synthetic report of 8 January 2027: E2 1240, LH 4.2, P4 <0.5 and prolactin 14.2. */
const REPORT_PHOTO_PATH = 'server/tests/ocr/fixtures/english-photo.jpg';

export async function openScanReport(page: Page) {
  await openTab(page, 'Data');
  await press(page, 'Add results');
  await press(page, /^Scan report/);
}

export async function chooseReportPhoto(page: Page) {
  const fileChooser = page.waitForEvent('filechooser');
  await press(page, 'Choose from library');
  await (await fileChooser).setFiles(REPORT_PHOTO_PATH);
}
