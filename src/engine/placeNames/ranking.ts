// Every figure here is in points. Ten points are worth a tenfold population.
import type { PlaceMatch } from '../../types';
import { wordsOf } from './fold';
import { MOST_RESULTS } from './limits';
import { spellOut } from './spellings';

/** What each kind of name adds to its place's prominence, when typed in whole and in part. */
const NAME_KINDS = {
  own: { whole: 0, partial: 0 },
  respelled: { whole: -1, partial: -8 },
  short: { whole: -6, partial: -14 },
  initials: { whole: 8, partial: -40 },
  other: { whole: -16, partial: -22 },
  laterWord: { whole: -22, partial: -18 },
  country: { whole: -12, partial: -24 },
  region: { whole: -20, partial: -30 },
};

export type NameKind = keyof typeof NAME_KINDS;

export interface NameScores {
  whole: number;
  partial: number;
}

export interface Standing {
  population: number;
  /** How many other names GeoNames lists. A resort has far more than its size would give it. */
  nameCount: number;
  isCapital: boolean;
  /** A part of a city, or a place that is no more. */
  isSection: boolean;
}

export interface Candidate {
  place: PlaceMatch;
  score: number;
}

/** An island is as well known as a city, however small its town. */
export const ISLAND_PROMINENCE = 58;

const UNCOUNTED_POPULATION = 200;
/** By the key's length: two letters that spell a village are most likely the start of something else. */
const WHOLE_NAME_BONUS = [0, 4, 6, 12, 22, 30];
const LONG_NAME_BONUS = 36;
const SAME_WORDS_BONUS = 8;
const SAME_ACCENTS_BONUS = 10;
const UNSEEN_MATCH_PENALTY = 12;

export function prominenceOf({ population, nameCount, isCapital, isSection }: Standing): number {
  const size = 10 * Math.log10(Math.max(population, UNCOUNTED_POPULATION));
  const fame = Math.min(12, 1.3 * Math.sqrt(nameCount));
  return Math.round(size + fame + (isCapital ? 3 : 0) - (isSection ? 3 : 0));
}

export function scoresOf(key: string, kind: NameKind, prominence: number): NameScores {
  const { whole, partial } = NAME_KINDS[kind];
  const bonus = WHOLE_NAME_BONUS[key.length] ?? LONG_NAME_BONUS;
  return { whole: prominence + whole + bonus, partial: prominence + partial };
}

/** Weighs what keys leave out: the spaces and accents that were typed, and whether the match can be seen. */
function likenessTo(query: string): (name: string) => number {
  const typed = wordsOf(query);
  const key = typed.join('');
  const phrase = spellOut(typed).join(' ');
  const literal = query.trim().normalize('NFC').toLowerCase();
  const hasAccents = /[\u00df-\u024f\u1e00-\u1eff]/.test(literal);
  const isBarelyBegun = /^[a-z]{2,3}$/.test(key);
  return (name) => {
    const words = wordsOf(name);
    const isSeen = words.join('').includes(key) || words.map((word) => word[0]).join('') === key;
    return (
      (typed.length > 1 && spellOut(words).join(' ').startsWith(phrase) ? SAME_WORDS_BONUS : 0) +
      (hasAccents && name.toLowerCase().startsWith(literal) ? SAME_ACCENTS_BONUS : 0) -
      (isBarelyBegun && !isSeen ? UNSEEN_MATCH_PENALTY : 0)
    );
  };
}

export function rank(candidates: readonly Candidate[], query: string): PlaceMatch[] {
  const likeness = likenessTo(query);
  return candidates
    .map(({ place, score }) => ({ place, score: score + likeness(place.name) }))
    .sort((a, b) => b.score - a.score)
    .slice(0, MOST_RESULTS)
    .map(({ place }) => place);
}
