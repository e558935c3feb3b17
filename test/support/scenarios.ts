import { refresh } from '../../src/state/forecasts';
import { locate } from '../../src/state/location';
import { startSession } from '../../src/state/sessions';
import { finishOnboarding } from '../../src/state/settings';
import { Phone } from './phone';

export const DEFAULT_REQUEST = {
  mode: 'burn',
  skinType: 2,
  spf: 0,
  beach: false,
  countEarlierSun: true,
  appliedAt: null,
};

/** A phone after onboarding. The default is a Pro user with skin type 2, in Sydney at noon under UV 8. */
export async function createOnboardedPhone({ storeState = 'pro', ...options } = {}) {
  const phone = new Phone(options);
  phone.billing.become(storeState);
  await phone.restart();
  await phone.run(locate, { prompt: true });
  await phone.run(finishOnboarding, 2);
  return phone;
}

/** Starts a session with DEFAULT_REQUEST and `overrides`. */
export function startDefaultSession(app, overrides = {}) {
  return startSession(app, { ...DEFAULT_REQUEST, ...overrides });
}

/** An onboarded phone on which a session has just started. */
export async function createPhoneInSession({ request, ...options } = {}) {
  const phone = await createOnboardedPhone(options);
  await phone.run(startDefaultSession, request);
  return phone;
}

export function refreshActivePlace(phone) {
  return phone.run(refresh, phone.activePlace);
}

/** Returns an action that calls `action` twice, without waiting for the first call. */
export function doubleTap(action) {
  return (...args) => Promise.all([action(...args), action(...args)]);
}
