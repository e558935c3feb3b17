import type { HighUvMark, Instant, Reminder } from '../../types';
import { spansShowing, uvAt } from '../curve';
import { distanceKm } from '../distance';
import { peakSentence, uvWithLevel } from '../phrases';
import type { Situation } from '../situation';
import { daysAhead } from '../uvDay';
import { levelOf } from '../uvLevel';
import { DAY, localDate, SECOND } from '../zonedTime';
import { partsOf, reminderId } from './ids';

/** A city is one place, whether it is reached by a location fix or by its name. */
const SAME_PLACE_KM = 25;

const hasGoneOff = ({ dueAt }: HighUvMark, now: Instant): boolean => dueAt === null || dueAt <= now;

/** One a day, when the shown UV first reaches the threshold; at once if it is there already. */
export function highUvAlerts({ here, alerts, pro, phone, now, highUvMarks }: Situation): Reminder[] {
  if (!here || !pro || !alerts.highUv) return [];
  const { place, forecast } = here;
  const alerted = highUvMarks.filter(
    (mark) => hasGoneOff(mark, now) && distanceKm(mark, place) <= SAME_PLACE_KM,
  );

  return daysAhead(forecast, now, place.timezone).flatMap((day) => {
    if (!day.covered || day.covered.to <= now || alerted.some(({ date }) => date === day.date)) return [];
    const ahead = { from: Math.max(now, day.covered.from), to: day.covered.to };
    const at = spansShowing(forecast.hourly, ahead, alerts.highUvThreshold)[0]?.from;
    if (at === undefined) return [];
    const uv = Math.max(alerts.highUvThreshold, uvAt(forecast.hourly, at));
    const body = `UV is now ${uvWithLevel(uv)}. ${levelOf(uv).advice}. ${peakSentence(day, place, phone)}`;
    return {
      id: reminderId('high-uv', day.date, place.id),
      // iOS delivers at the start of the second. An update later in that second would schedule it again.
      at: at === now ? now : Math.ceil(at / SECOND) * SECOND,
      text: `High UV alert for ${place.name}\n${body}`,
    };
  });
}

/** The marks to keep once the system has accepted `scheduled`: those, and the ones that went off lately. */
export function marksAfter(
  { here, now, highUvMarks }: Situation,
  scheduled: readonly Reminder[],
): HighUvMark[] {
  const oldest = localDate(now - 2 * DAY, 'UTC');
  const past = highUvMarks.filter((mark) => hasGoneOff(mark, now) && mark.date >= oldest);
  const coming = scheduled.flatMap(({ id, at }) => {
    const [kind, date] = partsOf(id);
    return here && date && kind === 'high-uv'
      ? { lat: here.place.lat, lon: here.place.lon, date, dueAt: at }
      : [];
  });
  return [...past, ...coming].map((mark) => (hasGoneOff(mark, now) ? { ...mark, dueAt: null } : mark));
}
