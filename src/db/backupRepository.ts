import { BackupError, type RecordsByTable, type StoredRecord } from '@/domain/backup/types';

import { BACKUP_TABLES } from './backupTables';
import type { Connection } from './database';
import { profileTable } from './profileRepository';
import type { Table } from './table';

const PAGE_SIZE = 100;

/** Reads in pages, since the driver converts a whole result on the JavaScript thread. */
async function selectAllRecords(connection: Connection, table: Table<StoredRecord>) {
  const pageClauses = `ORDER BY rowid LIMIT ${PAGE_SIZE}`;
  const records = await table.select(connection, pageClauses);
  let lastRecord = records[PAGE_SIZE - 1];
  while (lastRecord) {
    const page = await table.select(
      connection,
      `WHERE rowid > (SELECT rowid FROM ${table.name} WHERE id = ?) ${pageClauses}`,
      [lastRecord.id],
    );
    records.push(...page);
    lastRecord = page[PAGE_SIZE - 1];
  }
  return records;
}

/** Returns every record, in insertion order. */
export async function readAllRecords(connection: Connection): Promise<RecordsByTable> {
  const tables: RecordsByTable = {};
  for (const { table } of BACKUP_TABLES) {
    tables[table.name] = await selectAllRecords(connection, table);
  }
  return tables;
}

export async function deleteAllRecords(connection: Connection): Promise<void> {
  for (const { table } of [...BACKUP_TABLES].reverse()) {
    await connection.execute(`DELETE FROM ${table.name}`);
  }
}

/** The device driver rejects with plain objects, not with `Error` instances. */
function isConstraintError(error: unknown): boolean {
  return error instanceof Object && 'message' in error && /constraint/i.test(String(error.message));
}

/** Checks the rules that span rows, which no table constraint can express. */
async function isConsistent(connection: Connection): Promise<boolean> {
  const violations = await connection.execute(
    `SELECT id FROM cycle WHERE NOT EXISTS (
       SELECT 1 FROM stage WHERE cycleId = cycle.id GROUP BY cycleId
       HAVING count(*) = max("order") + 1 AND count(*) >= cycle.currentStageIndex)
     UNION ALL
     SELECT id FROM medication WHERE id NOT IN (SELECT medicationId FROM medicationSchedule)`,
  );
  return violations.length === 0;
}

/** Must run in a transaction. Rejects with a `BackupError` when `tables` violate a constraint. */
export async function replaceAllRecords(
  connection: Connection,
  tables: RecordsByTable,
): Promise<void> {
  if (tables[profileTable.name]?.length !== 1) {
    throw new BackupError('inconsistent');
  }
  await deleteAllRecords(connection);
  try {
    for (const { table } of BACKUP_TABLES) {
      await table.insert(connection, tables[table.name] ?? []);
    }
  } catch (error) {
    throw isConstraintError(error) ? new BackupError('inconsistent') : error;
  }
  if (!(await isConsistent(connection))) {
    throw new BackupError('inconsistent');
  }
}

/** Rejects as `replaceAllRecords` would, and changes nothing. Cannot run in a transaction. */
export async function validateRecords(
  connection: Connection,
  tables: RecordsByTable,
): Promise<void> {
  await connection.execute('BEGIN');
  try {
    await replaceAllRecords(connection, tables);
  } finally {
    // After a full disk SQLite has already rolled back, and ROLLBACK would hide the first error.
    await connection.execute('ROLLBACK').catch(() => undefined);
  }
}

/** Removes deleted content from the file and its write-ahead log. Cannot run in a transaction. */
export async function eraseFreePages(connection: Connection): Promise<void> {
  await connection.execute('VACUUM');
  await connection.execute('PRAGMA wal_checkpoint(TRUNCATE)');
}
