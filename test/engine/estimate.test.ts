import { describe, expect, it } from 'vitest';
import { offerFor } from '../../src/engine/daysSun';
import { limitFor } from '../../src/engine/dose';
import { timeToLimit } from '../../src/engine/phrases';
import { HOUR, MINUTE } from '../../src/engine/zonedTime';
import { SYDNEY } from '../support/places';
import { DEFAULT_REQUEST } from '../support/scenarios';
import { NOON, sydneyTime } from '../support/time';
import { buildForecast, constantUv, PEAKED_DAY } from '../support/uvProfiles';

const buildCurveFromNoon = (...values) => values.map((uv, index) => ({ time: NOON + index * HOUR, uv }));

const CURVES = {
  'UV 8': buildForecast(constantUv(8)).hourly,
  'UV 3': buildForecast(constantUv(3)).hourly,
  'UV 0': buildForecast(constantUv(0)).hourly,
  'UV 6, 2, 0': buildCurveFromNoon(6, 2, 0),
  'a curve that ends at UV 1': buildCurveFromNoon(2, 1),
  'the peaked day': buildForecast(PEAKED_DAY).hourly,
};

function getEstimate(curveName, time, overrides) {
  const now = sydneyTime(time);
  const context = { curve: CURVES[curveName], timezone: SYDNEY.timezone, sessions: [] };
  const { granted } = offerFor({ ...DEFAULT_REQUEST, ...overrides }, context, now);
  return { minutes: (granted.limitAt - now) / MINUTE, text: timeToLimit(granted, now) };
}

describe('the estimate', () => {
  it.each([
    ['UV 8', '12:00', {}, 20.83, '21 min'],
    ['UV 8', '12:00', { spf: 30, beach: true }, 250, '250 min'],
    ['UV 8', '12:00', { mode: 'tan' }, 10.42, '10 min'],
    ['UV 8', '12:00', { beach: true }, 16.67, '17 min'],
    ['UV 8', '12:00', { spf: 15 }, 156.25, '156 min'],
    ['UV 6, 2, 0', '12:00', {}, 34.32, '34 min'],
    ['UV 6, 2, 0', '12:00', { skinType: 3 }, 56.83, '57 min'],
    ['the peaked day', '09:00', {}, 25.91, '26 min'],
    ['the peaked day', '09:00', { spf: 30 }, 262.87, '263 min'],
    ['the peaked day', '15:00', {}, 30.33, '30 min'],
    ['the peaked day', '05:30', {}, 130, '130 min'],
    ['the peaked day', '06:00', { spf: 50 }, 624.08, '600+ min'],
    ['UV 3', '12:00', { spf: 30 }, 833.33, '600+ min'],
    ['a curve that ends at UV 1', '12:00', {}, 136.67, '137 min'],
    ['a curve that ends at UV 1', '12:00', { spf: 15 }, 1220, '600+ min'],
  ])('on %s from %s with %j is %d minutes', (curveName, time, overrides, minutes, text) => {
    expect(getEstimate(curveName, time, overrides)).toEqual({ minutes: expect.closeTo(minutes, 2), text });
  });

  it.each([
    ['UV 6, 2, 0', '12:00', { skinType: 5 }],
    ['the peaked day', '16:30', {}],
    ['the peaked day', '23:30', {}],
    ['UV 0', '12:00', {}],
  ])('on %s from %s with %j expects no burn today', (curveName, time, overrides) => {
    expect(getEstimate(curveName, time, overrides).text).toBe('No burn expected today');
  });
});

describe('the limit', () => {
  it.each([
    [1, 200, 100],
    [2, 250, 125],
    [3, 350, 175],
    [4, 450, 225],
    [5, 600, 300],
    [6, 1000, 500],
  ])('of skin type %i is %i J/m² in burn mode and %i in tan mode', (skinType, burnJ, tanJ) => {
    expect([limitFor(skinType, 'burn'), limitFor(skinType, 'tan')]).toEqual([burnJ, tanJ]);
  });

  it.each([
    ['burn', 125, 125],
    ['burn', 249.999999, 0],
    ['burn', 400, 0],
    ['tan', 50, 125],
    ['tan', 125, 62.5],
    ['tan', 200, 0],
  ])('in %s mode after %d J/m² is %d J/m²', (mode, earlierJ, expectedJ) => {
    expect(limitFor(2, mode, earlierJ)).toBe(expectedJ);
  });
});
