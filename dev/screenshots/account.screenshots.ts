import { TEST_EMAIL, TEST_SIGN_IN_CODE, type AccountFault } from '../fakes/accountApi';
import type { BillingResult } from '../fakes/billing';
import type { Screenshot } from './screenshot';
import { defineScreenshots, fillField, selectTab, waitForText, type Step } from './steps';

const LONG_EMAIL = 'alexandra.montgomery-featherstonehaugh@postgraduate.mail.example.com';
const OPEN_SIGN_IN = [selectTab('Me'), /Sign in/];
const OPEN_ACCOUNT = [selectTab('Me'), /^Account/];

function injectAccountFault(fault: AccountFault): Step {
  return (page) => page.evaluate((value) => window.fakeServices.api.setAccountFault(value), fault);
}

function openPaywall(result: BillingResult = 'active'): Step[] {
  return [
    (page) => page.evaluate((value) => window.fakeServices.billing.setResult(value), result),
    selectTab('Me'),
    /Tendril VIP/,
  ];
}

function requestCode(email = TEST_EMAIL): Step[] {
  return [...OPEN_SIGN_IN, fillField('Email', email), 'Send code'];
}

export const screenshots: Screenshot[] = [
  ...defineScreenshots('stimulation', {
    'paywall-for-cycles': [selectTab('Cycle'), 'Cycle options', 'Start a new cycle', 'See VIP'],
  }),
  ...defineScreenshots('noCycle', {
    paywall: openPaywall(),
    'paywall-pending': [...openPaywall('pending'), /Subscribe/],
    'paywall-cancelled': [...openPaywall('cancelled'), /Subscribe/],
    'paywall-failed': [...openPaywall('error'), /Subscribe/],
    'paywall-unavailable': openPaywall('unavailable'),
    'paywall-nothing-to-restore': [...openPaywall(), /Restore purchases/],
    'paywall-active': [...openPaywall(), /Subscribe/],
    terms: [...openPaywall(), /^Terms$/],
    privacy: [...openPaywall(), /^Privacy$/],
    'sign-in': OPEN_SIGN_IN,
    'sign-in-invalid': requestCode('mia@example'),
    'sign-in-rate-limited': [injectAccountFault('rate_limited'), ...requestCode()],
    'sign-in-code': [...requestCode(), fillField('Six-digit code', '481')],
    'sign-in-code-incorrect': [
      ...requestCode(LONG_EMAIL),
      fillField('Six-digit code', '000000'),
      (page) => page.evaluate(() => window.fakeServices.clock.setNow('2027-01-14T09:05:00Z')),
      waitForText(/^Send a new code$/),
    ],
    'long-email': [
      ...requestCode(LONG_EMAIL),
      fillField('Six-digit code', TEST_SIGN_IN_CODE),
      /^Account/,
    ],
  }),
  ...defineScreenshots('vip', {
    'paywall-lapsed': [
      ...openPaywall(),
      (page) => page.evaluate(() => window.fakeServices.api.refundPurchases()),
    ],
    'sign-in-expired': [(page) => page.evaluate(() => window.fakeServices.api.revokeTokens())],
    overview: OPEN_ACCOUNT,
    unreachable: [injectAccountFault('network'), ...OPEN_ACCOUNT],
    'sign-out': [...OPEN_ACCOUNT, /Sign out/],
    delete: [...OPEN_ACCOUNT, /Delete account/],
    'delete-failed': [
      injectAccountFault('network'),
      ...OPEN_ACCOUNT,
      /Delete account/,
      /^Delete$/,
      waitForText('We couldn’t delete your account'),
    ],
  }),
];
