// Chooses the keys that find each place. All of GeoNames' other names would not fit the size limit.
import { keyOf, wordsOf } from '../../src/engine/placeNames/fold';
import { type NameKind, scoresOf } from '../../src/engine/placeNames/ranking';
import { laterKeysOf, shortFormsOf, spellingsOf } from '../../src/engine/placeNames/spellings';
import { mainLocaleOf, type Region } from './regions';
import type { Entry } from './sources';

export type NameRow = [key: string, place: number, whole: number, partial: number];

/** Every place keeps its names in its country's own script, if that is not Latin. From this prominence: in Latin too. */
const KNOWN_AT_HOME = 43;
/** And from this prominence: in every script. */
const KNOWN_ABROAD = 58;
const TOWNS_FOR_A_REGION = 3;

const CODE = /^[A-Z]{2,4}$/;
const LATIN = /[a-z]/i;
/** GeoNames' machine transliterations, such as "mwnykh", are the Latin names without a capital. */
const TRANSLITERATION = /^[^A-Z\u0080-\uffff]+$/;
const UNICODE_SCRIPTS: Record<string, string[]> = {
  Hans: ['Hani'],
  Hant: ['Hani'],
  Jpan: ['Hani', 'Hira', 'Kana'],
  Kore: ['Hang'],
};

function scriptOf(country: string): RegExp {
  const { script = 'Latn' } = mainLocaleOf(country);
  return new RegExp((UNICODE_SCRIPTS[script] ?? [script]).map((name) => `\\p{sc=${name}}`).join('|'), 'u');
}

/** Each key of a place, as the best kind of name that gives it. */
function keysOf(
  { name, otherNames, prominence }: Entry,
  localScript: RegExp,
  leads: Region[],
): Map<string, NameKind> {
  const kinds = new Map<string, NameKind>();
  const add = (kind: NameKind, keys: string[]): void => {
    for (const key of keys) if (key && !kinds.has(key)) kinds.set(key, kind);
  };
  const words = wordsOf(name);
  const initials = words.map((word) => word[0]).join('');
  const isKnownAbroad = prominence >= KNOWN_ABROAD;
  const others = otherNames
    .filter((other) => !TRANSLITERATION.test(other) && (isKnownAbroad || !CODE.test(other)))
    .filter(
      (other) => isKnownAbroad || (LATIN.test(other) ? prominence >= KNOWN_AT_HOME : localScript.test(other)),
    )
    .map(keyOf);

  add('own', [words.join('')]);
  add('respelled', spellingsOf(name));
  add('short', shortFormsOf(name).flatMap(spellingsOf));
  if (isKnownAbroad && others.includes(initials)) add('initials', [initials]);
  add('other', others);
  for (const { level, names } of leads) {
    const keys = names.filter((regionName) => !/^[A-Z]{2}$/.test(regionName)).flatMap(spellingsOf);
    add(level === 'country' ? 'country' : 'region', keys);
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
      .slice(0, TOWNS_FOR_A_REGION);
    for (const town of leaders) led.set(town, [...(led.get(town) ?? []), region]);
  }
  return led;
}

export function nameRows(places: Entry[], regions: Region[]): NameRow[] {
  const led = regionsLedBy(places, regions);
  const rows: NameRow[] = [];
  for (const { first, last, sample } of regions.filter(({ level }) => level === 'country')) {
    const script = scriptOf(sample.country);
    places.slice(first, last + 1).forEach((place, index) => {
      for (const [key, kind] of keysOf(place, script, led.get(place) ?? [])) {
        const { whole, partial } = scoresOf(key, kind, place.prominence);
        rows.push([key, first + index, whole, partial]);
      }
    });
  }
  return rows;
}
