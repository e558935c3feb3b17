import * as v from 'valibot';
import type { Coordinates, Facts, Instant, Place, PlaceMatch } from '../types';

const LONGEST_NAME = 60;

export const PlaceName = v.pipe(
  v.string(),
  v.normalize(),
  v.transform((name) => name.replace(/[\s\p{Cc}\u200B]+/gu, ' ')),
  v.trim(),
  v.regex(/[^\s\p{Cf}]/u, 'Enter a name for this place.'),
  v.check((name) => [...name].length <= LONGEST_NAME, `A name can have at most ${LONGEST_NAME} characters.`),
);

/** Rounds to about a kilometre, which is all that the forecast needs. */
export function coarsen({ lat, lon }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(2)), lon: Number(lon.toFixed(2)) };
}

export function sameSpot(a: Coordinates, b: Coordinates): boolean {
  return a.lat === b.lat && a.lon === b.lon;
}

export function currentPlace({ places, locationOff }: Facts): Place | undefined {
  return locationOff ? undefined : places.find((place) => place.isCurrent);
}

export function savedPlaces({ places }: Facts): Place[] {
  return places.filter((place) => place.isSaved);
}

/** The chosen saved place, else the current location, else the newest saved place. */
export function activePlace(facts: Facts): Place | undefined {
  const saved = savedPlaces(facts);
  return saved.find((place) => place.id === facts.activePlaceId) ?? currentPlace(facts) ?? saved.at(-1);
}

export function placeWithId({ places }: Facts, id: string | undefined): Place | undefined {
  return places.find((place) => place.id === id);
}

export function patchPlace(facts: Facts, id: string, patch: Partial<Place>): Facts {
  return {
    ...facts,
    places: facts.places.map((place) => (place.id === id ? { ...place, ...patch } : place)),
  };
}

function newPlace(
  { key, name, region, country, timezone, lat, lon }: PlaceMatch,
  id: string,
  now: Instant,
): Place {
  const match = { key, name, region, country, timezone, lat, lon };
  return { ...match, id, isCurrent: false, isSaved: false, createdAt: now, lastCheckedAt: now };
}

/** Saves a place and makes it active. One that is saved already is only made active. */
export function savePlace(facts: Facts, match: PlaceMatch, id: string, now: Instant): Facts {
  const known = savedPlaces(facts).find((place) => place.key === match.key);
  if (known) return { ...facts, activePlaceId: known.id };
  return {
    ...facts,
    activePlaceId: id,
    places: [...facts.places, { ...newPlace(match, id, now), isSaved: true }],
  };
}

/** Makes a location fix the current place. A town visited before keeps its row, and so its history. */
export function arriveAt(facts: Facts, match: PlaceMatch, id: string, now: Instant): Facts {
  const visited = facts.places.find((place) => !place.isSaved && place.key === match.key);
  const left = facts.places.map((place) => (place.isCurrent ? { ...place, isCurrent: false } : place));
  const places = visited ? left : [...left, newPlace(match, id, now)];
  const { lat, lon, timezone } = match;
  return patchPlace({ ...facts, places }, visited?.id ?? id, { lat, lon, timezone, isCurrent: true });
}

export function removePlace(facts: Facts, id: string): Facts {
  return {
    ...facts,
    places: facts.places.filter((place) => place.id !== id),
    forecasts: { ...facts.forecasts, [id]: null },
  };
}

/** Undoes `removePlace`, in the place's old position. */
export function putBackPlace(facts: Facts, place: Place): Facts {
  const isCurrent = place.isCurrent && !facts.places.some((other) => other.isCurrent);
  return {
    ...facts,
    places: [...facts.places, { ...place, isCurrent }].sort((a, b) => a.createdAt - b.createdAt),
  };
}
