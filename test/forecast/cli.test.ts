import { afterEach, describe, expect, it, vi } from 'vitest';
import { forecastReply } from '../../dev/cli/forecast';
import { getForecast } from './support';

afterEach(() => {
  vi.unstubAllEnvs();
});

describe('forecastReply', () => {
  const sydneyLine = '-33.87,151.21,2027-01-10T01:00:00Z';

  it("returns the provider's reply", async () => {
    const reply = await forecastReply(sydneyLine);
    const hourly = reply.hourly.map(({ time, uv }) => ({ time: Date.parse(time), uv }));
    expect({ ...reply, hourly }).toEqual(await getForecast(-33.87, 151.21, '2027-01-10T01:00:00Z'));
  });

  it('formats times as ISO 8601', async () => {
    const { hourly } = await forecastReply(sydneyLine);
    expect(hourly[0].time).toBe('2027-01-09T13:00:00.000Z');
  });

  it('formats dates as YYYY-MM-DD', async () => {
    const { daily } = await forecastReply(sydneyLine);
    expect(daily[0].date).toBe('2027-01-10');
  });

  it.each([
    ' 51.5 , 0 , 2027-01-10T23:30:00.000Z ',
    '+51.5,0.0,2027-01-11T10:30+11:00',
    '51.5,0,2027-01-10T12:00:00.123456+00:00',
    '51.5,0,2027-01-10 23:30',
    '5.15e1,0,2027-01-10',
  ])('parses %j', async (line) => {
    expect(await forecastReply(line)).toEqual(await forecastReply('51.5,0,2027-01-10T12:00:00Z'));
  });

  it("parses a time without an offset as UTC, not in the host's zone", async () => {
    vi.stubEnv('TZ', 'America/Denver');
    const { daily } = await forecastReply('51.5,0,2027-01-10T23:30');
    expect(daily[0].date).toBe('2027-01-10');
  });

  it.each([
    ['', 'lat must be a number'],
    ['north,0,2027-01-10T12:00Z', 'lat must be a number'],
    ['91,0,2027-01-10T12:00Z', 'lat must be from -90 to 90'],
    ['51.5,,2027-01-10T12:00Z', 'lon must be a number'],
    ['51.5,0', 'time must be a valid ISO 8601 time'],
    ['51.5,0,noon', 'time must be a valid ISO 8601 time'],
    ['51.5,0,1200', 'time must be a valid ISO 8601 time'],
    ['51.5,0,0001-01-01T12:00Z', 'from 1900 to 2099'],
    ['51.5,0,2027-02-30T12:00Z', 'time must be a valid ISO 8601 time'],
    ['51.5,0,2027-01-10T12:00+zone', 'time must be a valid ISO 8601 time'],
    ['51.5,0,2027-01-10T12:00Z,extra', 'there must be only 3 fields'],
  ])('rejects %j: %s', async (line, expectedMessage) => {
    await expect(forecastReply(line)).rejects.toThrow(expectedMessage);
  });
});
