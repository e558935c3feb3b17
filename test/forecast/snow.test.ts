import { describe, expect, it } from 'vitest';
import { getNoonSky, getPeakUv, getRelativeError, getSkyModel } from './support';

describe('peak UV', () => {
  it.each([
    ['Zermatt', '03-15', 4.7, 46.02, 7.749],
    ['Aspen', '03-15', 7.3, 39.191, -106.818],
    ['Perisher Valley', '08-20', 4.8, -36.405, 148.41],
    ['Kyelang', '03-01', 8.8, 32.572, 77.024],
    ['Kiruna', '04-20', 2.6, 67.856, 20.225],
  ])(
    'at %s on %s is within a tenth of %d, the value over snow',
    async (_, monthDay, expectedUv, lat, lon) => {
      expect(getRelativeError(await getPeakUv(lat, lon, monthDay), expectedUv)).toBeLessThan(0.1);
    },
  );

  it('in Madrid on 06-21 is near 9.5, the value without snow', async () => {
    expect(await getPeakUv(40.417, -3.703, '06-21')).toBeCloseTo(9.5, 0);
  });
});

describe('ground albedo', () => {
  it.each([
    ['Mount Hutt', '09-20', -43.496, 171.54],
    ['Whakapapa', '09-20', -39.237, 175.557],
    ['Portillo', '09-10', -32.836, -70.129],
    ['Cerro Catedral', '08-20', -41.168, -71.44],
    ['Afriski', '07-20', -28.82, 28.728],
    ['Oukaïmeden', '02-20', 31.205, -7.86],
    ['Mzaar', '02-20', 33.995, 35.84],
    ['Gulmarg', '03-01', 34.05, 74.38],
    ['Niseko', '03-20', 42.862, 140.7],
    ['Arizona Snowbowl', '03-15', 35.33, -111.71],
    ['Jungfraujoch', '07-15', 46.547, 7.985],
    ['Fargo', '03-01', 46.88, -96.79],
    ['Moscow', '03-15', 55.75, 37.62],
    ['Harbin', '02-15', 45.75, 126.65],
  ])('includes snow at %s on %s', async (_, monthDay, lat, lon) => {
    const { groundAlbedo } = await getNoonSky(lat, lon, monthDay);
    expect(groundAlbedo).toBeGreaterThan(0.5);
  });

  it.each([
    ['Summit Station', '06-21', 72.58, -38.46],
    ['the South Pole', '12-21', -90, 0],
  ])('is that of an ice sheet at %s on %s', async (_, monthDay, lat, lon) => {
    const { groundAlbedo } = await getNoonSky(lat, lon, monthDay);
    expect(groundAlbedo).toBeGreaterThan(0.9);
  });

  it.each([
    ['the Sahara', 18, 15],
    ['Tamanrasset', 22.785, 5.523],
    ['Riyadh', 24.69, 46.72],
    ['Las Vegas', 36.17, -115.14],
    ['Alice Springs', -23.7, 133.88],
    ['San Pedro de Atacama', -22.91, -68.2],
    ['Cusco', -13.52, -71.97],
    ['El Alto', -16.5, -68.17],
    ['Cerro de Pasco', -10.67, -76.26],
    ['Quito', -0.23, -78.52],
    ['Bogotá', 4.71, -74.07],
    ['Addis Ababa', 9.03, 38.75],
    ['Mexico City', 19.43, -99.13],
  ])('excludes snow in %s in every month', async (_, lat, lon) => {
    const getSky = await getSkyModel(lat, lon);
    const monthlyAlbedos = Array.from(
      { length: 12 },
      (_, month) => getSky(Date.UTC(2027, month, 15)).groundAlbedo,
    );
    expect(Math.max(...monthlyAlbedos)).toBeCloseTo(0.05);
  });

  it.each([
    ['Nice', '02-15', 43.7, 7.27],
    ['Santiago', '08-15', -33.46, -70.65],
  ])('stays low in %s on %s, below snow-covered mountains', async (_, monthDay, lat, lon) => {
    const { groundAlbedo } = await getNoonSky(lat, lon, monthDay);
    expect(groundAlbedo).toBeLessThan(0.1);
  });
});
