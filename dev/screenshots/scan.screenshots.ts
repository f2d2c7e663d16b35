import type { Page } from '@playwright/test';

import type { ReportRow } from '@/domain/scan/types';

import { openScanReport, chooseReportPhoto } from '../browser/scanActions';
import { press } from '../browser/actions';
import type { FakeReaderBehaviour } from '../fakes/ocrApi';
import type { Screenshot } from './screenshot';

const READ_ROW = { comparator: null, date: '2027-01-14', confidence: 0.95 };
const DIFFICULT_ROWS: ReportRow[] = [
  { ...READ_ROW, marker: 'P4', label: 'P', value: 0.8, unit: 'ng/mL', confidence: 0.6 },
  { ...READ_ROW, marker: 'HCG', label: 'hCG', value: 184_250, unit: null, date: null },
  { ...READ_ROW, marker: 'other', label: 'TSH', value: 1.84, unit: 'mIU/L', date: '2026-12-20' },
];

async function openSourceStep(page: Page) {
  await openScanReport(page);
  await press(page, 'Agree and continue');
}

function readWith(behaviour: FakeReaderBehaviour, nextButton?: string | RegExp) {
  return async (page: Page) => {
    await page.evaluate((value) => window.fakeServices.api.setReaderBehaviour(value), behaviour);
    await openSourceStep(page);
    await chooseReportPhoto(page);
    await page.waitForFunction(() => window.fakeServices.api.reportRequests.length > 0);
    if (nextButton) {
      await press(page, nextButton);
    }
  };
}

const SUBSCRIBER_STEPS: Record<string, (page: Page) => Promise<void>> = {
  consent: openScanReport,
  source: openSourceStep,
  reading: readWith({ delayMilliseconds: 60_000 }),
  review: readWith({}),
  'review-enlarged': readWith({}, 'Enlarge photo'),
  'review-errors': readWith({ rows: DIFFICULT_ROWS }, /^Save 3/),
  'review-duplicates': readWith({ rows: DIFFICULT_ROWS }),
  'server-error': readWith({ fault: 'unknown' }),
  'nothing-found': readWith({ rows: [] }),
  async offline(page) {
    await page.evaluate(() => window.fakeServices.networkStatus.setOnline(false));
    await openScanReport(page);
    await page.getByText('Reading needs a connection').waitFor();
  },
  async 'camera-denied'(page) {
    await page.evaluate(() => window.fakeServices.imagePicker.setPickStatus('denied'));
    await openSourceStep(page);
    await press(page, 'Take a photo');
  },
};

export const screenshots: Screenshot[] = [
  ...Object.entries(SUBSCRIBER_STEPS).map(([name, prepare]) => ({
    name,
    scenario: 'results',
    prepare,
  })),
  {
    name: 'not-vip',
    scenario: 'noResults',
    async prepare(page) {
      await openScanReport(page);
      await press(page, /^(Close|Back)$/);
    },
  },
  {
    name: 'signed-out',
    scenario: 'noResults',
    async prepare(page) {
      await page.evaluate(() => window.fakeServices.billing.activate());
      await openScanReport(page);
    },
  },
];
