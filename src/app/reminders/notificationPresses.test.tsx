import { act, screen } from '@testing-library/react-native';

import { seedPurchase } from '@dev/seeds/account';
import { seedTriggerShot } from '@dev/seeds/cycle';
import {
  advanceTime,
  foregroundApp,
  launchApp,
  openTab,
  press,
  typeText,
} from '@dev/testing/renderApp';
import { confirmTwice, listPendingOn, pressNotification, renderToday } from '@dev/testing/today';
import { saveTask } from '@/db/taskRepository';
import { APP_LOCK_SETTING } from '@/store/privacySettings';

const TODAY = '2027-01-14';
const TABLET = { name: 'Estradiol', route: 'oral', doseAmount: 2, unit: 'mg' } as const;

it('opens the pressed dose from another tab, and leaves the next dose to notify', async () => {
  const services = await renderToday({
    now: '2027-01-14T08:00:00Z',
    medications: [{ ...TABLET, times: ['08:30', '12:30'] }],
  });
  await openTab('Cycle');
  await foregroundApp(services, { now: '2027-01-14T11:19:00Z' });

  await pressNotification(services);
  await confirmTwice();

  expect(screen.getByText(/^08:30 · Taken/)).toBeOnTheScreen();
  expect(listPendingOn(services, TODAY)).toEqual(['12:30 1 item due at 12:30']);
});

it('opens step 1 from a cold start', async () => {
  const services = await renderToday({ medications: [TABLET] });
  screen.unmount();
  services.clock.setNow('2027-01-14T20:01:00Z');

  await pressNotification(services);
  await launchApp(services);

  expect(screen.getByText('Step 1 of 2')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Estradiol 2 mg' })).toBeOnTheScreen();
});

it('continues to the dose after unlocking', async () => {
  const services = await renderToday({ medications: [TABLET] });
  screen.unmount();
  await services.settingsStorage.write(APP_LOCK_SETTING.key, 'true');
  let unlock = () => {};
  services.appLock.setResult(new Promise((resolve) => (unlock = () => resolve('authenticated'))));
  services.clock.setNow('2027-01-14T20:01:00Z');
  await pressNotification(services);
  await launchApp(services);
  expect(screen.queryByText('Step 1 of 2')).toBeNull();

  act(unlock);
  await advanceTime();

  expect(screen.getByText('Step 1 of 2')).toBeOnTheScreen();
});

it('opens the trigger shot', async () => {
  const services = await renderToday({
    seedMore: (connection, clock, cycleId) =>
      seedTriggerShot(connection, clock, { cycleId, dueAt: '2027-01-14T21:00:00Z' }),
  });
  await foregroundApp(services, { now: '2027-01-14T20:00:00Z' });

  await pressNotification(services);

  expect(screen.getByRole('heading', { name: 'Ovitrelle 250 mcg' })).toBeOnTheScreen();
});

it('opens a task', async () => {
  const services = await renderToday({
    seedMore: (connection, clock, cycleId) =>
      saveTask(
        connection,
        { cycleId, title: 'Pharmacy', type: 'other', dueDate: TODAY, dueTime: '10:00' },
        clock,
      ),
  });
  await foregroundApp(services, { now: '2027-01-14T10:00:00Z' });

  await pressNotification(services);

  expect(screen.getByDisplayValue('Pharmacy')).toBeOnTheScreen();
});

it('replaces a sheet that is open', async () => {
  const services = await renderToday({ medications: [TABLET] });
  await press('Add');
  await foregroundApp(services, { now: '2027-01-14T20:01:00Z' });

  await pressNotification(services);
  await advanceTime();

  expect(screen.queryByText('Task or visit', { includeHiddenElements: true })).toBeNull();
  expect(screen.getByText('Step 1 of 2')).toBeOnTheScreen();
});

it('asks before it leaves a form with unsaved input, and then opens the dose', async () => {
  const services = await renderToday({ medications: [TABLET] });
  await press('Add');
  await press(/Task or visit/);
  await typeText('Title', 'Pharmacy');
  await foregroundApp(services, { now: '2027-01-14T20:01:00Z' });
  await pressNotification(services);
  await advanceTime();

  await press('Discard');
  await advanceTime();

  expect(screen.getByText('Step 1 of 2')).toBeOnTheScreen();
});

it('opens the dose from the second step of New Cycle', async () => {
  const services = await renderToday({
    medications: [TABLET],
    seedMore: (_connection, _clock, _cycleId, fakes) => seedPurchase(fakes),
  });
  await openTab('Cycle');
  await press('Cycle options');
  await press('Start a new cycle');
  await press(/^Natural/, 'radio');
  await press('Continue');
  await foregroundApp(services, { now: '2027-01-14T20:01:00Z' });

  await pressNotification(services);
  await advanceTime();

  expect(screen.getByText('Step 1 of 2')).toBeOnTheScreen();
});
