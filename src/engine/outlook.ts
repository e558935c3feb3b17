import type { Instant, Session } from '../types';
import type { Curve } from './curve';
import { doseOver, type Estimate, estimate, whenDoseReaches } from './dose';
import { cutOffAt, reapplyDueAt } from './session';
import { dayAround } from './zonedTime';

/** The share of the limit at which it is time to look for shade. */
export const WARNING_SHARE = 0.8;

/** What lies ahead of an active session, seen from its `countedTo`. A paused one is read as if resumed then. */
export interface Outlook extends Estimate {
  /** When the session ends if nobody touches it: at the limit while running, else at 12 hours. */
  endsAt: Instant;
  warningAt: Instant;
  /** When sunscreen is due, which may be in the past; null without sunscreen. */
  reapplyAt: Instant | null;
  /** When skin that is bare from `reapplyAt` onward reaches the limit; Infinity if that does not arise. */
  lapseAt: Instant;
}

function whenLapseBurns(session: Session, curve: Curve, bareFrom: Instant): Instant {
  const coveredJ = doseOver(curve, { from: session.countedTo, to: bareFrom }, session);
  const leftJ = session.limitJ - session.doseJ - session.lapseJ - coveredJ;
  return whenDoseReaches(curve, bareFrom, leftJ, { spf: 0, beach: session.beach });
}

export function outlookOf(session: Session, curve: Curve): Outlook {
  const { countedTo: from, limitJ, doseJ } = session;
  const restOfDay = { from, to: dayAround(from, session.timezone).to };
  const { limitAt, burnsToday } = estimate(curve, restOfDay, limitJ - doseJ, session);
  const reapplyAt = reapplyDueAt(session);
  // Changing overdue sunscreen to none clears `reapplyAt`, but the accrued `lapseJ` still counts.
  const bareFrom = reapplyAt ?? (session.lapseJ > 0 ? from : Infinity);
  return {
    limitAt,
    burnsToday,
    endsAt: Math.min(session.state === 'running' ? limitAt : Infinity, cutOffAt(session)),
    warningAt: whenDoseReaches(curve, from, WARNING_SHARE * limitJ - doseJ, session),
    reapplyAt,
    lapseAt: bareFrom < limitAt ? whenLapseBurns(session, curve, Math.max(bareFrom, from)) : Infinity,
  };
}
