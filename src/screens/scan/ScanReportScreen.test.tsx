import { act, screen } from '@testing-library/react-native';

import { scenario as noResults } from '@dev/scenarios/noResults.scenario';
import { seedPurchase, seedVip } from '@dev/seeds/account';
import { scenario as results } from '@dev/scenarios/results.scenario';
import {
  advanceTime,
  openTab,
  pickValue,
  press,
  relaunchApp,
  renderApp,
  typeText,
} from '@dev/testing/renderApp';
import { buildReportRow } from '@dev/testing/result';
import { openAddAction, readSavedResults } from '@dev/testing/resultActions';

const OFFLINE_MESSAGE = 'Reading needs a connection; enter values by hand.';

function renderSubscriber(seedAccount = seedVip) {
  return renderApp({
    async seed(connection, clock, services) {
      await noResults.seed(connection, clock, services);
      await seedAccount(services);
    },
  });
}

async function openSourceStep() {
  await openAddAction('Scan report');
  await press('Agree and continue');
}

async function scanPhoto(behaviour = {}, renderUser = renderSubscriber) {
  const services = await renderUser();
  services.api.setReaderBehaviour(behaviour);
  await openSourceStep();
  await press('Take a photo');
  return services;
}

describe('before reading', () => {
  it('acceptance 8: offline, the message appears and the manual form opens', async () => {
    const services = await renderSubscriber();
    act(() => services.networkStatus.setOnline(false));

    await openAddAction('Scan report');

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    await typeText('Estradiol (E2)', '150');
    await press('Save');
    expect(await readSavedResults(services)).toMatchObject([{ value: 150, source: 'manual' }]);
  });

  it('opens the paywall for a free user, even offline', async () => {
    const services = await renderApp(noResults);
    act(() => services.networkStatus.setOnline(false));

    await openAddAction('Scan report');

    expect(screen.getByText('Always free')).toBeOnTheScreen();
  });

  it('asks a signed-out subscriber to sign in before consent', async () => {
    await renderSubscriber(seedPurchase);

    await openAddAction('Scan report');

    expect(screen.getByText('Sign in to scan')).toBeOnTheScreen();
  });

  it('asks for consent only once', async () => {
    const services = await renderSubscriber();
    await openSourceStep();
    await relaunchApp(services);

    await openAddAction('Scan report');

    expect(screen.getByRole('button', { name: 'Take a photo' })).toBeOnTheScreen();
  });

  it('asks again after consent is revoked in Me', async () => {
    await renderSubscriber();
    await openSourceStep();
    await press('Back');
    await openTab('Me');
    await press(/^Privacy/);
    await press(/^Send report photos/, 'switch');
    await press('Back');

    await openAddAction('Scan report');

    expect(screen.getByText('It may show your name')).toBeOnTheScreen();
  });

  it.each(['denied', 'cancelled'])(
    'links to the settings when the camera is %s',
    async (status) => {
      const services = await renderSubscriber();
      services.imagePicker.setPickStatus(status);
      await openSourceStep();
      await press('Take a photo');

      await press('Open Settings');

      expect(services.imagePicker.getSettingsOpenCount()).toBe(1);
    },
  );
});

describe('reading', () => {
  it('sends the locale with the photo', async () => {
    const { api } = await scanPhoto();

    expect(api.reportRequests).toMatchObject([{ locale: 'en-GB' }]);
  });

  it('aborts the upload and deletes the photo on cancel', async () => {
    const { api, imagePicker } = await scanPhoto({ delayMilliseconds: 5000 });
    expect(screen.getByText('Reading…')).toBeOnTheScreen();

    await press('Cancel');
    await advanceTime(5000);

    expect(api.reportRequests[0].signal.aborted).toBe(true);
    expect(imagePicker.temporaryUris.size).toBe(0);
    expect(screen.getByRole('button', { name: 'Take a photo' })).toBeOnTheScreen();
  });

  it('deletes a photo that the picker returns after the screen was left', async () => {
    const { imagePicker } = await renderSubscriber();
    const pickResult = await imagePicker.pickPhoto('library');
    let finishPick;
    imagePicker.pickPhoto = () => new Promise((resolve) => (finishPick = resolve));
    await openSourceStep();
    await press('Take a photo');
    await press('Back');

    await act(async () => finishPick(pickResult));
    await advanceTime();

    expect(imagePicker.temporaryUris.size).toBe(0);
  });

  it.each(['timeout', 'reader_busy'])(
    'shows a retry message and the manual form after %s',
    async (fault) => {
      await scanPhoto({ fault });

      expect(screen.getByText(/Try again, or enter values by hand/)).toBeOnTheScreen();
      expect(screen.getByLabelText('Estradiol (E2)')).toBeOnTheScreen();
    },
  );

  it('retries with the same photo', async () => {
    const { api } = await scanPhoto({ fault: 'unknown' });
    api.setReaderBehaviour({});

    await press('Try again');

    expect(screen.getByText('4 values found')).toBeOnTheScreen();
    expect(api.reportRequests[1].photo).toBe(api.reportRequests[0].photo);
  });

  it('shows the offline message when the connection drops during the upload', async () => {
    const { networkStatus } = await scanPhoto({ fault: 'network', delayMilliseconds: 5000 });

    act(() => networkStatus.setOnline(false));
    await advanceTime(5000);

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  });

  it('opens sign-in after a 401', async () => {
    await scanPhoto({ fault: 'invalid_token' });

    expect(screen.getByRole('heading', { name: 'Sign in again' })).toBeOnTheScreen();
  });

  it('opens the paywall when a 403 repeats after the subscription is refreshed', async () => {
    const { api } = await scanPhoto({ fault: 'vip_required' });

    expect(api.reportRequests).toHaveLength(2);
    expect(screen.getByRole('heading', { name: 'You have VIP' })).toBeOnTheScreen();
  });

  it.each([
    [{ rows: [] }, 'No results found in that photo'],
    [{ fault: 'corrupt_image' }, 'That photo couldn’t be read'],
  ])('after %j says "%s" and offers the manual form', async (behaviour, message) => {
    await scanPhoto(behaviour);
    expect(screen.getByText(message)).toBeOnTheScreen();

    await press('Enter values by hand');

    expect(screen.getByLabelText('Estradiol (E2)')).toBeOnTheScreen();
  });
});

