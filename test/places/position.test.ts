import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { openAtlasFile } from '../../dev/standins/atlasFile';
import { distanceKm } from '../../src/engine/distance';
import { isKnownZone } from '../../src/engine/zonedTime';
import { createPlaceSearch } from '../../src/services/places/placeSearch';

const search = createPlaceSearch(openAtlasFile);
const atlas = await openAtlasFile();
const rows = await atlas.rows('SELECT lat / 1e5, lon / 1e5 FROM places WHERE geoname', []);
const towns = rows.map(([lat, lon]) => ({ lat, lon }));

const createDegreesArbitrary = (limit) =>
  fc.noBias(fc.integer({ min: -100 * limit, max: 100 * limit })).map((n) => n / 100);
const anyPosition = fc.record({ lat: createDegreesArbitrary(90), lon: createDegreesArbitrary(180) });
const positionNearTown = fc
  .tuple(fc.noBias(fc.nat(towns.length - 1)), createDegreesArbitrary(0.1))
  .map(([index, offset]) => ({ ...towns[index], lat: towns[index].lat + offset }));
const examples = [
  [{ lat: 90, lon: 0 }],
  [{ lat: -90, lon: 0 }],
  [{ lat: -16.8, lon: 180 }],
  [{ lat: -16.5, lon: -179.99 }],
];

test('the atlas holds every town, each in a known zone', async () => {
  expect(towns).toHaveLength(199_568);
  const zones = await atlas.rows('SELECT DISTINCT timezone FROM areas', []);
  expect(zones.flat().filter((zone) => !isKnownZone(zone))).toEqual([]);
});

describe('nearest', () => {
  test('matches a linear scan of all towns', async () => {
    await fc.assert(
      fc.asyncProperty(fc.oneof(anyPosition, positionNearTown), async (position) => {
        const expectedKm = towns.reduce((km, town) => Math.min(km, distanceKm(position, town)), Infinity);
        expect((await search.nearest(position.lat, position.lon)).distanceKm).toBeCloseTo(expectedKm, 6);
      }),
      { seed: 1, numRuns: 30, examples },
    );
  });

  test('gives the town and its height, not the island that stands there', async () => {
    const [bali] = await search.find('bali');
    expect(await search.nearest(bali.lat, bali.lon)).toMatchObject({ name: 'Denpasar' });
    expect(await search.nearest(46.02, 7.75)).toMatchObject({ name: 'Zermatt', elevationM: 1608 });
  });

  test.each([
    [NaN, 0],
    [91, 0],
    [0, Infinity],
  ])('refuses %d, %d', (lat, lon) => expect(search.nearest(lat, lon)).rejects.toThrow(RangeError));
});

describe('describe', () => {
  test.each([
    ['Sydney', -33.87, 151.21],
    ['London', 51.51, -0.13],
    ['Denver', 39.74, -104.99],
    ['Paris', 48.86, 2.29],
    ['New York', 40.76, -73.99],
    ['Tokyo', 35.68, 139.69],
    ['Auckland', -36.85, 174.76],
    ['Sydney', -33.86, 151.22],
    ['Rome', 41.9, 12.47],
    ['Vatican City', 41.9, 12.45],
    ['Windsor, ON', 42.31, -83.04],
    ['Coolangatta', -28.17, 153.53],
    ['Madrid', 40.42, -3.7],
    ['Delhi', 28.61, 77.21],
    ['Santa Monica', 34.02, -118.49],
    ['Hoboken, NJ', 40.74, -74.03],
    ['Versailles', 48.8, 2.13],
    ['Zermatt', 46.02, 7.75],
    ['El Paso, TX', 31.76, -106.49],
    ['Ciudad Juárez', 31.73, -106.48],
    ['Tweed Heads', -28.18, 153.54],
    ['Tornio', 65.85, 24.15],
  ])('%s is at %d, %d, with the key and zone that a search gives', async (query, lat, lon) => {
    const [town] = await search.find(query);
    expect(await search.describe(lat, lon)).toEqual({ ...town, lat, lon });
  });

  test.each([
    [-16.8, 180, 'Near Labasa', 'Pacific/Fiji'],
    [-24, 126, '24.0°S 126.0°E', 'Australia/Perth'],
    [30, -140, '30.0°N 140.0°W', 'Etc/GMT+9'],
    [-30, 85, '30.0°S 85.0°E', 'Etc/GMT-6'],
  ])('far from a town, %d, %d is "%s"', async (lat, lon, name, timezone) => {
    const place = await search.describe(lat, lon);
    expect(place).toMatchObject({ name, timezone });
    expect(place.key).not.toBe((await search.nearest(lat, lon)).key);
  });

  test.each([
    [-45.57, -72.07, 'America/Coyhaique'],
    [-3.85, -32.42, 'America/Noronha'],
  ])('corrects the outdated GeoNames zone at %d, %d to %s', async (lat, lon, timezone) => {
    expect(await search.describe(lat, lon)).toMatchObject({ timezone });
  });

  test('keeps any coordinates, and gives them a known zone', async () => {
    await fc.assert(
      fc.asyncProperty(anyPosition, async ({ lat, lon }) => {
        const place = await search.describe(lat, lon);
        expect(place).toMatchObject({ lat, lon });
        expect(isKnownZone(place.timezone)).toBe(true);
      }),
      { seed: 1, examples },
    );
  });
});
