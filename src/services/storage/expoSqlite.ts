import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { DatabaseFile, SqlConnection, SqlValue } from '../contracts';

export function connectionTo(database: SQLiteDatabase): SqlConnection {
  return {
    exec: (sql) => database.execAsync(sql),
    async rows(sql, params) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}

const FILE_NAME = 'noonglass.db';

export function createDatabaseFile(): DatabaseFile {
  let database: SQLiteDatabase | undefined;
  return {
    async open() {
      database ??= await openDatabaseAsync(FILE_NAME);
      return connectionTo(database);
    },
    async erase() {
      await database?.closeAsync();
      database = undefined;
      await deleteDatabaseAsync(FILE_NAME);
    },
  };
}
