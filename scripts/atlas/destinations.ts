// Adds the islands, beaches, coasts and parks that are not GeoNames towns.
import { distanceKm } from '../../src/engine/distance';
import { toSearchKey } from '../../src/engine/placeNames/fold';
import { DESTINATION_PROMINENCE } from '../../src/engine/placeNames/scores';
import type { Coordinates } from '../../src/types';
import { DESTINATIONS_FILE, ISLANDS_FILE } from './paths';
import { type Entry, getAliases, readTable } from './sources';

/** `codePrefix` is a country code such as `US`, or a region code such as `US.CA`. */
function findNearestTown(towns: Entry[], position: Coordinates, codePrefix: string): Entry {
  return towns
    .filter(({ region }) => region.startsWith(codePrefix))
    .map((town) => ({ town, distance: distanceKm(position, town) }))
    .reduce((a, b) => (b.distance < a.distance ? b : a)).town;
}

/**
 * A destination takes its region and zone from the town that its row names, or else from the nearest town.
 * If the two share a name, the town's prominence is raised and no entry is added.
 */
export function addDestinations(towns: Entry[]): Entry[] {
  const townsById = new Map(towns.map((town) => [town.geoname, town]));
  const destinations: Entry[] = [];
  const rows = [ISLANDS_FILE, DESTINATIONS_FILE].flatMap((file) => readTable(file).slice(1));
  for (const [name = '', lat, lon, codePrefix = '', townId] of rows) {
    const position = { lat: Number(lat), lon: Number(lon) };
    const town = townsById.get(Number(townId)) ?? findNearestTown(towns, position, codePrefix);
    const prominence = Math.max(town.prominence, DESTINATION_PROMINENCE);
    const aliases = getAliases(name);
    if (toSearchKey(name) === toSearchKey(town.name)) {
      townsById.set(town.geoname, { ...town, prominence, aliases: [...town.aliases, ...aliases] });
    } else {
      destinations.push({
        ...town,
        ...position,
        geoname: null,
        name,
        alternateNames: [],
        aliases,
        prominence,
      });
    }
  }
  return [...townsById.values(), ...destinations];
}
