// Translates a query into lookups in the name index. Penalties are in the points of scores.ts.
import { SHORTEST_QUERY } from './limits';
import {
  listSplits,
  type Query,
  removePostcodes,
  removeStopWords,
  segmentCjkText,
  type Split,
} from './query';
import { expandAbbreviations } from './spellings';
import { generateCorrections } from './typos';

/** Matches any of `keys`, and if `isPrefix`, any key that starts with one of them. */
export interface KeyPattern {
  keys: string[];
  isPrefix: boolean;
}

export interface Interpretation {
  name: KeyPattern;
  /** A county, region or country that must contain the place. */
  region?: KeyPattern;
  /** The key prefix of a second region that must contain it: "usa" in "paris tx usa". */
  parentRegion?: string;
  /** The key prefix of an island or city that must be close to it: "maui" in "lahaina maui". */
  landmark?: string;
  penalty: number;
}

const MAX_QUALIFIER_WORDS = 3;
const MIN_TRUNCATED_LENGTH = 3;
const MIN_STANDALONE_NAME_LENGTH = 6;
const MIN_CORRECTED_PREFIX_LENGTH = 5;
const NO_COMMA_PENALTY = 8;
const IGNORED_COMMA_PENALTY = 40;
const IGNORED_SEGMENT_PENALTY = 25;
const IGNORED_WORD_PENALTY = 70;
const STOP_WORD_PENALTY = 10;
const TYPO_PENALTY = 15;
const UNLIKELY_TYPO_PENALTY = 21;

const toKeys = (words: string[]): string[] => [
  ...new Set([words.join(''), expandAbbreviations(words).join('')]),
];
const matchExactly = (words: string[]): KeyPattern => ({ keys: toKeys(words), isPrefix: false });
const matchPrefix = (words: string[]): KeyPattern => ({ keys: toKeys(words), isPrefix: true });
const countLetters = (words: string[]): number => words.join('').length;

function listPenalizedSplits(query: Query): (Split & { penalty: number })[] {
  return listSplits(query.flat()).map((split) => ({
    ...split,
    penalty: split.head.length === query[0]?.length ? 0 : NO_COMMA_PENALTY,
  }));
}

/** "new yo": all the words are the name. */
function interpretAsName(query: Query, toPattern: (words: string[]) => KeyPattern): Interpretation[] {
  if (countLetters(query.flat()) < SHORTEST_QUERY) return [];
  return [{ name: toPattern(query.flat()), penalty: query.length > 1 ? IGNORED_COMMA_PENALTY : 0 }];
}

/** "paris tex" and "paris tx usa". */
function interpretAsNameThenRegion(query: Query): Interpretation[] {
  return listPenalizedSplits(query).flatMap(({ head, tail, penalty }) => [
    { name: matchExactly(head), region: matchPrefix(tail), penalty },
    ...listSplits(tail).map((regions) => ({
      name: matchExactly(head),
      region: matchExactly(regions.head),
      parentRegion: regions.tail.join(''),
      penalty,
    })),
  ]);
}

/** "australia syd". */
function interpretAsRegionThenName(query: Query): Interpretation[] {
  return listPenalizedSplits(query)
    .filter(({ tail }) => countLetters(tail) >= SHORTEST_QUERY)
    .map(({ head, tail, penalty }) => ({ name: matchPrefix(tail), region: matchExactly(head), penalty }));
}

/** "san fran california". */
function interpretAsTruncatedName(query: Query): Interpretation[] {
  return listPenalizedSplits(query)
    .filter(({ head }) => countLetters(head) >= MIN_TRUNCATED_LENGTH)
    .map(({ head, tail, penalty }) => ({
      name: matchPrefix(head),
      region: countLetters(tail) >= MIN_TRUNCATED_LENGTH ? matchPrefix(tail) : matchExactly(tail),
      penalty,
    }));
}

