import { act, screen } from '@testing-library/react-native';

import { scenario as noResults } from '@dev/scenarios/noResults.scenario';
import { seedPurchase } from '@dev/seeds/account';
import {
  advanceTime,
  openTab,
  press,
  relaunchApp,
  renderApp,
  typeText,
} from '@dev/testing/renderApp';
import { openAddAction, readSavedResults } from '@dev/testing/resultActions';
import { openSourceStep, renderSubscriber, scanPhoto } from '@dev/testing/scanActions';

const OFFLINE_MESSAGE = 'Reading needs a connection; enter values by hand.';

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

  it('says so when a retry finds no connection either', async () => {
    const services = await renderSubscriber();
    act(() => services.networkStatus.setOnline(false));
    await openAddAction('Scan report');

    await press('Try again');

    expect(screen.getByText('There’s still no connection.')).toBeOnTheScreen();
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
