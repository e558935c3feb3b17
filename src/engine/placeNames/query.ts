// Tokenizes a query and divides it into a place name and a qualifier, such as "paris" and "tx usa".
import { tokenizeText } from './fold';

/** The words of each comma-separated segment. No segment is empty. */
export type Query = string[][];

export interface Split {
  head: string[];
  tail: string[];
}

const MAX_WORDS_PER_PART = 8;
const SEGMENT_SEPARATOR = /[,，、،(（]/;
const DIGIT = /\d/;
/** Han, kana and Hangul, which are typed without spaces between a region and a name. */
const CJK_CHARACTER = /[\u3041-\ud7a3]/g;
/** A leading Chinese province or Japanese prefecture. The atlas has these names in Latin script only. */
const CJK_PROVINCE = /^.{2,3}[省県](?=..)/;

/** Words that people add to a place's name, including the CJK suffixes for city, county and island. */
const STOP_WORDS = new Set(
  `the of in near beach beaches island islands isle isla playa praia lake bay coast national park resort
   city town downtown centre center airport 市 区 县 県 町 村 島 岛 시 도`.split(/\s+/),
);

function filterWords(query: Query, predicate: (word: string) => boolean): Query {
  return query.map((words) => words.filter(predicate)).filter((words) => words.length > 0);
}

export function parseQuery(text: string): Query {
  return filterWords(text.split(SEGMENT_SEPARATOR).map(tokenizeText), Boolean);
}

/** Returns every division of `words` into two non-empty parts. */
export function listSplits(words: string[]): Split[] {
  return words
    .map((_, index) => ({ head: words.slice(0, index), tail: words.slice(index) }))
    .filter(({ head, tail }) => head.length > 0 && Math.max(head.length, tail.length) <= MAX_WORDS_PER_PART);
}

export function removePostcodes(query: Query): Query {
  return filterWords(query, (word) => !DIGIT.test(word));
}

export function removeStopWords(query: Query): Query {
  return filterWords(query, (word) => !STOP_WORDS.has(word));
}

/** Drops a leading province and makes each CJK character a word, so that `listSplits` can divide the text. */
export function segmentCjkText(query: Query): Query {
  return query.map((words) =>
    tokenizeText(words.join(' ').replace(CJK_PROVINCE, '').replace(CJK_CHARACTER, ' $& ')),
  );
}
