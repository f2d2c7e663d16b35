import {
  createEveryFieldDatabase,
  createHistoryDatabase,
  exportText,
  openDatabase,
  restoreText,
} from '@dev/testing/backup';

import {
  deleteAllRecords,
  eraseFreePages,
  readAllRecords,
  replaceAllRecords,
  validateRecords,
} from './backupRepository';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

/** Reads every row by way of sqlite_master, so the result does not depend on `BACKUP_TABLES`. */
async function dumpRows(driver) {
  const rowsByTable = {};
  const tables = await driver.execute("SELECT name FROM sqlite_master WHERE type = 'table'");
  for (const { name } of tables) {
    rowsByTable[name] = await driver.execute(`SELECT * FROM ${name} ORDER BY rowid`);
  }
  return rowsByTable;
}

function mapToColumnNames(rowsByTable) {
  return Object.fromEntries(
    Object.entries(rowsByTable).map(([name, rows]) => [name, Object.keys(rows[0] ?? {}).sort()]),
  );
}

it('seedEveryField gives every column of every table a value', async () => {
  const { driver } = await createEveryFieldDatabase();

  const emptyColumns = Object.entries(await dumpRows(driver)).flatMap(([name, rows]) =>
    Object.keys(rows[0] ?? { id: null })
      .filter((column) => rows.every((row) => row[column] === null))
      .map((column) => `${name}.${column}`),
  );

  expect(emptyColumns).toEqual([]);
});

it('an export has every table and column of sqlite_master', async () => {
  const { database, driver } = await createEveryFieldDatabase();

  const { tables } = JSON.parse(await exportText(database));

  expect(mapToColumnNames(tables)).toEqual(mapToColumnNames(await dumpRows(driver)));
});

it('a restore into a new database reproduces every row', async () => {
  const source = await createEveryFieldDatabase();
  const target = await openDatabase();

  await restoreText(target.database, await exportText(source.database));

  expect(await dumpRows(target.driver)).toEqual(await dumpRows(source.driver));
});

it('a restore keeps none of the previous rows', async () => {
  const source = await createHistoryDatabase(1);
  const target = await createEveryFieldDatabase();

  await restoreText(target.database, await exportText(source.database));

  expect(await dumpRows(target.driver)).toEqual(await dumpRows(source.driver));
});

it('a restore that fails midway leaves the previous data whole', async () => {
  const tables = await (await createEveryFieldDatabase()).database.runExclusive(readAllRecords);
  const { database, driver } = await createHistoryDatabase(2);
  const previousRows = await dumpRows(driver);
  const failingConnection = {
    execute: (sql, parameters) =>
      sql.startsWith('INSERT INTO hormoneResult')
        ? Promise.reject(new Error('database or disk is full'))
        : driver.execute(sql, parameters),
  };

  const restore = database.runTransaction(() => replaceAllRecords(failingConnection, tables));

  await expect(restore).rejects.toThrow('database or disk is full');
  expect(await dumpRows(driver)).toEqual(previousRows);
});

it('validateRecords changes nothing', async () => {
  const tables = await (await createHistoryDatabase(1)).database.runExclusive(readAllRecords);
  const { driver } = await createHistoryDatabase(2);
  const previousRows = await dumpRows(driver);

  await validateRecords(driver, tables);

  expect(await dumpRows(driver)).toEqual(previousRows);
});

it.each([
  ['no profile', () => ({ profile: [] })],
  ['two profiles', ({ profile }) => ({ profile: [...profile, { ...profile[0], id: UNKNOWN_ID }] })],
  ['a repeated dose log', ({ doseLog }) => ({ doseLog: [doseLog[0], doseLog[0]] })],
  [
    'a log of no medication',
    ({ doseLog }) => ({ doseLog: [{ ...doseLog[0], medicationId: UNKNOWN_ID }] }),
  ],
  ['a cycle without stages', () => ({ stage: [], task: [] })],
  ['a gap in the stages', ({ stage }) => ({ stage: stage.slice(1), task: [] })],
  ['a medication without a schedule', () => ({ medicationSchedule: [] })],
])('validateRecords rejects with inconsistent for %s', async (_, getChanges) => {
  const { driver } = await createHistoryDatabase(1);
  const tables = await readAllRecords(driver);

  const validation = validateRecords(driver, { ...tables, ...getChanges(tables) });

  await expect(validation).rejects.toMatchObject({ code: 'inconsistent' });
});

it('deleteAllRecords leaves no row in any table', async () => {
  const { database, driver } = await createEveryFieldDatabase();

  await database.runTransaction(deleteAllRecords);

  expect(Object.values(await dumpRows(driver)).flat()).toEqual([]);
});

it.each(['Gonal-f', 'Keep the pen in the fridge.', 'Riverside Clinic'])(
  'eraseFreePages removes %s from the bytes of the file, even without secure_delete',
  async (text) => {
    const { database, driver } = await createEveryFieldDatabase();
    await driver.execute('PRAGMA secure_delete = OFF');
    expect(Buffer.from(await driver.exportFile()).includes(text)).toBe(true);

    await database.runTransaction(deleteAllRecords);
    await database.runExclusive(eraseFreePages);

    expect(Buffer.from(await driver.exportFile()).includes(text)).toBe(false);
  },
);
