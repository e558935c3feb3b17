import { beforeAll, describe, expect, it } from 'vitest';
import { openAtlasFile } from '../../dev/standins/atlasFile';
import { DAY, formatTime, HOUR, instantOf, localDate } from '../../src/engine/zonedTime';
import { createIcuFormatter, getForecastInZone } from './support';

const SCAN_STEP = 5 * DAY;
const SCAN_STEPS_PER_YEAR = 73;

const atlas = await openAtlasFile();
const timezones = (await atlas.rows('SELECT DISTINCT timezone FROM areas', [])).flat();

const formatUtcDate = (time) => new Date(time).toISOString().slice(0, 10);

function createAppFormatter(timezone) {
  return (time) => `${localDate(time, timezone)} ${formatTime(time, { timezone, uses24h: true })}`;
}

/** Returns a time at most `SCAN_STEP` before each UTC offset transition of `timezone` in `year`. */
function findTimesBeforeTransitions(timezone, year) {
  const getLocalNoon = (time) => instantOf(formatUtcDate(time), '12:00', timezone);
  return Array.from({ length: SCAN_STEPS_PER_YEAR }, (_, index) => Date.UTC(year, 0) + index * SCAN_STEP)
    .filter((time) => getLocalNoon(time + SCAN_STEP) - getLocalNoon(time) !== SCAN_STEP)
    .map(getLocalNoon);
}

describe('test inputs', () => {
  it('include the zones of the place list', () => {
    expect(timezones.length).toBeGreaterThan(350);
  });

  it("include both of a zone's transitions", () => {
    const dates = findTimesBeforeTransitions('Europe/Madrid', 2027).map(formatUtcDate);
    expect(dates).toEqual(['2027-03-27', '2027-10-28']);
  });
});

// Node's zone rules can be older than the app's, so ICU is the oracle only for an earlier year.
describe.each([
  [2024, createIcuFormatter],
  [2027, createAppFormatter],
])('every zone, across each transition and the end of %d', (year, createFormatter) => {
  const cases = [];

  beforeAll(async () => {
    for (const timezone of timezones) {
      const formatLocalTime = createFormatter(timezone);
      const formatLocalDate = (time) => formatLocalTime(time).slice(0, 10);
      for (const now of [...findTimesBeforeTransitions(timezone, year), Date.UTC(year, 11, 29)]) {
        const { hourly, daily } = await getForecastInZone(timezone, now);
        cases.push({
          label: `${timezone} at ${formatLocalTime(now)}`,
          times: hourly.map(({ time }) => time),
          dates: daily.map(({ date }) => date),
          getExpectedDate: (dayOffset) => formatUtcDate(Date.parse(formatLocalDate(now)) + dayOffset * DAY),
          formatLocalDate,
          formatLocalTime,
        });
      }
    }
  });

  it('has 7 consecutive dates from the local date', () => {
    for (const { label, dates, getExpectedDate } of cases) {
      expect(dates, label).toEqual([0, 1, 2, 3, 4, 5, 6].map(getExpectedDate));
    }
  });

  it('has its first point at the start of the first date', () => {
    for (const { label, times, formatLocalDate, getExpectedDate } of cases) {
      expect([times[0] - 1, times[0]].map(formatLocalDate), label).toEqual([-1, 0].map(getExpectedDate));
    }
  });

  it('has its last point at the end of the seventh date', () => {
    for (const { label, times, formatLocalDate, getExpectedDate } of cases) {
      const lastTime = times.at(-1);
      expect([lastTime - 1, lastTime].map(formatLocalDate), label).toEqual([6, 7].map(getExpectedDate));
    }
  });

  it('has points on whole local hours', () => {
    for (const { label, times, formatLocalTime } of cases) {
      const misalignedTimes = times.map(formatLocalTime).filter((localTime) => !localTime.endsWith(':00'));
      expect(misalignedTimes, label).toEqual([]);
    }
  });

  it('has points 1 hour apart, or 1.5 hours across a half-hour transition', () => {
    for (const { label, times } of cases) {
      const intervalHours = times.slice(1).map((time, index) => (time - times[index]) / HOUR);
      const irregularHours = intervalHours.filter((hours) => hours !== 1);
      expect(irregularHours, label).toBeOneOf([[], [1.5]]);
    }
  });
});

describe('a half-hour transition', () => {
  it.each([
    ['2027-04-04', ['00:00', '01:00', '02:00', '03:00']],
    ['2027-10-03', ['00:00', '01:00', '03:00', '04:00']],
  ])('keeps whole local hours on Lord Howe Island on %s', async (date, expectedTimes) => {
    const timezone = 'Australia/Lord_Howe';
    const formatLocalTime = createIcuFormatter(timezone);
    const { hourly } = await getForecastInZone(timezone, Date.parse(date));
    expect(hourly.slice(0, 4).map(({ time }) => formatLocalTime(time).slice(-5))).toEqual(expectedTimes);
  });
});
