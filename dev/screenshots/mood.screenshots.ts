import type { Page } from '@playwright/test';

import { press, typeText } from '../browser/actions';
import { openMilestoneCard, openMood, scrollToHeading } from '../browser/journalActions';
import type { Screenshot } from './screenshot';

const STYLE_NAMES = ['Lagoon', 'Dawn', 'Wreath', 'Meadow', 'Night', 'Arch'];
const LONGEST_MESSAGE =
  'Wondering, waiting, hoping. Whatever tomorrow brings, we showed up every evening';

async function openEntry(page: Page, day: RegExp) {
  await openMood(page);
  await press(page, day);
}

async function showStyle(page: Page, title: string, style: string, message: string) {
  await openMilestoneCard(page, title);
  await press(page, 'Arch', 'radio');
  await press(page, /^Subscribe/);
  await page.getByText('VIP is on').waitFor();
  await page.getByText('VIP is on').waitFor({ state: 'detached' });
  await page.getByRole('radio', { name: style, exact: true }).click();
  await typeText(page, 'Message', message);
}

const PREPARATIONS: Record<string, (page: Page) => Promise<unknown>> = {
  overview: openMood,
  async 'today-saved'(page) {
    await openMood(page);
    await press(page, /^Good$/, 'radio');
  },
  async trend(page) {
    await openMood(page);
    await scrollToHeading(page, 'Through this cycle');
  },
  async 'after-negative'(page) {
    await openMood(page);
    await press(page, 'Switch cycle');
    await press(page, /^Long/, 'radio');
    await scrollToHeading(page, 'What you went through');
  },
  async 'long-trend'(page) {
    await openMood(page);
    await press(page, 'Switch cycle');
    await press(page, /^Long/, 'radio');
    await scrollToHeading(page, 'Through this cycle');
  },
  month: (page) => openEntry(page, /^Read/),
  entry: (page) => openEntry(page, /11 January/),
  async 'entry-invalid'(page) {
    await openEntry(page, /10 January/);
    await typeText(page, 'Note', 'A long day. '.repeat(50));
    await press(page, 'Save');
  },
  async 'entry-delete'(page) {
    await openEntry(page, /11 January/);
    await press(page, 'Delete entry');
  },
  card: (page) => openMilestoneCard(page, 'Retrieval done'),
  async 'card-nickname'(page) {
    await openMilestoneCard(page, 'Retrieval done');
    await typeText(page, 'Message', 'Love, Mia');
    await press(page, /^Share$/);
  },
  ...Object.fromEntries(
    STYLE_NAMES.flatMap((style) => [
      [
        `style-${style}`,
        (page: Page) => showStyle(page, 'Retrieval done', style, 'One big step. Resting now.'),
      ],
      [
        `longest-${style}`,
        (page: Page) => showStyle(page, 'Stimulation started', style, LONGEST_MESSAGE),
      ],
    ]),
  ),
};

export const screenshots: Screenshot[] = [
  ...Object.entries(PREPARATIONS).map(([name, prepare]) => ({
    name,
    scenario: 'journal',
    prepare: async (page: Page) => void (await prepare(page)),
  })),
  { name: 'no-cycle', scenario: 'noCycle', prepare: openMood },
];
