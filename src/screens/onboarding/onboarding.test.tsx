import { fireEvent, screen } from '@testing-library/react-native';

import { seedPurchase } from '@dev/seeds/account';
import { seedCycle } from '@dev/seeds/cycle';
import { seedProfile } from '@dev/seeds/profile';
import {
  advanceTime,
  foregroundApp,
  openTab,
  pickValue,
  press,
  relaunchApp,
  renderApp,
  typeText,
} from '@dev/testing/renderApp';

import { listCycles } from '@/db/cycleRepository';

async function completeOnboarding() {
  await press('Get started');
  await typeText('Nickname', ' Mia ');
  await typeText('Birth year', '1991');
  await press('Continue');
}

async function chooseProtocol(name) {
  await press(name, 'radio');
  await press('Continue');
}

async function openNewCycle(options = {}) {
  const services = await renderApp({ seed: seedProfile, ...options });
  await press('Start cycle');
  return services;
}

async function saveCycle() {
  await press('Continue');
  await press('Start this cycle');
}

describe('onboarding', () => {
  it('acceptance 1: a new long-protocol cycle shows Down-regulation, day 1, on Today', async () => {
    await renderApp();
    expect(screen.getByText('Your data stays on this device')).toBeOnTheScreen();

    await completeOnboarding();
    await chooseProtocol(/^Long/);
    await saveCycle();

    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
    expect(screen.getByRole('button', { name: 'Down-regulation' })).toHaveTextContent(
      /^Day\s*1\s*Long/,
    );
  });

  it('shows each error beside its field and keeps the input', async () => {
    await renderApp();
    await press('Get started');
    await typeText('Birth year', '91');
    await typeText('Clinic phone', 'reception');

    await press('Continue');

    expect(screen.getByText('Enter a name for us to call you.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a year from 1947 to 2011.')).toBeOnTheScreen();
    expect(screen.getByText(/^Enter a phone number/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Birth year')).toHaveDisplayValue('91');
  });

  it('opens Today when the user backs out of New Cycle', async () => {
    await renderApp();
    await completeOnboarding();

    await press('Back');

    expect(screen.getByText('No cycle yet')).toBeOnTheScreen();
  });
});

describe('New Cycle', () => {
  it('asks for a protocol before it continues', async () => {
    await openNewCycle();

    await press('Continue');

    expect(screen.getByText('Choose a protocol to continue.')).toBeOnTheScreen();
  });

  it('goes back one step with the choice kept', async () => {
    await openNewCycle();
    await chooseProtocol(/^Natural/);

    await press('Back');

    expect(screen.getByRole('radio', { name: /^Natural/ })).toBeChecked();
  });

  it('rejects a retrieval date that leaves no time for stimulation', async () => {
    await openNewCycle();
    await chooseProtocol(/^Antagonist/);
    await pickValue(/^Expected retrieval/, '2027-01-18');

    await press('Continue');

    expect(screen.getByText(/choose a retrieval from 19 Jan 2027/)).toBeOnTheScreen();
  });

  it('offers the stage that matches a past start date', async () => {
    await openNewCycle();
    await chooseProtocol(/^Antagonist/);
    await pickValue(/^Start date/, '2027-01-06');

    await press('Continue');

    expect(screen.getByRole('radio', { name: 'Stimulation' })).toBeChecked();
  });

  it('counts down to a future start date', async () => {
    await openNewCycle();
    await chooseProtocol(/^Frozen transfer/);
    await pickValue(/^Start date/, '2027-01-20');

    await press('Continue');

    expect(screen.getByText('Frozen transfer · starts in 6 days')).toBeOnTheScreen();
  });

  it('stores the local date west of UTC, and shows it unchanged in another zone', async () => {
    const services = await openNewCycle({
      now: '2027-05-26T01:30:00Z',
      zone: 'America/Los_Angeles',
    });
    await chooseProtocol(/^Long/);
    await saveCycle();
    expect(screen.getByRole('button', { name: 'Down-regulation' })).toHaveTextContent(
      /^Day\s*1\s*Long/,
    );

    await foregroundApp(services, { zone: 'Asia/Tokyo' });
    await relaunchApp(services);
    await openTab('Cycle');

    expect(screen.getByText('Long · from 25 May')).toBeOnTheScreen();
  });

  it('saves one cycle on a double press', async () => {
    const services = await openNewCycle();
    await chooseProtocol(/^Long/);
    await press('Continue');
    const button = screen.getByRole('button', { name: 'Start this cycle' });

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime();

    expect(await services.database.runExclusive(listCycles)).toHaveLength(1);
  });

  it('saves on a second try after a failed write', async () => {
    const services = await openNewCycle();
    await chooseProtocol(/^Long/);
    services.sqlDriver.setFault('writeError');
    await saveCycle();
    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();

    services.sqlDriver.setFault(null);
    await press('Start this cycle');

    expect(await services.database.runExclusive(listCycles)).toHaveLength(1);
  });
});

describe('a second active cycle', () => {
  async function startSecondCycle(isVip) {
    await renderApp({
      seed: async (connection, clock, services) => {
        await seedProfile(connection);
        await seedCycle(connection, clock);
        await (isVip && seedPurchase(services));
      },
    });
    await openTab('Cycle');
    await press('Cycle options');
    await press('Start a new cycle');
  }

  it('leads a free user to the paywall', async () => {
    await startSecondCycle(false);
    expect(screen.getByText('One cycle is already active')).toBeOnTheScreen();

    await press('See VIP');

    expect(screen.getByRole('button', { name: /Restore purchases/ })).toBeOnTheScreen();
  });

  it('is allowed for VIP', async () => {
    await startSecondCycle(true);

    expect(screen.getByText('Which protocol did your clinic choose?')).toBeOnTheScreen();
  });
});

it('asks before New Cycle discards an entered date', async () => {
  await renderApp({ seed: seedProfile });
  await press('Start cycle');
  await press(/^Antagonist/, 'radio');
  await press('Continue');
  await pickValue(/^Start date/, '2027-01-10');
  await press('Back');

  await press('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
