// Runs each action once for every storage, secure-store and Notifier call that it makes, with a fault there.
import { describe, expect, it } from 'vitest';
import { addPlace, deletePlace, renamePlace } from '../../src/state/places';
import { endSession, logReapplication, pauseSession } from '../../src/state/sessions';
import { finishOnboarding, setAlerts, setProfile } from '../../src/state/settings';
import { checkEntitlement } from '../../src/state/subscription';
import { deleteAllData } from '../../src/state/wipe';
import { Phone } from '../support/phone';
import { MELBOURNE } from '../support/places';
import {
  createOnboardedPhone,
  createPhoneInSession,
  refreshActivePlace,
  startDefaultSession,
} from '../support/scenarios';
import { sydneyTime } from '../support/time';
import { constantUv } from '../support/uvProfiles';

/** Ten unsaved minutes into a session, with a changed forecast waiting at the provider. */
async function createPhoneMidSession() {
  const phone = await createPhoneInSession({ request: { spf: 15 } });
  phone.setTime(sydneyTime('12:10'));
  phone.uv = constantUv(9);
  return phone;
}

async function createNewPhone() {
  const phone = new Phone({ locationPermission: 'unasked' });
  await phone.restart();
  return phone;
}

async function createPhoneAfterPurchase() {
  const phone = await createOnboardedPhone({ storeState: 'free' });
  phone.billing.become('pro');
  return phone;
}

async function createPhoneAtSavedPlace() {
  const phone = await createOnboardedPhone();
  await phone.run(addPlace, MELBOURNE);
  return phone;
}

const createPhoneBeforeHighUv = () =>
  createOnboardedPhone({ uv: (_, dayOffset) => (dayOffset === 1 ? 8 : 0) });

const ACTIONS = [
  ['the first launch', () => new Phone(), (phone) => phone.restart()],
  ['finishing onboarding', createNewPhone, (phone) => phone.run(finishOnboarding, 2)],
  ['storing a purchase', createPhoneAfterPurchase, (phone) => phone.run(checkEntitlement)],
  ['adding a place', createOnboardedPhone, (phone) => phone.run(addPlace, MELBOURNE)],
  ['deleting a place', createPhoneAtSavedPlace, (phone) => phone.run(deletePlace, phone.activePlace.id)],
  ['turning on an alert', createPhoneBeforeHighUv, (phone) => phone.run(setAlerts, { highUv: true })],
  ['Start', createOnboardedPhone, (phone) => phone.run(startDefaultSession)],
  ['Pause', createPhoneMidSession, (phone) => phone.run(pauseSession)],
  ['Reapplied', createPhoneMidSession, (phone) => phone.run(logReapplication)],
  ['End', createPhoneMidSession, (phone) => phone.run(endSession)],
  ['a refresh', createPhoneMidSession, refreshActivePlace],
  ['a launch', createPhoneMidSession, (phone) => phone.restart()],
  [
    'renaming a place',
    createPhoneMidSession,
    (phone) => phone.run(renamePlace, phone.activePlace.id, 'Home'),
  ],
  ['changing the skin type', createPhoneMidSession, (phone) => phone.run(setProfile, { skinType: 6 })],
  ['deleting all data', createPhoneMidSession, (phone) => phone.run(deleteAllData)],
];

/** The durable state. Generated ids are masked, because a retry generates new ones. */
async function readSnapshot(phone) {
  const snapshot = {
    tables: phone.readAllTables(),
    vault: await phone.readVault(),
    pending: phone.getPending(),
  };
  return JSON.parse(JSON.stringify(snapshot).replace(/id-\d+-\d+/g, 'id'));
}

/** Runs the action with `injectFault(callIndex, phone)` before each call, then launches again with no fault. */
async function runWithFault(createPhone, action, injectFault = () => undefined) {
  const phone = await createPhone();
  const callNames = [];
  const stopIntercepting = phone.faults.interceptCalls(({ name }) => {
    if (!/^(database|vault|notifier)\./.test(name)) return;
    callNames.push(name);
    injectFault(callNames.length - 1, phone);
  });
  // An action whose process is killed never settles.
  void action(phone);
  await phone.waitUntilIdle();
  stopIntercepting();

  const beforeLaunch = { state: phone.state, pending: phone.getPending() };
  await phone.restart();
  return { callNames, beforeLaunch, state: phone.state, snapshot: await readSnapshot(phone) };
}

function showsError({ toast, remindersFailed, storage }) {
  return (toast !== null && !toast.undo) || remindersFailed || storage === 'unreadable';
}

/** What the user has chosen, as the screens show it. */
function getUserChoices({ facts: { profile, alerts, places, sessions } }) {
  return {
    profile,
    alerts,
    placeNames: places.map(({ name }) => name),
    sessions: sessions.map(({ state, reapplications }) => ({ state, reapplications })),
  };
}

describe.each(ACTIONS)('%s', (_, createPhone, action) => {
  /** Checks that each fault leaves the action wholly applied or not applied, and returns the results. */
  async function sweepCalls(createFault) {
    const applied = await runWithFault(createPhone, action);
    const notApplied = await runWithFault(createPhone, async (phone) => phone.startProcess());
    expect(applied.callNames).not.toEqual([]);

    const results = [];
    for (const [faultIndex, callName] of applied.callNames.entries()) {
      const label = `call ${faultIndex}, ${callName}`;
      const result = await runWithFault(createPhone, action, createFault(faultIndex));
      expect([applied.snapshot, notApplied.snapshot], label).toContainEqual(result.snapshot);
      expect(showsError(result.state), label).toBe(false);
      results.push({ ...result, label });
    }
    return { applied, results };
  }

  it.each([
    ['any one call fails', (callIndex, faultIndex) => callIndex === faultIndex],
    ['every call from any step onward fails', (callIndex, faultIndex) => callIndex >= faultIndex],
  ])('tells the user, and is consistent at the next launch, when %s', async (_, shouldFail) => {
    const { applied, results } = await sweepCalls((faultIndex) => (callIndex) => {
      if (shouldFail(callIndex, faultIndex)) throw new Error('Injected failure');
    });
    for (const { label, beforeLaunch, state, snapshot } of results) {
      if (beforeLaunch.state.storage === 'open') {
        expect(getUserChoices(state), label).toEqual(getUserChoices(beforeLaunch.state));
      }
      // A failure may go unreported only if it has had no effect.
      if (!showsError(beforeLaunch.state)) {
        expect([snapshot, beforeLaunch.pending], label).toEqual([
          applied.snapshot,
          applied.beforeLaunch.pending,
        ]);
      }
    }
  });

  it('is consistent at the next launch when the app is killed at any step', async () => {
    await sweepCalls((faultIndex) => (callIndex, phone) => {
      if (callIndex === faultIndex) phone.kill();
    });
  });
});
