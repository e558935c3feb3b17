// Chooses the keys that find each place.
import { wordsOf } from '../../src/engine/placeNames/fold';
import { type NameKind, computeNameScores } from '../../src/engine/placeNames/scores';
import { initialsOf, laterKeysOf, shortFormsOf, spellingsOf } from '../../src/engine/placeNames/spellings';
import { MIN_PROMINENCE_ALL_SCRIPTS, getAlternateKeys, getScriptPattern } from './alternateNames';
import type { Region } from './regions';
import type { Entry } from './sources';

export type NameRow = [key: string, place: number, whole: number, partial: number];

const TOWNS_FOR = { country: 5, region: 2, county: 2 };
const COGNATE_LETTERS = 3;

/** Each key of a place, as the best kind of name that gives it. */
function keysOf(
  { geoname, name, country, prominence }: Entry,
  others: string[],
  leads: Region[],
): Map<string, NameKind> {
  const kinds = new Map<string, NameKind>();
  const add = (kind: NameKind, keys: string[]): void => {
    for (const key of keys) if (key && !kinds.has(key)) kinds.set(key, kind);
  };
  const words = wordsOf(name);
  const initials = initialsOf(words);
  const own = words.join('');
  const startsAlike = (key: string): boolean => key.startsWith(own.slice(0, COGNATE_LETTERS));

  add(geoname ? 'own' : 'island', [own]);
  add('respelled', spellingsOf(name));
  add('short', shortFormsOf(name).flatMap(spellingsOf));
  if (others.includes(initials)) add('initials', [initials]);
  if (prominence >= MIN_PROMINENCE_ALL_SCRIPTS) add('cognate', others.filter(startsAlike));
  add('other', others);
  for (const { level, names } of leads) {
    // A code only means a place after a name.
    if (level === 'country') add('country', names.filter((text) => text !== country).flatMap(spellingsOf));
    else add('region', names.filter((text) => !/^[A-Z]{2}$/.test(text)).flatMap(spellingsOf));
  }
  add('laterWord', laterKeysOf(name));
  return kinds;
}

/** The regions whose name alone brings up a town, because it is one of their best known. */
function regionsLedBy(places: Entry[], regions: Region[]): Map<Entry, Region[]> {
  const led = new Map<Entry, Region[]>();
  for (const region of regions) {
    const leaders = places
      .slice(region.first, region.last + 1)
      .filter(({ geoname, radiusKm }) => geoname && radiusKm > 0)
      .sort((a, b) => b.prominence - a.prominence)
      .slice(0, TOWNS_FOR[region.level]);
    for (const town of leaders) led.set(town, [...(led.get(town) ?? []), region]);
  }
  return led;
}

export function nameRows(places: Entry[], regions: Region[]): NameRow[] {
  const led = regionsLedBy(places, regions);
  const rows: NameRow[] = [];
  for (const { first, last, sample } of regions.filter(({ level }) => level === 'country')) {
    const script = getScriptPattern(sample.country);
    places.slice(first, last + 1).forEach((place, index) => {
      for (const [key, kind] of keysOf(place, getAlternateKeys(place, script), led.get(place) ?? [])) {
        const { whole, partial } = computeNameScores(key, kind, place.prominence);
        rows.push([key, first + index, whole, partial]);
      }
    });
  }
  return rows;
}
