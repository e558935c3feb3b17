import { expect, test } from 'vitest';
import { timeRange } from '../../src/engine/phrases';

test.each([
  ['15T09:10', '15T17:00', false, '9:10 AM – 5 PM'],
  ['15T06:00', '15T09:10', false, '6 – 9:10 AM'],
  ['15T11:00', '16T01:00', false, '11 AM – 1 AM'],
  ['15T06:00', '15T09:10', true, '06:00 – 09:10'],
  ['15T00:00', '15T23:59', false, 'All day'],
])('the range from %s to %s with uses24h=%s reads "%s"', (start, end, uses24h, expected) => {
  const span = { from: Date.parse(`2027-01-${start}Z`), to: Date.parse(`2027-01-${end}Z`) };

  expect(timeRange(span, { timezone: 'UTC', uses24h })).toBe(expected);
});
