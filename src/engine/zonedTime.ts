// Offsets come from bundled IANA rules and never from Intl, whose time zones are faulty on Hermes.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range.js';
import type { ClockFace, Instant, LocalDate, LocalTime, Span } from '../types';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const { tz, utc } = moment;

export function isKnownZone(timezone: string): boolean {
  return tz.zone(timezone) !== null;
}

function rulesOf(timezone: string): moment.MomentZone {
  const rules = tz.zone(timezone);
  if (!rules) throw new RangeError(`Unknown time zone: ${timezone}`);
  return rules;
}

/** The instant at which UTC reads what the zone's clocks do at `at`. */
function wallClock(at: Instant, timezone: string): Instant {
  return at - rulesOf(timezone).utcOffset(at) * MINUTE;
}

export function sameClocks(at: Instant, timezone: string, other: string): boolean {
  return rulesOf(timezone).utcOffset(at) === rulesOf(other).utcOffset(at);
}

const dateOf = (wall: Instant): LocalDate => new Date(wall).toISOString().slice(0, 10);

export function localDate(at: Instant, timezone: string): LocalDate {
  return dateOf(wallClock(at, timezone));
}

export function shiftDate(date: LocalDate, days: number): LocalDate {
  return dateOf(Date.parse(date) + days * DAY);
}

/** When the zone's clocks show this date and time. A time that a clock change skips moves forward. */
export function instantOf(date: LocalDate, time: LocalTime, timezone: string): Instant {
  const wall = Date.parse(`${date}T${time}:00Z`);
  return wall + rulesOf(timezone).parse(wall) * MINUTE;
}

/** From the date's midnight to the next. */
export function daySpan(date: LocalDate, timezone: string): Span {
  return { from: instantOf(date, '00:00', timezone), to: instantOf(shiftDate(date, 1), '00:00', timezone) };
}

export function dayAround(at: Instant, timezone: string): Span {
  return daySpan(localDate(at, timezone), timezone);
}

/** "13:05" or "1:05 PM". */
export function formatTime(at: Instant, { timezone, uses24h }: ClockFace): string {
  return utc(wallClock(at, timezone)).format(uses24h ? 'HH:mm' : 'h:mm A');
}

/** Like `formatTime`, but a whole hour on a 12-hour dial is just "1 PM". */
export function formatHour(at: Instant, face: ClockFace): string {
  return formatTime(at, face).replace(':00 ', ' ');
}

const DATE_STYLES = {
  weekday: 'dddd',
  shortWeekday: 'ddd',
  month: 'MMMM',
  monthAndYear: 'MMM YYYY',
  dayAndMonth: 'D MMM',
  date: 'D MMM YYYY',
  day: 'ddd D MMM',
  longDay: 'dddd D MMMM',
  dayAndYear: 'ddd D MMM YYYY',
};
export type DateStyle = keyof typeof DATE_STYLES;

export function formatDate(date: LocalDate, style: DateStyle): string {
  return utc(Date.parse(date)).format(DATE_STYLES[style]);
}
