import { DAY } from '../../src/engine/zonedTime';
import type { SqlConnection, SqlValue } from '../../src/services/contracts';
import { createClearSkyProvider } from '../../src/services/forecast/clearSkyProvider';
import { createPlaceSearch } from '../../src/services/places/placeSearch';
import type { Coordinates } from '../../src/types';

/** The input of `timeForecasts` and the result of each query that it ran, in order. */
export interface Recording {
  locations: Coordinates[];
  queryResults: SqlValue[][][];
}

const START_TIME = Date.UTC(2027, 0, 1);

/** Returns the duration in ms of one forecast for each of `locations`, each on a different date. */
export async function timeForecasts(
  locations: Coordinates[],
  runQuery: SqlConnection['rows'],
): Promise<number[]> {
  const openAtlas = async (): Promise<SqlConnection> => ({
    rows: runQuery,
    exec: () => Promise.reject(new Error('The benchmark connection is read-only.')),
  });
  const places = createPlaceSearch(openAtlas);
  const durationsMs: number[] = [];
  for (const [index, { lat, lon }] of locations.entries()) {
    const provider = createClearSkyProvider({ now: () => START_TIME + index * DAY, places, openAtlas });
    const startMs = performance.now();
    await provider.getForecast(lat, lon);
    durationsMs.push(performance.now() - startMs);
  }
  return durationsMs;
}
