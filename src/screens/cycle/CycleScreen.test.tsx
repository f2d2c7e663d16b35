import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { seedCycle, seedTriggerShot } from '@dev/seeds/cycle';
import { seedMedication } from '@dev/seeds/medication';
import {
  chooseMenuAction,
  completeStage,
  enterTriggerShot,
  expectButton,
  openCycle,
  recordOutcome,
} from '@dev/testing/cycleTab';
import { foregroundApp, openTab, pickValue, press, relaunchApp } from '@dev/testing/renderApp';

import { listCycleDetails } from '@/db/cycleRepository';

it('follows a whole cycle to its outcome, and shows it after a relaunch', async () => {
  const services = await openCycle({
    now: '2027-01-08T09:00:00Z',
    cycleOptions: { currentStage: 'baseline' },
  });
  await completeStage();
  await foregroundApp(services, { now: '2027-01-18T12:00:00Z' });
  await completeStage();
  await enterTriggerShot('21:30');
  await press('Save');
  for (const date of ['2027-01-19', '2027-01-20', '2027-01-25', '2027-02-03', '2027-02-03']) {
    await foregroundApp(services, { now: `${date}T15:00:00Z` });
    await completeStage();
  }
  await recordOutcome(/^Positive test/);

  await relaunchApp(services);
  await openTab('Cycle');

  expect(screen.getByRole('heading', { name: 'Positive test' })).toBeOnTheScreen();
  expectButton('Stimulation, done, 8 Jan – 17 Jan');
  expectButton('Transfer, done, 25 Jan');
  expectButton('Pregnancy test, done, 3 Feb');
}, 120_000);

describe('stages', () => {
  it('undoes Stage done from the toast', async () => {
    await openCycle({ cycleOptions: { startDate: '2027-01-13' } });
    await completeStage();

    await press(/^Undo$/);

    expectButton(/^Baseline, current stage/);
  });

  it('moves the later stages with an edited date', async () => {
    await openCycle();
    await press(/^Egg retrieval, upcoming/);
    await press('Edit dates');
    await pickValue(/^Start date/, '2027-01-21');

    await press('Save');

    expectButton('Transfer, upcoming, About 26 Jan');
  });

  it('explains a date that is out of order', async () => {
    await openCycle();
    await press(/^Egg retrieval, upcoming/);
    await press('Edit dates');

    await pickValue(/^Start date/, '2027-01-15');

    expect(
      screen.getByText('This can’t be before Trigger shot on 17 Jan. Move that first.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('calls the clinic from the red flags', async () => {
    await openCycle();
    await press('When to call your clinic');

    await press('Call clinic');

    expect(Linking.openURL).toHaveBeenLastCalledWith('tel:02079460123');
  });

  it('asks for no transfer after freeze-all', async () => {
    await openCycle({ cycleOptions: { startDate: '2026-12-30', currentStage: 'transfer' } });

    await recordOutcome(/^Freeze-all/);

    expect(screen.getAllByText('Not this cycle')).toHaveLength(3);
    expect(screen.queryByRole('button', { name: 'Stage done' })).toBeNull();
  });
});

describe('cancelling a cycle with an unlogged trigger shot', () => {
  async function chooseCancellation(now = '2027-01-14T09:00:00Z') {
    const services = await openCycle({
      now,
      seedMore: (connection, clock, cycleId) =>
        seedTriggerShot(connection, clock, { cycleId, dueAt: '2027-01-17T21:30:00Z' }),
    });
    await chooseMenuAction('Record outcome');
    await press(/^Cycle cancelled/, 'radio');
    return services;
  }

  it('removes the shot’s reminders', async () => {
    const { notificationScheduler } = await chooseCancellation();

    await press('Save');

    expect(notificationScheduler.getPending()).toEqual([]);
  });

  it('keeps them when the user says so', async () => {
    const { notificationScheduler } = await chooseCancellation();

    await press(/^Keep the trigger shot/, 'switch');
    await press('Save');

    expect(notificationScheduler.getPending()).toHaveLength(4);
    expect(screen.getByText('Your trigger shot is still set')).toBeOnTheScreen();
  });

  it('keeps the record of a shot whose time has passed', async () => {
    await chooseCancellation('2027-01-20T09:00:00Z');

    await press('Save');

    expect(screen.getByText('Ovitrelle 250 mcg')).toBeOnTheScreen();
  });
});

describe('ending a cycle', () => {
  async function openEndSheet() {
    const services = await openCycle({
      seedMore: async (connection, clock, cycleId) => {
        await seedMedication(connection, clock, { cycleId, name: 'Cyclogest' });
        await seedMedication(connection, clock, {
          cycleId,
          name: 'Letrozole',
          startDate: '2027-01-08',
          endDate: '2027-01-12',
        });
      },
    });
    await chooseMenuAction(/^End cycle/);
    return services;
  }

  it('first lists the medications whose reminders will stop', async () => {
    await openEndSheet();

    expect(screen.getByText('Cyclogest')).toBeOnTheScreen();
    expect(screen.queryByText('Letrozole')).toBeNull();
  });

  it('stops the reminders', async () => {
    const { notificationScheduler } = await openEndSheet();
    expect(notificationScheduler.getPending()).not.toEqual([]);

    await press(/^End cycle$/);

    expect(notificationScheduler.getPending()).toEqual([]);
  });

  it('can be taken back', async () => {
    await openEndSheet();
    await press(/^End cycle$/);

    await chooseMenuAction(/^Reopen cycle/);

    expectButton(/^Stimulation, current stage/);
  });
});

describe('archived cycles', () => {
  async function openArchivedCycle() {
    const services = await openCycle({
      seedMore: (connection, clock) =>
        seedCycle(connection, clock, {
          protocol: 'long',
          startDate: '2026-09-01',
          outcome: 'negative',
          endedOn: '2026-10-12',
        }),
    });
    await press(/^Switch cycle/);
    await press(/^Long/, 'radio');
    return services;
  }

  it('opens from the switcher', async () => {
    await openArchivedCycle();

    expect(screen.getByText('This cycle ended on 12 Oct 2026')).toBeOnTheScreen();
  });

  it('deletes only the selected cycle', async () => {
    const { database } = await openArchivedCycle();
    await chooseMenuAction('Delete cycle');

    await press(/^Delete$/);

    expect(await database.runExclusive(listCycleDetails)).toMatchObject([
      { protocol: 'antagonist' },
    ]);
    expectButton(/^Stimulation, current stage/);
  });
});
