import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { MIGRATIONS } from '@/db/migrations';

import { createEveryFieldDatabase, exportText } from '../testing/backup';
import { getDataFixturePaths } from '../testing/dataFixtures';

/** Writes the database and the export that later versions must be able to open. */
async function writeDataFixtures(): Promise<void> {
  const { databasePath, exportPath } = getDataFixturePaths(MIGRATIONS.length);
  const { database, driver } = await createEveryFieldDatabase();
  await mkdir(path.dirname(databasePath), { recursive: true });
  await writeFile(databasePath, await driver.exportFile());
  await writeFile(exportPath, await exportText(database));
  console.log(`Wrote ${path.relative(process.cwd(), path.dirname(databasePath))}`);
}

void writeDataFixtures();
