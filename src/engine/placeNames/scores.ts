// The match scores stored in the atlas. Ten points correspond to a tenfold population.

/** Offsets from a place's prominence by kind of name, for a whole match and for a prefix match. */
const NAME_KINDS = {
  destination: { whole: 8, partial: -5 },
  alias: { whole: 8, partial: -14 },
  own: { whole: 0, partial: 0 },
  respelled: { whole: -1, partial: -8 },
  short: { whole: -6, partial: -14 },
  initials: { whole: 8, partial: -40 },
  /** An alternate name that resembles a prominent place's own: Roma, München, Lucerne. */
  cognate: { whole: -9, partial: -14 },
  alternate: { whole: -20, partial: -22 },
  suffix: { whole: -22, partial: -18 },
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
  /** A city district, or an abandoned or historical place. */
  isSection: boolean;
}

/** The minimum prominence of an island or resort, regardless of its town's population. */
export const DESTINATION_PROMINENCE = 63;
/** Ranks Nova Scotia (NS) above New South Wales (NSW) for "sydney ns". */
export const PARTIAL_REGION_PENALTY = 30;
/** Ranks California above Canada for "richmond ca". */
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
