import { getPosition } from 'suncalc';
import type { Coordinates, Instant } from '../types';

/** Where the sun is seen, refraction included: degrees above the horizon, and clockwise from north. */
export function sunPosition(at: Instant, where: Coordinates): { altitude: number; azimuth: number } {
  return getPosition(new Date(at), where.lat, where.lon);
}
