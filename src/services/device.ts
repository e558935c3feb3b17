import { format } from 'date-fns/format';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { getCalendars } from 'expo-localization';
import { Appearance, Linking } from 'react-native';
import { formatTime, isKnownZone, localDate } from '../engine/zonedTime';
import type { Device } from './contracts';

/** A zone for each offset in use. The sign in an `Etc/GMT` name is reversed. */
const ZONE_PER_OFFSET = [
  ...Array.from({ length: 15 }, (_, hours) => `Etc/GMT-${hours}`),
  ...Array.from({ length: 12 }, (_, hours) => `Etc/GMT+${hours + 1}`),
  ...['Tehran', 'Kabul', 'Kolkata', 'Kathmandu', 'Yangon'].map((city) => `Asia/${city}`),
  ...['Eucla', 'Darwin', 'Adelaide', 'Lord_Howe'].map((city) => `Australia/${city}`),
  'America/St_Johns',
  'Pacific/Chatham',
  'Pacific/Marquesas',
];

/**
 * A phone may name a zone newer than the bundled rules, or a bare "GMT+05:30": one whose clocks read the same
 * stands in. A known name comes first, because Hermes can keep the old offset after a flight.
 */
function phoneZone(name: string | null): string {
  if (name && isKnownZone(name)) return name;
  const now = Date.now();
  const readsTheSame = (timezone: string): boolean =>
    `${localDate(now, timezone)} ${formatTime(now, { timezone, uses24h: true })}` ===
    format(now, 'yyyy-MM-dd HH:mm');
  return ZONE_PER_OFFSET.find(readsTheSame) ?? 'UTC';
}

export function createDevice(): Device {
  return {
    now: () => Date.now(),
    newId: () => randomUUID(),
    clockFace() {
      const [{ timeZone, uses24hourClock }] = getCalendars();
      return { timezone: phoneZone(timeZone), uses24h: uses24hourClock ?? false };
    },
    haptic(kind) {
      const felt =
        kind === 'tap'
          ? impactAsync(ImpactFeedbackStyle.Light)
          : notificationAsync(NotificationFeedbackType.Error);
      // Some devices have no motor.
      felt.catch(() => undefined);
    },
    applyAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    openSettings: () => Linking.openSettings(),
  };
}
