import { afterEach, describe, expect, it, vi } from 'vitest';
import { createProviderAt } from '../../dev/cli/forecast';
import { uvAt } from '../../src/engine/curve';
import { checkedForecast } from '../../src/engine/forecastRules';
import { createClearSkyProvider } from '../../src/services/forecast/clearSkyProvider';
import { createIcuFormatter, getForecast, getPeakUv, places } from './support';

const AUCKLAND = [-36.85, 174.76];
const CUSCO = [-13.52, -71.97];
const MADRID = [40.417, -3.703];
const SYDNEY = [-33.87, 151.21];
const TROMSO = [69.65, 18.96];

function formatLocalTimes({ hourly }, timezone) {
  const formatTime = createIcuFormatter(timezone);
  return hourly.map(({ time }) => formatTime(time));
}

afterEach(() => {
  vi.unstubAllGlobals();
});

describe('Cusco in February', () => {
  const noon = '2027-02-10T12:00-05:00';

  it('has a valid UV above 16 at noon', async () => {
    const { hourly } = checkedForecast(await getForecast(...CUSCO, noon), Date.parse(noon));
    expect(uvAt(hourly, Date.parse(noon))).toBeGreaterThan(16);
  });

  it('has UV 0 after sunset', async () => {
    const { hourly } = await getForecast(...CUSCO, noon);
    expect(uvAt(hourly, Date.parse('2027-02-10T19:30-05:00'))).toBe(0);
  });
});

describe('Auckland at 08:00 on 10 January', () => {
  const now = '2027-01-10T08:00+13:00';

  it('starts on the local date, not the UTC date', async () => {
    const { daily } = await getForecast(...AUCKLAND, now);
    expect(daily[0].date).toBe('2027-01-10');
  });

  it('spans 7 days from local midnight to local midnight', async () => {
    const localTimes = formatLocalTimes(await getForecast(...AUCKLAND, now), 'Pacific/Auckland');
    expect([localTimes[0], localTimes.at(-1)]).toEqual(['2027-01-10 00:00', '2027-01-17 00:00']);
  });
});

describe('a zone with a fractional UTC offset', () => {
  it.each([
    ['Delhi', 'Asia/Kolkata', 28.65, 77.23],
    ['Kathmandu', 'Asia/Kathmandu', 27.7, 85.32],
  ])('has points on whole local hours in %s', async (_, timezone, lat, lon) => {
    const localTimes = formatLocalTimes(await getForecast(lat, lon, '2027-05-01T06:17Z'), timezone);
    const minutes = new Set(localTimes.map((localTime) => localTime.slice(-2)));
    expect([...minutes]).toEqual(['00']);
  });
});

describe('Madrid across the end of daylight saving time', () => {
  const now = '2027-10-29T00:30+02:00';

  it('has 7 consecutive dates', async () => {
    const { daily } = await getForecast(...MADRID, now);
    const monthDays = daily.map(({ date }) => date.slice(5));
    expect(monthDays).toEqual(['10-29', '10-30', '10-31', '11-01', '11-02', '11-03', '11-04']);
  });

  it('has 2 points for the repeated hour', async () => {
    const localTimes = formatLocalTimes(await getForecast(...MADRID, now), 'Europe/Madrid');
    expect(localTimes.filter((localTime) => localTime === '2027-10-31 02:00')).toHaveLength(2);
  });

  it('has the same forecast without Intl, whose time zones are unreliable on Hermes', async () => {
    const expected = await getForecast(...MADRID, now);
    vi.stubGlobal('Intl', undefined);
    expect(await getForecast(...MADRID, now)).toEqual(expected);
  });
});

describe('Tromsø', () => {
  it('has a peak of 0 on 21 December', async () => {
    expect(await getPeakUv(...TROMSO, '12-21')).toBe(0);
  });

  it('has a peak near 4 on 21 June', async () => {
    expect(await getPeakUv(...TROMSO, '06-21')).toBeCloseTo(4, 0);
  });

  it('has positive UV at midnight in June', async () => {
    const { hourly } = await getForecast(...TROMSO, '2027-06-21T12:00+02:00');
    expect(uvAt(hourly, Date.parse('2027-06-22T00:00+02:00'))).toBeGreaterThan(0);
  });

  it.each([
    ['2027-06-21T23:59+02:00', '2027-06-21'],
    ['2027-06-22T00:00+02:00', '2027-06-22'],
  ])('changes date at local midnight: %s starts on %s', async (now, expectedDate) => {
    const { daily } = await getForecast(...TROMSO, now);
    expect(daily[0].date).toBe(expectedDate);
  });
});

describe('monthlyPeaks', () => {
  it('returns the peak on the 15th of each month', async () => {
    const monthDays = Array.from({ length: 12 }, (_, month) => `${String(month + 1).padStart(2, '0')}-15`);
    const expected = await Promise.all(monthDays.map((monthDay) => getPeakUv(...SYDNEY, monthDay)));
    expect(await createProviderAt(Date.UTC(2027, 4, 1)).monthlyPeaks(...SYDNEY)).toEqual(expected);
  });
});

describe.each(['getForecast', 'monthlyPeaks'])('%s', (methodName) => {
  it.each([
    [90.1, 0, 'lat must be from -90 to 90; received 90.1.'],
    [NaN, 0, 'lat must be from -90 to 90; received NaN.'],
    [0, -180.1, 'lon must be from -180 to 180; received -180.1.'],
    [0, Infinity, 'lon must be from -180 to 180; received Infinity.'],
  ])('rejects the coordinates %d, %d', async (lat, lon, expectedMessage) => {
    await expect(createProviderAt(0)[methodName](lat, lon)).rejects.toThrow(new RangeError(expectedMessage));
  });

  it('rejects instead of assuming sea level when the terrain query fails', async () => {
    const error = new Error('disk I/O error');
    const openAtlas = async () => ({ rows: () => Promise.reject(error) });
    const provider = createClearSkyProvider({ now: () => 0, places, openAtlas });
    await expect(provider[methodName](...CUSCO)).rejects.toBe(error);
  });
});
