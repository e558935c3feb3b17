// Adjusts scores for what search keys omit: word boundaries, accents, and whether the displayed name matched.
// Bonuses and penalties are in the points of scores.ts.
import type { PlaceMatch } from '../../types';
import { tokenizeText } from './fold';
import { MAX_RESULTS } from './limits';
import { expandAbbreviations, getInitials, splitBilingualName } from './spellings';

export interface Candidate {
  place: PlaceMatch;
  score: number;
}

const SAME_NAME_BONUS = 5;
const SAME_WORDS_BONUS = 22;
const SAME_ACCENTS_BONUS = 10;
/** For a short prefix that does not start the displayed name. */
const INDIRECT_PREFIX_PENALTY = 14;
/** A match on a name that is not displayed is dropped this far below the best visible match. */
const MAX_HIDDEN_MATCH_DEFICIT = 32;

const ACCENTED_LETTER = /[\u00df-\u024f\u1e00-\u1eff]/;
const SHORT_PREFIX = /^[a-z]{2,3}$/;

const toPhrase = (words: string[]): string => expandAbbreviations(words).join(' ');

export function rankCandidates(candidates: readonly Candidate[], text: string): PlaceMatch[] {
  const queryWords = tokenizeText(text);
  const queryKey = queryWords.join('');
  const queryPhrase = toPhrase(queryWords);
  const literalQuery = text.normalize('NFC').toLowerCase();
  const hasAccents = ACCENTED_LETTER.test(literalQuery);
  const isShortPrefix = SHORT_PREFIX.test(queryKey);

  const ranked = candidates
    .map(({ place, score }) => {
      const nameWords = tokenizeText(place.name);
      const nameKey = nameWords.join('');
      const namePhrases = [nameWords, ...splitBilingualName(place.name).map(tokenizeText)].map(toPhrase);
      const hasSameWords =
        queryWords.length > 1 && namePhrases.some((phrase) => phrase.startsWith(queryPhrase));
      const matchesStart =
        hasSameWords || nameKey.startsWith(queryKey) || getInitials(nameWords) === queryKey;
      const isVisible = matchesStart || nameKey.includes(queryKey) || queryKey.startsWith(nameKey);
      const adjustment =
        (namePhrases.includes(queryPhrase) && !isShortPrefix ? SAME_NAME_BONUS : 0) +
        (hasSameWords ? SAME_WORDS_BONUS : 0) +
        (hasAccents && place.name.toLowerCase().startsWith(literalQuery) ? SAME_ACCENTS_BONUS : 0) -
        (isShortPrefix && !matchesStart ? INDIRECT_PREFIX_PENALTY : 0);
      return { place, isVisible, score: score + adjustment };
    })
    .sort((a, b) => b.score - a.score);

  const bestVisibleScore = ranked.find(({ isVisible }) => isVisible)?.score ?? -Infinity;
  return ranked
    .filter(({ isVisible, score }) => isVisible || score >= bestVisibleScore - MAX_HIDDEN_MATCH_DEFICIT)
    .slice(0, MAX_RESULTS)
    .map(({ place }) => place);
}
