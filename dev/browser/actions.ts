import type { Page } from '@playwright/test';

import type { SqlFault } from '../fakes/sqlJsDriver';

type Role = Parameters<Page['getByRole']>[0];

/** Presses the last visible match, which is the one in the topmost sheet or screen. */
export async function press(page: Page, name: string | RegExp, role: Role = 'button') {
  await page.getByRole(role, { name }).filter({ visible: true }).last().click();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).click();
}

export async function typeText(page: Page, label: string, text: string) {
  await page.getByRole('textbox', { name: label, exact: true }).last().fill(text);
}

/** Opens the date or time control named `name`, and picks `value` (`YYYY-MM-DD` or `HH:mm`). */
export async function pickValue(page: Page, name: string | RegExp, value: string) {
  await press(page, name);
  await typeText(page, 'Picker value', value);
  await press(page, /^Pick$/);
}

export async function setSqlFault(page: Page, fault: SqlFault | null) {
  await page.evaluate((value) => window.fakeServices.sqlDriver.setFault(value), fault);
}
