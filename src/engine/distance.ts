import haversine from 'haversine-distance';
import type { Coordinates } from '../types';

export function distanceKm(a: Coordinates, b: Coordinates): number {
  return haversine([a.lon, a.lat], [b.lon, b.lat]) / 1000;
}
