import { fireEvent, screen } from '@testing-library/react-native';

import { doseLogTable } from '@/db/medicationRepository';
import { seedTriggerShot } from '@dev/seeds/cycle';
import {
  advanceTime,
  foregroundApp,
  openTab,
  pickValue,
  press,
  relaunchApp,
  typeText,
} from '@dev/testing/renderApp';
import { confirmTwice, listPendingOn, renderToday } from '@dev/testing/today';

const EVENING = '2027-01-14T20:05:00Z';
const DOSE = /Gonal-f 225 IU/;

function listLogs({ database }) {
  return database.runExclusive((connection) => doseLogTable.select(connection));
}

function pressWithoutWaiting(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

describe('the two steps', () => {
  it('acceptance 3: saves nothing when step 2 is cancelled', async () => {
    const services = await renderToday({ now: EVENING, medications: [{}] });

    await press(DOSE);
    await press('I took it');
    expect(screen.getByText('Confirm: Gonal-f 225 IU taken at 20:05?')).toBeOnTheScreen();
    await press('Cancel');

    expect(await listLogs(services)).toEqual([]);
    expect(screen.getByText('20:00 · Due now')).toBeOnTheScreen();
  });

  it('acceptance 4: marks an 08:00 dose missed at 11:05, and logs it late', async () => {
    const services = await renderToday({
      now: '2027-01-14T07:00:00Z',
      medications: [{ times: ['08:00'] }],
    });

    await foregroundApp(services, { now: '2027-01-14T11:05:00Z' });
    await press(/08:00 · Missed/);
    expect(screen.getByText(/Never double up/)).toBeOnTheScreen();
    await confirmTwice();
    await relaunchApp(services);

    expect(screen.getByText('08:00 · Taken at 11:05')).toBeOnTheScreen();
    expect(await listLogs(services)).toMatchObject([{ status: 'taken', confirmedTwice: true }]);
  });

  it('reopens at step 1 after a cancel at step 2', async () => {
    await renderToday({ now: EVENING, medications: [{}] });
    await press(DOSE);
    await press('I took it');
    await press('Cancel');

    await press(DOSE);

    expect(screen.getByText('Step 1 of 2')).toBeOnTheScreen();
  });

  it('ignores a press while the sheet slides in', async () => {
    await renderToday({ now: EVENING, medications: [{}] });
    pressWithoutWaiting(DOSE);
    await advanceTime(0);

    await press('I took it');

    expect(screen.getByText('Step 1 of 2')).toBeOnTheScreen();
  });

  it('ignores Confirm while the sheet slides out after Cancel', async () => {
    const services = await renderToday({ now: EVENING, medications: [{}] });
    await press(DOSE);
    await press('I took it');
    pressWithoutWaiting('Cancel');

    await press('Confirm');

    expect(await listLogs(services)).toEqual([]);
  });

  it('does not let a double tap pass both steps', async () => {
    const services = await renderToday({ now: EVENING, medications: [{}] });
    await press(DOSE);

    pressWithoutWaiting('I took it');
    await advanceTime(300);
    pressWithoutWaiting('Confirm');
    await advanceTime();

    expect(await listLogs(services)).toEqual([]);
  });

  it('saves one log for a double tap on Confirm, which Undo removes', async () => {
    const services = await renderToday({ now: EVENING, medications: [{}] });
    await press(DOSE);
    await press('I took it');

    pressWithoutWaiting('Confirm');
    pressWithoutWaiting('Confirm');
    await advanceTime();
    await advanceTime();
    expect(await listLogs(services)).toHaveLength(1);
    await press('Undo');

    expect(await listLogs(services)).toEqual([]);
  });

  it('stays at step 2 when the write fails, and saves on the next try', async () => {
    const services = await renderToday({ now: EVENING, medications: [{}] });
    await press(DOSE);
    services.sqlDriver.setFault('writeError');
    await confirmTwice();
    expect(screen.getAllByText(/couldn’t be saved/)).not.toEqual([]);

    services.sqlDriver.setFault(null);
    await press('Confirm');

    expect(await listLogs(services)).toHaveLength(1);
  });

  it('offers no confirmation for a future day’s dose', async () => {
    await renderToday({ medications: [{}] });

    await press(/Friday 15 January/, 'radio');
    await press(DOSE);

    expect(screen.getByText('You can log this dose on its day.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'I took it' })).toBeNull();
  });

  it('credits a late dose to its own time, not to the nearer one', async () => {
    await renderToday({
      now: '2027-01-14T11:19:00Z',
      medications: [{ times: ['08:30', '12:30'] }],
    });

    await press(/08:30 · Due/);
    await confirmTwice();

    expect(screen.getByText('08:30 · Taken at 11:19')).toBeOnTheScreen();
    expect(screen.getByText('12:30 · Due in 1 h 11 min')).toBeOnTheScreen();
  });
});

describe('the taken time', () => {
  it('reads 23:50 as last night when entered after midnight', async () => {
    const services = await renderToday({ medications: [{ times: ['23:00'] }] });
    await foregroundApp(services, { now: '2027-01-15T00:20:00Z' });

    await press(/Yesterday.*23:00/);
    await press('I took it');
    await pickValue(/^Time taken/, '23:50');
    await press('Confirm');

    expect(await listLogs(services)).toMatchObject([
      { scheduledDate: '2027-01-14', takenAt: '2027-01-14T23:50:00Z' },
    ]);
  });

  it('refuses a time in the future', async () => {
    await renderToday({ now: EVENING, medications: [{}] });

    await press(DOSE);
    await press('I took it');
    await pickValue(/^Time taken/, '21:00');

    expect(screen.getByText(/That time hasn’t come yet/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  });
});

describe('skipping and correcting', () => {
  it('skips a dose and cancels its reminder', async () => {
    const services = await renderToday({ medications: [{}] });

    await press(DOSE);
    await press('Skip dose');
    await press('Skip');

    expect(screen.getByText('20:00 · Skipped')).toBeOnTheScreen();
    expect(listPendingOn(services, '2027-01-14')).toEqual([]);
  });

  it('corrects the time and amount of a log', async () => {
    await renderToday({ now: EVENING, medications: [{ takenUntil: EVENING }] });

    await press(DOSE);
    await press('Correct this entry');
    await pickValue(/^Time taken/, '19:45');
    await typeText('Amount taken', '187,5');
    await press('Confirm');

    expect(screen.getByRole('button', { name: 'Gonal-f 187.5 IU' })).toHaveTextContent(
      /Taken at 19:45/,
    );
  });

  it('reopens a dose whose entry is undone', async () => {
    await renderToday({ now: EVENING, medications: [{ takenUntil: EVENING }] });

    await press(DOSE);
    await press('Undo entry');
    await press('Undo');

    expect(screen.getByText('20:00 · Due now')).toBeOnTheScreen();
  });

  it('logs an old dose from the history at its planned time', async () => {
    const services = await renderToday({
      medications: [{ startDate: '2027-01-11', endDate: '2027-01-11' }],
    });
    await openTab('Meds');
    await press('Dose history');

    await press(/20:00 · Missed/);
    await confirmTwice();

    expect(await listLogs(services)).toMatchObject([{ takenAt: '2027-01-11T20:00:00Z' }]);
  });
});

describe('injection sites', () => {
  it('shows the site picked for one medication when the next is logged', async () => {
    await renderToday({ now: EVENING, medications: [{}, { name: 'Menopur' }] });
    await press(DOSE);
    await press('I took it');
    await press(/^Injection site/);
    await press('Left thigh', 'radio');
    await press('Confirm');

    await press(/Menopur 225 IU/);
    await press('I took it');

    expect(screen.getByText('Last time: left thigh')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Injection site' })).toBeOnTheScreen();
  });

  it('is not offered for a tablet', async () => {
    await renderToday({ now: EVENING, medications: [{ route: 'oral' }] });

    await press(DOSE);
    await press('I took it');

    expect(screen.queryByText('Injection site')).toBeNull();
  });
});

describe('the trigger shot', () => {
  function renderTriggerNight(medications) {
    return renderToday({
      now: EVENING,
      medications,
      seedMore: (connection, clock, cycleId) =>
        seedTriggerShot(connection, clock, { cycleId, dueAt: '2027-01-14T19:45:00Z' }),
    });
  }

  it('stops only the medications chosen after it', async () => {
    await renderTriggerNight([{}, { name: 'Folic acid', route: 'oral' }]);
    await press('Log the shot');
    await confirmTwice();

    await press(DOSE, 'checkbox');
    await press('Stop 1 medication');

    expect(screen.queryByRole('button', { name: DOSE })).toBeNull();
    expect(screen.getByRole('button', { name: /Folic acid/ })).toBeOnTheScreen();
  });

  it('asks again after Ask me later', async () => {
    await renderTriggerNight([{}]);
    await press('Log the shot');
    await confirmTwice();
    await press('Ask me later');

    await press(/Which medications stop now/);

    expect(screen.getByRole('checkbox', { name: DOSE })).not.toBeChecked();
  });

  it('can be taken back from the question about medications', async () => {
    await renderTriggerNight([{}]);
    await press('Log the shot');
    await confirmTwice();

    await press('I haven’t taken the shot yet');

    expect(screen.getByRole('button', { name: 'Log the shot' })).toBeOnTheScreen();
  });

  it('can be undone', async () => {
    await renderTriggerNight([]);
    await press('Log the shot');
    await confirmTwice();

    await press(/Taken at 20:05/);
    await press('Undo entry');
    await press('Undo');

    expect(screen.getByRole('button', { name: 'Log the shot' })).toBeOnTheScreen();
  });
});
