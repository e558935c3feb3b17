import { between, mix, ramp, weightedMean } from './blend';
import type { Ground } from './ground';
import { MONTHS } from './season';

const LATITUDE_STEP = 5;
/** Snow line of humid mountain ranges for each `LATITUDE_STEP` from the equator to the North Pole. */
const WINTER_SNOW_LINE_KM = [
  5, 5, 5.1, 5.1, 5, 4.1, 2.6, 1.8, 1.4, 1, 0.7, 0.5, 0.3, 0.1, -0.1, -0.3, -0.3, -0.3, -0.3,
];
const SUMMER_SNOW_LINE_KM = [
  5, 5, 5.1, 5.3, 5.5, 5.6, 5.4, 4.7, 4, 3.2, 2.7, 2.2, 1.8, 1.4, 1.1, 0.8, 0.5, 0, -0.3,
];
/** Weight of the winter snow line in each northern month, January first. */
const WINTER_WEIGHTS = [1, 1, 1, 0.85, 0.58, 0.28, 0.05, 0, 0.05, 0.3, 0.68, 0.93];
/** Scales a southern latitude to the northern one with the same snow line; the south is colder. */
const SOUTHERN_LATITUDE_SCALE = 1.12;
/** Snow cover rises from 0 to 1 between this far below the snow line and this far above it. */
const TRANSITION_KM = 0.3;
/**
 * Snow line shift on a prominent summit. Orographic snowfall lowers a snow line that is below
 * `SHIFT_REVERSAL_RANGE_KM`; ablation raises one that is above it, as in summer and the tropics.
 */
const SUMMIT_SHIFT_KM = 0.45;
const SUMMIT_PROMINENCE_RANGE_KM = [0.3, 1] as const;
const SHIFT_REVERSAL_RANGE_KM = [3, 4.5] as const;

/** Returns the elevation of 50% snow cover at `lat` in `month` (0 is January), before any regional shift. */
export function getZonalSnowLineKm(lat: number, month: number): number {
  const northernLat = lat < 0 ? Math.min(90, -lat * SOUTHERN_LATITUDE_SCALE) : lat;
  const northernMonth = lat < 0 ? (month + MONTHS / 2) % MONTHS : month;
  const winterWeight = WINTER_WEIGHTS[northernMonth] ?? 0;
  return between(northernLat / LATITUDE_STEP, (index) =>
    mix(SUMMER_SNOW_LINE_KM[index] ?? 0, WINTER_SNOW_LINE_KM[index] ?? 0, winterWeight),
  );
}

export function getSnowCover(heightKm: number, snowLineKm: number): number {
  return ramp(heightKm, snowLineKm - TRANSITION_KM, snowLineKm + TRANSITION_KM);
}

/** Returns the greater of the snow cover at the user's elevation and the mean cover of the adjacent cells. */
export function getEffectiveSnowCover(
  { heightKm, prominenceKm, adjacentCells }: Ground,
  snowLineKm: number,
): number {
  const adjacentCover = weightedMean(adjacentCells, (cell) => getSnowCover(cell.heightKm, snowLineKm));
  const shiftKm = mix(-SUMMIT_SHIFT_KM, SUMMIT_SHIFT_KM, ramp(snowLineKm, ...SHIFT_REVERSAL_RANGE_KM));
  const localSnowLineKm = snowLineKm + shiftKm * ramp(prominenceKm, ...SUMMIT_PROMINENCE_RANGE_KM);
  return Math.max(getSnowCover(heightKm, localSnowLineKm), adjacentCover);
}
