import { describe, expect, it } from 'vitest';
import { usable } from '../../src/engine/forecastRules';
import { DAY, HOUR, MINUTE, SECOND } from '../../src/engine/zonedTime';
import { forecastQuery, refresh } from '../../src/state/forecasts';
import { wake } from '../../src/state/lifecycle';
import {
  createOnboardedPhone,
  doubleTap,
  refreshActivePlace,
  startDefaultSession,
} from '../support/scenarios';
import { NOON, sydneyTime } from '../support/time';
import { buildForecast, constantUv, PEAKED_DAY } from '../support/uvProfiles';

const VALID_REPLY = buildForecast(constantUv(4));

/** Today shows the stale badge while this is 'error'. */
function getQueryStatus({ app, activePlace }) {
  return app.queries.getQueryState(forecastQuery(app, activePlace).queryKey).status;
}

describe('an invalid reply', () => {
  const { hourly, daily } = VALID_REPLY;
  const replaceOneUv = (uv) => ({ hourly: hourly.with(100, { ...hourly[100], uv }) });
  const shiftHours = (offset) => ({ hourly: hourly.map(({ time, uv }) => ({ time: time + offset, uv })) });

  it.each([
    ['UV 850', replaceOneUv(850)],
    ['UV -1', replaceOneUv(-1)],
    ['UV NaN', replaceOneUv(NaN)],
    ['UV null', replaceOneUv(null)],
    ['no hours', { hourly: [] }],
    ['hours out of order', { hourly: hourly.with(20, hourly[21]).with(21, hourly[20]) }],
    ['a repeated hour', { hourly: hourly.toSpliced(20, 0, hourly[20]) }],
    ['no hours between dawn and dusk', { hourly: hourly.toSpliced(7, 11) }],
    ['only past hours', shiftHours(-10 * DAY)],
    ['hours that start tomorrow', shiftHours(DAY)],
    ['no days', { daily: [] }],
    ['days out of order', { daily: daily.toReversed() }],
    ['a daily peak of 850', { daily: daily.with(3, { ...daily[3], uvMax: 850 }) }],
  ])('with %s is refused whole', async (_, overrides) => {
    const phone = await createOnboardedPhone();
    const [expectedTables, expectedForecast] = [phone.readAllTables(), phone.activeForecast];
    phone.getForecast = async () => ({ ...VALID_REPLY, ...overrides });
    await refreshActivePlace(phone);
    expect(getQueryStatus(phone)).toBe('error');
    expect(phone.activeForecast).toBe(expectedForecast);
    expect(phone.readAllTables()).toEqual(expectedTables);
  });
});

describe('a slow provider', () => {
  it.each([
    [9.9, 'success', 4],
    [10.1, 'error', 8],
  ])('that answers after %d s leaves status %s and UV %i', async (seconds, expectedStatus, expectedUv) => {
    const phone = await createOnboardedPhone();
    phone.getForecast = () => new Promise((resolve) => setTimeout(resolve, seconds * SECOND, VALID_REPLY));
    await Promise.all([refreshActivePlace(phone), phone.runTimers(MINUTE)]);
    expect(getQueryStatus(phone)).toBe(expectedStatus);
    expect(phone.activeForecast.hourly[0].uv).toBe(expectedUv);
  });
});

describe('refreshing', () => {
  it.each([
    ['keeps a cache of 30 minutes', NOON + 30 * MINUTE, NOON],
    ['replaces a cache of 31 minutes', NOON + 31 * MINUTE, NOON + 31 * MINUTE],
    ['replaces the cache after the clock went back an hour', NOON - HOUR, NOON - HOUR],
  ])('on return to the foreground %s', async (_, time, expectedFetchTime) => {
    const phone = await createOnboardedPhone();
    phone.setTime(time);
    await phone.run(wake);
    expect(phone.activeForecast.fetchedAt).toBe(expectedFetchTime);
  });

  it('calls the provider once for two simultaneous requests', async () => {
    const phone = await createOnboardedPhone();
    const callCount = phone.faults.countCalls('forecast.getForecast');
    await phone.run(doubleTap(refresh), phone.activePlace);
    expect(phone.faults.countCalls('forecast.getForecast')).toBe(callCount + 1);
  });

  it('clears the error once the provider recovers', async () => {
    const phone = await createOnboardedPhone();
    const stopFailing = phone.faults.failCalls('forecast');
    await refreshActivePlace(phone);
    stopFailing();
    await refreshActivePlace(phone);
    expect(getQueryStatus(phone)).toBe('success');
  });

  it('upserts one history row for each date', async () => {
    const phone = await createOnboardedPhone({ uv: PEAKED_DAY });
    await phone.restart(sydneyTime('15:00'));
    await phone.restart(sydneyTime('08:00', 1));
    expect(phone.readTable('uvHistory')).toMatchObject([
      { date: '2027-01-12', uvMax: 12, uvAtCheck: 6, checkedAt: sydneyTime('15:00') },
      { date: '2027-01-13', uvMax: 12, uvAtCheck: 4, checkedAt: sydneyTime('08:00', 1) },
    ]);
  });
});

describe('while the provider fails', () => {
  async function restartOffline(time, options) {
    const phone = await createOnboardedPhone(options);
    phone.faults.failCalls('forecast');
    await phone.restart(time);
    return phone;
  }

  async function expectNoData(phone) {
    expect(usable(phone.activeForecast, Date.now())).toBeNull();
    expect(await phone.run(startDefaultSession)).toBe(false);
  }

  it.each([2, 24])('a cache of %i hours is stale, and a session can start on it', async (ageHours) => {
    const phone = await restartOffline(NOON + ageHours * HOUR);
    expect(getQueryStatus(phone)).toBe('error');
    expect(await phone.run(startDefaultSession)).toBe(true);
  });

  it('a cache older than 24 hours is no data', async () => {
    await expectNoData(await restartOffline(NOON + DAY + MINUTE));
  });

  it('a missing cache is no data', async () => {
    await expectNoData(
      await createOnboardedPhone({ getForecast: () => Promise.reject(new Error('Refused')) }),
    );
  });

  it('a cache whose hours ended last night is no data, rather than UV 0', async () => {
    const forecast = buildForecast(PEAKED_DAY);
    const getForecast = async () => ({ ...forecast, hourly: forecast.hourly.slice(0, 24) });
    await expectNoData(await restartOffline(sydneyTime('11:00', 1), { getForecast }));
  });

  it('a cache whose hours start tomorrow, after the date went back, is no data', async () => {
    await expectNoData(await restartOffline(sydneyTime('12:30', -1), { uv: PEAKED_DAY }));
  });
});
