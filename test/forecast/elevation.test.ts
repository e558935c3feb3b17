import { describe, expect, it } from 'vitest';
import { estimateGround } from '../../src/engine/clearSky/ground';
import { getNoonSky, getRelativeError } from './support';

const getHeightKm = async (lat, lon) => (await getNoonSky(lat, lon, '07-15')).heightKm;

describe('elevation', () => {
  it("is the town's in the centre of Zermatt", async () => {
    expect(await getHeightKm(46.02, 7.749)).toBeCloseTo(1.608, 1);
  });

  it("is the terrain's on the Gornergrat, 5 km from Zermatt", async () => {
    expect(await getHeightKm(45.983, 7.785)).toBeGreaterThan(2.9);
  });

  it("is the terrain's in a town of unknown elevation", () => {
    const cells = [{ heightKm: 3, rowsAway: 0, columnsAway: 0 }];
    expect(estimateGround(cells, { distanceKm: 0, elevationM: null }).heightKm).toBe(3);
  });

  it('is 0 on the open ocean', async () => {
    expect(await getHeightKm(-30, -130)).toBe(0);
  });

  it.each([
    ['Summit Station', 3.2, 72.58, -38.46],
    ['the South Pole', 2.84, -90, 0],
  ])('at %s is that of the ice surface, %d km', async (_, expectedKm, lat, lon) => {
    expect(getRelativeError(await getHeightKm(lat, lon), expectedKm)).toBeLessThan(0.1);
  });
});
