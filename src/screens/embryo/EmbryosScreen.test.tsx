import { fireEvent, screen } from '@testing-library/react-native';

import { deleteCycle, listCycles } from '@/db/cycleRepository';
import { embryoTable } from '@/db/embryoRepository';
import { scenario as afterTransfer } from '@dev/scenarios/afterTransfer.scenario';
import { scenario as embryos } from '@dev/scenarios/embryos.scenario';
import { scenario as pregnant } from '@dev/scenarios/pregnant.scenario';
import { seedCycle } from '@dev/seeds/cycle';
import { seedFrozenTransfer } from '@dev/seeds/frozenTransfer';
import { seedProfile } from '@dev/seeds/profile';
import {
  advanceTime,
  openTab,
  press,
  relaunchApp,
  renderApp,
  typeText,
} from '@dev/testing/renderApp';

async function seedEmptyCycle(connection, clock) {
  await seedProfile(connection);
  await seedCycle(connection, clock);
}

async function openEmbryos(options = { seed: seedEmptyCycle }) {
  const services = await renderApp(options);
  await openTab('Cycle');
  await press(/Eggs and embryos/);
  return services;
}

async function saveCounts(textByLabel) {
  await press(/(Add|Update) counts/);
  for (const [label, text] of Object.entries(textByLabel)) {
    await typeText(label, text);
  }
  await press('Save');
}

describe('egg counts', () => {
  it('keeps earlier counts when a later one is added', async () => {
    await openEmbryos();
    await saveCounts({ 'Eggs retrieved': '12' });

    await saveCounts({ Fertilised: ' 7 ' });

    expect(screen.getByLabelText('Eggs retrieved: 12')).toBeOnTheScreen();
    expect(screen.getByLabelText('Mature: Not yet')).toBeOnTheScreen();
    expect(screen.getByLabelText('Fertilised: 7')).toBeOnTheScreen();
  });

  it('saves a count of 0 and answers it gently', async () => {
    await openEmbryos();

    await saveCounts({ 'Eggs retrieved': '3', Fertilised: '0' });

    expect(screen.getByLabelText('Fertilised: 0')).toBeOnTheScreen();
    expect(screen.getByText('We’re so sorry')).toBeOnTheScreen();
  });

  it('does not offer to add an embryo when no egg was mature', async () => {
    await openEmbryos();

    await saveCounts({ 'Eggs retrieved': '2', Mature: '0' });

    expect(screen.queryByRole('button', { name: 'Add an embryo' })).not.toBeOnTheScreen();
  });

  it.each([
    ['2.5', /whole number from 0 to 99/],
    ['many', /whole number from 0 to 99/],
    ['100', /whole number from 0 to 99/],
    ['9', /more than “Eggs retrieved” \(8\)/],
  ])('keeps the input "%s" and explains why it is refused', async (text, message) => {
    await openEmbryos();

    await saveCounts({ 'Eggs retrieved': '8', Mature: text });

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(screen.getByLabelText('Mature')).toHaveDisplayValue(text);
  });
});

describe('embryos', () => {
  it('lists a new embryo after the existing ones', async () => {
    await openEmbryos(embryos);

    await press('Add an embryo');
    await press('Day 6', 'radio');
    await typeText('Grade', '5BB');
    await press('Save');

    expect(screen.getByText('Embryo 5 · Day 6 · 5BB')).toBeOnTheScreen();
  });

  it('saves one embryo on a double press', async () => {
    const { database } = await openEmbryos();
    await press('Add an embryo');
    await press('Day 5', 'radio');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();

    expect(await database.runExclusive(embryoTable.select)).toHaveLength(1);
  });

  it('requires the day of development', async () => {
    await openEmbryos();

    await press('Add an embryo');
    await press('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose the day that your lab gave.');
  });

  it('deletes an embryo after confirmation', async () => {
    await openEmbryos(embryos);

    await press(/Embryo 2/);
    await press('Delete this record');
    await press('Delete');

    expect(screen.getByText('Embryo 1 · Day 5 · 4AA')).toBeOnTheScreen();
    expect(screen.queryByText(/^Embryo 2/)).toBeNull();
  });

  it('unlinks an embryo from the transfer when it is set back to frozen', async () => {
    const { database } = await openEmbryos(afterTransfer);

    await press(/Embryo 1/);
    await press('Frozen', 'radio');
    await press('Save');

    const [embryo] = await database.runExclusive(embryoTable.select);
    expect(embryo).toMatchObject({ status: 'frozen', transferCycleId: null });
  });
});

describe('Today after a transfer', () => {
  it('counts the days past the transfer and to the test', async () => {
    await renderApp(afterTransfer);

    expect(screen.getByText('4 days past transfer')).toBeOnTheScreen();
    expect(screen.getByText('6 days to your pregnancy test')).toBeOnTheScreen();
  });

  it('shows the doubling time of two rising hCG values', async () => {
    await renderApp(pregnant);

    expect(screen.getByText('hCG doubling time: about 42 hours')).toBeOnTheScreen();
  });

  it('shows the gestational age and due date after a positive test', async () => {
    await renderApp(pregnant);

    expect(screen.getByText('4 weeks and 5 days pregnant')).toBeOnTheScreen();
    expect(screen.getByText('Estimated due date: 17 Nov 2027')).toBeOnTheScreen();
  });

  it('keeps the due date when the cycle that the embryo came from is deleted', async () => {
    const services = await renderApp(pregnant);
    const [, sourceCycle] = await services.database.runExclusive(listCycles);

    await services.database.runTransaction((connection) => deleteCycle(connection, sourceCycle.id));
    await relaunchApp(services);

    expect(screen.getByText('Estimated due date: 17 Nov 2027')).toBeOnTheScreen();
  });

  it('shows no count or due date after a loss', async () => {
    await renderApp({
      now: pregnant.now,
      seed: (connection, clock) => seedFrozenTransfer(connection, clock, 'loss'),
    });

    expect(screen.getAllByText(/Cyclogest/)).not.toHaveLength(0);
    expect(screen.queryByText(/past transfer|pregnant|doubling/)).toBeNull();
  });
});
