import { BACKUP_APP_ID, BACKUP_BATCH_SIZE, BACKUP_SCHEMA_VERSION, type Backup } from './types';

/** Escapes U+FFFD, so that an unescaped one in a file always means a decoding failure. */
function serializeRecord(record: object): string {
  return JSON.stringify(record).replaceAll('\ufffd', '\\ufffd');
}

/** Yields the JSON text of `backup` in batches, with one record on each line. */
export function* serializeBackup({ exportedAt, tables }: Backup): Generator<string> {
  yield `{"app":"${BACKUP_APP_ID}","schemaVersion":${BACKUP_SCHEMA_VERSION},"exportedAt":"${exportedAt}","tables":{`;
  for (const [tableIndex, [name, records]] of Object.entries(tables).entries()) {
    yield `${tableIndex > 0 ? ',' : ''}\n"${name}":[`;
    for (let start = 0; start < records.length; start += BACKUP_BATCH_SIZE) {
      const lines = records.slice(start, start + BACKUP_BATCH_SIZE).map(serializeRecord);
      yield `${start > 0 ? ',' : ''}\n${lines.join(',\n')}`;
    }
    yield '\n]';
  }
  yield '\n}}\n';
}
