import * as v from 'valibot';
import type { Forecast, ForecastCache, Instant, UvPoint } from '../types';
import { DAY, HOUR, MINUTE } from './zonedTime';

const REFRESH_AFTER = 30 * MINUTE;
const USABLE_FOR = DAY;
/** Above the highest index ever measured on the ground, 43. */
const HIGHEST_UV = 45;
/** Allows for a clock change. Interpolating across a longer gap could hide the day's peak. */
const MAX_POINT_INTERVAL = 2 * HOUR;

const Uv = v.pipe(v.number(), v.minValue(0), v.maxValue(HIGHEST_UV));

function checkAdjacentPairs<T>(items: T[], isValid: (previous: T, next: T) => boolean): boolean {
  return items.slice(1).every((next, index) => isValid(items[index] ?? next, next));
}

function isNextHour(previous: UvPoint, next: UvPoint): boolean {
  return next.time > previous.time && next.time - previous.time <= MAX_POINT_INTERVAL;
}

const Reply = v.object({
  hourly: v.pipe(
    v.array(v.object({ time: v.pipe(v.number(), v.safeInteger()), uv: Uv })),
    v.minLength(24),
    v.check((points) => checkAdjacentPairs(points, isNextHour), '`hourly` is out of order or has a gap.'),
  ),
  daily: v.pipe(
    v.array(v.object({ date: v.pipe(v.string(), v.isoDate()), uvMax: Uv })),
    v.nonEmpty(),
    v.check((days) => checkAdjacentPairs(days, (a, b) => a.date < b.date), '`daily` is out of order.'),
  ),
  source: v.picklist(['primary', 'fallback']),
});

/** Outside `hourly` the curve repeats an end value, which could be a night's 0. It may start one point late. */
function coversTime({ hourly }: Forecast, at: Instant): boolean {
  const startTime = (hourly[0]?.time ?? Infinity) - MAX_POINT_INTERVAL;
  return at >= startTime && at < (hourly.at(-1)?.time ?? -Infinity);
}

/** Refuses a provider's reply whole if any part of it cannot be right. */
export function checkedForecast(reply: unknown, now: Instant): Forecast {
  const forecast = v.parse(Reply, reply);
  if (!coversTime(forecast, now)) throw new RangeError(`The forecast's hours do not cover now (${now}).`);
  return forecast;
}

/** A clock that was set back makes a cache as doubtful as one that moved on. */
const age = (cache: ForecastCache, now: Instant): number => Math.abs(now - cache.fetchedAt);

export function needsRefresh(cache: ForecastCache | null | undefined, now: Instant): boolean {
  return !cache || age(cache, now) > REFRESH_AFTER || !coversTime(cache, now);
}

/** The cache, if it covers `now` and is recent enough to show and to start a session on. */
export function usable(cache: ForecastCache | null | undefined, now: Instant): ForecastCache | null {
  return cache && age(cache, now) <= USABLE_FOR && coversTime(cache, now) ? cache : null;
}
