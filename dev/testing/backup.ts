import { readAllRecords, replaceAllRecords } from '@/db/backupRepository';
import { BACKUP_TABLES } from '@/db/backupTables';
import { createDatabase, type Database } from '@/db/database';
import { migrateDatabase } from '@/db/migrate';
import { parseBackup } from '@/domain/backup/parseBackup';
import { serializeBackup } from '@/domain/backup/serializeBackup';
import type { ClockReading } from '@/domain/time/types';

import { createSqlJsDriver } from '../fakes/sqlJsDriver';
import { seedEveryField } from '../seeds/everyField';
import { seedHistory } from '../seeds/history';

export const BACKUP_CLOCK: ClockReading = {
  now: '2027-01-14T09:00:00Z',
  zone: 'Europe/London',
  today: '2027-01-14',
};

/** Opens `file`, or a new database, and migrates it to the current version. */
export async function openDatabase(file?: Uint8Array) {
  const driver = createSqlJsDriver({ file });
  const database = createDatabase(driver);
  await migrateDatabase(database);
  return { database, driver };
}

export async function createHistoryDatabase(cycleCount: number) {
  const { database, driver } = await openDatabase();
  await database.runTransaction((connection) => seedHistory(connection, BACKUP_CLOCK, cycleCount));
  return { database, driver };
}

export async function createEveryFieldDatabase() {
  const { database, driver } = await openDatabase();
  await database.runTransaction((connection) => seedEveryField(connection, BACKUP_CLOCK));
  return { database, driver };
}

export async function exportText(database: Database): Promise<string> {
  const tables = await database.runExclusive(readAllRecords);
  return [...serializeBackup({ exportedAt: BACKUP_CLOCK.now, tables })].join('');
}

export async function restoreText(database: Database, text: string): Promise<void> {
  const { tables } = await parseBackup(text, BACKUP_TABLES, async () => {});
  await database.runTransaction((connection) => replaceAllRecords(connection, tables));
}
