import { describe, expect, it } from 'vitest';
import { getPeakUv, getRelativeError } from './support';

// docs/forecast.md lists the source of each expected value.
describe('peak UV', () => {
  it.each([
    ['Paranal', '01-15', 16, -24.627, -70.404],
    ['Chajnantor', '01-15', 20, -23, -67.75],
    ['Lhasa', '07-01', 15.6, 29.67, 91.13],
    ['Bogotá', '03-20', 17.3, 4.711, -74.072],
    ['Batu Pahat', '03-20', 14.6, 1.855, 102.931],
    ['Cairo', '06-21', 11.4, 30.044, 31.236],
    ['Berlin', '06-21', 6.7, 52.52, 13.41],
    ['Ushuaia', '12-21', 7.8, -54.85, -68.31],
    ['Palmer Station', '11-27', 9.2, -64.77, -64.05],
  ])('at %s on %s is within a tenth of the published %d', async (_, monthDay, expectedUv, lat, lon) => {
    expect(getRelativeError(await getPeakUv(lat, lon, monthDay), expectedUv)).toBeLessThan(0.1);
  });
});
