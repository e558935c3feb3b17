import { ramp } from './blend';

/** Fractional reduction of mean ozone, January first. It ramps up in winter, when UV there is near 0. */
const MONTHLY_REDUCTION = [0, 0, 0, 0, 0, 0, 0.1, 0.15, 0.15, 0.15, 0.15, 0.1];
/** Latitudes over which the reduction rises from none to full. */
const VORTEX_EDGE_LATITUDES = [-52, -62] as const;

/**
 * Returns the multiplier for the monthly mean ozone at `lat` in `month` (0 is January). In the Antarctic
 * spring the mean averages days inside and outside the ozone hole, so it underestimates UV on the former.
 */
export function getOzoneHoleFactor(lat: number, month: number): number {
  return 1 - (MONTHLY_REDUCTION[month] ?? 0) * ramp(lat, ...VORTEX_EDGE_LATITUDES);
}