/** "lahaina maui". */
function interpretAsNameNearLandmark(query: Query): Interpretation[] {
  return listPenalizedSplits(query)
    .filter(({ tail }) => countLetters(tail) >= MIN_TRUNCATED_LENGTH)
    .map(({ head, tail, penalty }) => ({ name: matchExactly(head), landmark: tail.join(''), penalty }));
}

/** "springfield, sangamon county, illinois, usa": the first segment with any one other segment, or alone. */
function interpretAsAddress([name, ...qualifiers]: Query): Interpretation[] {
  if (!name || qualifiers.length === 0) return [];
  return [...qualifiers.map(matchPrefix), undefined].map((region, index) => ({
    name: matchExactly(name),
    region,
    penalty: (index + 1) * IGNORED_SEGMENT_PENALTY,
  }));
}

/** "santa monica pier". */
function interpretWithoutLastWord(query: Query): Interpretation[] {
  const words = query.flat().slice(0, -1);
  if (countLetters(words) < MIN_STANDALONE_NAME_LENGTH) return [];
  return [{ name: matchExactly(words), penalty: IGNORED_WORD_PENALTY }];
}

/** Transposed, omitted and doubled letters are likelier than a stray letter or a wrong first letter. */
function listCorrections(words: string[]): { keys: string[]; penalty: number }[] {
  const typed = words.join('');
  const letters = [...typed];
  const corrections = generateCorrections(typed);
  const isLikely = (key: string): boolean =>
    key[0] === typed[0] && letters.every((letter) => key.includes(letter));
  return [
    { keys: corrections.filter(isLikely), penalty: TYPO_PENALTY },
    { keys: corrections.filter((key) => !isLikely(key)), penalty: UNLIKELY_TYPO_PENALTY },
  ];
}

/** "barcleona". */
function interpretAsMisspelledName(query: Query): Interpretation[] {
  return listCorrections(query.flat()).flatMap(({ keys, penalty }) => [
    {
      name: { keys: keys.filter((key) => key.length < MIN_CORRECTED_PREFIX_LENGTH), isPrefix: false },
      penalty,
    },
    {
      name: { keys: keys.filter((key) => key.length >= MIN_CORRECTED_PREFIX_LENGTH), isPrefix: true },
      penalty,
    },
  ]);
}

/** "barcleona spain" and "paris frnace". */
function interpretAsMisspelledNameOrRegion(query: Query): Interpretation[] {
  return listSplits(query.flat())
    .filter(({ tail }) => tail.length <= MAX_QUALIFIER_WORDS)
    .flatMap(({ head, tail }) => [
      ...listCorrections(head).map(({ keys, penalty }) => ({
        name: { keys, isPrefix: false },
        region: matchPrefix(tail),
        penalty,
      })),
      ...listCorrections(tail).map(({ keys, penalty }) => ({
        name: matchExactly(head),
        region: { keys, isPrefix: false },
        penalty,
      })),
    ]);
}

/** Returns the interpretations that take every word of `query` as typed. */
export function listLiteralInterpretations(query: Query): Interpretation[] {
  return [...interpretAsName(query, matchPrefix), ...interpretAsNameThenRegion(query)];
}

/** Returns the interpretations to try when no literal one matches. */
export function listFallbackInterpretations(query: Query): Interpretation[] {
  const cleaned = segmentCjkText(removePostcodes(query));
  const keywords = removeStopWords(cleaned);
  const interpretInAnyOrder = (variant: Query): Interpretation[] => [
    ...interpretAsName(variant, matchExactly),
    ...interpretAsNameThenRegion(variant),
    ...interpretAsRegionThenName(variant),
    ...interpretAsNameNearLandmark(variant),
    ...interpretAsAddress(variant),
  ];
  return [
    ...interpretInAnyOrder(cleaned),
    ...interpretInAnyOrder(keywords).map((item) => ({ ...item, penalty: item.penalty + STOP_WORD_PENALTY })),
    ...interpretAsTruncatedName(query),
    ...interpretWithoutLastWord(query),
    ...interpretAsMisspelledName(query),
    ...interpretAsMisspelledNameOrRegion(query),
  ].filter(({ name }) => name.keys.length > 0);
}
