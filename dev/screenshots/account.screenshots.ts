import type { Page } from '@playwright/test';

import { openTab, press, typeText } from '../browser/actions';
import { TEST_EMAIL, TEST_SIGN_IN_CODE, type AccountFault } from '../fakes/accountApi';
import type { BillingResult } from '../fakes/billing';
import type { Screenshot } from './screenshot';

const LONG_EMAIL = 'alexandra.montgomery-featherstonehaugh@postgraduate.mail.example.com';

function setAccountFault(page: Page, fault: AccountFault) {
  return page.evaluate((value) => window.fakeServices.api.setAccountFault(value), fault);
}

async function openFromMe(page: Page, rowName: RegExp) {
  await openTab(page, 'Me');
  await press(page, rowName);
}

async function openPaywall(page: Page, result: BillingResult = 'active', buttonName?: RegExp) {
  await page.evaluate((value) => window.fakeServices.billing.setResult(value), result);
  await openFromMe(page, /Tendril VIP/);
  if (buttonName) {
    await press(page, buttonName);
  }
}

async function requestCode(page: Page, email = TEST_EMAIL) {
  await openFromMe(page, /Sign in/);
  await typeText(page, 'Email', email);
  await press(page, 'Send code');
}

async function openAccount(page: Page, ...buttonNames: RegExp[]) {
  await openFromMe(page, /^Account/);
  for (const name of buttonNames) {
    await press(page, name);
  }
}

const SIGNED_OUT_STATES: Record<string, Screenshot['prepare']> = {
  paywall: (page) => openPaywall(page),
  'paywall-pending': (page) => openPaywall(page, 'pending', /Subscribe/),
  'paywall-cancelled': (page) => openPaywall(page, 'cancelled', /Subscribe/),
  'paywall-failed': (page) => openPaywall(page, 'error', /Subscribe/),
  'paywall-unavailable': (page) => openPaywall(page, 'unavailable'),
  'paywall-nothing-to-restore': (page) => openPaywall(page, 'active', /Restore purchases/),
  'paywall-active': (page) => openPaywall(page, 'active', /Subscribe/),
  terms: (page) => openPaywall(page, 'active', /^Terms$/),
  privacy: (page) => openPaywall(page, 'active', /^Privacy$/),
  'sign-in': (page) => openFromMe(page, /Sign in/),
  'sign-in-invalid': (page) => requestCode(page, 'mia@example'),
  async 'sign-in-rate-limited'(page) {
    await setAccountFault(page, 'rate_limited');
    await requestCode(page);
  },
  async 'sign-in-code'(page) {
    await requestCode(page);
    await typeText(page, 'Six-digit code', '481');
  },
  async 'sign-in-code-incorrect'(page) {
    await requestCode(page, LONG_EMAIL);
    await typeText(page, 'Six-digit code', '000000');
    await page.evaluate(() => window.fakeServices.clock.setNow('2027-01-14T09:05:00Z'));
    await page.getByRole('button', { name: 'Send a new code' }).waitFor();
  },
  async 'long-email'(page) {
    await requestCode(page, LONG_EMAIL);
    await typeText(page, 'Six-digit code', TEST_SIGN_IN_CODE);
    await press(page, /^Account/);
  },
};

const SUBSCRIBER_STATES: Record<string, Screenshot['prepare']> = {
  async 'paywall-lapsed'(page) {
    await openPaywall(page);
    await page.evaluate(() => window.fakeServices.api.refundPurchases());
  },
  async 'sign-in-expired'(page) {
    await page.evaluate(() => window.fakeServices.api.revokeTokens());
  },
  overview: (page) => openAccount(page),
  async unreachable(page) {
    await setAccountFault(page, 'network');
    await openAccount(page);
  },
  'sign-out': (page) => openAccount(page, /Sign out/),
  delete: (page) => openAccount(page, /Delete account/),
  async 'delete-failed'(page) {
    await setAccountFault(page, 'network');
    await openAccount(page, /Delete account/, /^Delete$/);
    await page.getByText('We couldn’t delete your account').waitFor();
  },
};

function listScreenshots(scenario: string, states: typeof SIGNED_OUT_STATES): Screenshot[] {
  return Object.entries(states).map(([name, prepare]) => ({ name, scenario, prepare }));
}

export const screenshots: Screenshot[] = [
  {
    name: 'paywall-for-cycles',
    scenario: 'stimulation',
    async prepare(page) {
      await openTab(page, 'Cycle');
      await press(page, 'Cycle options');
      await press(page, 'Start a new cycle');
      await press(page, 'See VIP');
    },
  },
  ...listScreenshots('noCycle', SIGNED_OUT_STATES),
  ...listScreenshots('vip', SUBSCRIBER_STATES),
];
