import type { Page } from '@playwright/test';

import { openTab, press } from '../dev/browser/actions';
import { buyVip, openAppWithProfile, signIn, waitForLinkedPurchase } from './accountSteps';
import { expect, test } from './fixtures';

async function readAuthorization(page: Page) {
  const token = await page.evaluate(() => localStorage.getItem('token'));
  return { headers: { Authorization: `Bearer ${token}` } };
}

test.beforeEach(({ page, stack }) => openAppWithProfile(page, stack));

test('signs in by mail, buys VIP, and sees a revocation arrive live', async ({ page, stack }) => {
  const email = await signIn(page, stack);
  await waitForLinkedPurchase(page, () => buyVip(page));
  await expect(page.getByText('Active, all features unlocked')).toBeVisible();

  await page.request.post(`${stack.apiUrl}/dev/subscriptions/revoke`, { data: { email } });

  await expect(page.getByText('Ended. Your records are all here.')).toBeVisible();
});

test('links a purchase made signed out at sign-in', async ({ page, stack }) => {
  await buyVip(page);

  await waitForLinkedPurchase(page, () => signIn(page, stack));

  const url = `${stack.apiUrl}/entitlement`;
  const response = await page.request.get(url, await readAuthorization(page));
  expect(await response.json()).toMatchObject({ isVip: true });
});

test('opens sign-in when the server revokes the session', async ({ page, stack }) => {
  const email = await signIn(page, stack);

  await page.request.post(`${stack.apiUrl}/auth/sign-out`, await readAuthorization(page));

  await expect(page.getByRole('heading', { name: 'Sign in again' })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue(email);
});

test('deletes the account on the server', async ({ page, stack }) => {
  await signIn(page, stack);
  const authorization = await readAuthorization(page);
  await page.reload();
  await openTab(page, 'Me');
  await press(page, /^Account/);

  await press(page, 'Delete account');
  await press(page, /^Delete$/);

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  expect((await page.request.get(`${stack.apiUrl}/entitlement`, authorization)).status()).toBe(401);
});
