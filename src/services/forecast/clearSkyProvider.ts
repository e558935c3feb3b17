import { groundFrom } from '../../engine/clearSky/ground';
import { skyOver } from '../../engine/clearSky/sky';
import { midMonthPeaks, type Site, weekAhead } from '../../engine/clearSky/week';
import type { Instant } from '../../types';
import type { Almanac, ForecastProvider, PlaceSearch, SqlConnection } from '../contracts';
import { terrainAround } from './terrain';

interface Sources {
  now: () => Instant;
  places: PlaceSearch;
  openAtlas: () => Promise<SqlConnection>;
}

/** The UV of a cloudless day, worked out on the phone for any place and date. */
export function createClearSkyProvider({ now, places, openAtlas }: Sources): ForecastProvider & Almanac {
  async function siteAt(lat: number, lon: number): Promise<Site> {
    if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) {
      throw new RangeError(
        `Latitude runs from -90 to 90 and longitude from -180 to 180; got ${lat}, ${lon}.`,
      );
    }
    const where = { lat, lon };
    const [{ timezone }, town, cells] = await Promise.all([
      places.describe(lat, lon),
      places.nearest(lat, lon),
      openAtlas().then((atlas) => terrainAround(atlas, where)),
    ]);
    return { ...where, timezone, skyAt: skyOver(where, groundFrom(cells, town)) };
  }

  return {
    getForecast: async (lat, lon) => ({ ...weekAhead(await siteAt(lat, lon), now()), source: 'primary' }),
    monthlyPeaks: async (lat, lon) => midMonthPeaks(await siteAt(lat, lon), now()),
  };
}
