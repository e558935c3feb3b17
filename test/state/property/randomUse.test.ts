// PROPERTY_RUNS sets the number of sequences, and PROPERTY_SEED their seed.
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { DAY, MINUTE, SECOND } from '../../../src/engine/zonedTime';
import { addPlace } from '../../../src/state/places';
import { findNearestPlace, MELBOURNE } from '../../support/places';
import { createOnboardedPhone, refreshActivePlace } from '../../support/scenarios';
import { sydneyTime } from '../../support/time';
import { buildForecast } from '../../support/uvProfiles';
import { AppModel } from './appModel';
import { commandArbitrary, runCommand, toUvProfile, weatherArbitrary } from './commands';

const RUN_COUNT = Number(process.env.PROPERTY_RUNS ?? 40);
const SEED = Number(process.env.PROPERTY_SEED ?? 1);
const DOSE_TOLERANCE = 0.001;

/** A phone with two places, whose provider reports each reply to the model and fails while `uv` is null. */
async function createPhoneAndModel(now, weather) {
  const model = new AppModel(now, MELBOURNE.name);
  const phone = await createOnboardedPhone({ now, uv: toUvProfile(weather) });
  phone.getForecast = async (lat, lon) => {
    if (!phone.uv) throw new Error('Injected provider failure');
    // Replying a macrotask later fixes the order: the app first plans its alerts on the old cache.
    await phone.waitUntilIdle();
    const forecast = buildForecast(phone.uv, Date.now());
    model.storeForecast(findNearestPlace({ lat, lon }).name, forecast.hourly);
    return forecast;
  };
  await refreshActivePlace(phone);
  await phone.run(addPlace, MELBOURNE);
  await phone.waitUntilIdle();
  return { phone, model };
}

function expectSameSessions(phone, model) {
  const rows = phone.readTable('sessions');
  expect(rows.filter(({ state }) => state === 'running' || state === 'paused').length).toBeLessThanOrEqual(1);
  const getExactFields = ({ state, placeName, pausedMs, reapplications }) => ({
    state,
    placeName,
    pausedMs,
    reapplications,
  });
  expect(rows.map(getExactFields)).toEqual(model.sessions.map(getExactFields));
  for (const [index, expected] of model.sessions.entries()) {
    for (const field of ['doseJ', 'limitJ']) {
      expect(Math.abs(rows[index][field] - expected[field]), field).toBeLessThanOrEqual(
        DOSE_TOLERANCE * expected[field],
      );
    }
  }
  const reapplicationCount = model.sessions.reduce((sum, { reapplications }) => sum + reapplications, 0);
  expect(phone.readTable('reapplications')).toHaveLength(reapplicationCount);
}

/** Compares kinds exactly, and times to one second. */
function expectSameAlerts(reminders, expectedAlerts, label) {
  const sortAlerts = (alerts) => alerts.sort((a, b) => a.kind.localeCompare(b.kind) || a.at - b.at);
  const expected = sortAlerts(expectedAlerts.map(({ kind, at }) => ({ kind, at })));
  const actual = sortAlerts(reminders.map(({ id, at }) => ({ kind: id.split(':')[0], at })));
  const snapTime = ({ kind, at }, index) => ({
    kind,
    at: Math.abs(at - expected[index]?.at) <= SECOND ? expected[index].at : at,
  });
  expect(actual.map(snapTime), label).toEqual(expected);
}

it(
  'agrees with an independent model after every event of random use',
  { timeout: MINUTE + RUN_COUNT * SECOND },
  async () => {
    const property = fc.asyncProperty(
      fc.nat(DAY / SECOND),
      weatherArbitrary,
      fc.array(commandArbitrary, { minLength: 1, maxLength: 50, size: 'max' }),
      async (startSecond, weather, commands) => {
        const { phone, model } = await createPhoneAndModel(
          sydneyTime('00:00') + startSecond * SECOND,
          weather,
        );
        for (const command of commands) {
          await runCommand(phone, model, command);
          expectSameSessions(phone, model);
          expectSameAlerts(phone.getPending(), model.predictAlerts(), 'pending');
          expectSameAlerts(phone.getDelivered(), model.delivered, 'delivered');
          expect(phone.state).toMatchObject({ toast: null, remindersFailed: false });
        }
        phone.kill();
      },
    );
    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
  },
);
