import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import type { FakeServices } from '@dev/fakes';
import type { AccountFault } from '@dev/fakes/accountApi';
import { seedPurchase, seedSignedIn } from '@dev/seeds/account';
import { seedProfile } from '@dev/seeds/profile';
import {
  advanceTime,
  foregroundApp,
  openTab,
  press,
  relaunchApp,
  renderApp,
  typeText,
} from '@dev/testing/renderApp';

async function openMe(prepare?: (services: FakeServices) => unknown) {
  const services = await renderApp({
    async seed(connection, _clock, fakes) {
      await seedProfile(connection);
      await prepare?.(fakes);
    },
  });
  await openTab('Me');
  return services;
}

async function requestCode(email = 'mia@example.com') {
  await press(/Sign in/);
  await typeText('Email', email);
  await press('Send code');
}

async function enterCode(code: string) {
  await typeText('Six-digit code', code);
  await advanceTime();
}

describe('sign-in', () => {
  it('completes on the sixth digit and survives a relaunch', async () => {
    const services = await openMe();
    await requestCode(' Mia@Example.com ');

    await enterCode('123 456');
    await relaunchApp(services);
    await openTab('Me');

    expect(screen.getByText('mia@example.com')).toBeOnTheScreen();
  });

  it('links a purchase that was made signed out', async () => {
    const { api, tokenStorage } = await openMe(seedPurchase);
    await requestCode();

    await enterCode('123456');

    expect((await api.getEntitlement((await tokenStorage.read())!)).isVip).toBe(true);
  });

  it('refuses a mistyped address without a request', async () => {
    const { api } = await openMe();

    await requestCode('mia@example');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter an email address/);
    expect(api.getRequestCount()).toBe(0);
  });

  it.each<[AccountFault, RegExp]>([
    ['network', /Check your connection/],
    ['rate_limited', /try again in 25 minutes/],
    ['mail_unavailable', /couldn’t send the email/],
    ['database_unavailable', /on our side/],
  ])('explains %s when it requests a code', async (fault, expectedText) => {
    await openMe(({ api }) => api.setAccountFault(fault));

    await requestCode();

    expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
  });

  it.each<[AccountFault | null, RegExp, string]>([
    [null, /isn’t right/, ''],
    ['expired_code', /has expired/, ''],
    ['too_many_attempts', /Ask for a new one/, '000000'],
    ['network', /Check your connection/, '000000'],
  ])('explains a code that fails with fault %s', async (fault, expectedText, expectedCode) => {
    const { api } = await openMe();
    await requestCode();
    api.setAccountFault(fault);

    await enterCode('000000');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue(expectedCode);
  });

  it('counts the time spent in another app towards the resend timer', async () => {
    const services = await openMe();
    await requestCode();
    expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();

    await foregroundApp(services, { now: '2027-01-14T09:02:00Z' });
    await advanceTime(1000);
    await press('Send a new code');

    expect(screen.getByText(/new code in \d+ seconds/)).toBeOnTheScreen();
  });

  it('reuses the code when the same address is sent again at once', async () => {
    const { api } = await openMe();
    await requestCode();

    await press('Back');
    await press('Send code');

    expect(screen.getByText('Check your email')).toBeOnTheScreen();
    expect(api.getRequestCount()).toBe(1);
  });

  it('returns from the code to the address on the Android back button', async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    await openMe();
    await requestCode();

    act(() => addBackListener.mock.calls.forEach(([, listener]) => listener()));
    await advanceTime();

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('mia@example.com');
  });

  it('opens with the address filled in after a 401, over the same data', async () => {
    await renderApp({
      async seed(connection, _clock, services) {
        await seedProfile(connection);
        await seedSignedIn(services);
        services.api.revokeTokens();
      },
    });
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('mia@example.com');

    await press('Close');
    await openTab('Me');

    expect(screen.getByText('Mia')).toBeOnTheScreen();
  });
});

describe('account', () => {
  it.each([
    ['Sign out', 'Sign out', 'You’re signed out.'],
    ['Delete account', 'Delete', 'Your account has been deleted.'],
  ])('returns to Me after "%s"', async (rowName, confirmName, expectedToast) => {
    await openMe(seedSignedIn);
    await press(/mia@example.com/);

    await press(new RegExp(rowName));
    await press(confirmName);
    await advanceTime();

    expect(screen.getByText(expectedToast)).toBeOnTheScreen();
    expect(screen.getByText('Optional, for VIP and scanning')).toBeOnTheScreen();
  });

  it('says so when deletion fails', async () => {
    const { api } = await openMe(seedSignedIn);
    await press(/mia@example.com/);
    api.setAccountFault('network');

    await press(/Delete account/);
    await press('Delete');
    await advanceTime();

    expect(screen.getByText('We couldn’t delete your account')).toBeOnTheScreen();
  });
});
