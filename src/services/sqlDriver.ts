export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/** One SQLite connection, opened on first use. */
export interface SqlDriver {
  execute(sql: string, parameters?: SqlValue[]): Promise<SqlRow[]>;
}
