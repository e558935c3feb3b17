// test/fixtures/v1 was written by the app at database version 1. Never regenerate it: it stands for the data
// on users' phones, which every later version must open.
import { readFileSync } from 'node:fs';
import { beforeAll, expect, it } from 'vitest';
import { MINUTE } from '../../src/engine/zonedTime';
import { dailyPeaks, finishedSessions } from '../../src/services/storage/archive';
import { read } from '../../src/state/update';
import secureStore from '../fixtures/v1/secureStore.json';
import { Phone } from '../support/phone';
import { sydneyTime } from '../support/time';

/** The time of the fixture's last write. */
const SAVED_TIME = sydneyTime('12:00', 1);

let phone;

beforeAll(async () => {
  phone = new Phone({ databaseBytes: readFileSync(new URL('../fixtures/v1/noonglass.db', import.meta.url)) });
  for (const [key, value] of Object.entries(secureStore)) await phone.vault.write(key, value);
  // With these services failing, every value below can only come from the fixture.
  for (const serviceName of ['forecast', 'billing', 'locator']) phone.faults.failCalls(serviceName);
  await phone.restart(SAVED_TIME + 30 * MINUTE);
});

it('opens with no error and no broken reference', () => {
  expect(phone.state).toMatchObject({ storage: 'open', toast: null });
  expect(phone.database.query('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  expect(phone.database.query('PRAGMA foreign_key_check')).toEqual([]);
});

it('has the profile, the entitlement and the alert settings', () => {
  expect(phone.facts).toMatchObject({
    profile: {
      skinType: 3,
      defaultSpf: 30,
      defaultBeach: true,
      appearance: 'dark',
      disclaimerAccepted: true,
    },
    entitlement: { pro: true, expiresAt: sydneyTime('05:30', 365), checkedAt: SAVED_TIME },
    alerts: { dailySummary: true, summaryTime: '07:30', highUv: true, highUvThreshold: 8 },
  });
});

it('has the current place and the active saved one', () => {
  expect(phone.facts.places).toMatchObject([
    {
      name: 'Sydney',
      lat: -33.87,
      lon: 151.21,
      timezone: 'Australia/Sydney',
      isCurrent: true,
      isSaved: false,
    },
    { name: 'Café St Kilda', region: 'Victoria', isCurrent: false, isSaved: true, id: phone.activePlace.id },
  ]);
});

it('has the forecast', () => {
  expect(phone.activeForecast).toMatchObject({ fetchedAt: SAVED_TIME, source: 'primary' });
  expect(phone.activeForecast.hourly).toContainEqual({ time: sydneyTime('15:00', 7), uv: 6 });
  expect(phone.activeForecast.daily.at(-1)).toEqual({ date: '2027-01-19', uvMax: 12 });
});

it('has the UV history', async () => {
  expect(await read(phone.app, (db) => dailyPeaks(db, phone.facts.places[0].id))).toEqual([
    { date: '2027-01-12', uvMax: 12 },
    { date: '2027-01-13', uvMax: 12 },
  ]);
});

it('has the finished sessions', async () => {
  expect(await read(phone.app, (db) => finishedSessions(db, 0, 10))).toMatchObject([
    { placeName: 'Café St Kilda', mode: 'tan', state: 'ended', doseJ: 112.5, pausedMs: 10 * MINUTE },
    { placeName: 'Sydney', mode: 'burn', state: 'completed', doseJ: 250, endedAt: sydneyTime('07:40') },
  ]);
});

it('continues the running session', () => {
  // From 11:00 to 12:30 the curve gives 1,005 UV-minutes, at 0.125 J/m² each.
  expect(phone.activeSession).toMatchObject({
    state: 'running',
    spf: 30,
    beach: true,
    limitJ: 237.5,
    doseJ: 125.625,
  });
});

it('has the reapplication', () => {
  expect(phone.readTable('reapplications')).toMatchObject([
    { sessionId: phone.activeSession.id, at: SAVED_TIME },
  ]);
  expect(phone.activeSession).toMatchObject({ appliedAt: SAVED_TIME, reapplications: 1 });
});

it('does not repeat the high UV alert that was delivered that day', () => {
  expect(phone.getDelivered()).toEqual([]);
  expect(phone.getPendingTimes('high-uv')[0]).toBe(sydneyTime('09:45', 2));
});
