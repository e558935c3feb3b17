// A session's life, as pure steps. Every step but `advance` takes place at the session's `countedTo`.
import type { Exposure, Instant, Place, Session, SessionMode, SkinType } from '../types';
import type { Curve } from './curve';
import { doseOver, whenDoseReaches } from './dose';
import { dayAround, HOUR, SECOND } from './zonedTime';

export const REAPPLY_EVERY = 2 * HOUR;
const LONGEST_SESSION = 12 * HOUR;
const DOUBLE_TAP = 30 * SECOND;
/** A recount stops just short of the limit, so that the limit alert is still scheduled and delivered. */
const MAX_RECOUNT_SHARE = 0.99;

export interface SessionChoice extends Exposure {
  mode: SessionMode;
  skinType: SkinType;
}

export function isActive({ state }: Session): boolean {
  return state === 'running' || state === 'paused';
}

/** When the session ends by itself if its limit does not come first. */
export function cutOffAt(session: Session): Instant {
  return session.startedAt + LONGEST_SESSION;
}

/** When sunscreen is next due, or was due; null without sunscreen. */
export function reapplyDueAt({ spf, appliedAt }: Pick<Session, 'spf' | 'appliedAt'>): Instant | null {
  return spf > 0 && appliedAt !== null ? appliedAt + REAPPLY_EVERY : null;
}

/** Milliseconds in the sun, without pauses. */
export function timeInSun({ startedAt, countedTo, pausedMs }: Session): number {
  return countedTo - startedAt - pausedMs;
}

export function moveTo<T>(session: T, place: Place): T & Pick<Session, 'placeId' | 'placeName' | 'timezone'> {
  return { ...session, placeId: place.id, placeName: place.name, timezone: place.timezone };
}

export function begin(
  {
    id,
    mode,
    skinType,
    spf,
    beach,
    limitJ,
    appliedAt,
  }: SessionChoice & { id: string; limitJ: number; appliedAt: Instant },
  place: Place,
  now: Instant,
): Session {
  return moveTo(
    {
      id,
      mode,
      skinType,
      spf,
      beach,
      limitJ,
      followsLocation: place.isCurrent,
      state: 'running' as const,
      startedAt: now,
      endedAt: null,
      countedTo: now,
      pausedAt: null,
      pausedMs: 0,
      doseJ: 0,
      nextDayJ: 0,
      lapseJ: 0,
      appliedAt: spf > 0 ? Math.min(appliedAt, now) : null,
      reapplications: 0,
    },
    place,
  );
}

function crossesMidnight({ startedAt, countedTo, timezone }: Session): boolean {
  return countedTo >= dayAround(startedAt, timezone).to;
}

/** The clock was set back. Every moment moves with it, so no countdown grows and no sun goes uncounted. */
function rebase(session: Session, now: Instant): Session {
  const shift = now - session.countedTo;
  const shifted = {
    ...session,
    countedTo: now,
    startedAt: session.startedAt + shift,
    pausedAt: session.pausedAt === null ? null : session.pausedAt + shift,
    appliedAt: session.appliedAt === null ? null : session.appliedAt + shift,
  };
  // If only the shift puts `startedAt` on the previous date, the whole dose still belongs to today's total.
  const startChangedDate = crossesMidnight(shifted) && !crossesMidnight(session);
  return startChangedDate ? { ...shifted, nextDayJ: session.doseJ } : shifted;
}

function countSun(session: Session, curve: Curve, to: Instant): Session {
  const since = (from: Instant, exposure: Exposure): number =>
    doseOver(curve, { from: Math.max(from, session.countedTo), to }, exposure);
  const due = reapplyDueAt(session) ?? to;
  return {
    ...session,
    countedTo: to,
    doseJ: session.doseJ + since(session.countedTo, session),
    nextDayJ: session.nextDayJ + since(dayAround(session.startedAt, session.timezone).to, session),
    lapseJ: session.lapseJ + since(due, { spf: 0, beach: session.beach }) - since(due, session),
  };
}

/** Counts the time up to `now`. A limit or cut-off on the way finishes the session at its true moment. */
export function advance(session: Session, curve: Curve, now: Instant): Session {
  if (!isActive(session) || now === session.countedTo) return session;
  if (now < session.countedTo) return rebase(session, now);

  const to = Math.min(now, cutOffAt(session));
  let counted: Session;
  if (session.state === 'paused') {
    counted = { ...session, countedTo: to, pausedMs: session.pausedMs + to - session.countedTo };
  } else {
    const limitAt = whenDoseReaches(curve, session.countedTo, session.limitJ - session.doseJ, session);
    counted = countSun(session, curve, Math.min(to, limitAt));
    if (limitAt <= to) return { ...end(counted), state: 'completed', doseJ: session.limitJ };
  }
  return to === cutOffAt(session) ? end(counted) : counted;
}

/**
 * Adds the dose that `oldCurve` missed if the user was under `newCurve` from the start, and never subtracts.
 * The times of past pauses and exposure changes are not stored, so it is exact only without them.
 */
export function recountDose(session: Session, oldCurve: Curve, newCurve: Curve): Session {
  const { startedAt: from, countedTo: to, doseJ, limitJ } = session;
  const differenceJ = doseOver(newCurve, { from, to }, session) - doseOver(oldCurve, { from, to }, session);
  if (differenceJ <= 0) return session;
  const recountedJ = doseJ + (differenceJ * timeInSun(session)) / (to - from);
  return { ...session, doseJ: Math.max(doseJ, Math.min(recountedJ, MAX_RECOUNT_SHARE * limitJ)) };
}

export function pause(session: Session): Session {
  return session.state === 'running' ? { ...session, state: 'paused', pausedAt: session.countedTo } : session;
}

export function resume(session: Session): Session {
  return session.state === 'paused' ? { ...session, state: 'running', pausedAt: null } : session;
}

export function end(session: Session): Session {
  return { ...session, state: 'ended', endedAt: session.countedTo, pausedAt: null };
}

/** Logs fresh sunscreen. A second tap straight after the first changes nothing. */
export function reapply(session: Session): Session {
  const { spf, appliedAt, countedTo, reapplications } = session;
  const repeated = reapplications > 0 && appliedAt !== null && countedTo - appliedAt < DOUBLE_TAP;
  if (spf === 0 || repeated) return session;
  return { ...session, appliedAt: countedTo, lapseJ: 0, reapplications: reapplications + 1 };
}

/** The session's first sunscreen starts the two hours; a change of SPF does not restart them. */
export function changeExposure(session: Session, change: Partial<Exposure>): Session {
  const changed = { ...session, ...change };
  return { ...changed, appliedAt: session.appliedAt ?? (changed.spf > 0 ? session.countedTo : null) };
}
