import { describe, expect, it } from 'vitest';
import { timeInSun } from '../../src/engine/session';
import { HOUR, MINUTE } from '../../src/engine/zonedTime';
import { wake } from '../../src/state/lifecycle';
import { addPlace } from '../../src/state/places';
import {
  endSession,
  markSummarySeen,
  pauseSession,
  resumeSession,
  setExposure,
} from '../../src/state/sessions';
import { setProfile } from '../../src/state/settings';
import { DENVER, MELBOURNE } from '../support/places';
import {
  createOnboardedPhone,
  createPhoneInSession,
  doubleTap,
  refreshActivePlace,
  startDefaultSession,
} from '../support/scenarios';
import { NOON, sydneyTime } from '../support/time';
import { buildForecast, constantUv, PEAKED_DAY } from '../support/uvProfiles';

/** When skin type 2 reaches 250 J/m² under UV 8, from noon. */
const LIMIT_TIME = sydneyTime('12:20:50');

describe('starting a session', () => {
  it('stores one session when Start is tapped twice', async () => {
    const phone = await createOnboardedPhone();
    await phone.run(doubleTap(startDefaultSession));
    expect(phone.readTable('sessions')).toMatchObject([{ state: 'running', startedAt: NOON, limitJ: 250 }]);
  });

  it('is possible before dawn', async () => {
    const phone = await createPhoneInSession({ uv: PEAKED_DAY, now: sydneyTime('05:30') });
    expect(phone.getPendingTimes('limit')).toEqual([sydneyTime('07:40')]);
  });

  it('is refused without Pro', async () => {
    const phone = await createOnboardedPhone({ storeState: 'free' });
    expect(await phone.run(startDefaultSession)).toBe(false);
    expect(phone.readTable('sessions')).toEqual([]);
  });
});

describe('a session whose app was killed', () => {
  it('is running at 72% after 15 minutes', async () => {
    const phone = await createPhoneInSession();
    await phone.restart(sydneyTime('12:15'));
    expect(phone.activeSession).toMatchObject({ state: 'running', doseJ: 180, limitJ: 250 });
  });

  it('alerts at the limit while the app is dead', async () => {
    const phone = await createPhoneInSession();
    phone.kill();
    phone.setTime(LIMIT_TIME);
    expect(phone.getDelivered('limit')).toMatchObject([{ at: LIMIT_TIME }]);
  });

  it('is completed at the true time of its limit', async () => {
    const phone = await createPhoneInSession();
    await phone.restart(sydneyTime('12:40'));
    expect(phone.readTable('sessions')).toMatchObject([
      { state: 'completed', endedAt: LIMIT_TIME, doseJ: 250 },
    ]);
  });

  it('requests its summary until that has been seen', async () => {
    const phone = await createPhoneInSession();
    const { id } = phone.activeSession;
    await phone.restart(sydneyTime('12:40'));
    await phone.restart();
    expect(phone.facts.unseenSummaryId).toBe(id);

    await phone.run(markSummarySeen, id);
    await phone.restart();
    expect(phone.facts.unseenSummaryId).toBeNull();
  });

  it('is loaded for its unseen summary, however long ago it finished', async () => {
    const phone = await createPhoneInSession();
    const { id } = phone.activeSession;
    await phone.restart(sydneyTime('12:40'));

    await phone.restart(sydneyTime('12:00', 30));

    expect(phone.facts.sessions).toMatchObject([{ id, state: 'completed' }]);
  });

  it('is counted on its cached curve, even when opened a month later', async () => {
    const phone = await createPhoneInSession();
    phone.uv = constantUv(1);
    await phone.restart(sydneyTime('12:00', 30));
    expect(phone.readTable('sessions')).toMatchObject([{ state: 'completed', endedAt: LIMIT_TIME }]);
  });
});

