import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, openTab, press } from '@dev/testing/renderApp';
import { confirmTwice, renderToday } from '@dev/testing/today';

const DOSE_ROW = 'Gonal-f 225\u00a0IU';

async function renderWithOpenedTabs(tabNames) {
  const services = await renderToday({
    now: '2027-01-14T20:00:00Z',
    medications: [{ startDate: '2027-01-14', endDate: '2027-01-15' }],
  });
  for (const name of [...tabNames, 'Today']) {
    await openTab(name);
  }
  return services;
}

async function confirmDose() {
  await press(DOSE_ROW);
  await confirmTwice();
}

async function countConfirmationStatements(tabNames) {
  const { sqlDriver } = await renderWithOpenedTabs(tabNames);
  const initialCount = sqlDriver.getStatementCount();
  await confirmDose();
  screen.unmount();
  return sqlDriver.getStatementCount() - initialCount;
}

it('reads only the selected cycle and the cycle count for hidden tabs after a write', async () => {
  const countWithoutTabs = await countConfirmationStatements([]);

  const countWithTabs = await countConfirmationStatements(['Cycle', 'Meds', 'Data', 'Me']);

  expect(countWithTabs - countWithoutTabs).toBe(4);
});

it('runs no statement on the return to a tab when nothing was written', async () => {
  const { sqlDriver } = await renderWithOpenedTabs(['Meds']);
  const initialCount = sqlDriver.getStatementCount();

  await openTab('Meds');

  expect(sqlDriver.getStatementCount()).toBe(initialCount);
});

describe('after a dose is confirmed while Meds is hidden', () => {
  let sqlDriver;

  beforeEach(async () => {
    ({ sqlDriver } = await renderWithOpenedTabs(['Meds']));
    await confirmDose();
  });

  it('shows the dose on the return to Meds', async () => {
    await openTab('Meds');

    expect(screen.getByText('1 of 2 taken')).toBeVisible();
  });

  it('hides the earlier status until Meds has read again', async () => {
    sqlDriver.setFault('readPending');

    await openTab('Meds');

    expect(screen.getByText('0 of 2 taken', { includeHiddenElements: true })).not.toBeVisible();
  });

  it('shows the error when that read fails', async () => {
    sqlDriver.setFault('readError');

    await openTab('Meds');

    expect(screen.getByText('This didn’t load')).toBeVisible();
  });

  it('reads Meds again before the press on its tab is released', async () => {
    fireEvent(screen.getByRole('tab', { name: 'Meds' }), 'pressIn');
    await advanceTime(0);
    sqlDriver.setFault('readPending');

    await openTab('Meds');

    expect(screen.getByText('1 of 2 taken')).toBeVisible();
  });
});
