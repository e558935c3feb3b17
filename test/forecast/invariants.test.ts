import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createProviderAt } from '../../dev/cli/forecast';
import { checkedForecast } from '../../src/engine/forecastRules';
import { sunPosition } from '../../src/engine/sun';
import { localDate } from '../../src/engine/zonedTime';
import { latitudeArbitrary, longitudeArbitrary, places, PROPERTY_OPTIONS, timeArbitrary } from './support';

function assertForAnyForecast(assertion) {
  return fc.assert(
    fc.asyncProperty(latitudeArbitrary, longitudeArbitrary, timeArbitrary, async (lat, lon, now) => {
      await assertion(await createProviderAt(now).getForecast(lat, lon), { lat, lon, now });
    }),
    {
      ...PROPERTY_OPTIONS,
      examples: [
        [90, 180, Date.UTC(2027, 5, 21)],
        [-90, -180, Date.UTC(2027, 11, 28)],
      ],
    },
  );
}

describe('a forecast for any coordinates and time', () => {
  it('passes reply validation', () =>
    assertForAnyForecast((forecast, { now }) => {
      expect(checkedForecast(forecast, now)).toEqual(forecast);
    }));

  it('has UV 0 while the sun is below the horizon', () =>
    assertForAnyForecast(({ hourly }, coordinates) => {
      const nightPoints = hourly.filter(({ time }) => sunPosition(time, coordinates).altitude <= 0);
      expect(nightPoints.filter(({ uv }) => uv !== 0)).toEqual([]);
    }));

  it('has positive UV while the sun is more than 1° high', () =>
    assertForAnyForecast(({ hourly }, coordinates) => {
      const dayPoints = hourly.filter(({ time }) => sunPosition(time, coordinates).altitude > 1);
      expect(dayPoints.filter(({ uv }) => uv <= 0)).toEqual([]);
    }));

  it('has daily peaks equal to the hourly maximum of each local date', () =>
    assertForAnyForecast(async ({ hourly, daily }, { lat, lon }) => {
      const { timezone } = await places.describe(lat, lon);
      for (const { date, uvMax } of daily) {
        const points = hourly.filter(({ time }) => localDate(time, timezone) === date);
        expect(uvMax).toBe(Math.max(...points.map(({ uv }) => uv)));
      }
    }));
});
