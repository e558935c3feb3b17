// A UV profile maps a local hour (0 to 23) and a day offset from TEST_DATE to a UV index.
import { fixedCurve } from '../../dev/standins/fixedCurve';
import { DAY, dayAround, localDate } from '../../src/engine/zonedTime';
import { SYDNEY } from './places';
import { NOON, TEST_DATE } from './time';

export const constantUv = (uv) => () => uv;

/** 0 until 06:00, rising linearly to `peak` at noon, and 0 again from 18:00. */
export const peakedUv = (peak) => (hour) => Math.max(0, (peak * (6 - Math.abs(hour - 12))) / 6);

export const PEAKED_DAY = peakedUv(12);

/** A seven-day forecast that starts at the local midnight before `now`. */
export function buildForecast(uvProfile, now = NOON, timezone = SYDNEY.timezone) {
  const firstDayOffset = (Date.parse(localDate(now, timezone)) - Date.parse(TEST_DATE)) / DAY;
  const values = Array.from({ length: 9 * 24 }, (_, index) =>
    uvProfile(index % 24, firstDayOffset + Math.floor(index / 24)),
  );
  return fixedCurve(values, dayAround(now, timezone).from, now, timezone);
}
