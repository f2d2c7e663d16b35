import initSqlJs, { type Database as SqlJsDatabase, type SqlJsConfig } from 'sql.js';

import type { SqlDriver, SqlRow, SqlValue } from '@/services/sqlDriver';

export type SqlFault = 'readError' | 'readPending' | 'writeError';

export interface SqlJsDriver extends SqlDriver {
  /** Makes matching statements fail or wait until the fault is cleared with null. */
  setFault(fault: SqlFault | null): void;
  /** Returns the bytes of the database file. Must not be called inside a transaction. */
  exportFile(): Promise<Uint8Array>;
  getStatementCount(): number;
}

export interface SqlJsOptions {
  config?: SqlJsConfig;
  file?: Uint8Array;
  /** Receives the database file after each commit. */
  onCommit?: (file: Uint8Array) => Promise<void>;
}

const ANDROID_MAX_PARAMETER_COUNT = 999;
const WRITE_STATEMENT = /^\s*(INSERT|UPDATE|DELETE)/i;
const READ_STATEMENT = /^\s*SELECT/i;

function readRows(database: SqlJsDatabase, sql: string, parameters: SqlValue[]): SqlRow[] {
  const statement = database.prepare(sql, parameters);
  try {
    const rows: SqlRow[] = [];
    while (statement.step()) {
      rows.push(statement.getAsObject() as SqlRow);
    }
    return rows;
  } finally {
    statement.free();
  }
}

/** sql.js reopens the connection on export, which resets its pragmas. */
function exportDatabase(database: SqlJsDatabase): Uint8Array {
  const pragmas = ['foreign_keys', 'secure_delete'].map(
    (name) => `PRAGMA ${name} = ${readRows(database, `PRAGMA ${name}`, [])[0]?.[name]}`,
  );
  const file = database.export();
  pragmas.forEach((pragma) => database.run(pragma));
  return file;
}

/** Real SQLite in WebAssembly, with the parameter handling of the Android driver. */
export function createSqlJsDriver({ config, file, onCommit }: SqlJsOptions = {}): SqlJsDriver {
  const databasePromise = initSqlJs(config).then((sqlJs) => new sqlJs.Database(file));
  let currentFault: SqlFault | null = null;
  let resumeRead = () => {};
  let statementCount = 0;

  return {
    async execute(sql, parameters = []) {
      const database = await databasePromise;
      const isRead = READ_STATEMENT.test(sql);
      statementCount += 1;
      if (parameters.length > ANDROID_MAX_PARAMETER_COUNT) {
        throw new Error(`too many SQL variables: ${parameters.length}`);
      }
      if (isRead && currentFault === 'readPending') {
        await new Promise<void>((resolve) => (resumeRead = resolve));
      }
      if (isRead && currentFault === 'readError') {
        throw new Error('disk I/O error');
      }
      if (currentFault === 'writeError' && WRITE_STATEMENT.test(sql)) {
        throw new Error('database or disk is full');
      }
      // Android binds the parameters of a SELECT as text, and null as an empty string.
      const boundParameters = isRead ? parameters.map((value) => String(value ?? '')) : parameters;
      const rows = readRows(database, sql, boundParameters);
      if (sql === 'COMMIT' || sql === 'VACUUM') {
        await onCommit?.(exportDatabase(database));
      }
      return rows;
    },
    setFault(fault) {
      currentFault = fault;
      resumeRead();
    },
    exportFile: async () => exportDatabase(await databasePromise),
    getStatementCount: () => statementCount,
  };
}
