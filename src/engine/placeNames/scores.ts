// What a name is worth, as stored in the atlas. Ten points are worth a tenfold population.

/** What each kind of name adds to its place's prominence, when typed in whole and in part. */
const NAME_KINDS = {
  island: { whole: 8, partial: 0 },
  own: { whole: 0, partial: 0 },
  respelled: { whole: -1, partial: -8 },
  short: { whole: -6, partial: -14 },
  initials: { whole: 8, partial: -40 },
  /** A well-known place's other name that starts like its own: Roma, München. */
  cognate: { whole: -9, partial: -14 },
  other: { whole: -20, partial: -22 },
  laterWord: { whole: -22, partial: -18 },
  country: { whole: -12, partial: -24 },
  region: { whole: -18, partial: -30 },
};

export type NameKind = keyof typeof NAME_KINDS;

export interface NameScores {
  whole: number;
  partial: number;
}

export interface ProminenceFactors {
  population: number;
  /** How many other names GeoNames lists. A resort has far more than its size would give it. */
  nameCount: number;
  isCapital: boolean;
  /** A part of a city, or a place that is no more. */
  isSection: boolean;
}

/** An island is as well known as a city, however small its town. */
export const ISLAND_PROMINENCE = 63;
/** "santa cruz ca" is in California before it is in the Canaries. */
export const HALF_TYPED_REGION_PENALTY = 14;
/** And "richmond ca" is in California before it is in Canada. */
export const COUNTRY_CODE_PENALTY = 8;

const MIN_POPULATION = 200;
/** By the key's length: two letters that spell a village are most likely the start of something else. */
const WHOLE_NAME_BONUS = [0, 4, 6, 12, 22, 30];
const LONG_NAME_BONUS = 36;

export function computeProminence({
  population,
  nameCount,
  isCapital,
  isSection,
}: ProminenceFactors): number {
  const size = 10 * Math.log10(Math.max(population, MIN_POPULATION));
  const fame = Math.min(19, 2 * Math.sqrt(nameCount));
  return Math.round(size + fame + (isCapital ? 3 : 0) - (isSection ? 3 : 0));
}

export function computeNameScores(key: string, kind: NameKind, prominence: number): NameScores {
  const { whole, partial } = NAME_KINDS[kind];
  const bonus = WHOLE_NAME_BONUS[key.length] ?? LONG_NAME_BONUS;
  return { whole: prominence + whole + bonus, partial: prominence + partial };
}
