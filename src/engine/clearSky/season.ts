import type { Instant } from '../../types';
import { DAY } from '../zonedTime';
import { wrap } from './blend';

export const MONTHS = 12;

const YEAR = 365.2425 * DAY;
const PERIHELION = -0.4;
const ECCENTRICITY = 0.0167;

/** The time of year in months of equal length: 0 in mid-January, 1 in mid-February, and so on round. */
export function seasonAt(at: Instant): number {
  return wrap((at / YEAR) * MONTHS - 0.5, MONTHS);
}

export function sunDistanceAu(season: number): number {
  return 1 - ECCENTRICITY * Math.cos((2 * Math.PI * (season - PERIHELION)) / MONTHS);
}
