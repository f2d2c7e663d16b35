import { readFileSync } from 'node:fs';

import { BACKUP_SCHEMA_VERSION } from '@/domain/backup/types';
import { exportText, openDatabase, restoreText } from '@dev/testing/backup';
import { getDataFixturePaths } from '@dev/testing/dataFixtures';

import { readAllRecords } from './backupRepository';
import { MIGRATIONS } from './migrations';

function readSchema({ driver }) {
  return driver.execute('SELECT name, sql FROM sqlite_master ORDER BY name');
}

it('the export and the database have the same version', () => {
  expect(BACKUP_SCHEMA_VERSION).toBe(MIGRATIONS.length);
});

describe.each(MIGRATIONS.map((_, index) => index + 1))('the stored version %i', (version) => {
  const { databasePath, exportPath } = getDataFixturePaths(version);
  const storedExport = readFileSync(exportPath, 'utf8');
  const storedRecords = JSON.parse(storedExport).tables;
  const openStoredDatabase = () => openDatabase(readFileSync(databasePath));

  it('database migrates to the schema of a new database', async () => {
    expect(await readSchema(await openStoredDatabase())).toEqual(
      await readSchema(await openDatabase()),
    );
  });

  it('database opens with every record', async () => {
    const { driver } = await openStoredDatabase();

    expect(await readAllRecords(driver)).toMatchObject(storedRecords);
  });

  it('database gives an export that can be restored', async () => {
    const source = await openStoredDatabase();
    const target = await openDatabase();

    await restoreText(target.database, await exportText(source.database));

    expect(await readAllRecords(target.driver)).toMatchObject(storedRecords);
  });

  it('export restores every record', async () => {
    const { database, driver } = await openDatabase();

    await restoreText(database, storedExport);

    expect(await readAllRecords(driver)).toMatchObject(storedRecords);
  });
});
