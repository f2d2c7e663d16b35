import type { Page } from '@playwright/test';

import { openTab, press } from './actions';

export async function openMood(page: Page) {
  await openTab(page, 'Me');
  await press(page, /^Mood/);
}

export async function openMilestoneCard(page: Page, title: string) {
  await openMood(page);
  await press(page, title);
}

/** Opens a row of the Cycle tab, after switching to the cycle of `protocol`. */
export async function openCycleRecord(page: Page, name: RegExp, protocol: RegExp) {
  await openTab(page, 'Cycle');
  await press(page, 'Switch cycle');
  await press(page, protocol, 'radio');
  await press(page, name);
}
