// Builds the name index: the keys that match each place, with their scores.
import editDistance from 'damerau-levenshtein';
import { tokenizeText } from '../../src/engine/placeNames/fold';
import { computeNameScores, type NameKind } from '../../src/engine/placeNames/scores';
import {
  getInitials,
  getShortForms,
  getSpellingKeys,
  getSuffixKeys,
  splitBilingualName,
} from '../../src/engine/placeNames/spellings';
import { getAlternateKeys, getScriptPattern } from './alternateNames';
import type { Region } from './regions';
import type { Entry } from './sources';

type NameRow = [key: string, place: number, whole: number, partial: number];

/** How many of a region's most prominent towns its name matches. */
const PRINCIPAL_TOWN_COUNT = { country: 5, region: 2, county: 2 };
const MIN_COGNATE_PROMINENCE = 58;
const COGNATE_PREFIX_LENGTH = 3;
const MIN_COGNATE_SIMILARITY = 0.7;

function isCognate(key: string, ownKey: string): boolean {
  return (
    key.startsWith(ownKey.slice(0, COGNATE_PREFIX_LENGTH)) ||
    (key[0] === ownKey[0] && editDistance(key, ownKey).similarity >= MIN_COGNATE_SIMILARITY)
  );
}

/** Maps each key of `place` to the highest-scoring kind of name that produces it. */
function classifyKeys(place: Entry, alternateKeys: string[], regions: Region[]): Map<string, NameKind> {
  const { geoname, name, aliases, country, prominence } = place;
  const kinds = new Map<string, NameKind>();
  const addKeys = (kind: NameKind, keys: string[]): void => {
    for (const key of keys) if (key && !kinds.has(key)) kinds.set(key, kind);
  };
  const words = tokenizeText(name);
  const initials = getInitials(words);
  const ownKey = words.join('');

  addKeys(geoname ? 'own' : 'destination', [ownKey]);
  addKeys('alias', aliases.flatMap(getSpellingKeys));
  addKeys('respelled', [name, ...splitBilingualName(name)].flatMap(getSpellingKeys));
  addKeys('short', getShortForms(name).flatMap(getSpellingKeys));
  if (alternateKeys.includes(initials)) addKeys('initials', [initials]);
  if (prominence >= MIN_COGNATE_PROMINENCE) {
    addKeys(
      'cognate',
      alternateKeys.filter((key) => isCognate(key, ownKey)),
    );
  }
  addKeys('alternate', alternateKeys);
  for (const { level, names } of regions) {
    // Two-letter codes are valid only as qualifiers after a name.
    if (level === 'country')
      addKeys('country', names.filter((text) => text !== country).flatMap(getSpellingKeys));
    else addKeys('region', names.filter((text) => !/^[A-Z]{2}$/.test(text)).flatMap(getSpellingKeys));
  }
  addKeys('suffix', getSuffixKeys(name));
  return kinds;
}

function groupRegionsByPrincipalTown(places: Entry[], regions: Region[]): Map<Entry, Region[]> {
  const regionsByTown = new Map<Entry, Region[]>();
  for (const region of regions) {
    const principalTowns = places
      .slice(region.first, region.last + 1)
      .filter(({ geoname, radiusKm }) => geoname && radiusKm > 0)
      .sort((a, b) => b.prominence - a.prominence)
      .slice(0, PRINCIPAL_TOWN_COUNT[region.level]);
    for (const town of principalTowns) regionsByTown.set(town, [...(regionsByTown.get(town) ?? []), region]);
  }
  return regionsByTown;
}

export function buildNameRows(places: Entry[], regions: Region[]): NameRow[] {
  const regionsByTown = groupRegionsByPrincipalTown(places, regions);
  const rows: NameRow[] = [];
  for (const { first, last, sample } of regions.filter(({ level }) => level === 'country')) {
    const script = getScriptPattern(sample.country);
    places.slice(first, last + 1).forEach((place, index) => {
      const kinds = classifyKeys(place, getAlternateKeys(place, script), regionsByTown.get(place) ?? []);
      for (const [key, kind] of kinds) {
        const { whole, partial } = computeNameScores(key, kind, place.prominence);
        rows.push([key, first + index, whole, partial]);
      }
    });
  }
  return rows;
}
