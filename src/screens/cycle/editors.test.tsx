import { screen } from '@testing-library/react-native';

import { seedTriggerShot } from '@dev/seeds/cycle';
import { enterTriggerShot, expectButton, openCycle } from '@dev/testing/cycleTab';
import { foregroundApp, pickValue, press, typeText } from '@dev/testing/renderApp';

describe('tasks', () => {
  it('lists a task after it is added', async () => {
    await openCycle();
    await press('Add task');
    await typeText('Title', 'Collect medicines');
    await pickValue(/^Time/, '16:45');

    await press('Save');

    expectButton('Collect medicines');
    expect(screen.getByText('Today · 16:45')).toBeOnTheScreen();
  });

  it('asks for a title', async () => {
    await openCycle();
    await press('Add task');
    await typeText('Title', '   ');

    await press('Save');

    expect(screen.getByText('Enter a title for this task.')).toBeOnTheScreen();
  });

  it('keeps a ticked task in view', async () => {
    await openCycle();

    await press('Ultrasound, Today, done', 'checkbox');

    expect(screen.getByRole('checkbox', { name: 'Ultrasound, Today, done' })).toBeChecked();
  });

  it('deletes a task after a question', async () => {
    await openCycle();
    await press('Ultrasound');
    await press('Delete task');

    await press(/^Delete$/);

    expect(screen.queryByRole('checkbox', { name: /^Ultrasound, Sat/ })).toBeNull();
    expect(screen.getByRole('checkbox', { name: /^Blood test, Sat/ })).toBeOnTheScreen();
  });
});

describe('trigger shot', () => {
  it('saves two medicines, with a decimal comma', async () => {
    await openCycle();
    await press(/^Set your trigger time/);
    await enterTriggerShot('21:30');
    await press('Add a second medication');
    await press('Buserelin');
    await typeText('Dose', '0,5');
    await press('mL', 'radio');

    await press('Save');

    expect(screen.getByText('Ovitrelle 250 mcg + Buserelin 0.5 mL')).toBeOnTheScreen();
  });

  it('has no default time, dose or unit', async () => {
    await openCycle();
    await press(/^Set your trigger time/);

    await press('Save');

    expect(screen.getByText('Choose the exact time your clinic gave you.')).toBeOnTheScreen();
    expect(screen.getByText('Enter an amount.')).toBeOnTheScreen();
    expect(screen.getByText('Choose the unit on your prescription.')).toBeOnTheScreen();
  });

  it('refuses a future time for a shot that is logged, since it would never remind', async () => {
    await openCycle({
      now: '2027-01-18T09:00:00Z',
      async seedMore(connection, clock, cycleId) {
        await seedTriggerShot(connection, clock, { cycleId, dueAt: '2027-01-17T21:30:00Z' });
        await connection.execute('UPDATE triggerShot SET takenAt = dueAt, confirmedTwice = 1');
      },
    });
    await press('Edit trigger');
    await pickValue(/^Date/, '2027-01-18');

    await press('Save');

    expect(screen.getByText(/^This shot is logged as taken/)).toBeOnTheScreen();
  });

  it('does not call a shot late in its first minutes', async () => {
    await openCycle({
      now: '2027-01-17T21:32:00Z',
      seedMore: (connection, clock, cycleId) =>
        seedTriggerShot(connection, clock, { cycleId, dueAt: '2027-01-17T21:30:00Z' }),
    });

    expect(screen.queryByText(/call your clinic now\.$/)).toBeNull();
  });

  it('names the night of a time after midnight', async () => {
    await openCycle();
    await press(/^Set your trigger time/);

    await pickValue(/^Exact time/, '00:30');

    expect(screen.getByText(/the night from Saturday to Sunday/)).toBeOnTheScreen();
  });

  it('keeps its instant after travel, with the original time beside it', async () => {
    const services = await openCycle({
      now: '2027-06-10T08:00:00Z',
      cycleOptions: { startDate: '2027-05-30' },
      seedMore: (connection, clock, cycleId) =>
        seedTriggerShot(connection, clock, { cycleId, dueAt: '2027-06-10T20:30:00Z' }),
    });

    await foregroundApp(services, { now: '2027-06-10T15:00:00Z', zone: 'Europe/Athens' });

    expect(screen.getByText(/^Thu,? 10 Jun, 23:30$/)).toBeOnTheScreen();
    expect(screen.getByText(/^Set as Thu,? 10 Jun, 21:30, London time$/)).toBeOnTheScreen();
  });
});