describe('finishing a session', () => {
  it('gives one alert and one haptic at the limit', async () => {
    const phone = await createPhoneInSession();
    for (const time of [LIMIT_TIME - 1, LIMIT_TIME, LIMIT_TIME + 1]) await phone.updateAt(time);
    expect(phone.getDelivered('limit')).toHaveLength(1);
    expect(phone.haptics).toEqual(['alarm']);
  });

  it('stores the dose and cancels every alert on End', async () => {
    const phone = await createPhoneInSession({ request: { spf: 30 } });
    phone.setTime(sydneyTime('12:10'));
    await phone.run(endSession);
    expect(phone.readTable('sessions')).toMatchObject([
      { state: 'ended', endedAt: sydneyTime('12:10'), doseJ: 8 },
    ]);
    expect(phone.getPending()).toEqual([]);
  });

  it('ends a running session at hour 12', async () => {
    const phone = await createPhoneInSession({ uv: constantUv(3), request: { spf: 30 } });
    await phone.restart(NOON + 13 * HOUR);
    expect(phone.readTable('sessions')).toMatchObject([
      { state: 'ended', endedAt: NOON + 12 * HOUR, doseJ: 216 },
    ]);
    expect(phone.getPending()).toEqual([]);
  });

  it('ends a paused session at hour 12', async () => {
    const phone = await createPhoneInSession({ uv: constantUv(3), request: { spf: 30 } });
    await phone.run(pauseSession);
    await phone.restart(NOON + 13 * HOUR);
    expect(phone.readTable('sessions')).toMatchObject([
      { state: 'ended', endedAt: NOON + 12 * HOUR, doseJ: 0, pausedMs: 12 * HOUR },
    ]);
    expect(phone.getPending()).toEqual([]);
  });

  it.each([
    ['Pause', pauseSession],
    ['End', endSession],
  ])('stays completed when %s is tapped after the limit', async (_, action) => {
    const phone = await createPhoneInSession();
    phone.setTime(sydneyTime('12:21'));
    await phone.run(action);
    expect(phone.readTable('sessions')).toMatchObject([{ state: 'completed', endedAt: LIMIT_TIME }]);
  });
});

describe('a session paused at 12:05', () => {
  async function createPausedPhone() {
    const phone = await createPhoneInSession();
    phone.setTime(sydneyTime('12:05'));
    await phone.run(pauseSession);
    return phone;
  }

  it('has no limit alert or warning pending', async () => {
    const phone = await createPausedPhone();
    expect([...phone.getPending('limit'), ...phone.getPending('warning')]).toEqual([]);
  });

  it('reaches its limit at 12:50:50 when resumed at 12:35', async () => {
    const phone = await createPausedPhone();
    await phone.restart(sydneyTime('12:35'));
    await phone.run(resumeSession);
    expect(phone.activeSession).toMatchObject({ state: 'running', doseJ: 60, pausedMs: 30 * MINUTE });
    expect(phone.getPendingTimes('limit')).toEqual([sydneyTime('12:50:50')]);
  });

  it('asks once, after 15 minutes, whether the user is still in the shade', async () => {
    const phone = await createPausedPhone();
    for (const time of ['12:10', '12:21', '12:40', '14:00']) await phone.restart(sydneyTime(time));
    expect(phone.getDelivered()).toMatchObject([
      { at: sydneyTime('12:20'), text: expect.stringContaining('Still in the shade?') },
    ]);
    expect(phone.getPending()).toEqual([]);
  });

  it('cancels that question on Resume', async () => {
    const phone = await createPausedPhone();
    await phone.run(resumeSession);
    expect(phone.getPending('pause')).toEqual([]);
  });
});

