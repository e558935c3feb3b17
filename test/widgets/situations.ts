import { limitFor } from '../../src/engine/dose';
import { advance, begin } from '../../src/engine/session';
import type { Situation } from '../../src/engine/situation';
import { HOUR, instantOf, shiftDate } from '../../src/engine/zonedTime';

export const ZONE = 'Australia/Sydney';

/** Sydney's clock on Tuesday 12 January 2027, or some days on. The phone is in London. */
export const at = (time, days = 0) => instantOf(shiftDate('2027-01-12', days), time, ZONE);

export const week = (uvOfHour, from = at('00:00')) =>
  Array.from({ length: 7 * 24 + 1 }, (_, hour) => ({
    time: from + hour * HOUR,
    uv: uvOfHour(hour % 24, Math.floor(hour / 24)),
  }));
export const steady = (uv) => week(() => uv);
export const peaked = week((hour) => Math.max(0, 12 - 2 * Math.abs(hour - 12)));

export function situation({
  now = at('12:00'),
  hourly = peaked,
  pro = true,
  uses24h = true,
  name = 'Sydney',
  timezone = ZONE,
} = {}): Situation {
  return {
    now,
    pro,
    phone: { timezone: 'Europe/London', uses24h },
    here: {
      place: {
        id: 'p',
        key: 'k',
        name,
        region: '',
        country: 'AU',
        lat: -33.9,
        lon: 151.2,
        timezone,
        isCurrent: false,
        isSaved: true,
        createdAt: 0,
        lastCheckedAt: now,
      },
      forecast: {
        placeId: 'p',
        fetchedAt: now,
        hourly: structuredClone(hourly),
        daily: [],
        source: 'primary',
      },
    },
    outing: null,
    alerts: { dailySummary: false, summaryTime: '08:00', highUv: false, highUvThreshold: 6 },
    highUvMarks: [],
  };
}

export const wiped = (now = at('12:00')) => ({ ...situation({ now, pro: false }), here: null });

/** A session for skin type 2 that starts at `now`. */
export function outing({ spf = 0, mode = 'burn', hourly = steady(8), ...rest } = {}) {
  const base = situation({ hourly, ...rest });
  const choice = {
    id: 's',
    mode,
    skinType: 2,
    spf,
    beach: false,
    limitJ: limitFor(2, mode),
    appliedAt: base.now,
  };
  return { ...base, outing: { session: begin(choice, base.here.place, base.now), curve: hourly } };
}

export function later(before, now, step = (session) => session) {
  const { session, curve } = before.outing;
  return { ...before, now, outing: { session: step(advance(session, curve, now)), curve } };
}
