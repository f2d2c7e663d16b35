import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { openTab, press, typeText } from '../dev/browser/actions';
import { expect, type Stack } from './fixtures';

/** Opens the app on the real server with a profile and no cycle. */
export async function openAppWithProfile(page: Page, stack: Stack): Promise<void> {
  await page.goto(stack.appUrl);
  await press(page, 'Get started');
  await typeText(page, 'Nickname', 'Mia');
  await typeText(page, 'Birth year', '1991');
  await press(page, 'Continue');
  await expect(page.getByRole('textbox', { name: 'Nickname' })).toBeHidden();
  await page.reload();
}

/** Completes the open sign-in screen with a new address, and returns the address. */
export async function completeSignIn(page: Page, stack: Stack): Promise<string> {
  // The server limits codes per address.
  const email = `${randomUUID()}@example.com`;
  const findCode = () =>
    stack.mails.find(({ recipient }) => recipient === email)?.source.match(/code is (\d{6})/)?.[1];

  await typeText(page, 'Email', email);
  await press(page, 'Send code');
  await expect.poll(findCode).toBeDefined();
  await typeText(page, 'Six-digit code', findCode() ?? '');
  await expect(page.getByText('You’re signed in.')).toBeVisible();
  return email;
}

/** Signs in from any tab and ends on Me. Returns the address. */
export async function signIn(page: Page, stack: Stack): Promise<string> {
  await openTab(page, 'Me');
  await press(page, /^Sign in/);
  return completeSignIn(page, stack);
}

/** Buys VIP from any tab and ends on Me. */
export async function buyVip(page: Page): Promise<void> {
  await openTab(page, 'Me');
  await press(page, /Tendril VIP/);
  await press(page, /^Subscribe/);
  await expect(page.getByRole('heading', { name: 'You have VIP' })).toBeVisible();
  await press(page, /^Close$/);
}

/** Resolves once the server has verified the purchase that `action` makes the app send. */
export async function waitForLinkedPurchase<Result>(page: Page, action: () => Promise<Result>) {
  const [result] = await Promise.all([
    action(),
    page.waitForResponse(
      (response) => response.url().endsWith('/entitlement/purchases') && response.ok(),
    ),
  ]);
  return result;
}