describe('a change after 10 minutes of a session', () => {
  async function createPhoneAfterTenMinutes() {
    const phone = await createPhoneInSession();
    phone.setTime(sydneyTime('12:10'));
    return phone;
  }

  function expectLimitAt(phone, time) {
    expect(phone.activeSession).toMatchObject({ doseJ: 120, limitJ: 250, skinType: 2, placeName: 'Sydney' });
    expect(phone.getPendingTimes('limit')).toEqual([time]);
  }

  it('from UV 8 to UV 4 moves the limit to 12:31:40', async () => {
    const phone = await createPhoneAfterTenMinutes();
    phone.uv = constantUv(4);
    await refreshActivePlace(phone);
    expectLimitAt(phone, sydneyTime('12:31:40'));
  });

  it('to SPF 30 leaves 162.5 minutes', async () => {
    const phone = await createPhoneAfterTenMinutes();
    await phone.run(setExposure, { spf: 30 });
    expectLimitAt(phone, sydneyTime('12:10') + 162.5 * MINUTE);
  });

  it('to the beach moves the limit to 12:18:40', async () => {
    const phone = await createPhoneAfterTenMinutes();
    await phone.run(setExposure, { beach: true });
    expectLimitAt(phone, sydneyTime('12:18:40'));
  });

  it('to a failing provider leaves the limit unchanged', async () => {
    const phone = await createPhoneAfterTenMinutes();
    phone.faults.failCalls('forecast');
    await refreshActivePlace(phone);
    await phone.restart();
    expectLimitAt(phone, LIMIT_TIME);
  });

  it('of the active place leaves the limit unchanged', async () => {
    const phone = await createPhoneAfterTenMinutes();
    phone.uv = constantUv(1);
    await phone.run(addPlace, MELBOURNE);
    await phone.restart();
    expectLimitAt(phone, LIMIT_TIME);
  });

  it('of the profile’s skin type leaves the limit unchanged', async () => {
    const phone = await createPhoneAfterTenMinutes();
    await phone.run(setProfile, { skinType: 6 });
    expectLimitAt(phone, LIMIT_TIME);
  });

  it('of the phone’s time zone leaves the limit unchanged', async () => {
    const phone = await createPhoneAfterTenMinutes();
    phone.clockFace = { timezone: DENVER.timezone, uses24h: false };
    await phone.run(wake);
    expectLimitAt(phone, LIMIT_TIME);
  });
});

describe('a clock that goes back an hour', () => {
  it('keeps the dose and the time left', async () => {
    const phone = await createPhoneInSession();
    await phone.updateAt(sydneyTime('12:10'));
    await phone.updateAt(sydneyTime('11:10'));
    expect(phone.activeSession.doseJ).toBe(120);
    expect(phone.getPendingTimes('limit')).toEqual([sydneyTime('11:20:50')]);
  });

  it('does not stop the count', async () => {
    const phone = await createPhoneInSession();
    await phone.updateAt(sydneyTime('12:10'));
    await phone.restart(sydneyTime('11:10'));
    await phone.restart(sydneyTime('11:15'));
    expect(phone.activeSession.doseJ).toBe(180);
    expect(timeInSun(phone.activeSession)).toBe(15 * MINUTE);
  });

  it('does not delay the reapply reminder or the pause question', async () => {
    const phone = await createPhoneInSession({ request: { spf: 30 } });
    await phone.run(pauseSession);
    await phone.updateAt(sydneyTime('12:10'));
    await phone.updateAt(sydneyTime('11:10'));
    expect(phone.getPendingTimes('pause')).toEqual([sydneyTime('11:15')]);
    expect(phone.getPendingTimes('reapply')[0]).toBe(sydneyTime('13:00'));
  });
});

it('holds the last value of a cached curve that ends before the limit', async () => {
  const forecast = buildForecast(constantUv(8));
  const phone = await createPhoneInSession({
    now: sydneyTime('22:50'),
    getForecast: async () => ({ ...forecast, hourly: forecast.hourly.slice(0, 24) }),
  });
  await phone.restart(sydneyTime('23:05'));
  expect(phone.activeSession.doseJ).toBe(180);
  expect(phone.getPendingTimes('limit')).toEqual([sydneyTime('23:10:50')]);
});
