import type { Page } from '@playwright/test';

import { openTab, press, typeText } from '../browser/actions';
import type { Screenshot } from './screenshot';

async function openEmbryos(page: Page): Promise<void> {
  await openTab(page, 'Cycle');
  await press(page, /Eggs and embryos/);
}

async function saveCounts(page: Page, retrieved: string, mature: string): Promise<void> {
  await openEmbryos(page);
  await press(page, 'Add counts');
  await typeText(page, 'Eggs retrieved', retrieved);
  await typeText(page, 'Mature', mature);
  await press(page, 'Save');
}

async function openEmbryo(page: Page): Promise<void> {
  await openEmbryos(page);
  await press(page, /Embryo 2/);
}

export const screenshots: Screenshot[] = [
  { name: 'empty', scenario: 'stimulation', prepare: openEmbryos },
  { name: 'filled', scenario: 'embryos', prepare: openEmbryos },
  { name: 'zero', scenario: 'stimulation', prepare: (page) => saveCounts(page, '2', '0') },
  {
    name: 'counts-invalid',
    scenario: 'stimulation',
    prepare: (page) => saveCounts(page, '8', '9'),
  },
  { name: 'edit', scenario: 'embryos', prepare: openEmbryo },
  { name: 'frozen-transfer', scenario: 'afterTransfer', prepare: openEmbryos },
  { name: 'choose', scenario: 'afterTransfer', prepare: openEmbryo },
];
