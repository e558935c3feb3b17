import type { Instant } from '../types';
import type { Services } from './contracts';
import { createClearSkyProvider } from './forecast/clearSkyProvider';
import { openAtlasAsset } from './places/atlasAsset';
import { createPlaceSearch } from './places/placeSearch';
import { createDatabaseFile } from './storage/expoSqlite';

/** The services that need only the app's own files, and so are the same on a phone and in a browser. */
export function bundledServices(
  now: () => Instant,
): Pick<Services, 'forecast' | 'almanac' | 'places' | 'database'> {
  const places = createPlaceSearch(openAtlasAsset);
  const model = createClearSkyProvider({ now, places, openAtlas: openAtlasAsset });
  return { forecast: model, almanac: model, places, database: createDatabaseFile() };
}
