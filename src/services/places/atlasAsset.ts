import { deleteDatabaseAsync, importDatabaseFromAssetAsync, openDatabaseAsync } from 'expo-sqlite';
import assetId from '../../../assets/generated/atlas.db';
import stamp from '../../../assets/generated/atlas.json';
import type { SqlConnection } from '../contracts';
import { connectionTo } from '../storage/expoSqlite';
import { createAtlasOpener } from './atlasOpener';

const FILE_NAME = 'atlas.db';

export const openAtlasAsset: () => Promise<SqlConnection> = createAtlasOpener(stamp.edition, {
  async open() {
    const database = await openDatabaseAsync(FILE_NAME);
    return { ...connectionTo(database), close: () => database.closeAsync() };
  },
  async replace() {
    // Overwriting is not enough: on the web it goes through SQLite, which refuses a damaged file.
    await deleteDatabaseAsync(FILE_NAME);
    await importDatabaseFromAssetAsync(FILE_NAME, { assetId, forceOverwrite: true });
  },
});
