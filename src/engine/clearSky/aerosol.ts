import { mix, ramp } from './blend';

export interface AerosolInputs {
  lat: number;
  heightKm: number;
  /** Fraction of the surface within about 1,000 km that is land. */
  landFraction: number;
  /** Sea-level optical depth at 550 nm above `BACKGROUND_DEPTH_550`: pollution, smoke and dust. */
  excessDepth: number;
}

export const SINGLE_SCATTERING_ALBEDO = 0.93;

/** Ratio of a cloudless day's optical depth at 320 nm to the monthly mean at 550 nm. */
const UV_DEPTH_RATIO = 1.6;
/** Sea-level background optical depths at 320 nm. The continental one includes UV-absorbing gases. */
const CONTINENTAL_DEPTH = 0.25;
const REMOTE_DEPTH = 0.08;
/** Ranges over which the background changes from continental to remote. */
const OCEANIC_LAND_FRACTIONS = [0.25, 0.1] as const;
const SOUTHERN_OCEAN_LATITUDES = [-35, -55] as const;
const ARCTIC_LATITUDES = [55, 80] as const;
const BACKGROUND_SCALE_HEIGHT_KM = 4;
const EXCESS_SCALE_HEIGHT_KM = 2;

export const BACKGROUND_DEPTH_550 = CONTINENTAL_DEPTH / UV_DEPTH_RATIO;

/** Returns the fraction of the sea-level excess depth that remains above `heightKm`. */
export function getExcessFractionAbove(heightKm: number): number {
  return Math.exp(-heightKm / EXCESS_SCALE_HEIGHT_KM);
}

/** Returns the aerosol optical depth at 320 nm above `heightKm`. */
export function getAerosolDepth({ lat, heightKm, landFraction, excessDepth }: AerosolInputs): number {
  const remoteWeight = Math.max(
    ramp(landFraction, ...OCEANIC_LAND_FRACTIONS),
    ramp(lat, ...SOUTHERN_OCEAN_LATITUDES),
    ramp(lat, ...ARCTIC_LATITUDES),
  );
  const backgroundDepth = mix(CONTINENTAL_DEPTH, REMOTE_DEPTH, remoteWeight);
  return (
    backgroundDepth * Math.exp(-heightKm / BACKGROUND_SCALE_HEIGHT_KM) +
    UV_DEPTH_RATIO * excessDepth * getExcessFractionAbove(heightKm)
  );
}
