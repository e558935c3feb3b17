import { midMonthPeaks, type Site, weekAhead } from '../../engine/clearSky/week';
import { assertCoordinates } from '../../engine/coordinates';
import type { Instant } from '../../types';
import type { Almanac, ForecastProvider, PlaceSearch, SqlConnection } from '../contracts';
import { loadSkyModel } from './loadSkyModel';

interface Dependencies {
  now: () => Instant;
  places: PlaceSearch;
  openAtlas: () => Promise<SqlConnection>;
}

/** Creates a provider that computes clear-sky UV on the device for any coordinates and date. */
export function createClearSkyProvider({ now, places, openAtlas }: Dependencies): ForecastProvider & Almanac {
  async function loadSite(lat: number, lon: number): Promise<Site> {
    assertCoordinates({ lat, lon });
    const atlas = await openAtlas();
    const [{ timezone }, getSky] = await Promise.all([
      places.describe(lat, lon),
      loadSkyModel(atlas, places, { lat, lon }),
    ]);
    return { lat, lon, timezone, getSky };
  }

  return {
    getForecast: async (lat, lon) => ({ ...weekAhead(await loadSite(lat, lon), now()), source: 'primary' }),
    monthlyPeaks: async (lat, lon) => midMonthPeaks(await loadSite(lat, lon), now()),
  };
}
