import { z } from 'zod';

import { instantSchema } from '@/domain/time/types';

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

function parseJson(text: string): unknown {
  // `trim` also removes a byte order mark.
  const json = text.trim();
  if (json === '') {
    throw new BackupError('empty');
  }
  let document: unknown;
  try {
    document = JSON.parse(json);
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
  const document = parseJson(text);
  if (!appSchema.safeParse(document).success) {
    throw new BackupError('foreign');
  }
  if (parseValue(versionSchema, document, []).schemaVersion > BACKUP_SCHEMA_VERSION) {
    throw new BackupError('newerVersion');
  }
  const content = parseValue(contentSchema, document, []);
  const tables: RecordsByTable = {};
  for (const { name, schema } of tableSchemas) {
    const values = content.tables[name];
    if (!Array.isArray(values)) {
      throw new BackupError('invalidRecord', `tables.${name}`);
    }
    const records = [];
    for (const [index, value] of values.entries()) {
      records.push(parseValue(schema, value, ['tables', name, index]));
      if (records.length % BACKUP_BATCH_SIZE === 0) {
        await yieldThread();
      }
    }
    tables[name] = records;
  }
  return { exportedAt: content.exportedAt, tables };
}
