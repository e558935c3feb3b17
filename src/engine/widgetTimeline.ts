import { dequal } from 'dequal';
import type { ClockFace, Forecast, Instant, Span } from '../types';
import { type Curve, peakWithin, spansShowing, uvAt } from './curve';
import { zoneNote } from './phrases';
import type { Situation } from './situation';
import { uvDay } from './uvDay';
import { levelOf, shownUv, type UvLevelId } from './uvLevel';
import { dayAround, formatHour, HOUR, localDate } from './zonedTime';

const HOURS_SHOWN = 4;

/** All that the widgets depend on, besides the time. */
export interface WidgetSource extends ClockFace, Forecast {
  place: string;
  pro: boolean;
}

export interface WidgetHour {
  label: string;
  uv: number;
  level: UvLevelId;
  /** Its bar's height, from 0 to 1. */
  share: number;
}

export interface WidgetReading {
  place: string;
  uv: number;
  level: UvLevelId;
  levelName: string;
  /** "Peak 9 at 1 PM". */
  peak: string;
  hoursTitle: string;
  hours: WidgetHour[];
}

/** What the widgets show from `at` until the next entry. */
export interface WidgetEntry {
  at: Instant;
  /** The Home Screen widgets need Pro. The Lock Screen one shows the reading regardless. */
  locked: boolean;
  /** Null where no forecast covers the time. */
  reading: WidgetReading | null;
}

export function widgetSource({ here, pro, phone, now }: Situation): WidgetSource | null {
  if (!here) return null;
  const { name, timezone } = here.place;
  const { hourly, daily, source } = here.forecast;
  const place = zoneNote(here.place, phone, now) ?? name;
  return { place, timezone, uses24h: phone.uses24h, hourly, daily, source, pro };
}

/** Drops each entry that shows the same as the one before it. */
export function withoutRepeats<T extends { at: Instant }>(entries: readonly T[]): T[] {
  return entries.filter((entry, index) => !dequal(entry, { ...entries[index - 1], at: entry.at }));
}

/** The entry in force, restamped to `now`, and all later ones. */
export function entriesFrom<T extends { at: Instant }>(entries: readonly T[], now: Instant): T[] {
  const current = entries.findLast(({ at }) => at <= now);
  const later = entries.filter(({ at }) => at > now);
  return current ? [{ ...current, at: now }, ...later] : later;
}

/** The start of a span, each change of the shown number in it, and each hour that has no such change. */
function turningPoints(hourly: Curve, span: Span): Instant[] {
  const changes: Instant[] = [];
  for (let shown = shownUv(peakWithin(hourly, span).uv); shown > 0; shown--) {
    for (const { from, to } of spansShowing(hourly, span, shown)) changes.push(from, to + 1);
  }
  // iOS draws every entry ahead, in little memory, so the hours move on with the number where they can.
  const steadyHours = hourly
    .map(({ time }) => time)
    .filter((time) => !changes.some((at) => at >= time && at < time + HOUR));
  return [...new Set([span.from, ...changes, ...steadyHours])]
    .filter((at) => at >= span.from && at < span.to)
    .sort((a, b) => a - b);
}

/** The entries for a span that lies within one local day. */
function entriesWithin(source: WidgetSource, hours: WidgetHour[], span: Span): WidgetEntry[] {
  const { place, hourly, timezone, pro } = source;
  const day = dayAround(span.from, timezone);
  const tomorrowEnds = dayAround(day.to, timezone).to;
  const today = uvDay(source, localDate(span.from, timezone), timezone);
  const when = today.peakAt === null ? 'today' : `at ${formatHour(today.peakAt, source)}`;
  const peak = `Peak ${shownUv(today.peak)} ${when}`;

  return turningPoints(hourly, span).map((at, index, all) => {
    // Read in the middle of the stretch: at its edge, rounding error could give the neighbour's number.
    const uv = shownUv(uvAt(hourly, Math.floor((at + (all[index + 1] ?? span.to)) / 2)));
    const { id: level, name: levelName } = levelOf(uv);
    // In the dark, the hours worth showing are the next morning's.
    const first = hourly.findIndex(
      (point) => point.time > at && point.time < tomorrowEnds && (uv > 0 || shownUv(point.uv) > 0),
    );
    const next = hourly[first];
    const ahead = next
      ? {
          hoursTitle: next.time < day.to ? 'Next hours' : 'Tomorrow',
          hours: hours.slice(first, first + HOURS_SHOWN),
        }
      : { hoursTitle: 'No more UV today', hours: [] };
    return { at, locked: !pro, reading: { place, uv, level, levelName, peak, ...ahead } };
  });
}

/** From `now` to the forecast's end, closed by an entry with no reading. */
export function timelineOf(source: WidgetSource | null, now: Instant): WidgetEntry[] {
  const blank = (at: Instant): WidgetEntry => ({ at, locked: false, reading: null });
  const first = source?.hourly[0];
  const last = source?.hourly.at(-1);
  if (!source || !first || !last) return [blank(now)];

  const tallest = Math.max(1, ...source.hourly.map(({ uv }) => shownUv(uv)));
  const hours = source.hourly.map(({ time, uv }) => ({
    label: formatHour(time, source),
    uv: shownUv(uv),
    level: levelOf(uv).id,
    share: shownUv(uv) / tallest,
  }));
  const entries = [blank(-Infinity)];
  for (let from = first.time; from < last.time;) {
    const to = Math.min(dayAround(from, source.timezone).to, last.time);
    entries.push(...entriesWithin(source, hours, { from, to }));
    from = to;
  }
  return entriesFrom(withoutRepeats([...entries, blank(last.time)]), now);
}

export function widgetTimeline(situation: Situation): WidgetEntry[] {
  return timelineOf(widgetSource(situation), situation.now);
}
