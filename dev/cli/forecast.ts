import { utc } from '@date-fns/utc';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';
import { createClearSkyProvider } from '../../src/services/forecast/clearSkyProvider';
import { createPlaceSearch } from '../../src/services/places/placeSearch';
import type { Almanac, ForecastProvider } from '../../src/services/contracts';
import type { Instant } from '../../src/types';
import { openAtlasFile } from '../standins/atlasFile';

const places = createPlaceSearch(openAtlasFile);

const Degrees = v.pipe(v.string(), v.nonEmpty(), v.toNumber());
/** A time with no offset is UTC, so that a line means the same on every machine. */
const Time = v.pipe(
  v.string(),
  v.regex(/^\d{4}-\d\d-\d\d([T ][\d:.]+(Z|[+-]\d\d(:?\d\d)?)?)?$/),
  v.transform((text) => parseISO(text, { in: utc }).getTime()),
  v.number(),
);
const Request = v.strictTuple([Degrees, Degrees, Time]);

/** The shipped provider on the real atlas, with its clock stopped. */
export function providerAt(at: Instant): ForecastProvider & Almanac {
  return createClearSkyProvider({ now: () => at, places, openAtlas: openAtlasFile });
}

export async function forecastReply(line: string): Promise<unknown> {
  const request = v.safeParse(
    Request,
    line.split(',').map((field) => field.trim()),
  );
  if (!request.success) {
    throw new Error(
      `Expected lat,lon,ISO time, such as -33.87,151.21,2027-01-10T01:00:00Z; got ${JSON.stringify(line)}.`,
    );
  }
  const [lat, lon, at] = request.output;
  const forecast = await providerAt(at).getForecast(lat, lon);
  return {
    ...forecast,
    hourly: forecast.hourly.map(({ time, uv }) => ({ time: new Date(time).toISOString(), uv })),
  };
}
