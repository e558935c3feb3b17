export type UvLevelId = 'low' | 'moderate' | 'high' | 'veryHigh' | 'extreme';

export interface UvLevel {
  id: UvLevelId;
  name: string;
  /** The lowest shown UV of the level. */
  from: number;
  advice: string;
}

export const UV_LEVELS = [
  { id: 'low', name: 'Low', from: 0, advice: 'No protection needed' },
  { id: 'moderate', name: 'Moderate', from: 3, advice: 'Wear sunscreen and a hat' },
  { id: 'high', name: 'High', from: 6, advice: 'Seek shade at midday' },
  { id: 'veryHigh', name: 'Very high', from: 8, advice: 'Minimise exposure' },
  { id: 'extreme', name: 'Extreme', from: 11, advice: 'Avoid the sun' },
] as const satisfies readonly UvLevel[];

/** Skin needs protection from this shown UV upward. */
export const PROTECT_FROM = UV_LEVELS[1].from;

/** The whole number that people see. Levels, colours and alerts all follow it. */
export function shownUv(uv: number): number {
  return Math.round(uv);
}

/** The lowest exact UV that is shown as `shown`. */
export function lowestUvShownAs(shown: number): number {
  return shown - 0.5;
}

export function levelOf(uv: number): UvLevel {
  const shown = shownUv(uv);
  return UV_LEVELS.findLast((level) => shown >= level.from) ?? UV_LEVELS[0];
}
