import * as fc from 'fast-check';
import { createProviderAt } from '../../dev/cli/forecast';
import { openAtlasFile } from '../../dev/standins/atlasFile';
import { HOUR } from '../../src/engine/zonedTime';
import { createClearSkyProvider } from '../../src/services/forecast/clearSkyProvider';
import { loadSkyModel } from '../../src/services/forecast/loadSkyModel';
import { createPlaceSearch } from '../../src/services/places/placeSearch';

export const places = createPlaceSearch(openAtlasFile);

export const PROPERTY_OPTIONS = { seed: 1, numRuns: 30 };

const createDegreesArbitrary = (limit) =>
  fc.noBias(fc.integer({ min: -limit * 1000, max: limit * 1000 })).map((value) => value / 1000);
export const latitudeArbitrary = createDegreesArbitrary(90);
export const longitudeArbitrary = createDegreesArbitrary(180);
export const timeArbitrary = fc.noBias(fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2050, 0) }));

export function getForecast(lat, lon, isoTime) {
  return createProviderAt(Date.parse(isoTime)).getForecast(lat, lon);
}

/** Returns the forecast at `time` for fixed coordinates whose zone lookup is stubbed to `timezone`. */
export function getForecastInZone(timezone, time) {
  const stubPlaces = {
    describe: async () => ({ timezone }),
    nearest: async () => ({ distanceKm: 0, elevationM: 0 }),
  };
  const provider = createClearSkyProvider({ now: () => time, places: stubPlaces, openAtlas: openAtlasFile });
  return provider.getForecast(0, 0);
}

/** Returns mean solar noon at `lon` on `monthDay` (`MM-DD`) of 2027. */
function getSolarNoon(lon, monthDay) {
  return Math.round(Date.parse(`2027-${monthDay}T12:00Z`) - (lon / 15) * HOUR);
}

export async function getPeakUv(lat, lon, monthDay) {
  const { daily } = await createProviderAt(getSolarNoon(lon, monthDay)).getForecast(lat, lon);
  return daily[0].uvMax;
}

export async function getSkyModel(lat, lon) {
  return loadSkyModel(await openAtlasFile(), places, { lat, lon });
}

export async function getNoonSky(lat, lon, monthDay) {
  const getSky = await getSkyModel(lat, lon);
  return getSky(getSolarNoon(lon, monthDay));
}

export function getRelativeError(actual, expected) {
  return Math.abs(actual / expected - 1);
}

/** Creates a `YYYY-MM-DD HH:mm` formatter on Node's ICU data, which is independent of the app's zone rules. */
export function createIcuFormatter(timeZone) {
  return new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' }).format;
}
