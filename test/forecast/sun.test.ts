import { describe, expect, it } from 'vitest';
import { seasonAt, sunDistanceAu } from '../../src/engine/clearSky/season';
import { sunPosition } from '../../src/engine/sun';

describe('sunDistanceAu', () => {
  it.each([
    ['2027-01-03', 0.9833],
    ['2027-04-04', 1],
    ['2027-07-05', 1.0167],
    ['1965-07-04', 1.0167],
  ])('on %s is %d', (date, expectedAu) => {
    expect(sunDistanceAu(seasonAt(Date.parse(date)))).toBeCloseTo(expectedAu, 3);
  });
});

describe('sunPosition at solar noon in Greenwich on the June solstice', () => {
  const greenwich = { lat: 51.48, lon: 0 };
  const solarNoon = Date.parse('2027-06-21T12:02Z');
  const axialTilt = 23.44;

  it('has an altitude of the colatitude plus the axial tilt', () => {
    expect(sunPosition(solarNoon, greenwich).altitude).toBeCloseTo(90 - greenwich.lat + axialTilt, 1);
  });

  it('has an azimuth of 180°', () => {
    expect(sunPosition(solarNoon, greenwich).azimuth).toBeCloseTo(180, 0);
  });
});
