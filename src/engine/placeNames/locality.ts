// Reverse geocoding: chooses the name and time zone of a position from the towns around it.
import type { Coordinates, PlaceMatch } from '../../types';

export interface Neighbour {
  place: PlaceMatch;
  distanceKm: number;
  /** How far the town spreads from its centre; 0 for a part of a city. */
  radiusKm: number;
}

/** No town spreads further. */
export const MAX_TOWN_RADIUS_KM = 20;

const PEOPLE_PER_KM2 = 8000;
/** A fix is only good to about this, so being closer still to a centre counts for little. */
const FIX_ACCURACY_KM = 1;
const CITY_CENTRE_KM = 4;
const IN_TOWN_KM = 15;
const NEAR_TOWN_KM = 100;
/** Beyond this from every town there is only sea and ice. */
const TOWN_ZONE_KM = 800;

export function estimateRadiusKm(population: number): number {
  return Math.min(MAX_TOWN_RADIUS_KM, Math.sqrt(population / PEOPLE_PER_KM2 / Math.PI));
}

const coversPosition = ({ distanceKm, radiusKm }: Neighbour): boolean => distanceKm < radiusKm;
const getRelativeDistance = ({ distanceKm, radiusKm }: Neighbour): number =>
  (distanceKm + FIX_ACCURACY_KM) / radiusKm;

/**
 * Whether `city` may name the position in place of the `closest` town. It may not across a country or zone
 * border, except close to its own centre and outside that town: much of central Rome is closest to
 * Vatican City.
 */
function canAbsorbTown(city: Neighbour, closest: Neighbour): boolean {
  const { country, timezone, region } = closest.place;
  if (city.place.country !== country || city.place.timezone !== timezone) {
    return city.distanceKm < CITY_CENTRE_KM && closest.distanceKm > closest.radiusKm + FIX_ACCURACY_KM;
  }
  return city.place.region === region || !coversPosition(closest);
}

/** The sign of an Etc zone is the reverse of its offset. */
function getNauticalZone(lon: number): string {
  const hours = Math.round(lon / 15);
  return hours === 0 ? 'Etc/GMT' : `Etc/GMT${hours > 0 ? '-' : '+'}${Math.abs(hours)}`;
}

function formatDegrees(value: number, positive: string, negative: string): string {
  const tenths = Math.round(value * 10);
  return `${(Math.abs(tenths) / 10).toFixed(1)}°${tenths < 0 ? negative : positive}`;
}

/** `around` holds every town within `MAX_TOWN_RADIUS_KM`, and `closest` is the closest of all. */
export function describePosition(
  position: Coordinates,
  closest: Neighbour,
  around: readonly Neighbour[],
): PlaceMatch {
  const [town = closest] = around
    .filter((city) => coversPosition(city) && canAbsorbTown(city, closest))
    .sort((a, b) => getRelativeDistance(a) - getRelativeDistance(b));
  const { place, distanceKm, radiusKm } = town;
  if (distanceKm <= radiusKm + IN_TOWN_KM) return { ...place, ...position };
  if (distanceKm <= NEAR_TOWN_KM)
    return { ...place, ...position, key: `near:${place.key}`, name: `Near ${place.name}` };

  const name = `${formatDegrees(position.lat, 'N', 'S')} ${formatDegrees(position.lon, 'E', 'W')}`;
  const timezone = distanceKm <= TOWN_ZONE_KM ? place.timezone : getNauticalZone(position.lon);
  return { ...position, key: `spot:${name}`, name, region: '', country: '', timezone };
}
