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
const WINTRINESS = [1, 1, 0.97, 0.8, 0.52, 0.25, 0.05, 0, 0.05, 0.3, 0.68, 0.93];
/** The cold Southern Ocean gives a southern latitude the snow of a higher northern one. */
const SOUTHERN_STRETCH = 1.12;
/** Snow is patchy this far above and below its line. */
const PATCHY_KM = 0.3;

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
export function snowCoverOf({ heightKm, surroundings }: Ground, lineKm: number): number {
  const around = weightedMean(surroundings, (cell) => snowCoverAt(cell.heightKm, lineKm));
  return Math.max(snowCoverAt(heightKm, lineKm), around);
}
