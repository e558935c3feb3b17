// Figures as people read them, the same on screens and in notifications.
import type { ClockFace, Instant, LocalDate, PlaceMatch, Session, SessionMode, Span, Spf } from '../types';
import { type Estimate, SHOWN_MINUTES_CAP } from './dose';
import type { UvDay } from './uvDay';
import { levelOf, PROTECT_FROM, shownUv } from './uvLevel';
import {
  type DateStyle,
  formatDate,
  formatHour,
  HOUR,
  MINUTE,
  sameClocks,
  SECOND,
  shiftDate,
} from './zonedTime';

export const NO_BURN = 'No burn expected today';
export const MODE_NAMES: Record<SessionMode, string> = { burn: 'Burn limit', tan: 'Tan' };

export function spfName(spf: Spf): string {
  return spf > 0 ? `SPF ${spf}` : 'No sunscreen';
}

export function percent(share: number): string {
  return `${Math.round(share * 100)}%`;
}

/** "8, Very high". */
export function uvWithLevel(uv: number): string {
  return `${shownUv(uv)}, ${levelOf(uv).name}`;
}

/** "45 min", "2 h" or "2 h 5 min". */
export function duration(ms: number): string {
  const total = Math.round(ms / MINUTE);
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "20:50" or "1:05:00". */
export function countdown(ms: number): string {
  const seconds = Math.max(0, Math.ceil(ms / SECOND));
  const dial = new Date(seconds * SECOND).toISOString().slice(11, 19);
  return dial.replace(/^(00:)?0?/, '');
}

export function isCapped(ms: number): boolean {
  return Math.round(ms / MINUTE) > SHOWN_MINUTES_CAP;
}

/** "21 min", "600+ min" or "No burn expected today". */
export function timeToLimit({ limitAt, burnsToday }: Estimate, from: Instant): string {
  if (!burnsToday) return NO_BURN;
  const ms = limitAt - from;
  return isCapped(ms) ? `${SHOWN_MINUTES_CAP}+ min` : `${Math.round(ms / MINUTE)} min`;
}

/** Replaces spaces with no-break spaces, and forbids a break after a dash. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0').replaceAll('–', '–\u2060');
}

/** "9:10 AM – 5 PM", "6 – 9:10 AM", or "All day". */
export function timeRange({ from, to }: Span, face: ClockFace): string {
  if (to - from >= 23 * HOUR - 1) return 'All day';
  const [startText, endText] = [formatHour(from, face), formatHour(to, face)];
  const [startDigits, startMeridiem] = startText.split(' ');
  const sharesMeridiem = startMeridiem && endText.endsWith(startMeridiem) && to - from < 12 * HOUR;
  return `${sharesMeridiem ? startDigits : startText} – ${endText}`;
}

export function protectionHours({ protect, peak }: UvDay, face: ClockFace): string {
  if (protect) return `Protect ${timeRange(protect, face).replace('All', 'all')}`;
  return shownUv(peak) >= PROTECT_FROM ? 'Protect around midday' : 'No protection needed';
}

export function dayName(date: LocalDate, today: LocalDate, style: DateStyle): string {
  if (date === today) return 'Today';
  if (date === shiftDate(today, 1)) return 'Tomorrow';
  return date === shiftDate(today, -1) ? 'Yesterday' : formatDate(date, style);
}

export function regionAndCountry({ region, country }: PlaceMatch): string {
  return [region, country].filter(Boolean).join(', ');
}

/** "Sydney time", where the phone's clock reads differently from the place's. */
export function zoneNote(
  place: Pick<PlaceMatch, 'name' | 'timezone'>,
  phone: ClockFace,
  at: Instant,
): string | null {
  return sameClocks(at, place.timezone, phone.timezone) ? null : `${place.name} time`;
}

/** Returns `timeText`, followed by the place's `zoneNote` if it has one: "1 PM Sydney time". */
export function appendZoneNote(
  timeText: string,
  place: Pick<PlaceMatch, 'name' | 'timezone'>,
  phone: ClockFace,
  at: Instant,
): string {
  const note = zoneNote(place, phone, at);
  return note ? `${timeText} ${note}` : timeText;
}

/** "Peak UV 9, Very high, at 1 PM." */
export function peakSentence({ peak, peakAt }: UvDay, place: PlaceMatch, phone: ClockFace): string {
  if (peakAt === null) return `Peak UV ${uvWithLevel(peak)}.`;
  const timeText = formatHour(peakAt, { ...phone, timezone: place.timezone });
  return `Peak UV ${uvWithLevel(peak)}, at ${appendZoneNote(timeText, place, phone, peakAt)}.`;
}

/** "21 min left", "Paused · 21 min left" or "No burn expected today". */
export function timeLeft({ state, countedTo }: Session, outlook: Estimate): string {
  const left = timeToLimit(outlook, countedTo) + (outlook.burnsToday ? ' left' : '');
  return state === 'paused' ? `Paused · ${left}` : left;
}
