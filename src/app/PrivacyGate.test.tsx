import { act, screen } from '@testing-library/react-native';

import { APP_LOCK_SETTING } from '@/store/privacySettings';
import { writeSetting } from '@/store/settingsStore';
import { seedMedication } from '@dev/seeds/medication';
import { seedCycle } from '@dev/seeds/cycle';
import { seedProfile } from '@dev/seeds/profile';
import {
  advanceTime,
  foregroundApp,
  openTab,
  press,
  relaunchApp,
  renderApp,
  typeText,
} from '@dev/testing/renderApp';

const LATER = { now: '2027-01-14T09:05:00Z' };

async function openPrivacy() {
  await openTab('Me');
  await press(/^Privacy/);
}

/** The lock is on, and its prompt at launch answers `launchResult`. */
function renderWithLock(launchResult = 'authenticated') {
  return renderApp({
    async seed(connection, clock, { appLock, settingsStorage }) {
      await seedProfile(connection);
      const { id: cycleId } = await seedCycle(connection, clock);
      await seedMedication(connection, clock, { cycleId });
      await writeSetting(settingsStorage, APP_LOCK_SETTING, true);
      appLock.setResult(launchResult);
    },
  });
}

const queryLock = () => screen.queryByText('Tendril is locked');
const queryTodayTab = () => screen.queryByRole('tab', { name: 'Today' });

describe('app lock', () => {
  it('is off by default', async () => {
    const services = await renderApp({ seed: seedProfile });

    await foregroundApp(services, LATER);

    expect(services.appLock.getPromptCount()).toBe(0);
  });

  it('locks the next launch after it is turned on', async () => {
    const services = await renderApp({ seed: seedProfile });
    await openPrivacy();
    await press(/App lock/, 'switch');

    services.appLock.setResult('rejected');
    await relaunchApp(services);

    expect(queryLock()).toBeOnTheScreen();
  });

  it('stays off and says why on a phone without a passcode', async () => {
    const { appLock } = await renderApp({ seed: seedProfile });
    appLock.setResult('unavailable');
    await openPrivacy();

    await press(/App lock/, 'switch');

    expect(screen.getByRole('switch', { name: /Set a passcode/ })).not.toBeChecked();
  });

  it('hides the screens from screen readers until it is unlocked', async () => {
    const { appLock } = await renderWithLock('rejected');
    expect(queryTodayTab()).toBeNull();

    appLock.setResult('authenticated');
    await press('Unlock');

    expect(queryTodayTab()).toBeOnTheScreen();
  });

  it('covers the screens in the background', async () => {
    const { appLifecycle } = await renderWithLock();

    act(() => appLifecycle.emit('background'));

    expect(queryTodayTab()).toBeNull();
  });

  it.each([
    ['does not lock after 30 seconds in a system dialog', '2027-01-14T09:00:30Z', false],
    ['locks after 5 minutes in the background', '2027-01-14T09:05:00Z', true],
    ['locks when the clock was set back', '2027-01-14T08:00:00Z', true],
  ])('%s', async (_, now, isLocked) => {
    const services = await renderWithLock();
    services.appLock.setResult('rejected');

    await foregroundApp(services, { now });

    expect(queryLock() !== null).toBe(isLocked);
  });

  it('stays locked after a short absence that follows a cancelled prompt', async () => {
    const services = await renderWithLock('rejected');

    await foregroundApp(services);

    expect(queryLock()).toBeOnTheScreen();
  });

  it('does not prompt again when its own prompt sent the app to the background', async () => {
    const { appLifecycle, appLock } = await renderWithLock('rejected');
    let closePrompt;
    appLock.setResult(new Promise((resolve) => (closePrompt = resolve)));
    await press('Unlock');

    act(() => appLifecycle.emit('background'));
    await act(async () => closePrompt('rejected'));
    act(() => appLifecycle.emit('active'));

    expect(appLock.getPromptCount()).toBe(2);
  });

  it('locks after an absence that began just as the prompt was passed', async () => {
    const { appLifecycle, appLock, clock } = await renderWithLock('rejected');
    let closePrompt;
    appLock.setResult(new Promise((resolve) => (closePrompt = resolve)));
    await press('Unlock');
    act(() => appLifecycle.emit('background'));
    await act(async () => closePrompt('authenticated'));
    appLock.setResult('rejected');

    clock.setNow(LATER.now);
    await act(async () => appLifecycle.emit('active'));

    expect(queryLock()).toBeOnTheScreen();
  });

  it('stays open after a slow prompt that sent the app to the background', async () => {
    const { appLifecycle, appLock, clock } = await renderWithLock('rejected');
    let closePrompt;
    appLock.setResult(new Promise((resolve) => (closePrompt = resolve)));
    await press('Unlock');
    act(() => appLifecycle.emit('background'));
    clock.setNow(LATER.now);
    await act(async () => closePrompt('authenticated'));
    appLock.setResult('rejected');

    await act(async () => appLifecycle.emit('active'));

    expect(queryTodayTab()).toBeOnTheScreen();
  });

  it('opens the app and turns itself off when the passcode was removed', async () => {
    await renderWithLock('unavailable');
    expect(screen.getByText(/App lock is now off/)).toBeOnTheScreen();

    await openPrivacy();

    expect(screen.getByRole('switch', { name: /App lock/ })).not.toBeChecked();
  });

  it('keeps unsaved input', async () => {
    const services = await renderWithLock();
    await openTab('Me');
    await press(/Edit profile/);
    await typeText('Nickname', 'Mimi');

    await foregroundApp(services, LATER);

    expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Mimi');
  });

  it('continues to the dose of a pressed notification after unlocking', async () => {
    const services = await renderWithLock();
    const { appLock, notificationScheduler } = services;
    appLock.setResult('rejected');
    await foregroundApp(services, { now: '2027-01-14T20:01:00Z' });
    act(() => notificationScheduler.press(notificationScheduler.getDisplayed().at(-1).id));
    await advanceTime();
    expect(screen.queryByText('I took it', { includeHiddenElements: true })).toBeNull();

    appLock.setResult('authenticated');
    await press('Unlock');

    expect(screen.getByRole('button', { name: 'I took it' })).toBeOnTheScreen();
  });
});

it('enables crash reports only after the user turns them on', async () => {
  const { crashReporter } = await renderApp({ seed: seedProfile });
  await openPrivacy();
  expect(crashReporter.isEnabled()).toBe(false);

  await press(/Send crash reports/, 'switch');

  expect(crashReporter.isEnabled()).toBe(true);
});

it('deletes temporary files at launch', async () => {
  const services = await renderApp({ seed: seedProfile });
  services.fileSharing.temporaryFileNames.add('tendril-export-2027-01-13.json');

  await relaunchApp(services);

  expect(services.fileSharing.temporaryFileNames.size).toBe(0);
});
