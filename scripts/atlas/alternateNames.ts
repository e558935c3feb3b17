// Selects GeoNames' alternate names by prominence, because the full set exceeds the atlas's size limit.
import editDistance from 'damerau-levenshtein';
import { toSearchKey } from '../../src/engine/placeNames/fold';
import { getPrimaryLocale } from './regions';
import type { Entry } from './sources';

/** Below this prominence a place keeps non-Latin names only in its country's script. */
const MIN_PROMINENCE_ALL_SCRIPTS = 63;
/** Below this prominence it keeps only Latin names that differ from its own by more than a typo or a word. */
const MIN_PROMINENCE_ALL_LATIN = 54;
/** Below this prominence it keeps no Latin alternate name. */
const MIN_PROMINENCE_DISTINCT_LATIN = 42;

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

export function getScriptPattern(country: string): RegExp {
  const { script = 'Latn' } = getPrimaryLocale(country);
  return new RegExp((UNICODE_SCRIPTS[script] ?? [script]).map((name) => `\\p{sc=${name}}`).join('|'), 'u');
}

export function getAlternateKeys({ name, alternateNames, prominence }: Entry, localScript: RegExp): string[] {
  const written = alternateNames.filter((other) => !TRANSLITERATION.test(other));
  if (prominence >= MIN_PROMINENCE_ALL_SCRIPTS) return written.map(toSearchKey);

  const local = written.filter((other) => !LATIN.test(other) && localScript.test(other)).map(toSearchKey);
  if (prominence < MIN_PROMINENCE_DISTINCT_LATIN) return local;

  const own = toSearchKey(name);
  const isDistinct = (key: string): boolean => !key.includes(own) && editDistance(key, own).steps > 1;
  const latin = new Set(written.filter((other) => LATIN.test(other) && !CODE.test(other)).map(toSearchKey));
  return [...local, ...[...latin].filter((key) => prominence >= MIN_PROMINENCE_ALL_LATIN || isDistinct(key))];
}
