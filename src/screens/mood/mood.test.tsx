import { act, screen } from '@testing-library/react-native';

import { moodEntryTable } from '@/db/moodRepository';
import type { FakeServices } from '@dev/fakes';
import { scenario } from '@dev/scenarios/journal.scenario';
import { seedPurchase } from '@dev/seeds/account';
import { seedProfile } from '@dev/seeds/profile';
import { listCapturedText } from '@dev/testing/capture';
import {
  advanceTime,
  foregroundApp,
  openTab,
  press,
  renderApp,
  typeText,
} from '@dev/testing/renderApp';

async function openMood(options: Parameters<typeof renderApp>[0] = scenario) {
  const services = await renderApp(options);
  await openTab('Me');
  await press(/^Mood/);
  return services;
}

async function openCard(options?: Parameters<typeof renderApp>[0]) {
  const services = await openMood(options);
  await press(/Retrieval done/);
  return services;
}

function readEntries({ database }: FakeServices) {
  return database.runExclusive(moodEntryTable.select);
}

describe('mood journal', () => {
  it('preselects no mood', async () => {
    await openMood();

    expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(5);
  });

  it('stores the local date of an evening entry, and keeps it in another zone', async () => {
    const services = await openMood({
      now: '2027-05-26T01:30:00Z',
      zone: 'America/Los_Angeles',
      seed: seedProfile,
    });

    await press('Good', 'radio');
    await foregroundApp(services, { zone: 'Asia/Tokyo' });

    expect(await readEntries(services)).toMatchObject([{ date: '2027-05-25', mood: 4 }]);
    expect(screen.getByRole('button', { name: 'Tuesday 25 May, Good' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Today, no entry' })).toBeOnTheScreen();
  });

  it('saves mood, tags and note for a day of an earlier month', async () => {
    const services = await openMood({ seed: seedProfile });

    await press('Previous month');
    await press(/ 31 December, no entry/);
    await press('Low', 'radio');
    await press('Tired', 'checkbox');
    await press('Anxious', 'checkbox');
    await typeText('Note', ' Waiting for the call. ');
    await press('Save');

    expect(await readEntries(services)).toMatchObject([
      { date: '2026-12-31', mood: 2, tags: ['anxious', 'tired'], note: 'Waiting for the call.' },
    ]);
    expect(screen.getByRole('button', { name: /31 December, Low/ })).toBeOnTheScreen();
  });

  it('offers no future day', async () => {
    await openMood();

    expect(screen.queryByRole('button', { name: /22 January/ })).toBeNull();
  });

  it('names each problem of an invalid entry and saves nothing', async () => {
    const services = await openMood({ seed: seedProfile });

    await press(/ 10 January/);
    await typeText('Note', 'a'.repeat(501));
    await press('Save');

    expect(screen.getByText('Choose the face that comes closest.')).toBeOnTheScreen();
    expect(screen.getByText('Shorten the note to 500 characters. It has 501.')).toBeOnTheScreen();
    expect(await readEntries(services)).toEqual([]);
  });

  it('keeps the note when the write fails', async () => {
    const services = await openMood();
    await press(/ 11 January/);
    await typeText('Note', 'Better by evening.');

    services.sqlDriver.setFault('writeError');
    await press('Save');

    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Better by evening.')).toBeOnTheScreen();
  });

  it('shows an edited note in the month’s entries', async () => {
    await openMood();
    await press('Read 13 entries');

    await press(/hot-water bottle/);
    await typeText('Note', 'Slept all afternoon.');
    await press('Save');

    expect(screen.getByText('Slept all afternoon.')).toBeOnTheScreen();
  });

  it('deletes an entry after a confirmation', async () => {
    await openMood();

    await press(/ 11 January, Awful/);
    await press('Delete entry');
    await press('Delete');
    await advanceTime();

    expect(screen.getByRole('button', { name: /11 January, no entry/ })).toBeOnTheScreen();
  });

  it('summarises each stage of the cycle', async () => {
    await openMood();

    expect(screen.getByText('Okay on average · 8 entries')).toBeOnTheScreen();
  });
});

describe('milestone cards', () => {
  it('acceptance 11: a shared card holds no nickname or clinic', async () => {
    const services = await openCard();

    await typeText('Message', 'One big step.');
    await press('Share');

    expect(listCapturedText(services)).toEqual(['Cycle day 14', 'Retrieval done', 'One big step.']);
    expect(services.fileSharing.sharedImages).toEqual([
      { uri: 'file:///cache/capture-1.png', fileName: 'tendril-card.png' },
    ]);
  });

  it.each([
    ['Love, MIA', /includes your nickname/],
    ['Thanks, Riverside Clinic', /includes your clinic’s name/],
    ['a'.repeat(81), /80 characters. It has 81/],
  ])('does not share the message "%s"', async (message, expectedError) => {
    const services = await openCard();

    await typeText('Message', message);
    await press('Share');

    expect(screen.getAllByText(expectedError)).not.toHaveLength(0);
    expect(services.viewCapture.capturedViews).toEqual([]);
  });

  it('draws the whole message that passed the check, however many emoji it has', async () => {
    const services = await openCard();
    const message = `${'🌱'.repeat(38)} Miami`;

    await typeText('Message', message);
    await press('Share');

    expect(listCapturedText(services)).toContain(message);
  });

  it('reopens a shared card with its message and style', async () => {
    await openCard();
    await typeText('Message', 'Resting now.');
    await press('Dawn', 'radio');
    await press('Share');

    await press('Back');
    await press(/Retrieval done/);

    expect(screen.getByDisplayValue('Resting now.')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Dawn' })).toBeChecked();
  });

  it('reports a failed share and releases the capture', async () => {
    const services = await openCard();

    services.fileSharing.setShareResult('error');
    await press('Share');

    expect(screen.getByText(/The image couldn’t be shared/)).toBeOnTheScreen();
    expect(services.viewCapture.unreleasedUris.size).toBe(0);
  });

  it('keeps the free style when the paywall is closed', async () => {
    await openCard();
    await press('Dawn', 'radio');

    await press('Night, needs VIP', 'radio');
    await press('Close');

    expect(screen.getByRole('radio', { name: 'Dawn' })).toBeChecked();
  });

  it('applies the locked style after a purchase', async () => {
    await openCard();

    await press('Night, needs VIP', 'radio');
    await press(/^Subscribe/);

    expect(screen.getByRole('radio', { name: 'Night' })).toBeChecked();
  });

  it('returns to a free style when VIP lapses', async () => {
    const services = await openCard({
      ...scenario,
      seed: (connection, clock, fakes) =>
        scenario.seed(connection, clock, fakes).then(() => seedPurchase(fakes)),
    });
    await press('Night', 'radio');

    act(() => services.billing.setEntitlement({ status: 'expired', expiresAt: null }));
    await advanceTime();

    expect(screen.getByRole('radio', { name: 'Lagoon' })).toBeChecked();
  });

  it('lists a plain record without cards after a negative outcome', async () => {
    await openMood();

    await press(/^Switch cycle/);
    await press(/^Long/, 'radio');

    expect(screen.getByText('What you went through')).toBeOnTheScreen();
    expect(screen.getByText('Transfer day')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Transfer day/ })).toBeNull();
  });
});
