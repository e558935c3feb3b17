import { afterEach, beforeEach, vi } from 'vitest';
import { createNotifier } from '../../src/services/notifier/expoNotifier';
import { resetPhone } from './fakeNotifications';

const keychain = vi.hoisted(() => new Map());

vi.mock('expo-notifications', async () => (await import('./fakeNotifications')).library);
vi.mock('react-native', () => import('./fakeNotifications'));
vi.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: async (key) => keychain.get(key) ?? null,
  setItemAsync: async (key, value) => keychain.set(key, value),
}));

export const NOON = Date.parse('2027-01-10T12:00:00Z');

/** Starts each test at noon on a new phone. Gives a function that launches the app's Notifier on it. */
export function onNewPhone(os) {
  beforeEach(() => {
    vi.setSystemTime(NOON);
    keychain.clear();
    resetPhone(os);
  });
  afterEach(() => vi.useRealTimers());
  return createNotifier;
}
