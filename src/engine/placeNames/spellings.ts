// The ways in which people write one and the same name.
import { toSearchKey, tokenizeText } from './fold';

const ABBREVIATIONS = new Map(
  Object.entries({
    st: 'saint',
    sankt: 'saint',
    sint: 'saint',
    ste: 'sainte',
    sta: 'santa',
    sto: 'santo',
    mt: 'mount',
    ft: 'fort',
    pt: 'port',
    pto: 'puerto',
    cd: 'ciudad',
    n: 'north',
    s: 'south',
    e: 'east',
    w: 'west',
  }),
);

const WORD_VARIANTS = new Map(
  Object.entries({
    st: ['saint'],
    saint: ['st'],
    ste: ['sainte', 'saint', 'st'],
    sainte: ['ste', 'saint', 'st'],
    saintes: ['stes', 'saint'],
    sankt: ['saint', 'st'],
    sint: ['saint', 'st'],
    mt: ['mount'],
    mount: ['mt'],
    mont: ['mt'],
    ft: ['fort'],
    fort: ['ft'],
    point: ['pt'],
    ko: ['koh'],
    koh: ['ko'],
  }),
);

const DIGRAPHS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' };

/** What follows one of these only tells namesakes apart: Frankfurt am Main, Newcastle upon Tyne. */
const TAIL =
  /[ -](?:upon|on|by|under|am|an|im|in|bei|ob|auf|aan|sur|en|les|de|del|di|da|do|dos|das|sul|nad|na)[ -].*| ?[(/,].*| (?:City|Town|Beach|Islands?)$/;
const ARTICLE = /^(?:The|Isles? of|Koh?|El|La|Las|Le|Les|Los|A[dlnrstz]?|Ash)[ -]/;
const MIN_SUFFIX_WORD_LENGTH = 4;

/** Nobody looks for a place by one of these words alone. */
const GENERIC_SUFFIXES = new Set(
  'city town village township county district province region island islands park heights seccion'.split(' '),
);

/** "st kilda" as "saint kilda". The last word stays, since it may be half typed. */
export function expandAbbreviations(words: readonly string[]): string[] {
  return words.map((word, index) => (index < words.length - 1 && ABBREVIATIONS.get(word)) || word);
}

/** The name's key, then its keys with ü as ue, Saint as St, and so on. */
export function getSpellingKeys(name: string): string[] {
  const words = tokenizeText(name);
  const keys = [words.join('')];
  const lowerCase = name.toLowerCase();
  const withDigraphs = lowerCase.replace(/[äöüøå]/g, (letter) => DIGRAPHS[letter] ?? letter);
  if (withDigraphs !== lowerCase) keys.push(toSearchKey(withDigraphs));
  words.slice(0, -1).forEach((word, at) => {
    for (const other of WORD_VARIANTS.get(word) ?? []) {
      keys.push(words.map((kept, index) => (index === at ? other : kept)).join(''));
    }
  });
  return keys;
}

export function getInitials(words: readonly string[]): string {
  return words.map((word) => word[0]).join('');
}

/** Returns each part of a bilingual `name`, such as "Donostia / San Sebastián". */
export function splitBilingualName(name: string): string[] {
  return name.includes('/') ? name.split('/') : [];
}

/** The name without its tail, and without its article. */
export function getShortForms(name: string): string[] {
  return [name.replace(TAIL, ''), name.replace(ARTICLE, '')].filter((form) => form !== name);
}

/** The keys that start at each later word: "janeiro" for Rio de Janeiro. */
export function getSuffixKeys(name: string): string[] {
  const words = tokenizeText(name.replace(/\b([dl])['’]/gi, '$1 '));
  return words
    .flatMap((word, at) => (at > 0 && word.length >= MIN_SUFFIX_WORD_LENGTH ? words.slice(at).join('') : []))
    .filter((key) => !GENERIC_SUFFIXES.has(key));
}
