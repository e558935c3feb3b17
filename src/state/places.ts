import * as v from 'valibot';
import { activeSession } from '../engine/facts';
import { patchPlace, PlaceName, placeWithId, putBackPlace, removePlace, savePlace } from '../engine/places';
import { keepHistory, renameSessions } from '../services/storage/archive';
import type { Facts, PlaceMatch } from '../types';
import { type App, factsOf, showToast } from './app';
import { recall, refreshPlacesInUse } from './forecasts';
import { sessionsChanged } from './sessions';
import { type Change, NOT_SAVED, read, update } from './update';

/** For changes that may put another place on Today, which then needs its forecast. */
async function changePlaces(app: App, change: Change): Promise<boolean> {
  const saved = await update(app, change);
  void refreshPlacesInUse(app);
  return saved;
}

export function addPlace(app: App, match: PlaceMatch): Promise<boolean> {
  return changePlaces(app, (facts, now) => savePlace(facts, match, app.services.device.newId(), now));
}

export function selectPlace(app: App, activePlaceId: string): Promise<boolean> {
  return changePlaces(app, (facts) => ({ ...facts, activePlaceId }));
}

/** Gives what is wrong with the name, or null once it is saved. */
export async function renamePlace(app: App, id: string, typed: string): Promise<string | null> {
  const checked = v.safeParse(PlaceName, typed);
  if (!checked.success) return checked.issues[0].message;
  const name = checked.output;
  const saved = await update(app, (facts) => {
    const sessions = facts.sessions.map((session) =>
      session.placeId === id ? { ...session, placeName: name } : session,
    );
    return [patchPlace({ ...facts, sessions }, id, { name }), renameSessions(id, name)];
  });
  sessionsChanged(app);
  return saved ? null : NOT_SAVED;
}

/** Deletes a place with its forecast and UV history, and offers to undo that. Its sessions stay. */
export async function deletePlace(app: App, id: string): Promise<void> {
  const history = await recall(app, id)
    .then(() => read(app, (db) => keepHistory(db, id)))
    .catch(() => null);
  if (!history) return showToast(app, { text: NOT_SAVED });
  const place = placeWithId(factsOf(app), id);
  const forecast = factsOf(app).forecasts[id] ?? null;
  const inSession = (facts: Facts): boolean => activeSession(facts)?.placeId === id;
  if (!place || !(await changePlaces(app, (facts) => (inSession(facts) ? facts : removePlace(facts, id)))))
    return;

  if (inSession(factsOf(app))) {
    return showToast(app, {
      text: `${place.name} can’t be deleted while a session is running there. End the session first.`,
    });
  }
  const putBack: Change = (facts) =>
    placeWithId(facts, id)
      ? facts
      : [putBackPlace({ ...facts, forecasts: { ...facts.forecasts, [id]: forecast } }, place), history];
  showToast(app, { text: `${place.name} deleted`, undo: () => void changePlaces(app, putBack) });
}