describe('review', () => {
  it('acceptance 9: only the rows left on Review are saved, with source ocr', async () => {
    const services = await scanPhoto();
    await press('Remove LH');
    expect(await readSavedResults(services)).toEqual([]);

    await press('Save 3 results');

    const sample = { source: 'ocr', sampledOn: '2027-01-14' };
    expect(await readSavedResults(services)).toMatchObject([
      { ...sample, marker: 'E2', value: 1240, unit: 'pg/mL' },
      { ...sample, marker: 'P4', value: 0.9, unit: 'ng/mL' },
      { ...sample, marker: 'other', label: 'Prolactin', value: 14.2, unit: 'ng/mL' },
    ]);
  });

  it('flags the low-confidence row', async () => {
    await scanPhoto();

    expect(screen.getAllByText('Check this one')).toHaveLength(1);
  });

  it('saves the edits of every field', async () => {
    const services = await scanPhoto({ rows: [buildReportRow()] });
    await press(/^Test, /);
    await press('Progesterone (P4)', 'radio');
    await press(/^Unit for/);
    await press('nmol/L', 'radio');
    await press(/^Sign for/);
    await press(/^Less than/, 'radio');
    await typeText('Progesterone (P4)', '0,5');
    await pickValue(/^Date for/, '2027-01-12');

    await press('Save 1 result');

    expect(await readSavedResults(services)).toMatchObject([
      { marker: 'P4', comparator: '<', value: 0.5, unit: 'nmol/L', sampledOn: '2027-01-12' },
    ]);
  });

  it('restores a removed last row on undo', async () => {
    await scanPhoto();
    await press('Remove Prolactin');

    await press('Undo');

    expect(screen.getByLabelText('Prolactin')).toHaveDisplayValue('14.2');
  });

  it('dates an added row like the row before it', async () => {
    const services = await scanPhoto({ rows: [buildReportRow({ date: '2027-01-12' })] });
    await press('Add a value');
    await typeText('LH', '3');
    await press('Unit for LH');
    await press('IU/L', 'radio');

    await press('Save 2 results');

    expect((await readSavedResults(services))[1]).toMatchObject({
      marker: 'LH',
      sampledOn: '2027-01-12',
    });
  });

  it('requires a date, and fills every undated row from one pick', async () => {
    const rows = [buildReportRow({ date: null }), buildReportRow({ date: null, value: 9 })];
    const services = await scanPhoto({ rows });
    await press('Save 2 results');
    expect(screen.getAllByText('Choose the date of the sample.')).toHaveLength(2);

    await pickValue(/^Date for/, '2027-01-12');
    await press('Save 2 results');

    expect(await readSavedResults(services)).toMatchObject([
      { sampledOn: '2027-01-12' },
      { sampledOn: '2027-01-12' },
    ]);
  });

  it('asks for a recheck at a sanity limit', async () => {
    await scanPhoto({ rows: [buildReportRow({ value: 25_000 })] });

    await press('Save 1 result');

    expect(screen.getByText('Please recheck')).toBeOnTheScreen();
  });

  it('marks the rows that are already saved, and removes them together', async () => {
    const rows = [
      buildReportRow({ value: 500, date: '2027-01-12' }),
      buildReportRow({ value: 700, date: '2027-01-13' }),
      buildReportRow({ value: 1020 }),
    ];
    await scanPhoto({ rows }, () => renderApp(results));
    expect(screen.getAllByText('Already saved')).toHaveLength(2);

    await press('Remove them from this list');

    expect(screen.getByLabelText('Estradiol (E2)')).toHaveDisplayValue('700');
  });

  it('deletes the photo after saving', async () => {
    const { imagePicker } = await scanPhoto();
    expect(imagePicker.temporaryUris.size).toBe(1);

    await press('Save 4 results');

    expect(imagePicker.temporaryUris.size).toBe(0);
  });

  it('saves nothing when Review is closed', async () => {
    const services = await scanPhoto();

    await press('Close');
    await press('Discard');

    expect(screen.getByText('No blood results yet')).toBeOnTheScreen();
    expect(await readSavedResults(services)).toEqual([]);
  });
});
