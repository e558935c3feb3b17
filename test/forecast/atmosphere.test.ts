import { describe, expect, it } from 'vitest';
import { getOzoneHoleFactor } from '../../src/engine/clearSky/ozoneHole';
import { getNoonSky } from './support';

describe('aerosol depth', () => {
  it("in the Himalayas is less than half of Delhi's", async () => {
    const delhi = await getNoonSky(28.65, 77.23, '05-15');
    const kyelang = await getNoonSky(32.572, 77.024, '05-15');
    expect(kyelang.aerosolDepth).toBeLessThan(delhi.aerosolDepth / 2);
  });

  it.each([
    ['Honolulu', '07-15', 21.3, -157.85],
    ['Papeete', '01-15', -17.54, -149.57],
    ['Auckland', '01-15', -36.85, 174.76],
    ['Ushuaia', '01-15', -54.81, -68.31],
    ['Longyearbyen', '06-15', 78.22, 15.63],
  ])('is low in the remote air of %s on %s', async (_, monthDay, lat, lon) => {
    const { aerosolDepth } = await getNoonSky(lat, lon, monthDay);
    expect(aerosolDepth).toBeLessThan(0.15);
  });

  it.each([
    ['La Rochelle', '07-15', 46.16, -1.15],
    ['Sydney', '01-15', -33.87, 151.21],
  ])('is continental on the coast at %s on %s', async (_, monthDay, lat, lon) => {
    const { aerosolDepth } = await getNoonSky(lat, lon, monthDay);
    expect(aerosolDepth).toBeCloseTo(0.25, 1);
  });

  it('includes Saharan dust in Cape Verde in July', async () => {
    const { aerosolDepth } = await getNoonSky(16.6, -22.9, '07-15');
    expect(aerosolDepth).toBeGreaterThan(0.5);
  });
});

describe('ozone', () => {
  it('is below 180 DU over Antarctica in October', async () => {
    const { ozoneDu } = await getNoonSky(-80, 0, '10-15');
    expect(ozoneDu).toBeLessThan(180);
  });

  it('is below the 220 DU ozone hole threshold on the Antarctic Peninsula in October', async () => {
    const { ozoneDu } = await getNoonSky(-64.77, -64.05, '10-20');
    expect(ozoneDu).toBeLessThan(220);
  });

  it.each([
    ['in Antarctica in March', -80, 2],
    ['in New Zealand in October', -46, 9],
    ['in the Arctic in October', 80, 9],
  ])('is not reduced %s', (_, lat, month) => {
    expect(getOzoneHoleFactor(lat, month)).toBe(1);
  });
});
