import { Mutex } from 'async-mutex';

import type { SqlDriver } from '@/services/sqlDriver';

/** What a repository function receives: the connection, held exclusively. */
export type Connection = SqlDriver;

export interface Database {
  /** Runs `operation` outside a transaction. No write can interleave with it. */
  runExclusive<Result>(operation: (connection: Connection) => Promise<Result>): Promise<Result>;
  /** Commits all of `operation`'s writes, or none when it rejects. Calls must not nest. */
  runTransaction<Result>(operation: (connection: Connection) => Promise<Result>): Promise<Result>;
}

// react-native-sqlite-storage's own `transaction()` commits at the first `await`, so transactions
// are explicit statements, and the mutex keeps other statements out of them.
export function createDatabase(driver: SqlDriver): Database {
  const mutex = new Mutex();
  return {
    runExclusive: (operation) => mutex.runExclusive(() => operation(driver)),
    runTransaction: (operation) =>
      mutex.runExclusive(async () => {
        await driver.execute('BEGIN');
        try {
          const result = await operation(driver);
          await driver.execute('COMMIT');
          return result;
        } catch (error) {
          // After a full disk SQLite has already rolled back, and ROLLBACK would hide `error`.
          await driver.execute('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };
}
