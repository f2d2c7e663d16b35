import { z } from 'zod';

import { instantSchema } from '@/domain/time/types';

import { splitRecords, type SplitDocument } from './splitRecords';
import {
  BACKUP_APP_ID,
  BACKUP_BATCH_SIZE,
  BACKUP_SCHEMA_VERSION,
  BackupError,
  type Backup,
  type RecordsByTable,
  type TableSchema,
} from './types';

const APP_ID_PATTERN = new RegExp(`"app"\\s*:\\s*"${BACKUP_APP_ID}"`);
const HEADER_LENGTH = 200;

const appSchema = z.object({ app: z.literal(BACKUP_APP_ID) });
const versionSchema = z.object({ schemaVersion: z.int().positive() });
const contentSchema = z.object({
  exportedAt: instantSchema,
  tables: z.record(z.string(), z.unknown()),
});

async function parseJson(text: string, yieldThread: () => Promise<void>): Promise<SplitDocument> {
  // `trim` also removes a byte order mark.
  const json = text.trim();
  if (json === '') {
    throw new BackupError('empty');
  }
  let document: SplitDocument;
  try {
    document = await splitRecords(json, yieldThread);
  } catch {
    if (APP_ID_PATTERN.test(json)) {
      throw new BackupError('truncated');
    }
    // UTF-16 that is decoded as UTF-8 has a NUL beside each ASCII character.
    const header = json.slice(0, HEADER_LENGTH).replaceAll('\0', '');
    throw new BackupError(APP_ID_PATTERN.test(header) ? 'wrongEncoding' : 'foreign');
  }
  // A file in a Windows code page parses, with U+FFFD in place of each accented letter.
  if (json.includes('\ufffd') && APP_ID_PATTERN.test(json)) {
    throw new BackupError('wrongEncoding');
  }
  return document;
}

function parseValue<Value>(schema: z.ZodType<Value>, value: unknown, path: PropertyKey[]): Value {
  const result = schema.safeParse(value);
  if (!result.success) {
    const issuePath = [...path, ...(result.error.issues[0]?.path ?? [])];
    throw new BackupError('invalidRecord', z.core.toDotPath(issuePath));
  }
  return result.data;
}

/**
 * Validates the text of an export against `tableSchemas`, and rejects with a `BackupError`.
 * Unknown tables and fields are dropped. `yieldThread` is awaited after each batch of records.
 */
export async function parseBackup(
  text: string,
  tableSchemas: readonly TableSchema[],
  yieldThread: () => Promise<void>,
): Promise<Backup> {
  const { outline, records } = await parseJson(text, yieldThread);
  if (!appSchema.safeParse(outline).success) {
    throw new BackupError('foreign');
  }
  if (parseValue(versionSchema, outline, []).schemaVersion > BACKUP_SCHEMA_VERSION) {
    throw new BackupError('newerVersion');
  }
  const content = parseValue(contentSchema, outline, []);
  const tables: RecordsByTable = {};
  for (const { name, schema } of tableSchemas) {
    const entries = content.tables[name];
    if (!Array.isArray(entries)) {
      throw new BackupError('invalidRecord', `tables.${name}`);
    }
    const validRecords = [];
    for (const [index, entry] of entries.entries()) {
      const record = Array.isArray(entry) ? records[entry[0]] : entry;
      validRecords.push(parseValue(schema, record, ['tables', name, index]));
      if (validRecords.length % BACKUP_BATCH_SIZE === 0) {
        await yieldThread();
      }
    }
    tables[name] = validRecords;
  }
  return { exportedAt: content.exportedAt, tables };
}
