import { impactAsync, notificationAsync } from 'expo-haptics';
import { getCalendars } from 'expo-localization';
import { Appearance, Linking } from 'react-native';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { instantOf } from '../../src/engine/zonedTime';
import { createDevice } from '../../src/services/device';

vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock('expo-localization', () => ({ getCalendars: vi.fn() }));
vi.mock('react-native', () => ({
  Appearance: { setColorScheme: vi.fn() },
  Linking: { openSettings: vi.fn() },
}));
vi.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Light: 'light' },
  NotificationFeedbackType: { Error: 'error' },
  impactAsync: vi.fn().mockRejectedValue(new Error('no motor')),
  notificationAsync: vi.fn().mockRejectedValue(new Error('no motor')),
}));

const device = createDevice();

describe('the clock face', () => {
  afterEach(() => {
    vi.unstubAllEnvs();
    vi.restoreAllMocks();
  });

  it.each([
    ['Europe/London', true, true],
    ['America/Denver', false, false],
    ['Asia/Calcutta', null, false],
  ])('follows a phone in %s with 24-hour time %s', (timeZone, uses24hourClock, uses24h) => {
    getCalendars.mockReturnValue([{ timeZone, uses24hourClock }]);
    expect(device.clockFace()).toEqual({ timezone: timeZone, uses24h });
  });

  it.each([
    ['GMT+05:30', '2027-01-10'],
    [null, '2027-07-10'],
  ])('has the true offset anywhere on Earth when the zone is named %s, on %s', (timeZone, date) => {
    getCalendars.mockReturnValue([{ timeZone }]);
    vi.spyOn(Date, 'now').mockReturnValue(Date.parse(`${date}T12:00Z`));
    for (const trueZone of Intl.supportedValuesOf('timeZone')) {
      vi.stubEnv('TZ', trueZone);
      const localNoon = new Date(`${date}T12:00`).getTime();
      expect(instantOf(date, '12:00', device.clockFace().timezone), trueZone).toBe(localNoon);
    }
  });
});

it('tells the time and makes new ids', () => {
  const before = Date.now();
  expect(device.now()).toBeGreaterThanOrEqual(before);
  expect(device.newId()).not.toBe(device.newId());
});

it('taps lightly and alarms strongly, and minds no missing motor', () => {
  device.haptic('tap');
  device.haptic('alarm');
  expect(impactAsync).toHaveBeenCalledExactlyOnceWith('light');
  expect(notificationAsync).toHaveBeenCalledExactlyOnceWith('error');
});

it.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('applies the %s appearance as %s', (appearance, scheme) => {
  device.applyAppearance(appearance);
  expect(Appearance.setColorScheme).toHaveBeenLastCalledWith(scheme);
});

it("opens the app's page in the system settings", async () => {
  await device.openSettings();
  expect(Linking.openSettings).toHaveBeenCalledOnce();
});
