// What a person would call the spot where they stand.
import type { Coordinates, PlaceMatch } from '../../types';

export interface Neighbour {
  place: PlaceMatch;
  distanceKm: number;
  /** How far the town spreads from its centre; 0 for a part of a city. */
  radiusKm: number;
}

/** No town spreads further. */
export const WIDEST_TOWN_KM = 20;

const PEOPLE_PER_KM2 = 8000;
/** A fix is only good to about this, so being closer still to a centre counts for little. */
const FIX_KM = 1;
const IN_TOWN_KM = 15;
const NEAR_TOWN_KM = 100;
/** Beyond this from every town there is only sea and ice. */
const TOWN_ZONE_KM = 800;

export function radiusKmOf(population: number): number {
  return Math.min(WIDEST_TOWN_KM, Math.sqrt(population / PEOPLE_PER_KM2 / Math.PI));
}

const covers = ({ distanceKm, radiusKm }: Neighbour): boolean => distanceKm < radiusKm;
const remoteness = ({ distanceKm, radiusKm }: Neighbour): number => (distanceKm + FIX_KM) / radiusKm;

/** A city never reaches over a border or into another zone, nor into a town of another region. */
function mayAbsorb({ place: city }: Neighbour, closest: Neighbour): boolean {
  const { country, timezone, region } = closest.place;
  return (
    city.country === country && city.timezone === timezone && (city.region === region || !covers(closest))
  );
}

/** Ships' time. The sign of an Etc zone is the reverse of its offset. */
function nauticalZone(lon: number): string {
  const hours = Math.round(lon / 15);
  return hours === 0 ? 'Etc/GMT' : `Etc/GMT${hours > 0 ? '-' : '+'}${Math.abs(hours)}`;
}

function degrees(value: number, positive: string, negative: string): string {
  const tenths = Math.round(value * 10);
  return `${(Math.abs(tenths) / 10).toFixed(1)}°${tenths < 0 ? negative : positive}`;
}

/** `around` holds every town within `WIDEST_TOWN_KM`, and `closest` is the closest of all. */
export function localityAt(spot: Coordinates, closest: Neighbour, around: readonly Neighbour[]): PlaceMatch {
  const [town = closest] = around
    .filter((city) => covers(city) && mayAbsorb(city, closest))
    .sort((a, b) => remoteness(a) - remoteness(b));
  const { place, distanceKm, radiusKm } = town;
  if (distanceKm <= radiusKm + IN_TOWN_KM) return { ...place, ...spot };
  if (distanceKm <= NEAR_TOWN_KM)
    return { ...place, ...spot, key: `near:${place.key}`, name: `Near ${place.name}` };

  const name = `${degrees(spot.lat, 'N', 'S')} ${degrees(spot.lon, 'E', 'W')}`;
  const timezone = distanceKm <= TOWN_ZONE_KM ? place.timezone : nauticalZone(spot.lon);
  return { ...spot, key: `spot:${name}`, name, region: '', country: '', timezone };
}
