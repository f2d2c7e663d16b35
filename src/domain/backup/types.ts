import type { z } from 'zod';

import type { Instant } from '@/domain/time/types';

export const BACKUP_APP_ID = 'tendril';
export const BACKUP_SCHEMA_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 20;

/** Few enough records to encode, parse or validate within a frame without a JIT. */
export const BACKUP_BATCH_SIZE = 25;

export interface StoredRecord {
  id: string;
}

export interface TableSchema {
  name: string;
  schema: z.ZodType<StoredRecord>;
}

export type RecordsByTable = Record<string, StoredRecord[]>;

export interface Backup {
  exportedAt: Instant;
  tables: RecordsByTable;
}

export type BackupErrorCode =
  | 'tooLarge'
  | 'notText'
  | 'empty'
  | 'foreign'
  | 'truncated'
  | 'wrongEncoding'
  | 'newerVersion'
  | 'invalidRecord'
  | 'inconsistent';

export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    /** For `invalidRecord`, the JSON path of the value, such as `tables.cycle[2].startDate`. */
    readonly path = '',
  ) {
    super(`backup rejected with code ${code} ${path}`.trim());
  }
}
