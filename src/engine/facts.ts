import type { ClockFace, Facts, Instant, Session } from '../types';
import { activePlace, currentPlace } from './places';
import { advance, isActive, moveTo, recountDose } from './session';
import type { Situation } from './situation';

export const NO_FACTS: Facts = {
  profile: null,
  entitlement: null,
  alerts: { dailySummary: false, summaryTime: '08:00', highUv: false, highUvThreshold: 6 },
  highUvMarks: [],
  places: [],
  activePlaceId: null,
  locationOff: false,
  forecasts: {},
  sessions: [],
  unseenSummaryId: null,
};

export function isPro({ entitlement }: Facts): boolean {
  return entitlement?.pro ?? false;
}

export function activeSession({ sessions }: Facts): Session | undefined {
  return sessions.find(isActive);
}

export function outingOf(facts: Facts): Situation['outing'] {
  const session = activeSession(facts);
  const forecast = session && facts.forecasts[session.placeId];
  return session && forecast ? { session, curve: forecast.hourly } : null;
}

/** The places whose forecasts the derivations read. */
export function placesInUse(facts: Facts): string[] {
  const ids = [activePlace(facts)?.id, currentPlace(facts)?.id, activeSession(facts)?.placeId];
  return [...new Set(ids.filter((id) => id !== undefined))];
}

/** Takes a step in the active session, if there is one. A step that finishes it calls for its summary. */
export function stepSession(facts: Facts, step: (session: Session) => Session): Facts {
  const before = activeSession(facts);
  const after = before && step(before);
  if (!after || after === before) return facts;
  return {
    ...facts,
    sessions: facts.sessions.map((session) => (session === before ? after : session)),
    unseenSummaryId: isActive(after) ? facts.unseenSummaryId : after.id,
  };
}

export function countTo(facts: Facts, now: Instant): Facts {
  const outing = outingOf(facts);
  return outing ? stepSession(facts, (session) => advance(session, outing.curve, now)) : facts;
}

/** A session begun at the current location moves to where the phone really is, once that has a forecast. */
export function followLocation(facts: Facts): Facts {
  const place = currentPlace(facts);
  const forecast = place && facts.forecasts[place.id];
  const outing = outingOf(facts);
  if (!place || !forecast || !outing) return facts;
  return stepSession(facts, (session) => {
    const covered = (forecast.hourly.at(-1)?.time ?? 0) > session.countedTo;
    return session.followsLocation && session.placeId !== place.id && covered
      ? moveTo(recountDose(session, outing.curve, forecast.hourly), place)
      : session;
  });
}

export function situationOf(stored: Facts, now: Instant, phone: ClockFace): Situation {
  const facts = countTo(stored, now);
  const place = facts.profile && activePlace(facts);
  const forecast = place && facts.forecasts[place.id];
  return {
    now,
    phone,
    pro: isPro(facts),
    here: place && forecast ? { place, forecast } : null,
    outing: outingOf(facts),
    alerts: facts.alerts,
    highUvMarks: facts.highUvMarks,
  };
}
