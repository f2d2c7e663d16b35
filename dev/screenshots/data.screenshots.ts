import type { Page } from '@playwright/test';

import { openTab, press, setSqlFault, typeText } from '../browser/actions';
import type { Screenshot } from './screenshot';

function openData(page: Page) {
  return openTab(page, 'Data');
}

function selectInData(name: string | RegExp) {
  return async (page: Page) => {
    await openData(page);
    await press(page, name, 'radio');
  };
}

async function openForm(page: Page, name: RegExp) {
  await openData(page);
  await press(page, 'Add results');
  await press(page, name);
}

async function openResult(page: Page) {
  await openData(page);
  await press(page, /^14 Jan.*1,020/);
}

const EXTREME_SERIES = {
  'forty-points': /^E2$/,
  'same-day': /^LH$/,
  'mixed-units': /^P4$/,
  'log-scale': /^hCG$/,
  'one-point': /^Thyroid/,
  'many-scans': /^Follicles$/,
};

export const screenshots: Screenshot[] = [
  { name: 'no-cycle', scenario: 'noCycle', prepare: openData },
  { name: 'hormones-empty', scenario: 'noResults', prepare: openData },
  { name: 'follicles-empty', scenario: 'noResults', prepare: selectInData('Follicles') },
  { name: 'hormones', scenario: 'results', prepare: openData },
  { name: 'follicles', scenario: 'results', prepare: selectInData('Follicles') },
  ...Object.entries(EXTREME_SERIES).map(([name, control]) => ({
    name: `chart-${name}`,
    scenario: 'extremeResults',
    prepare: selectInData(control),
  })),
  {
    name: 'load-error',
    scenario: 'results',
    async prepare(page) {
      await openData(page);
      await page.getByRole('img', { name: /chart/ }).waitFor();
      await setSqlFault(page, 'readError');
      await press(page, 'Follicles', 'radio');
    },
  },
  {
    name: 'add-sheet',
    scenario: 'noResults',
    async prepare(page) {
      await openData(page);
      await press(page, 'Add results');
    },
  },
  {
    name: 'form-draw',
    scenario: 'results',
    async prepare(page) {
      await openForm(page, /^Enter blood results/);
      await typeText(page, 'Estradiol (E2)', '1,200');
      await typeText(page, 'LH', '1.2.3');
      await typeText(page, 'hCG', '<5');
      await press(page, /^Save$/);
    },
  },
  {
    name: 'form-recheck',
    scenario: 'results',
    async prepare(page) {
      await openForm(page, /^Enter blood results/);
      await typeText(page, 'Estradiol (E2)', '25000');
      await press(page, /^Save$/);
    },
  },
  { name: 'form-edit-result', scenario: 'results', prepare: openResult },
  {
    name: 'form-unit',
    scenario: 'results',
    async prepare(page) {
      await openResult(page);
      await press(page, /^Unit for/);
    },
  },
  {
    name: 'form-delete-result',
    scenario: 'results',
    async prepare(page) {
      await openResult(page);
      await press(page, 'Delete result');
    },
  },
  {
    name: 'form-follicles',
    scenario: 'results',
    async prepare(page) {
      await openForm(page, /^Add follicle scan/);
      await page.getByRole('textbox', { name: 'Left size' }).click();
      await page.keyboard.type('19\n17,5\n15\n14\n12\n11\n8\n');
      await typeText(page, 'Left small ones', '4');
      await typeText(page, 'Right size', '12,15 ');
    },
  },
];
