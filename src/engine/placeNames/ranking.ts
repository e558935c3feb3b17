// Weighs what keys leave out: the spaces and accents that were typed, and whether the match can be seen.
// Figures are in the points of scores.ts.
import type { PlaceMatch } from '../../types';
import { wordsOf } from './fold';
import { MOST_RESULTS } from './limits';
import { initialsOf, spellOut } from './spellings';

export interface Candidate {
  place: PlaceMatch;
  score: number;
}

const SAME_NAME_BONUS = 5;
const SAME_WORDS_BONUS = 14;
const SAME_ACCENTS_BONUS = 10;
const UNSEEN_START_PENALTY = 12;
/** A place that matched by a name that is not shown looks like a mistake when it is this far behind. */
const UNSEEN_CUT_OFF = 32;

export function rank(candidates: readonly Candidate[], query: string): PlaceMatch[] {
  const typed = wordsOf(query);
  const key = typed.join('');
  const phrase = spellOut(typed).join(' ');
  const literal = query.normalize('NFC').toLowerCase();
  const hasAccents = /[\u00df-\u024f\u1e00-\u1eff]/.test(literal);
  const isBarelyBegun = /^[a-z]{2,3}$/.test(key);

  const ranked = candidates
    .map(({ place, score }) => {
      const words = wordsOf(place.name);
      const own = words.join('');
      const ownPhrase = spellOut(words).join(' ');
      const hasSameWords = typed.length > 1 && ownPhrase.startsWith(phrase);
      const isSeen = hasSameWords || own.includes(key) || key.startsWith(own) || initialsOf(words) === key;
      const likeness =
        (ownPhrase === phrase && !isBarelyBegun ? SAME_NAME_BONUS : 0) +
        (hasSameWords ? SAME_WORDS_BONUS : 0) +
        (hasAccents && place.name.toLowerCase().startsWith(literal) ? SAME_ACCENTS_BONUS : 0) -
        (isBarelyBegun && !isSeen ? UNSEEN_START_PENALTY : 0);
      return { place, isSeen, score: score + likeness };
    })
    .sort((a, b) => b.score - a.score);

  const floor = (ranked.find(({ isSeen }) => isSeen)?.score ?? -Infinity) - UNSEEN_CUT_OFF;
  const kept = ranked.filter(({ isSeen, score }) => isSeen || score >= floor);
  return [...new Map(kept.map(({ place }) => [place.key, place])).values()].slice(0, MOST_RESULTS);
}
