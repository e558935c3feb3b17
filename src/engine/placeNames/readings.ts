// What the words of a query may mean. Penalties are in the points of scores.ts.
import { wordsOf } from './fold';
import { SHORTEST_QUERY } from './limits';
import { spellOut, withoutDescriptions } from './spellings';
import { correctionsOf } from './typos';

/** The keys from the first to the second, both included. */
type KeyRange = [string, string];

export interface Reading {
  name: KeyRange;
  /** Where the place must lie: nowhere in particular, in "tx", or in both "tx" and "usa". */
  where: KeyRange[];
  penalty: number;
}

/** A query cut in two: "paris" and "tx usa". */
interface Split {
  name: string;
  rest: string[];
  where: string;
  penalty: number;
}

const LONGEST_PART_IN_WORDS = 8;
const SHORTEST_CLIPPED = 3;
const SHORTEST_CORRECTED_START = 5;
const NO_COMMA_PENALTY = 8;
const IGNORED_COMMA_PENALTY = 30;
const FIRST_LETTER_PENALTY = 5;
const WRONG_LETTER_PENALTY = 5;
const TYPO_PENALTY = 15;

const exactly = (key: string): KeyRange => [key, key];
const startingWith = (key: string): KeyRange => [key, `${key}\uffff`];
const keysOf = (words: string[]): string[] => [...new Set([words.join(''), spellOut(words).join('')])];
const isLongEnough = (key: string): boolean => key.length >= SHORTEST_QUERY;

function cutsOf(words: string[]): [string[], string[]][] {
  return words
    .map((_, at): [string[], string[]] => [words.slice(0, at), words.slice(at)])
    .filter((parts) => parts.every(({ length }) => length > 0 && length <= LONGEST_PART_IN_WORDS));
}

function splitsOf(query: string): Split[] {
  const beforeComma = wordsOf(query.replace(/[,，、،(].*/, '')).length;
  return cutsOf(wordsOf(query)).flatMap(([start, rest]) => {
    const penalty = start.length === beforeComma ? 0 : NO_COMMA_PENALTY;
    return keysOf(start).map((name) => ({ name, rest, where: rest.join(''), penalty }));
  });
}

/** The start of a name, or a whole name and the start of its region or country. */
export function plainReadings(query: string): Reading[] {
  const splits = splitsOf(query);
  const hasComma = splits.some(({ penalty }) => penalty === 0);
  return [
    ...keysOf(wordsOf(query))
      .filter(isLongEnough)
      .map((key) => ({ name: startingWith(key), where: [], penalty: hasComma ? IGNORED_COMMA_PENALTY : 0 })),
    ...splits.flatMap(({ name, rest, where, penalty }) =>
      [
        [startingWith(where)],
        ...cutsOf(rest).map(([region, country]) => [
          exactly(region.join('')),
          startingWith(country.join('')),
        ]),
      ].map((ranges) => ({ name: exactly(name), where: ranges, penalty })),
    ),
  ];
}

/** Swapped, dropped and doubled letters are likelier slips than a letter that does not belong. */
function correct(typed: string): { key: string; penalty: number }[] {
  const letters = [...typed];
  return correctionsOf(typed).map((key) => ({
    key,
    penalty:
      TYPO_PENALTY +
      (letters.every((letter) => key.includes(letter)) ? 0 : WRONG_LETTER_PENALTY) +
      (key[0] === typed[0] ? 0 : FIRST_LETTER_PENALTY),
  }));
}

/** For when no plain reading matches: a word too many, a clipped name before its region, or one typo. */
export function looseReadings(query: string): Reading[] {
  const words = wordsOf(query);
  const splits = splitsOf(query).filter(({ rest }) => rest.length <= 3);
  return [
    ...keysOf(withoutDescriptions(words))
      .filter(isLongEnough)
      .map((key) => ({ name: exactly(key), where: [], penalty: TYPO_PENALTY })),
    ...splits
      .filter(({ name, where }) => name.length >= SHORTEST_CLIPPED && isLongEnough(where))
      .map(({ name, where, penalty }) => ({
        name: startingWith(name),
        where: [startingWith(where)],
        penalty,
      })),
    ...correct(words.join('')).map(({ key, penalty }) => ({
      name: key.length < SHORTEST_CORRECTED_START ? exactly(key) : startingWith(key),
      where: [],
      penalty,
    })),
    ...splits.flatMap(({ name, where }) => [
      ...correct(name).map(({ key, penalty }) => ({
        name: exactly(key),
        where: [startingWith(where)],
        penalty,
      })),
      ...correct(where).map(({ key, penalty }) => ({ name: exactly(name), where: [exactly(key)], penalty })),
    ]),
  ];
}

/** A whole name, and the start of an island or city close to it: "lahaina maui". */
export function landmarkReadings(query: string): Reading[] {
  return splitsOf(query)
    .filter(({ where }) => where.length >= SHORTEST_CLIPPED)
    .map(({ name, where, penalty }) => ({ name: exactly(name), where: [startingWith(where)], penalty }));
}
