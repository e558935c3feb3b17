import { sql } from 'drizzle-orm/sql';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { DatabaseFile } from '../contracts';
import { MIGRATIONS } from './migrations';
import * as tables from './schema';

export type Database = SqliteRemoteDatabase;

export class NewerDatabaseError extends Error {}

/** All or nothing. The connection is shared, so callers run one at a time. */
export async function inTransaction(db: Database, work: () => Promise<unknown>): Promise<void> {
  try {
    await db.transaction(work);
  } catch (error) {
    // A failed ROLLBACK leaves the transaction open, and every later BEGIN would fail until a restart.
    await db.run(sql`ROLLBACK`).catch(() => undefined);
    throw error;
  }
}

/** Opens the file and brings it to the latest version. One from a later release is left untouched. */
export async function openDatabase(file: DatabaseFile): Promise<Database> {
  const connection = await file.open();
  const db = drizzle(async (statement, params) => ({ rows: await connection.rows(statement, params) }));
  // secure_delete overwrites deleted rows, so that a deleted place cannot be read back from the file.
  const [, found] = await Promise.all([
    connection.exec('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA busy_timeout = 3000'),
    connection.rows('PRAGMA user_version', []),
  ]);
  const version = Number(found[0]?.[0]);
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(`The database is at version ${version}.`);
  if (version < MIGRATIONS.length) {
    const steps = [...MIGRATIONS.slice(version), `PRAGMA user_version = ${MIGRATIONS.length};`];
    await inTransaction(db, () => connection.exec(steps.join('\n')));
  }
  return db;
}

export function emptyEveryTable(db: Database): Promise<void> {
  return inTransaction(db, async () => {
    for (const table of Object.values(tables)) await db.delete(table);
  });
}

/** Rewrites the file with only the rows that it still has. */
export async function compact(db: Database): Promise<void> {
  await db.run(sql`VACUUM`);
}
