import { screen } from '@testing-library/react-native';

import { scenario as embryos } from '@dev/scenarios/embryos.scenario';
import { scenario as negativeTest } from '@dev/scenarios/negativeTest.scenario';
import { scenario as futureStart } from '@dev/scenarios/futureStart.scenario';
import { scenario as triggerNight } from '@dev/scenarios/triggerNight.scenario';
import { seedCycle, seedTriggerShot } from '@dev/seeds/cycle';
import { seedMedication } from '@dev/seeds/medication';
import { seedProfile } from '@dev/seeds/profile';
import {
  advanceTime,
  foregroundApp,
  pickValue,
  press,
  relaunchApp,
  renderApp,
} from '@dev/testing/renderApp';
import { confirmTwice, listPendingOn, renderToday } from '@dev/testing/today';
import { saveTask } from '@/db/taskRepository';

describe('stage', () => {
  it('offers to start a cycle when there is none', async () => {
    await renderApp({ seed: seedProfile });

    expect(screen.getByText('No cycle yet')).toBeOnTheScreen();
  });

  it('counts down to a future start', async () => {
    await renderApp(futureStart);

    expect(screen.getByLabelText('In 7 days')).toBeOnTheScreen();
  });

  it('shows no day count and no cheerful greeting after a negative test', async () => {
    await renderApp(negativeTest);

    expect(screen.getByText('We’re so sorry')).toBeOnTheScreen();
    expect(screen.queryByText(/^Day$|Good morning/)).toBeNull();
  });

  it('counts the day of the retrieval as day 0', async () => {
    await renderApp({ ...embryos, now: '2027-01-24T10:00:00Z' });

    expect(screen.getByLabelText('5 days ago')).toBeOnTheScreen();
  });

  it('does not call a logged trigger shot an estimate', async () => {
    await renderApp({
      now: '2027-01-18T09:00:00Z',
      async seed(connection, clock) {
        await seedProfile(connection);
        const options = { startDate: '2027-01-06', currentStage: 'stimulation' };
        const { id: cycleId } = await seedCycle(connection, clock, options);
        const dueAt = '2027-01-17T21:30:00Z';
        await seedTriggerShot(connection, clock, { cycleId, dueAt, takenAt: dueAt });
      },
    });

    expect(screen.getByText(/^Your trigger shot is logged/)).toBeOnTheScreen();
  });

  it('asks again on the next day whether the next stage has begun', async () => {
    const services = await renderToday();
    await foregroundApp(services, { now: '2027-01-27T09:00:00Z' });
    await press('Not yet');
    expect(screen.queryByText('Has the next stage begun?')).toBeNull();

    await foregroundApp(services, { now: '2027-01-28T09:00:00Z' });

    expect(screen.getByText('Next: Stimulation, estimated for Wed 27 Jan.')).toBeOnTheScreen();
  });
});

describe('days', () => {
  it('reaches a distant day and returns to today', async () => {
    await renderToday({ medications: [{ startDate: '2027-03-02' }] });

    await pickValue(/Choose another day/, '2027-03-02');
    expect(screen.getByText('20:00 · Planned')).toBeOnTheScreen();
    await press('Back to today');

    expect(screen.getByRole('radio', { name: /Thursday 14 January/ })).toBeChecked();
  });

  it('moves to the new day at midnight without a reload', async () => {
    await renderToday({ now: '2027-01-14T23:59:00Z' });

    await advanceTime(60_000);

    expect(screen.getByText('Long · cycle day 2')).toBeOnTheScreen();
  });

  it('lists the doses of every active cycle by time', async () => {
    await renderToday({
      medications: [{ name: 'Gonal-f' }],
      async seedMore(connection, clock) {
        const { id: cycleId } = await seedCycle(connection, clock, { protocol: 'long' });
        await seedMedication(connection, clock, { cycleId, name: 'Menopur', times: ['10:00'] });
      },
    });

    expect(screen.getAllByText(/225 IU/).map(({ props }) => props.children)).toEqual([
      'Menopur 225\u00a0IU',
      'Gonal-f 225\u00a0IU',
    ]);
  });

  it('keeps an overdue task until it is done, with an undo', async () => {
    await renderToday({
      seedMore: (connection, clock, cycleId) =>
        saveTask(
          connection,
          { cycleId, title: 'Pharmacy', type: 'other', dueDate: '2027-01-11', dueTime: null },
          clock,
        ),
    });

    await press('Pharmacy', 'checkbox');
    expect(screen.queryByText('Overdue')).toBeNull();
    await press('Undo');

    expect(screen.getByText('Mon 11 Jan · Not done yet')).toBeOnTheScreen();
  });
});

