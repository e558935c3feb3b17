import { expect, test, vi } from 'vitest';
import { openSqlJs } from '../../dev/standins/sqlJs';
import { createAtlasOpener } from '../../src/services/places/atlasOpener';

const source = await openSqlJs();
await source.exec('CREATE TABLE places (id INTEGER PRIMARY KEY); INSERT INTO places VALUES (7)');
const bundled = source.database.export();

/** A device whose `file` persists across launches. */
function createDevice(file) {
  const copy = {
    async open() {
      const connection = await openSqlJs(file);
      return { ...connection, close: async () => connection.database.close() };
    },
    replace: vi.fn(async () => void (file = bundled.slice())),
  };
  async function launchApp(edition) {
    const atlas = await createAtlasOpener(edition, copy)();
    expect(await atlas.rows('SELECT id FROM places', [])).toEqual([[7]]);
    file = atlas.database.export();
  }
  return { copy, launchApp };
}

test('each edition is imported once', async () => {
  const { copy, launchApp } = createDevice(undefined);
  await launchApp(1);
  await launchApp(1);
  expect(copy.replace).toHaveBeenCalledTimes(1);
  await launchApp(2);
  expect(copy.replace).toHaveBeenCalledTimes(2);
});

test.each([50, 4096, bundled.length - 1])('an import truncated at %d bytes is repeated', async (bytes) => {
  const { copy, launchApp } = createDevice(bundled.slice(0, bytes));
  await launchApp(1);
  expect(copy.replace).toHaveBeenCalledOnce();
});

test('a failed import is retried once for concurrent callers', async () => {
  const { copy } = createDevice(undefined);
  copy.replace.mockRejectedValueOnce(new Error('The disk is full.'));
  const open = createAtlasOpener(1, copy);
  await expect(open()).rejects.toThrow('The disk is full.');
  const [first, second] = await Promise.all([open(), open()]);
  expect(first).toBe(second);
  expect(copy.replace).toHaveBeenCalledTimes(2);
});
