// What the words of a query may mean. Penalties are in the points of ranking.ts.
import { SHORTEST_QUERY } from './limits';
import { wordsOf } from './fold';
import { spellOut } from './spellings';
import { correctionsOf } from './typos';

/** The keys from the first to the second, both included. */
export type KeyRange = [string, string];

export interface Reading {
  name: KeyRange;
  /** The region or country that the place must lie in. */
  within?: KeyRange;
  penalty: number;
}

/** A query cut in two: "paris" and "tx". */
export interface Split {
  name: string;
  where: string;
  atComma: boolean;
}

const LONGEST_NAME_IN_WORDS = 8;
const NO_COMMA_PENALTY = 12;
const SHORTEST_CORRECTED_START = 5;
const FIRST_LETTER_PENALTY = 5;
const WRONG_LETTER_PENALTY = 5;

const exactly = (key: string): KeyRange => [key, key];
const startingWith = (key: string): KeyRange => [key, `${key}\uffff`];
const keysOf = (words: string[]): string[] => [...new Set([words.join(''), spellOut(words).join('')])];

export function splitsOf(query: string): Split[] {
  const words = wordsOf(query);
  const beforeComma = wordsOf(query.replace(/[,，、،(].*/, '')).length;
  return words.slice(1, LONGEST_NAME_IN_WORDS + 1).flatMap((_, index) => {
    const cut = index + 1;
    const where = words.slice(cut).join('');
    return keysOf(words.slice(0, cut)).map((name) => ({ name, where, atComma: cut === beforeComma }));
  });
}

/** The start of a name, or a whole name and the start of its region. */
export function plainReadings(query: string): Reading[] {
  const keys = keysOf(wordsOf(query)).filter((key) => key.length >= SHORTEST_QUERY);
  const splits = splitsOf(query);
  const penalty = splits.some(({ atComma }) => atComma) ? 3 * NO_COMMA_PENALTY : 0;
  return [
    ...keys.map((key) => ({ name: startingWith(key), penalty })),
    ...splits.map(({ name, where, atComma }) => ({
      name: exactly(name),
      within: startingWith(where),
      penalty: atComma ? 0 : NO_COMMA_PENALTY,
    })),
  ];
}

/** Swapped, dropped and doubled letters are likelier slips than a letter that does not belong. */
function slipPenalty(typed: string, meant: string): number {
  const hasWrongLetter = [...typed].some((letter) => !meant.includes(letter));
  return (hasWrongLetter ? WRONG_LETTER_PENALTY : 0) + (typed[0] === meant[0] ? 0 : FIRST_LETTER_PENALTY);
}

/** The start of a name with its region: "palm, ca". */
export function clippedReadings(query: string): Reading[] {
  return splitsOf(query)
    .filter(({ name, where }) => name.length > SHORTEST_QUERY && where.length >= SHORTEST_QUERY)
    .map(({ name, where }) => ({ name: startingWith(name), within: startingWith(where), penalty: 0 }));
}

/** One typo, in the name or in its region. */
export function correctedReadings(query: string): Reading[] {
  return [
    ...keysOf(wordsOf(query)).flatMap((typed) =>
      correctionsOf(typed).map((key) => ({
        name: key.length < SHORTEST_CORRECTED_START ? exactly(key) : startingWith(key),
        penalty: slipPenalty(typed, key),
      })),
    ),
    ...splitsOf(query)
      .slice(-3)
      .flatMap(({ name, where }) => [
        ...correctionsOf(name).map((key) => ({ name: exactly(key), within: startingWith(where) })),
        ...correctionsOf(where).map((key) => ({ name: exactly(name), within: exactly(key) })),
      ])
      .map((reading) => ({ ...reading, penalty: NO_COMMA_PENALTY })),
  ];
}