describe('earlier doses', () => {
  it('logs last night’s dose after midnight and leaves tonight’s open', async () => {
    const services = await renderToday({
      now: '2027-04-05T12:00:00Z',
      zone: 'UTC',
      medications: [{ times: ['23:00'] }],
    });
    await foregroundApp(services, { now: '2027-04-06T00:20:00Z' });

    await press(/Yesterday, 23:00/);
    await confirmTwice();

    expect(screen.getByText(/^Yesterday, 23:00 · Taken/)).toBeOnTheScreen();
    expect(screen.getByText('23:00 · Planned')).toBeOnTheScreen();
  });

  it('accounts for each of 20 missed doses once after ten days away', async () => {
    const services = await renderToday({
      now: '2027-04-01T07:00:00Z',
      zone: 'UTC',
      medications: [{ times: ['08:00', '20:00'] }],
    });

    await foregroundApp(services, { now: '2027-04-11T07:00:00Z' });

    expect(screen.getByText('19 doses not logged in the last two weeks')).toBeOnTheScreen();
    expect(screen.getByText('Yesterday, 20:00 · Missed')).toBeOnTheScreen();
  });
});

describe('trigger shot', () => {
  it('leads with a countdown and the retrieval estimate', async () => {
    await renderApp(triggerNight);

    expect(screen.getByText('In 2 h 10 min · Ovitrelle 250 mcg')).toBeOnTheScreen();
    expect(screen.getByText('Retrieval estimate, 36 h later: Tuesday 09:45')).toBeOnTheScreen();
  });

  it('says to call the clinic once it is late', async () => {
    await renderApp({ ...triggerNight, now: '2027-01-17T21:55:00Z' });

    expect(screen.getByText(/call your clinic now/)).toBeOnTheScreen();
  });

  it('keeps its instant after travel, with the original time beside it', async () => {
    const services = await renderToday({
      now: '2027-06-10T08:00:00Z',
      seedMore: (connection, clock, cycleId) =>
        seedTriggerShot(connection, clock, { cycleId, dueAt: '2027-06-10T20:30:00Z' }),
    });

    await foregroundApp(services, { now: '2027-06-10T15:00:00Z', zone: 'Europe/Athens' });

    expect(screen.getByText('23:30 · Entered as 21:30 London time')).toBeOnTheScreen();
    expect(listPendingOn(services, '2027-06-10')).toContain(
      '20:30 1 item due at 23:30\nThe exact time matters.',
    );
  });
});

describe('travel', () => {
  async function travelToNewYork() {
    const now = '2027-06-10T07:05:00Z';
    const services = await renderToday({
      now,
      medications: [{ route: 'oral', times: ['08:00', '20:00'], takenUntil: now }],
    });
    await foregroundApp(services, { now: '2027-06-10T18:00:00Z', zone: 'America/New_York' });
    return services;
  }

  it('keeps the morning dose taken, and reminds once at the evening time shown', async () => {
    const services = await travelToNewYork();

    expect(screen.getByText('1 of 2 done')).toBeOnTheScreen();
    expect(listPendingOn(services, '2027-06-10')).toEqual([]);
    expect(listPendingOn(services, '2027-06-11')[0]).toBe('00:00 1 item due at 20:00');
  });

  it('says once how far the next dose moved', async () => {
    const services = await travelToNewYork();
    expect(screen.getByText(/at 20:00, is 5 h later/)).toBeOnTheScreen();

    await press('Got it');
    await relaunchApp(services);

    expect(screen.queryByText(/New York time/)).toBeNull();
  });
});
