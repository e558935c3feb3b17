import type { Instant } from '../types';
import { timelineOf, type WidgetEntry, type WidgetReading, type WidgetSource } from './widgetTimeline';
import { formatDate, formatHour, localDate, MINUTE } from './zonedTime';

/** The shortest update period that Android allows a widget. */
export const REDRAW_EVERY = 30 * MINUTE;

export interface ReadingFace extends WidgetReading {
  kind: 'reading';
  /** How long the number holds, where it cannot follow the clock. */
  until?: string;
}

export interface NoticeFace {
  kind: 'empty' | 'locked';
  title: string;
  detail: string;
}

/** What a Home Screen widget says. */
export type HomeFace = ReadingFace | NoticeFace;

const EMPTY: NoticeFace = { kind: 'empty', title: 'No UV data', detail: 'Open Noonglass to update' };
const LOCKED: NoticeFace = { kind: 'locked', title: 'UV at a glance', detail: 'Unlock with Noonglass Pro' };

export function homeFace({ locked, reading }: WidgetEntry): HomeFace {
  if (!reading) return EMPTY;
  return locked ? LOCKED : { kind: 'reading', ...reading };
}

/** The first half hour after the redraw that follows one at `now`. */
export function standsUntil(now: Instant): Instant {
  return (Math.floor(now / REDRAW_EVERY) + 2) * REDRAW_EVERY;
}

/**
 * A face for a widget that stands still between redraws. So that it is never low, it has the highest UV from
 * now to `standsUntil`, and it names that time in case the redraw comes late.
 */
export function standingFace(source: WidgetSource | null, now: Instant): HomeFace {
  const until = Math.min(standsUntil(now), source?.hourly.at(-1)?.time ?? now);
  const [current = EMPTY, ...coming] = timelineOf(source, now)
    .filter(({ at }) => at < until)
    .map(homeFace);
  if (!source || current.kind !== 'reading') return current;

  const { uv, level, levelName } = coming
    .filter((face) => face.kind === 'reading')
    .reduce((highest, face) => (face.uv > highest.uv ? face : highest), current);
  const weekday = formatDate(localDate(until, source.timezone), 'shortWeekday');
  return { ...current, uv, level, levelName, until: `Max to ${weekday} ${formatHour(until, source)}` };
}

export function spokenUv({ uv, levelName }: WidgetReading): string {
  return `UV ${uv}, ${levelName}`;
}

/** The face as a screen reader says it. */
export function spokenFace(face: HomeFace, withHours: boolean): string {
  if (face.kind !== 'reading') return `${face.title}. ${face.detail}`;
  const hours = withHours
    ? [face.hoursTitle, ...face.hours.map(({ label, uv }) => `${label}, UV ${uv}`)]
    : [];
  return [face.place, spokenUv(face), face.until, face.peak, ...hours].filter(Boolean).join('. ');
}
