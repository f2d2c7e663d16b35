import { screen } from '@testing-library/react-native';

import { seedProfile } from '@dev/seeds/profile';
import {
  deleteAllData,
  exportData,
  ONBOARDING_RESTORE_LABEL,
  readRecords,
  renderHistory,
} from '@dev/testing/dataControls';
import { foregroundApp, press, renderApp } from '@dev/testing/renderApp';

it('acceptance 12: returns to onboarding with no records and no pending notifications', async () => {
  const services = await renderHistory();
  expect(services.notificationScheduler.getPending()).not.toEqual([]);

  await deleteAllData();

  expect(screen.getByRole('button', { name: ONBOARDING_RESTORE_LABEL })).toBeOnTheScreen();
  expect(Object.values(await readRecords(services)).flat()).toEqual([]);
  expect(services.notificationScheduler.getPending()).toEqual([]);
});

it('leaves no medication name or note in the bytes of the database file', async () => {
  const { sqlDriver } = await renderHistory();

  await deleteAllData();

  const fileText = Buffer.from(await sqlDriver.exportFile()).toString('latin1');
  expect(fileText).not.toMatch(/Gonal-f|Ovitrelle|fridge|Riverside/);
});

it('clears the tray, the token, the temporary files and the crash report consent', async () => {
  const services = await renderHistory();
  const readState = async () => ({
    hasDisplayedNotification: services.notificationScheduler.getDisplayed().length > 0,
    hasToken: (await services.tokenStorage.read()) !== null,
    hasTemporaryFile: services.fileSharing.temporaryFileNames.size > 0,
    sendsCrashReports: services.crashReporter.isEnabled(),
  });
  await foregroundApp(services, { now: '2027-01-14T20:01:00Z' });
  await exportData(services);
  await press(/^Privacy/);
  await press(/Send crash reports/, 'switch');
  await press('Back');
  expect(Object.values(await readState())).toEqual([true, true, true, true]);

  await deleteAllData();

  expect(Object.values(await readState())).toEqual([false, false, false, false]);
});

it('clears the settings', async () => {
  const services = await renderHistory();
  await exportData(services);

  await deleteAllData();

  expect(JSON.stringify(await services.settingsStorage.readAll())).not.toMatch(/lastExport|@/);
});

it('accepts the word in lower case with a trailing space', async () => {
  const services = await renderApp({ seed: seedProfile });

  await deleteAllData('delete ');

  expect((await readRecords(services)).profile).toEqual([]);
});

it('deletes nothing without the word', async () => {
  const services = await renderApp({ seed: seedProfile });

  await deleteAllData('yes');

  expect(screen.getByText('Type the word DELETE to go ahead.')).toBeOnTheScreen();
  expect((await readRecords(services)).profile).toHaveLength(1);
});

it('keeps the reminders when the records cannot be deleted', async () => {
  const { notificationScheduler, sqlDriver } = await renderHistory();
  const reminders = notificationScheduler.getPending();
  sqlDriver.setFault('writeError');

  await deleteAllData();

  expect(screen.getByText(/Not everything could be deleted/)).toBeOnTheScreen();
  expect(notificationScheduler.getPending()).toEqual(reminders);
});

it('finishes on a second attempt after the keychain failed', async () => {
  const { tokenStorage } = await renderHistory();
  jest.spyOn(tokenStorage, 'clear').mockRejectedValueOnce(new Error('E_STORAGE_ACCESS_ERROR'));
  await deleteAllData();
  expect(screen.getByText(/Not everything could be deleted/)).toBeOnTheScreen();

  await press('Delete everything');

  expect(await tokenStorage.read()).toBeNull();
});
