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
