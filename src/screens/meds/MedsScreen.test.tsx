import { fireEvent, screen } from '@testing-library/react-native';

import { medicationTable } from '@/db/medicationRepository';
import { updateProfile } from '@/db/profileRepository';
import { advanceTime, openTab, pickValue, press, typeText } from '@dev/testing/renderApp';
import { confirmTwice, listPendingOn, renderToday } from '@dev/testing/today';

const TAKEN_COURSE = { startDate: '2027-01-12', takenUntil: '2027-01-13T23:00:00Z' };

async function fillNewMedication(name, amount, time) {
  await openTab('Meds');
  await press('Add medication');
  await typeText('Name', name.slice(0, 4));
  await press(`Use ${name}`);
  await typeText('Dose', amount);
  await pickValue(/^Time,/, time);
}

async function openGonalF() {
  await openTab('Meds');
  await press(/Gonal-f · /);
}

function listMedications({ database }) {
  return database.runExclusive((connection) => medicationTable.select(connection));
}

function listReminderTimes(services) {
  return listPendingOn(services, '2027-01-14').map((reminder) => reminder.slice(0, 5));
}

describe('adding a medication', () => {
  it('acceptance 2: shows an every-other-day dose today, today+2 and today+4 only', async () => {
    await renderToday({ now: '2027-01-11T09:00:00Z' });
    await fillNewMedication('Gonal-f', '225', '20:00');
    await press('Every other day', 'radio');
    await press('Save');
    await openTab('Today');

    const doseCounts = [];
    for (const day of [11, 12, 13, 14, 15]) {
      await press(new RegExp(`${day} January`), 'radio');
      doseCounts.push(screen.queryAllByRole('button', { name: 'Gonal-f 225 IU' }).length);
    }

    expect(doseCounts).toEqual([1, 0, 1, 0, 1]);
  });

  it('shows each error beside its field and keeps the input', async () => {
    await renderToday();
    await openTab('Meds');
    await press('Add medication');
    await typeText('Name', 'My drug');
    await typeText('Dose', '75abc');

    await press('Save');

    expect(screen.getAllByRole('alert').map((alert) => alert.props.children)).toEqual([
      'Enter a number, such as 75 or 0.25.',
      'Choose the unit on your prescription.',
      'Choose how you take it.',
      'Choose a time.',
    ]);
    expect(screen.getByLabelText('Dose')).toHaveDisplayValue('75abc');
  });

  it('saves once for a double press', async () => {
    const services = await renderToday();
    await fillNewMedication('Gonal-f', '225', '20:00');

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await advanceTime();

    expect(await listMedications(services)).toHaveLength(1);
  });

  it('keeps the input after a failed write, and saves on the next try', async () => {
    const services = await renderToday();
    await fillNewMedication('Cetrotide', '0,25', '07:00');
    services.sqlDriver.setFault('writeError');
    await press('Save');

    services.sqlDriver.setFault(null);
    await press('Save');

    expect(screen.getByText('Cetrotide · 0.25 mg')).toBeOnTheScreen();
  });

  it('says when a reminder in quiet hours will arrive', async () => {
    await renderToday({
      seedMore: (connection) =>
        updateProfile(connection, { quietStart: '22:00', quietEnd: '07:00' }),
    });

    await fillNewMedication('Folic acid', '400', '23:00');

    expect(screen.getByText(/its reminder will arrive at 22:00/)).toBeOnTheScreen();
  });

  it('warns of a medication that is already listed', async () => {
    await renderToday({ medications: [{}] });
    await openTab('Meds');
    await press('Add medication');

    await typeText('Name', 'gonal f');

    expect(screen.getByText(/already on your list/)).toBeOnTheScreen();
  });
});

