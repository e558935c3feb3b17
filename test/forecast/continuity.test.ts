import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { clearSkyUv } from '../../src/engine/clearSky/radiation';
import { uvAt } from '../../src/engine/curve';
import { DAY } from '../../src/engine/zonedTime';
import {
  getForecast,
  getRelativeError,
  getSkyModel,
  latitudeArbitrary,
  longitudeArbitrary,
  PROPERTY_OPTIONS,
  timeArbitrary,
} from './support';

/** A fixed solar altitude isolates the effect of the climatology and the terrain. */
const SUN_ALTITUDE = 45;
const EPSILON_DEGREES = 1e-5;

async function getFixedSunUv(lat, lon, time) {
  const getSky = await getSkyModel(lat, lon);
  return clearSkyUv(SUN_ALTITUDE, getSky(time));
}

async function getProviderUv(lat, lon, isoTime) {
  const { hourly } = await getForecast(lat, lon, isoTime);
  return uvAt(hourly, Date.parse(isoTime));
}

describe('UV at a fixed solar altitude', () => {
  it('changes by less than 2% a day, including at month and year ends', () =>
    fc.assert(
      fc.asyncProperty(latitudeArbitrary, longitudeArbitrary, async (lat, lon) => {
        const getSky = await getSkyModel(lat, lon);
        const getUv = (dayIndex) => clearSkyUv(SUN_ALTITUDE, getSky(Date.UTC(2027, 5) + dayIndex * DAY));
        const dailyChanges = Array.from({ length: 400 }, (_, dayIndex) =>
          getRelativeError(getUv(dayIndex + 1), getUv(dayIndex)),
        );
        expect(Math.max(...dailyChanges)).toBeLessThan(0.02);
      }),
      PROPERTY_OPTIONS,
    ));

  it('is continuous across the date line', () =>
    fc.assert(
      fc.asyncProperty(latitudeArbitrary, timeArbitrary, async (lat, time) => {
        const westUv = await getFixedSunUv(lat, 180 - EPSILON_DEGREES, time);
        const eastUv = await getFixedSunUv(lat, -180 + EPSILON_DEGREES, time);
        expect(eastUv).toBeCloseTo(westUv, 2);
      }),
      PROPERTY_OPTIONS,
    ));

  it.each([
    ['climatology knots', 5],
    ['terrain cell centres and edges', 0.125],
  ])('is continuous across %s', (_, stepDegrees) => {
    const createGridLineArbitrary = (limit) =>
      fc.integer({ min: -limit / stepDegrees, max: limit / stepDegrees }).map((index) => index * stepDegrees);
    return fc.assert(
      fc.asyncProperty(
        createGridLineArbitrary(85),
        createGridLineArbitrary(175),
        timeArbitrary,
        async (lat, lon, time) => {
          const southWestUv = await getFixedSunUv(lat - EPSILON_DEGREES, lon - EPSILON_DEGREES, time);
          const northEastUv = await getFixedSunUv(lat + EPSILON_DEGREES, lon + EPSILON_DEGREES, time);
          expect(northEastUv).toBeCloseTo(southWestUv, 2);
        },
      ),
      { ...PROPERTY_OPTIONS, unbiased: true },
    );
  });
});

describe("the provider's UV", () => {
  it.each([179.999, -180, -179.999])('is the same at longitude %d as at 180 in Fiji', async (lon) => {
    const isoTime = '2027-01-10T00:00Z';
    const expectedUv = await getProviderUv(-16.8, 180, isoTime);
    expect(await getProviderUv(-16.8, lon, isoTime)).toBeCloseTo(expectedUv, 1);
  });

  it.each([
    [90, '2027-06-21T12:00Z'],
    [-90, '2027-12-21T12:00Z'],
  ])('converges at latitude %d from every longitude', async (lat, isoTime) => {
    const expectedUv = await getProviderUv(lat, 0, isoTime);
    for (const lon of [-180, -90, 45, 135]) {
      const uv = await getProviderUv(lat * 0.99999, lon, isoTime);
      expect(getRelativeError(uv, expectedUv)).toBeLessThan(0.01);
    }
  });
});
