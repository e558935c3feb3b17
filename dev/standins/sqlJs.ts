import initSqlJs, { type Database } from 'sql.js';
import type { SqlConnection, SqlValue } from '../../src/services/contracts';

/** A real SQLite in memory, for Node: empty, or loaded from a database file's bytes. */
export async function openSqlJs(file?: Uint8Array): Promise<SqlConnection & { database: Database }> {
  const sqlite = await initSqlJs();
  const database = new sqlite.Database(file);
  return {
    database,
    exec: async (sql) => void database.exec(sql),
    rows: async (sql, params) => (database.exec(sql, params)[0]?.values ?? []) as SqlValue[][],
  };
}
