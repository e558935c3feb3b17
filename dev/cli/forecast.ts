// The same build as the app's: the package's main entry would replace the provider's time zone data.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range.js';
import * as v from 'valibot';
import type { Almanac, ForecastProvider } from '../../src/services/contracts';
import { createClearSkyProvider } from '../../src/services/forecast/clearSkyProvider';
import { createPlaceSearch } from '../../src/services/places/placeSearch';
import type { Instant } from '../../src/types';
import { openAtlasFile } from '../standins/atlasFile';

const places = createPlaceSearch(openAtlasFile);

const DegreesSchema = v.pipe(v.string(), v.nonEmpty(), v.toNumber());
/** A time without an offset is parsed as UTC, so the output does not depend on the host's time zone. */
const TimeSchema = v.pipe(
  v.string(),
  // The solar position series diverges for dates far from the present.
  v.regex(/^(19|20)\d\d-\d\d-\d\d/),
  v.transform((text) => moment.utc(text, moment.ISO_8601, true).valueOf()),
  v.number(),
);
const RequestSchema = v.object({
  lat: v.message(DegreesSchema, 'lat must be a number'),
  lon: v.message(DegreesSchema, 'lon must be a number'),
  time: v.message(
    TimeSchema,
    'time must be a valid ISO 8601 time from 1900 to 2099, such as 2027-01-10T01:00:00Z',
  ),
  extraField: v.undefined('there must be only 3 fields'),
});

function parseRequest(line: string): v.InferOutput<typeof RequestSchema> {
  const [lat, lon, time, extraField] = line.split(',').map((field) => field.trim());
  const result = v.safeParse(RequestSchema, { lat, lon, time, extraField });
  if (result.success) return result.output;
  throw new Error(`Expected lat,lon,time but received ${JSON.stringify(line)}: ${result.issues[0].message}.`);
}

/** Creates the shipped provider on the generated atlas, with its clock fixed at `time`. */
export function createProviderAt(time: Instant): ForecastProvider & Almanac {
  return createClearSkyProvider({ now: () => time, places, openAtlas: openAtlasFile });
}

export async function forecastReply(line: string): Promise<unknown> {
  const request = parseRequest(line);
  const forecast = await createProviderAt(request.time).getForecast(request.lat, request.lon);
  return {
    ...forecast,
    hourly: forecast.hourly.map(({ time, uv }) => ({ time: new Date(time).toISOString(), uv })),
  };
}
