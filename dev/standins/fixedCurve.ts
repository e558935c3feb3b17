import { uvDay } from '../../src/engine/uvDay';
import { DAY, HOUR, localDate, shiftDate } from '../../src/engine/zonedTime';
import type { Forecast, Instant } from '../../src/types';

const DAYS = 7;

/** One value an hour from `since`, the last one held, as a forecast fetched at `now`. */
export function fixedCurve(
  values: readonly number[],
  since: Instant,
  now: Instant,
  timezone: string,
): Forecast {
  const skipped = Math.max(0, Math.floor((now - DAY - since) / HOUR));
  const hourly = Array.from({ length: (DAYS + 1) * 24 + 2 }, (_, index) => ({
    time: since + (skipped + index) * HOUR,
    uv: values[Math.min(skipped + index, values.length - 1)] ?? NaN,
  }));
  const hours: Forecast = { hourly, daily: [], source: 'primary' };
  const dates = Array.from({ length: DAYS }, (_, index) => shiftDate(localDate(now, timezone), index));
  return { ...hours, daily: dates.map((date) => ({ date, uvMax: uvDay(hours, date, timezone).peak })) };
}
