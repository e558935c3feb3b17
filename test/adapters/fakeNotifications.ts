// A stand-in for expo-notifications that keeps the quirks of its Swift and Kotlin halves.
import { vi } from 'vitest';

export const Platform = { OS: 'ios' };

const freshPhone = () => ({
  /** What the library lists, and what the system will really deliver. */
  listed: new Map(),
  alarms: new Map(),
  tray: new Map(),
  deliveries: [],
  channels: new Map(),
  categories: new Map(),
  permission: { status: 'granted', granted: true, canAskAgain: true, ios: { allowsSound: true } },
  afterPrompt: undefined,
  channelsAtPrompt: undefined,
  /** How long a request takes to reach the system. */
  lagMs: 0,
  failure: undefined,
  handler: undefined,
  lastResponse: null,
  responseListeners: new Set(),
  stateListeners: new Set(),
});

export const phone = freshPhone();

export function resetPhone(os) {
  Platform.OS = os;
  Object.assign(phone, freshPhone());
}

function deliver(request) {
  phone.tray.set(request.identifier, request);
  phone.deliveries.push({ id: request.identifier, at: Date.now() });
}

/** Lets time pass, with each alarm going off at its moment. */
export function waitUntil(end) {
  for (const [id, at] of [...phone.alarms].sort((a, b) => a[1] - b[1])) {
    if (at > end) break;
    vi.setSystemTime(at);
    deliver(phone.listed.get(id));
    forget(id);
  }
  vi.setSystemTime(end);
}

function forget(id) {
  phone.listed.delete(id);
  phone.alarms.delete(id);
}

export function tap(id, actionIdentifier = 'expo.modules.notifications.actions.DEFAULT', date = 1) {
  const response = { actionIdentifier, notification: { date, request: { identifier: id } } };
  phone.lastResponse = response;
  phone.responseListeners.forEach((listener) => listener(response));
}

export const AppState = { addEventListener: (_, listener) => phone.stateListeners.add(listener) };

export const library = {
  AndroidAudioContentType: { SONIFICATION: 4 },
  AndroidAudioUsage: { ALARM: 4 },
  AndroidImportance: { NONE: 2, MIN: 3, LOW: 4, DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },

  async scheduleNotificationAsync(request) {
    if (phone.failure) throw phone.failure;
    vi.setSystemTime(Date.now() + phone.lagMs);
    const { identifier, trigger } = request;
    if (trigger.type !== 'date') return deliver(request);
    const at = Platform.OS === 'ios' ? Math.trunc(trigger.date / 1000) * 1000 : Math.trunc(trigger.date);
    if (Platform.OS === 'ios' && at <= Date.now()) throw new Error('time interval must be greater than 0');
    if (at < Date.now()) return forget(identifier);
    phone.listed.set(identifier, request);
    phone.alarms.set(identifier, at);
  },
  getAllScheduledNotificationsAsync: async () =>
    [...phone.listed.values()].map(({ identifier, content }) => ({
      identifier,
      content: JSON.parse(JSON.stringify(content)),
    })),
  cancelScheduledNotificationAsync: async (id) => forget(id),
  cancelAllScheduledNotificationsAsync: async () => [...phone.listed.keys()].forEach(forget),
  dismissNotificationAsync: async (id) => phone.tray.delete(id),
  dismissAllNotificationsAsync: async () => phone.tray.clear(),

  async setNotificationChannelAsync(id, channel) {
    if (!phone.channels.has(id)) phone.channels.set(id, { sound: 'default', ...channel });
  },
  getNotificationChannelAsync: async (id) => phone.channels.get(id) ?? null,
  async setNotificationCategoryAsync(id, actions) {
    if (phone.failure) throw phone.failure;
    phone.categories.set(id, actions);
  },
  setNotificationHandler: (handler) => (phone.handler = handler),

  getPermissionsAsync: async () => phone.permission,
  async requestPermissionsAsync() {
    phone.channelsAtPrompt = [...phone.channels.keys()];
    return (phone.permission = phone.afterPrompt ?? phone.permission);
  },

  getLastNotificationResponse: () => phone.lastResponse,
  clearLastNotificationResponse: () => (phone.lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    phone.responseListeners.add(listener);
    return { remove: () => phone.responseListeners.delete(listener) };
  },
};
