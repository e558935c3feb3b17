import { offerFor } from '../engine/daysSun';
import { activeSession, isPro, stepSession } from '../engine/facts';
import { usable } from '../engine/forecastRules';
import { activePlace } from '../engine/places';
import {
  begin,
  changeExposure,
  end,
  isActive,
  pause,
  reapply,
  resume,
  type SessionChoice,
} from '../engine/session';
import { deleteSessionRow, insertReapplication, keepReapplications } from '../services/storage/archive';
import type { Exposure, Instant, Session } from '../types';
import { type App, factsOf, showToast } from './app';
import { type Change, NOT_SAVED, read, update } from './update';

export interface SessionRequest extends SessionChoice {
  countEarlierSun: boolean;
  /** When the sunscreen went on; null for the moment the session starts. */
  appliedAt: Instant | null;
}

export const SESSIONS_KEY = 'sessions';

export function sessionsChanged(app: App): void {
  void app.queries.invalidateQueries({ queryKey: [SESSIONS_KEY] });
}

/** Resolves to whether a session is active afterwards. */
export async function startSession(app: App, request: SessionRequest): Promise<boolean> {
  await update(app, (facts, now) => {
    const place = activePlace(facts);
    const forecast = place && usable(facts.forecasts[place.id], now);
    if (!place || !forecast || !isPro(facts) || activeSession(facts)) return facts;
    const { sessions } = facts;
    const { limitJ } = offerFor(request, { curve: forecast.hourly, timezone: place.timezone, sessions }, now);
    if (limitJ === 0) return facts;
    const id = app.services.device.newId();
    const session = begin({ ...request, id, limitJ, appliedAt: request.appliedAt ?? now }, place, now);
    return { ...facts, sessions: [...sessions, session] };
  });
  return activeSession(factsOf(app)) !== undefined;
}

const step = (app: App, next: (session: Session) => Session): Promise<boolean> =>
  update(app, (facts) => stepSession(facts, next));

export const pauseSession = (app: App): Promise<boolean> => step(app, pause);
export const resumeSession = (app: App): Promise<boolean> => step(app, resume);
export const endSession = (app: App): Promise<boolean> => step(app, end);

export function setExposure(app: App, change: Partial<Exposure>): Promise<boolean> {
  return step(app, (session) => changeExposure(session, change));
}

export function logReapplication(
  app: App,
  applies: (session: Session) => boolean = () => true,
): Promise<boolean> {
  return update(app, (facts, at) => {
    const session = activeSession(facts);
    const next = session && applies(session) ? stepSession(facts, reapply) : facts;
    if (!session || next === facts) return facts;
    return [next, insertReapplication({ id: app.services.device.newId(), sessionId: session.id, at })];
  });
}

export function markSummarySeen(app: App, id: string): Promise<boolean> {
  app.store.setState({ justFinishedId: id });
  return changeSessions(app, (facts) =>
    facts.unseenSummaryId === id ? { ...facts, unseenSummaryId: null } : facts,
  );
}

async function changeSessions(app: App, change: Change): Promise<boolean> {
  const saved = await update(app, change);
  sessionsChanged(app);
  return saved;
}

/** Deletes a finished session with its reapplications, and offers to undo that. */
export async function deleteSession(app: App, session: Session): Promise<void> {
  if (isActive(session)) return;
  const reapplications = await read(app, (db) => keepReapplications(db, session.id)).catch(() => null);
  if (!reapplications) return showToast(app, { text: NOT_SAVED });
  const remove: Change = (facts) => [
    { ...facts, sessions: facts.sessions.filter(({ id }) => id !== session.id) },
    deleteSessionRow(session.id),
  ];
  const putBack: Change = (facts) =>
    facts.sessions.some(({ id }) => id === session.id)
      ? facts
      : [{ ...facts, sessions: [session, ...facts.sessions] }, reapplications];
  if (await changeSessions(app, remove)) {
    showToast(app, { text: 'Session deleted', undo: () => void changeSessions(app, putBack) });
  }
}
