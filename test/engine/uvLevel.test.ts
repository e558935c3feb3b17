import { expect, it } from 'vitest';
import { levelOf, shownUv } from '../../src/engine/uvLevel';

it.each([
  [0, 0, 'Low', /no protection needed/i],
  [2.49, 2, 'Low', /no protection needed/i],
  [2.5, 3, 'Moderate', /sunscreen and a hat/i],
  [5.49, 5, 'Moderate', /sunscreen and a hat/i],
  [5.5, 6, 'High', /shade at midday/i],
  [7.49, 7, 'High', /shade at midday/i],
  [7.5, 8, 'Very high', /minimise exposure/i],
  [10.49, 10, 'Very high', /minimise exposure/i],
  [10.5, 11, 'Extreme', /avoid the sun/i],
  [21, 21, 'Extreme', /avoid the sun/i],
])('shows UV %d as %i, %s', (uv, shown, name, advice) => {
  expect(shownUv(uv)).toBe(shown);
  expect(levelOf(uv)).toMatchObject({ name, advice: expect.stringMatching(advice) });
});
