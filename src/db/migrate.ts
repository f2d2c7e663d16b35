import type { Database } from './database';
import { MIGRATIONS, type Migration } from './migrations';

/** The database was written by a later version of the app. */
export class NewerDatabaseError extends Error {}

/** Configures the connection, then applies each pending migration in its own transaction. */
export async function migrateDatabase(
  database: Database,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<void> {
  const storedVersion = await database.runExclusive(async (connection) => {
    await connection.execute('PRAGMA foreign_keys = ON');
    // Overwrites deleted rows, which would otherwise stay readable in the file.
    await connection.execute('PRAGMA secure_delete = ON');
    const [row] = await connection.execute('PRAGMA user_version');
    return Number(row?.user_version);
  });
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(
      `user_version must be at most ${migrations.length}, received ${storedVersion}`,
    );
  }
  for (const [index, statements] of migrations.slice(storedVersion).entries()) {
    await database.runTransaction(async (connection) => {
      for (const statement of statements) {
        await connection.execute(statement);
      }
      await connection.execute(`PRAGMA user_version = ${storedVersion + index + 1}`);
    });
  }
}
