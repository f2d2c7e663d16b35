import { act, screen } from '@testing-library/react-native';

import type { FakeServices } from '@dev/fakes';
import type { BillingResult } from '@dev/fakes/billing';
import { seedPurchase } from '@dev/seeds/account';
import { seedProfile } from '@dev/seeds/profile';
import { seedTreatment } from '@dev/seeds/treatment';
import { readEntitlement } from '@dev/testing/account';
import {
  advanceTime,
  foregroundApp,
  openTab,
  press,
  renderApp,
  typeText,
} from '@dev/testing/renderApp';

const SUBSCRIBE = 'Subscribe for £4.99 a month';

async function openPaywall(prepare?: (services: FakeServices) => unknown) {
  const services = await renderApp({
    async seed(connection, _clock, fakes) {
      await seedProfile(connection);
      await prepare?.(fakes);
    },
  });
  await openTab('Me');
  await press(/Tendril VIP/);
  return services;
}

it('shows the subscription after a purchase made signed out', async () => {
  await openPaywall();

  await press(SUBSCRIBE);

  expect(screen.getByText(/Paid until 13 Feb 2027/)).toBeOnTheScreen();
});

it.each<[BillingResult, string, string]>([
  ['cancelled', SUBSCRIBE, 'Purchase cancelled'],
  ['error', SUBSCRIBE, 'The purchase didn’t go through'],
  ['error', 'Restore purchases', 'We couldn’t check your purchases'],
  ['active', 'Restore purchases', 'No active subscription found'],
])('explains the store result %s for "%s"', async (result, buttonName, expectedText) => {
  await openPaywall(({ billing }) => billing.setResult(result));

  await press(buttonName);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('starts VIP when a pending payment is approved', async () => {
  const { billing } = await openPaywall((services) => services.billing.setResult('pending'));
  await press(SUBSCRIBE);
  expect(screen.getByText(/VIP starts as soon as/)).toBeOnTheScreen();

  act(billing.activate);
  await advanceTime();

  expect(screen.getByText('You have VIP')).toBeOnTheScreen();
});

it('offers the subscription on retry after the store was unavailable', async () => {
  const { billing } = await openPaywall((services) => services.billing.setResult('unavailable'));
  expect(screen.getByText('The store isn’t available')).toBeOnTheScreen();

  billing.setResult('active');
  await press('Try again');

  expect(screen.getByRole('button', { name: SUBSCRIBE })).toBeEnabled();
});

it('shows a lapse that it finds on returning to the foreground', async () => {
  const services = await openPaywall(seedPurchase);
  jest.spyOn(services.billing, 'currentEntitlement').mockResolvedValue({ status: 'none' });

  await foregroundApp(services, { now: '2027-02-20T09:00:00Z' });

  expect(screen.getByText(/Your VIP ended on 13 Feb 2027/)).toBeOnTheScreen();
});

it('names the feature that opened it, and returns there after the purchase', async () => {
  await renderApp({ seed: seedTreatment });
  await openTab('Cycle');
  await press('Cycle options');
  await press('Start a new cycle');
  await press('See VIP');
  expect(screen.getByText('Keep every cycle together with VIP')).toBeOnTheScreen();

  await press(SUBSCRIBE);

  expect(screen.getByRole('radio', { name: /^Long/ })).toBeOnTheScreen();
});

it('keeps the input of the form that opened it', async () => {
  await renderApp({ seed: seedTreatment });
  await openTab('Me');
  await press(/^Mood/);
  await press(/Cycle started/);
  await typeText('Message', 'One day at a time');
  await press(/Arch/, 'radio');
  expect(screen.getByText('Use every card style with VIP')).toBeOnTheScreen();

  await press('Close');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('One day at a time');
});

it('keeps every reminder after a lapse', async () => {
  const services = await renderApp({
    async seed(connection, clock, fakes) {
      await seedTreatment(connection, clock);
      await seedPurchase(fakes);
    },
  });
  const reminders = services.notificationScheduler.getPending();
  expect(reminders).not.toHaveLength(0);

  act(() => services.billing.setEntitlement({ status: 'expired', expiresAt: null }));
  await foregroundApp(services);

  expect(readEntitlement().status).toBe('lapsed');
  expect(services.notificationScheduler.getPending()).toEqual(reminders);
});

it.each([
  ['Terms', 'Terms of use'],
  ['Privacy', 'Privacy policy'],
])('opens the %s link in the app', async (linkName, expectedHeading) => {
  await openPaywall();

  await press(linkName);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});
