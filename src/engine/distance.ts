import haversine from 'haversine-distance';
import type { Coordinates } from '../types';

export function distanceKm(a: Coordinates, b: Coordinates): number {
  return haversine(a, b) / 1000;
}
