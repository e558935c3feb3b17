import { mix, ramp } from './blend';

export const HAZE_ALBEDO = 0.93;

/** From a month's mean aerosol depth at 550 nm to a sunny day's at 320 nm. */
const UV_DEPTH_RATIO = 1.6;
/** Ordinary air at sea level: light aerosol, and the gases near the ground that also absorb UV. */
const ORDINARY_HAZE = 0.25;
const PRISTINE_HAZE = 0.08;
/** Air clears between these latitudes, on the way to the Southern Ocean and to the Arctic. */
const CLEARING_SOUTH = [-35, -55] as const;
const CLEARING_NORTH = [55, 80] as const;
const ORDINARY_SCALE_HEIGHT_KM = 4;
const SMOG_SCALE_HEIGHT_KM = 2;

/** The aerosol depth at 550 nm that ordinary air already counts. What a region has on top is its smog. */
export const ORDINARY_AEROSOL = ORDINARY_HAZE / UV_DEPTH_RATIO;

/** Smog, smoke and dust lie low. This is the share of them above a height. */
export function smogShareAbove(heightKm: number): number {
  return Math.exp(-heightKm / SMOG_SCALE_HEIGHT_KM);
}

/** The optical depth at 320 nm over a spot, given the region's smog at sea level. */
export function hazeAbove(lat: number, heightKm: number, smog: number): number {
  const remoteness = Math.max(ramp(lat, ...CLEARING_SOUTH), ramp(lat, ...CLEARING_NORTH));
  const ordinary = mix(ORDINARY_HAZE, PRISTINE_HAZE, remoteness);
  return (
    ordinary * Math.exp(-heightKm / ORDINARY_SCALE_HEIGHT_KM) +
    UV_DEPTH_RATIO * smog * smogShareAbove(heightKm)
  );
}
