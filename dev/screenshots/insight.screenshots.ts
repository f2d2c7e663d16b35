import type { Page } from '@playwright/test';

import { press } from '../browser/actions';
import { openCycleRecord, scrollToHeading } from '../browser/journalActions';
import type { Screenshot } from './screenshot';

const COMPARE = /^Compare cycles/;
const SUMMARY = /summary/i;

const PREPARATIONS: Record<string, (page: Page) => Promise<void>> = {
  compare: (page) => openCycleRecord(page, COMPARE),
  async 'compare-tables'(page) {
    await openCycleRecord(page, COMPARE);
    await scrollToHeading(page, 'Overview');
  },
  async 'compare-choose'(page) {
    await openCycleRecord(page, COMPARE);
    await press(page, 'Change cycle');
  },
  summary: (page) => openCycleRecord(page, SUMMARY),
  'summary-long': (page) => openCycleRecord(page, SUMMARY, /^Long/),
  async 'summary-close-up'(page) {
    await openCycleRecord(page, SUMMARY);
    await press(page, 'Close up', 'radio');
  },
  async 'summary-confirm'(page) {
    await openCycleRecord(page, SUMMARY);
    await press(page, 'Share as image');
  },
};

export const screenshots: Screenshot[] = [
  ...Object.entries(PREPARATIONS).map(([name, prepare]) => ({
    name,
    scenario: 'twoCycles',
    prepare,
  })),
  { name: 'compare-empty', scenario: 'journal', prepare: (page) => openCycleRecord(page, COMPARE) },
  { name: 'summary-empty', scenario: 'journal', prepare: (page) => openCycleRecord(page, SUMMARY) },
];
