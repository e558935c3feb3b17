import { between, mix, ramp, weightedMean } from './blend';
import type { Ground } from './ground';
import { MONTHS } from './season';

const LATITUDE_STEP = 5;
/** The snow line of moist mountains in km, from the equator to the North Pole. */
const WINTER_LINE = [
  5, 5, 5.1, 5.1, 5, 4.1, 2.6, 1.8, 1.4, 1, 0.7, 0.5, 0.3, 0.1, -0.1, -0.3, -0.3, -0.3, -0.3,
];
const SUMMER_LINE = [5, 5, 5.1, 5.3, 5.5, 5.6, 5.4, 4.7, 4, 3.2, 2.7, 2.2, 1.8, 1.4, 1.1, 0.8, 0.5, 0, -0.3];
/** How far down to its winter height the line is in each northern month. Snow lags the sun. */
const WINTRINESS = [1, 1, 1, 0.85, 0.58, 0.28, 0.05, 0, 0.05, 0.3, 0.68, 0.93];
/** The cold Southern Ocean gives a southern latitude the snow of a higher northern one. */
const SOUTHERN_STRETCH = 1.12;
/** Snow is patchy this far above and below its line. */
const PATCHY_KM = 0.3;
/**
 * A mountain that stands out of its region catches winter's storms, which lowers its line by this. Where the
 * line is high, in summer and the tropics, the sun strips its slopes and raises the line as much.
 */
const SUMMIT_SHIFT_KM = 0.45;
const STANDING_OUT_KM = [0.3, 1] as const;
const HIGH_LINE_KM = [3, 4.5] as const;

/** The height at which half the ground is white, by latitude and month alone. January is 0. */
export function zonalSnowLineKm(lat: number, month: number): number {
  const northernLat = lat < 0 ? Math.min(90, -lat * SOUTHERN_STRETCH) : lat;
  const wintriness = WINTRINESS[lat < 0 ? (month + MONTHS / 2) % MONTHS : month] ?? 0;
  return between(northernLat / LATITUDE_STEP, (band) =>
    mix(SUMMER_LINE[band] ?? 0, WINTER_LINE[band] ?? 0, wintriness),
  );
}

export function snowCoverAt(heightKm: number, lineKm: number): number {
  return ramp(heightKm, lineKm - PATCHY_KM, lineKm + PATCHY_KM);
}

/** The snow that counts at a spot: its own or, in a green valley, that of the slopes around. */
export function snowCoverOf({ heightKm, prominenceKm, surroundings }: Ground, lineKm: number): number {
  const around = weightedMean(surroundings, (cell) => snowCoverAt(cell.heightKm, lineKm));
  const shiftKm = mix(-SUMMIT_SHIFT_KM, SUMMIT_SHIFT_KM, ramp(lineKm, ...HIGH_LINE_KM));
  const ownLineKm = lineKm + shiftKm * ramp(prominenceKm, ...STANDING_OUT_KM);
  return Math.max(snowCoverAt(heightKm, ownLineKm), around);
}
