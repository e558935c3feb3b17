// Offsets come from bundled IANA rules and never from Intl, whose time zones are faulty on Hermes.
import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range.js';
import type { ClockFace, Instant, LocalDate, LocalTime, Span } from '../types';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const { tz } = moment;

export function isKnownZone(timezone: string): boolean {
  return tz.zone(timezone) !== null;
}

function rulesOf(timezone: string): moment.MomentZone {
  const rules = tz.zone(timezone);
  if (!rules) throw new RangeError(`Unknown time zone: ${timezone}`);
  return rules;
}

/** A date whose UTC fields read what the zone's clocks do. */
function wallClock(at: Instant, timezone: string): Date {
  return new UTCDateMini(at - rulesOf(timezone).utcOffset(at) * MINUTE);
}

export function sameClocks(at: Instant, timezone: string, other: string): boolean {
  return rulesOf(timezone).utcOffset(at) === rulesOf(other).utcOffset(at);
}

const dateOf = (wall: Date): LocalDate => wall.toISOString().slice(0, 10);

export function localDate(at: Instant, timezone: string): LocalDate {
  return dateOf(wallClock(at, timezone));
}

export function shiftDate(date: LocalDate, days: number): LocalDate {
  return dateOf(addDays(new UTCDateMini(date), days));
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
  return format(wallClock(at, timezone), uses24h ? 'HH:mm' : 'h:mm a');
}

/** Like `formatTime`, but a whole hour on a 12-hour dial is just "1 PM". */
export function formatHour(at: Instant, face: ClockFace): string {
  return formatTime(at, face).replace(':00 ', ' ');
}

/** Writes a date by a date-fns pattern. */
export function formatDate(date: LocalDate, pattern: string): string {
  return format(new UTCDateMini(date), pattern);
}
