import { readFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';
import fc from 'fast-check';

import { updateProfile } from '@/db/profileRepository';
import { PROTOCOLS } from '@/domain/cycle/types';
import { ROUTES } from '@/domain/medication/types';
import { seedCycle } from '@dev/seeds/cycle';
import { seedHistory } from '@dev/seeds/history';
import { seedMedication } from '@dev/seeds/medication';
import { seedProfile } from '@dev/seeds/profile';
import { dateArbitrary, timeArbitrary, zoneArbitrary } from '@dev/testing/arbitraries';
import { createHistoryDatabase, exportText } from '@dev/testing/backup';
import {
  deleteAllData,
  exportData,
  ONBOARDING_RESTORE_LABEL,
  readRecords,
  renderHistory,
} from '@dev/testing/dataControls';
import { getDataFixturePaths } from '@dev/testing/dataFixtures';
import { advanceTime, foregroundApp, openTab, press, renderApp } from '@dev/testing/renderApp';

async function chooseFile({ fileSharing }, file) {
  fileSharing.setPickedFile(file);
  await press('Choose a file');
}

async function chooseFileFromMe(services, file) {
  await openTab('Me');
  await press('Restore from a file');
  await chooseFile(services, file);
}

async function createExport() {
  return exportText((await createHistoryDatabase(1)).database);
}

describe('export', () => {
  it('shares a dated file and shows the date on Me', async () => {
    const file = await exportData(await renderHistory());

    expect(file.fileName).toBe('tendril-export-2027-01-14.json');
    expect(screen.getByText('Last export: 14 Jan 2027')).toBeOnTheScreen();
  });

  it('holds no account, token or entitlement', async () => {
    const services = await renderHistory();

    const { text } = await exportData(services);

    expect(text).not.toMatch(/@|vip|entitlement/i);
    expect(text).not.toContain(await services.tokenStorage.read());
  });

  it.each([
    ['dismissed', 'Last export: never'],
    ['error', /The export couldn’t be made/],
  ])('after the share result %s shows %s', async (shareResult, expectedText) => {
    const services = await renderApp({ seed: seedProfile });
    services.fileSharing.setShareResult(shareResult);

    await exportData(services);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('restore', () => {
  it('changes nothing until the replacement is confirmed', async () => {
    const services = await renderApp({ seed: seedProfile });
    await chooseFileFromMe(services, await createExport());
    await press('Restore');
    expect((await readRecords(services)).cycle).toHaveLength(0);

    await press('Replace');

    expect((await readRecords(services)).cycle).toHaveLength(1);
  });

  it('replaces the reminders of the previous data', async () => {
    const emptyExport = JSON.parse(await createExport());
    Object.keys(emptyExport.tables)
      .filter((name) => name !== 'profile')
      .forEach((name) => (emptyExport.tables[name] = []));
    const services = await renderHistory();
    await chooseFileFromMe(services, JSON.stringify(emptyExport));

    await press('Restore');
    await press('Replace');
    await advanceTime();

    expect(services.notificationScheduler.getPending()).toEqual([]);
  });

  it('opens the stored version 1 export with its text intact', async () => {
    const services = await renderApp();
    await press(ONBOARDING_RESTORE_LABEL);
    await chooseFile(services, readFileSync(getDataFixturePaths(1).exportPath, 'utf8'));
    await press('Restore');

    await foregroundApp(services, { now: '2027-01-15T09:00:00Z' });

    expect(screen.getByRole('button', { name: /黄体酮 💉 0.5\smL/ })).toBeOnTheScreen();
  });

  it('never grants VIP', async () => {
    const document = JSON.parse(await createExport());
    const entitlement = { isVip: true, expiresAt: '2099-01-01T00:00:00Z' };
    const tables = { ...document.tables, entitlement: [entitlement] };
    const services = await renderApp({ seed: seedProfile });
    await chooseFileFromMe(services, JSON.stringify({ ...document, entitlement, tables }));

    await press('Restore');
    await press('Replace');
    await openTab('Me');

    expect(screen.getByText('Scan reports, keep every cycle')).toBeOnTheScreen();
  });

  it.each([
    ['This export is cut short or damaged', (text) => text.slice(0, -100)],
    ['This isn’t a Tendril export', () => '{"periods":[]}'],
    [
      'This export is from a newer Tendril',
      (text) => text.replace(/"schemaVersion":\d+/, '"schemaVersion":99'),
    ],
    ['This file is too large', (text) => text.padEnd(20_000_001)],
    [
      'This export’s records don’t fit together',
      (text) => text.replace(/"cycle":\[.*?\n]/s, '"cycle":[]'),
    ],
    ['This file isn’t readable text', () => ({ status: 'notText' })],
    ['This file couldn’t be opened', () => new Error('UNABLE_TO_OPEN_FILE_TYPE')],
  ])('says "%s" and changes nothing', async (expectedTitle, createFile) => {
    const services = await renderApp({ seed: seedProfile });
    const previousRecords = await readRecords(services);

    await chooseFileFromMe(services, createFile(await createExport()));

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(await readRecords(services)).toEqual(previousRecords);
  });
});

it('export, Delete all and restore from onboarding give identical records and reminders', async () => {
  const textArbitrary = fc
    .array(fc.constantFrom('a', 'é', '果', '💉', '"', "'", '\\', '%', ';', '\u2028'), {
      minLength: 1,
      maxLength: 10,
    })
    .map((characters) => characters.join(''));
  const medicationArbitrary = fc.record({
    name: textArbitrary,
    notes: fc.option(textArbitrary),
    route: fc.constantFrom(...ROUTES),
    doseAmount: fc.double({ min: 0.001, max: 100_000, noNaN: true }),
    frequency: fc.constantFrom('daily', 'every_other_day'),
    times: fc.uniqueArray(timeArbitrary, { minLength: 1, maxLength: 4 }),
  });
  const inputArbitrary = fc.record({
    date: dateArbitrary,
    zone: zoneArbitrary,
    protocol: fc.constantFrom(...PROTOCOLS),
    medications: fc.array(medicationArbitrary, { minLength: 1, maxLength: 3 }),
    profile: fc.record({
      nickname: textArbitrary,
      heightCm: fc.option(fc.integer({ min: 90, max: 250 })),
      reminderLeadMin: fc.nat(60),
      quietStart: timeArbitrary,
      quietEnd: timeArbitrary,
      showsNamesInReminders: fc.boolean(),
    }),
  });

  await fc.assert(
    fc.asyncProperty(inputArbitrary, async ({ date, zone, protocol, medications, profile }) => {
      const services = await renderApp({
        now: `${date}T09:00:05Z`,
        zone,
        async seed(connection, clock) {
          await seedHistory(connection, clock, 1);
          await updateProfile(connection, profile);
          const { id: cycleId } = await seedCycle(connection, clock, { protocol });
          for (const medication of medications) {
            await seedMedication(connection, clock, { ...medication, cycleId });
          }
        },
      });
      const records = await readRecords(services);
      const reminders = services.notificationScheduler.getPending();
      expect(reminders).not.toEqual([]);

      const { text } = await exportData(services);
      await deleteAllData();
      await press(ONBOARDING_RESTORE_LABEL);
      await chooseFile(services, text);
      await press('Restore');
      await advanceTime();

      expect(await readRecords(services)).toEqual(records);
      expect(services.notificationScheduler.getPending()).toEqual(reminders);
      screen.unmount();
    }),
    { numRuns: 5, endOnFailure: true },
  );
});