describe('editing a medication', () => {
  it('keeps the taken amounts in the history after a dose change', async () => {
    await renderToday({ now: '2027-01-14T15:00:00Z', medications: [TAKEN_COURSE] });
    await openGonalF();
    await typeText('Dose', '150');
    await pickValue(/^Time,/, '19:00');
    expect(screen.getByText('Change starts: Today')).toBeOnTheScreen();

    await press('Save');
    await press('Dose history');

    expect(screen.getAllByRole('button', { name: 'Gonal-f 225 IU' })).toHaveLength(2);
    expect(screen.getAllByText(/^20:00 · Taken/)).toHaveLength(2);
    expect(screen.getByRole('button', { name: 'Gonal-f 150 IU' })).toHaveTextContent(/19:00/);
  });

  it('moves the reminder with its dose', async () => {
    const services = await renderToday({
      now: '2027-01-14T12:00:00Z',
      medications: [{ route: 'oral', times: ['16:00'] }],
    });
    await openGonalF();

    await pickValue(/^Time,/, '17:50');
    await press('Save');

    expect(listReminderTimes(services)).toEqual(['17:50']);
  });

  it('asks for no second dose after a taken one is renamed and moved', async () => {
    const services = await renderToday({
      medications: [{ times: ['08:00'], takenUntil: '2027-01-14T09:00:00Z' }],
    });
    await openGonalF();

    await typeText('Name', 'Bemfola');
    await pickValue(/^Time,/, '20:00');
    await press('Save');
    await openTab('Today');

    expect(screen.getAllByRole('button', { name: /Bemfola 225 IU/ })).toHaveLength(1);
    expect(listReminderTimes(services)).toEqual([]);
  });

  it('ends the reminders of a stopped medication and keeps its history', async () => {
    const services = await renderToday({ medications: [TAKEN_COURSE] });
    await openGonalF();

    await press('Stop medication');
    await press('Stop');

    expect(listReminderTimes(services)).toEqual([]);
    expect(screen.getByRole('button', { name: 'Stopped 14 Jan' })).toHaveTextContent(
      /2 of 2 taken/,
    );
  });

  it('reminds again after a restart', async () => {
    const services = await renderToday({ medications: [{ route: 'oral' }] });
    await openGonalF();
    await press('Stop medication');
    await press('Stop');
    await openGonalF();

    await press('Restart medication');
    await press('Save');

    expect(listReminderTimes(services)).toEqual(['20:00']);
  });

  it('says how many logs a deletion removes, and removes its reminders', async () => {
    const services = await renderToday({ medications: [TAKEN_COURSE] });
    await openGonalF();

    await press('Delete medication');
    expect(screen.getByText(/Its 2 logged doses will be deleted too/)).toBeOnTheScreen();
    await press('Delete');

    expect(screen.getByText('No medications yet')).toBeOnTheScreen();
    expect(listReminderTimes(services)).toEqual([]);
  });
});

it('filters the history to the doses whose time has come and that have no log', async () => {
  await renderToday({ medications: [{ ...TAKEN_COURSE, takenUntil: '2027-01-12T23:00:00Z' }] });
  await openTab('Meds');
  await press('Dose history');

  await press('Not logged', 'radio');

  expect(screen.getByRole('button', { name: 'Gonal-f 225 IU' })).toHaveTextContent(
    /20:00 · Missed/,
  );
  expect(screen.queryByRole('heading', { name: 'Today' })).toBeNull();
});

describe('supplies', () => {
  async function renderWithSupply(amount) {
    await renderToday({ now: '2027-01-11T20:00:00Z', medications: [{}] });
    await openGonalF();
    await press(/Supply/);
    await typeText('Amount you have now', amount);
    await press('Save');
    await press('Back');
    await press('Back');
  }

  it('shows the last day covered on Meds', async () => {
    await renderWithSupply('900');

    expect(screen.getByText(/^Supply ends: Thu,? 14 Jan$/)).toBeOnTheScreen();
  });

  it('warns on Today until a refill is added', async () => {
    await renderWithSupply('450');
    await openTab('Today');

    await press(/Gonal-f is running low/);
    await typeText('Amount added', '900');
    await press('Save');
    await press('Back');

    expect(screen.queryByText('Gonal-f is running low')).toBeNull();
  });

  it('counts down with a logged dose, and back with its undo', async () => {
    await renderWithSupply('450');
    await openTab('Today');
    await press(/Gonal-f 225 IU/);
    await confirmTwice();
    await press(/Gonal-f is running low/);
    expect(screen.getByText('225 IU left')).toBeOnTheScreen();

    await press('Undo');

    expect(screen.getByText('450 IU left')).toBeOnTheScreen();
  });
});
