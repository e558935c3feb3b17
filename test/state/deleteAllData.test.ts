import { expect, it } from 'vitest';
import { isPro, NO_FACTS } from '../../src/engine/facts';
import { wake } from '../../src/state/lifecycle';
import { addPlace, deletePlace, renamePlace } from '../../src/state/places';
import { logReapplication } from '../../src/state/sessions';
import { finishOnboarding, setAlerts } from '../../src/state/settings';
import { deleteAllData } from '../../src/state/wipe';
import { AUCKLAND, DENVER, MELBOURNE } from '../support/places';
import { createPhoneInSession } from '../support/scenarios';
import { sydneyTime } from '../support/time';

/** A phone with rows in every table, a running session and an Undo on offer. */
async function createUsedPhone() {
  const phone = await createPhoneInSession({ request: { spf: 30 } });
  await phone.run(logReapplication);
  await phone.run(setAlerts, { dailySummary: true, highUv: true });
  await phone.run(addPlace, MELBOURNE);
  await phone.run(renamePlace, phone.activePlace.id, 'Hideaway');
  await phone.run(addPlace, AUCKLAND);
  await phone.run(deletePlace, phone.activePlace.id);
  return phone;
}

async function expectNothingStored(phone) {
  expect(Object.values(phone.readAllTables()).flat()).toEqual([]);
  expect(await phone.readVault()).toEqual({ profile: null, entitlement: null });
  expect(phone.getPending()).toEqual([]);
}

it('empties every table, the secure store and the notifications', async () => {
  const phone = await createUsedPhone();
  expect(Object.values(phone.readAllTables())).not.toContainEqual([]);
  await phone.run(deleteAllData);
  await expectNothingStored(phone);
  expect(phone.getDelivered()).toEqual([]);
});

it('clears the state in memory, the query cache and the widgets', async () => {
  const phone = await createUsedPhone();
  await phone.run(deleteAllData);
  expect(phone.facts).toEqual(NO_FACTS);
  expect(phone.state.toast).toBeNull();
  expect(phone.app.queries.getQueryCache().getAll()).toEqual([]);
  expect(phone.shownSituation).toMatchObject({ here: null, outing: null });
});

it.each([
  ['succeeds', false],
  ['fails', true],
])('leaves no place name in the database file when VACUUM %s', async (_, vacuumFails) => {
  const findNames = (phone) =>
    phone.database
      .getBytes()
      .toString('latin1')
      .match(/Sydney|Melbourne|Hideaway|Auckland/g);
  const phone = await createUsedPhone();
  await phone.restart();
  expect(findNames(phone)).toContain('Hideaway');

  phone.faults.interceptCalls(({ args }) => {
    if (vacuumFails && args[0] === 'VACUUM') throw new Error('database or disk is full');
  });
  await phone.run(deleteAllData);
  phone.kill();
  expect(findNames(phone)).toBeNull();
});

it('starts the next launch at onboarding, with nothing written back', async () => {
  const phone = await createUsedPhone();
  await phone.run(deleteAllData);
  await phone.restart(sydneyTime('13:00'));
  expect(phone.facts.profile).toBeNull();
  await expectNothingStored(phone);
});

it('gets Pro back from the store after onboarding', async () => {
  const phone = await createUsedPhone();
  await phone.run(deleteAllData);
  await phone.run(finishOnboarding, 3);
  expect(isPro(phone.facts)).toBe(true);
});

it.each([
  'forecast.getForecast',
  'locator.permission',
  'locator.position',
  'places.describe',
  'billing.getEntitlement',
  'notifier.pending',
  'notifier.schedule',
])('lets a call to %s that is still in flight write nothing', async (callName) => {
  const phone = await createUsedPhone();
  const callCount = phone.faults.countCalls(callName);
  phone.position = DENVER;
  phone.clockFace = { timezone: DENVER.timezone, uses24h: false };
  phone.setTime(sydneyTime('13:00'));
  const resumeCall = phone.faults.suspendNextCall(callName);
  const woken = phone.run(wake);
  await phone.waitUntilIdle();
  expect(phone.faults.countCalls(callName)).toBeGreaterThan(callCount);

  await phone.run(deleteAllData);
  resumeCall();
  await Promise.all([woken, phone.waitUntilIdle()]);
  await expectNothingStored(phone);
});
