// The ways in which people write one and the same name.
import { keyOf, wordsOf } from './fold';

const SPELLED_OUT = new Map(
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

const ALSO_WRITTEN = new Map(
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
const SHORTEST_LATER_WORD = 4;

/** Nobody looks for a place by one of these words alone. */
const COMMON_ENDINGS = new Set(
  'city town village township county district province region island islands park heights seccion'.split(' '),
);

const DESCRIPTIONS = new Set(
  'the beach island islands isle isla of lake city town coast downtown'.split(' '),
);

/** "lake como" as "como". */
export function withoutDescriptions(words: readonly string[]): string[] {
  return words.filter((word) => !DESCRIPTIONS.has(word));
}

/** "st kilda" as "saint kilda". The last word stays, since it may be half typed. */
export function spellOut(words: readonly string[]): string[] {
  return words.map((word, index) => (index < words.length - 1 && SPELLED_OUT.get(word)) || word);
}

/** The name's key, then its keys with ü as ue, Saint as St, and so on. */
export function spellingsOf(name: string): string[] {
  const words = wordsOf(name);
  const keys = [words.join('')];
  const lowerCase = name.toLowerCase();
  const withDigraphs = lowerCase.replace(/[äöüøå]/g, (letter) => DIGRAPHS[letter] ?? letter);
  if (withDigraphs !== lowerCase) keys.push(keyOf(withDigraphs));
  words.slice(0, -1).forEach((word, at) => {
    for (const other of ALSO_WRITTEN.get(word) ?? []) {
      keys.push(words.map((kept, index) => (index === at ? other : kept)).join(''));
    }
  });
  return keys;
}

export function initialsOf(words: readonly string[]): string {
  return words.map((word) => word[0]).join('');
}

/** The name without its tail, and without its article. */
export function shortFormsOf(name: string): string[] {
  return [name.replace(TAIL, ''), name.replace(ARTICLE, '')].filter((form) => form !== name);
}

/** The keys that start at each later word: "janeiro" for Rio de Janeiro. */
export function laterKeysOf(name: string): string[] {
  const words = wordsOf(name.replace(/\b([dl])['’]/gi, '$1 '));
  return words
    .flatMap((word, at) => (at > 0 && word.length >= SHORTEST_LATER_WORD ? words.slice(at).join('') : []))
    .filter((key) => !COMMON_ENDINGS.has(key));
}
