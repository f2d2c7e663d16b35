import SQLite, { type ResultSet, type SQLiteDatabase } from 'react-native-sqlite-storage';

import type { SqlDriver } from '../sqlDriver';

// The callback API is used because in promise mode `openDatabase` resolves before the file is open.
function openDatabase(): Promise<SQLiteDatabase> {
  return new Promise((resolve, reject) => {
    const database = SQLite.openDatabase(
      // On iOS, `default` is the location that backups exclude.
      { name: 'tendril.db', location: 'default' },
      () => resolve(database),
      reject,
    );
  });
}

export function createDeviceSqlDriver(): SqlDriver {
  let database: SQLiteDatabase | undefined;
  return {
    async execute(sql, parameters = []) {
      const openedDatabase = (database ??= await openDatabase());
      const resultSet = await new Promise<unknown>((resolve, reject) => {
        openedDatabase.executeSql(sql, parameters, resolve, reject);
      });
      // The typings declare a transaction as the callback's first argument; the library passes none.
      return (resultSet as ResultSet).rows.raw();
    },
  };
}
