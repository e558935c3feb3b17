import * as v from 'valibot';
import type { Forecast, ForecastCache, Instant } from '../types';
import { DAY, MINUTE } from './zonedTime';

const REFRESH_AFTER = 30 * MINUTE;
const USABLE_FOR = DAY;
/** Above the highest index ever measured on the ground, 43. */
const HIGHEST_UV = 45;

const Uv = v.pipe(v.number(), v.minValue(0), v.maxValue(HIGHEST_UV));

function ascending(values: (string | number)[]): boolean {
  return values.slice(1).every((value, index) => value > (values[index] ?? value));
}

const Reply = v.object({
  hourly: v.pipe(
    v.array(v.object({ time: v.pipe(v.number(), v.safeInteger()), uv: Uv })),
    v.minLength(24),
    v.check((points) => ascending(points.map(({ time }) => time)), 'The hours are out of order.'),
  ),
  daily: v.pipe(
    v.array(v.object({ date: v.pipe(v.string(), v.isoDate()), uvMax: Uv })),
    v.nonEmpty(),
    v.check((days) => ascending(days.map(({ date }) => date)), 'The days are out of order.'),
  ),
  source: v.picklist(['primary', 'fallback']),
});

/** Refuses a provider's reply whole if any part of it cannot be right. */
export function checkedForecast(reply: unknown, now: Instant): Forecast {
  const forecast = v.parse(Reply, reply);
  if (forecast.hourly.every(({ time }) => time <= now)) throw new RangeError('The forecast is already over.');
  return forecast;
}

/** A clock that was set back makes a cache as doubtful as one that moved on. */
const age = (cache: ForecastCache, now: Instant): number => Math.abs(now - cache.fetchedAt);

export function needsRefresh(cache: ForecastCache | null | undefined, now: Instant): boolean {
  return !cache || age(cache, now) > REFRESH_AFTER;
}

/** The cache, if it is recent enough to show and to start a session on. */
export function usable(cache: ForecastCache | null | undefined, now: Instant): ForecastCache | null {
  return cache && age(cache, now) <= USABLE_FOR ? cache : null;
}
