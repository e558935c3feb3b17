import { DAY } from '../../src/engine/zonedTime';

export const TEST_DATE = '2027-01-12';

/** The instant of `HH:mm` or `HH:mm:ss` in Sydney, `dayOffset` days after TEST_DATE. */
export function sydneyTime(time, dayOffset = 0) {
  return Date.parse(`${TEST_DATE}T${time}+11:00`) + dayOffset * DAY;
}

export const NOON = sydneyTime('12:00');
