import type { Instant, LocalDate, Session, SkinType, Span } from '../types';
import type { Curve } from './curve';
import { BURN_DOSE_J, type Estimate, estimate, limitFor } from './dose';
import type { SessionChoice } from './session';
import { dayAround, localDate } from './zonedTime';

/** The dose of every session, at any place, within a day. One that crossed midnight counts on each side. */
export function doseOn(day: Span, sessions: readonly Session[]): number {
  const within = (at: Instant): boolean => at >= day.from && at < day.to;
  return sessions.reduce((sum, { startedAt, countedTo, timezone, doseJ, nextDayJ }) => {
    const lastOfFirstDay = Math.min(countedTo, dayAround(startedAt, timezone).to - 1);
    return sum + (within(lastOfFirstDay) ? doseJ - nextDayJ : 0) + (within(countedTo) ? nextDayJ : 0);
  }, 0);
}

/** The day that a session is filed under: the one on which it took most of its dose. */
export function dateOf({ startedAt, countedTo, timezone, doseJ, nextDayJ }: Session): LocalDate {
  return localDate(nextDayJ > doseJ / 2 ? countedTo : startedAt, timezone);
}

export interface SessionDay {
  date: LocalDate;
  sessions: Session[];
  /** The day's total, as a share of the burn dose. */
  share: number;
}

/** Groups sessions by day, keeping their order. */
export function byDay(sessions: readonly Session[]): SessionDay[] {
  const days = new Map<LocalDate, SessionDay>();
  for (const session of sessions) {
    const date = dateOf(session);
    const day = days.get(date) ?? { date, sessions: [], share: 0 };
    day.sessions.push(session);
    day.share += shareOfBurn(session.doseJ, session.skinType);
    days.set(date, day);
  }
  return [...days.values()];
}

export function shareOfBurn(doseJ: number, skinType: SkinType): number {
  return doseJ / BURN_DOSE_J[skinType];
}

/** When sunscreen last went on within a span, if it did. */
export function lastApplication({ from, to }: Span, sessions: readonly Session[]): Instant | null {
  const times = sessions.map(({ appliedAt }) => appliedAt ?? -Infinity).filter((at) => at >= from);
  return times.length > 0 ? Math.min(to, Math.max(...times)) : null;
}

export interface Offer {
  earlierJ: number;
  /** The limit that the session would get; 0 when today's sun has used it up. */
  limitJ: number;
  granted: Estimate;
  /** The estimate for skin that has had no sun today. */
  rested: Estimate;
}

/** What a session begun now would get. */
export function offerFor(
  choice: SessionChoice & { countEarlierSun: boolean },
  { curve, timezone, sessions }: { curve: Curve; timezone: string; sessions: readonly Session[] },
  now: Instant,
): Offer {
  const today = dayAround(now, timezone);
  const earlierJ = doseOn(today, sessions);
  const limitJ = limitFor(choice.skinType, choice.mode, choice.countEarlierSun ? earlierJ : 0);
  const lasts = (joules: number): Estimate => estimate(curve, { from: now, to: today.to }, joules, choice);
  return { earlierJ, limitJ, granted: lasts(limitJ), rested: lasts(limitFor(choice.skinType, choice.mode)) };
}
