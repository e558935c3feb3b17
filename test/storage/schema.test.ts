import { getTableConfig } from 'drizzle-orm/sqlite-core';
import { expect, it } from 'vitest';
import { openDatabase } from '../../src/services/storage/database';
import * as schema from '../../src/services/storage/schema';
import { createDatabaseFile } from '../support/databaseFile';
import { createPhoneInSession } from '../support/scenarios';

const TABLES = Object.values(schema).map(getTableConfig);

async function createMigratedFile() {
  const file = createDatabaseFile();
  await openDatabase(file);
  return file;
}

it('declares exactly the tables that the migrations create', async () => {
  const created = (await createMigratedFile()).query("SELECT name FROM sqlite_master WHERE type = 'table'");
  const getNames = (tables) => tables.map(({ name }) => name).sort();
  expect(getNames(TABLES)).toEqual(getNames(created));
});

it.each(TABLES)('declares the columns of $name as the migrations create them', async (table) => {
  const created = (await createMigratedFile()).query(`PRAGMA table_info(${table.name})`);
  expect(table.columns.map((column) => [column.name, column.getSQLType(), column.notNull])).toEqual(
    created.map(({ name, type, notnull, pk }) => [name, type.toLowerCase(), Boolean(notnull || pk)]),
  );
});

it('refuses a second active session', async () => {
  const phone = await createPhoneInSession();
  const insertion = phone.app.disk.db
    .insert(schema.sessions)
    .values({ ...phone.activeSession, id: 'second' });
  await expect(insertion).rejects.toMatchObject({ cause: { message: expect.stringContaining('UNIQUE') } });
});
