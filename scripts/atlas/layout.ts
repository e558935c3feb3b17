// Puts the places in the order of their ids.
import { type Point, toCartesian, MAX_CLUSTER_RADIUS_KM } from '../../src/services/places/atlasFormat';
import type { Entry } from './sources';

const LARGEST_CLUSTER = 24;

export interface Cluster {
  centre: Point;
  radiusKm: number;
  first: number;
  size: number;
}

/** Neighbouring places that have something in common, and one of them. */
export interface PlaceRange {
  first: number;
  last: number;
  sample: Entry;
}

interface Located {
  town: Entry;
  point: Point;
}

export const getAreaCode = ({ county, timezone }: Entry): string => `${county}.${timezone}`;

export function groupIntoRanges(places: Entry[], label: (place: Entry) => string): PlaceRange[] {
  const runs = new Map<string, PlaceRange>();
  places.forEach((place, id) => {
    const run = runs.get(label(place));
    if (run) run.last = id;
    else runs.set(label(place), { first: id, last: id, sample: place });
  });
  return [...runs.values()];
}

function sortAlongWidestAxis(towns: Located[]): void {
  const extent = (axis: 0 | 1 | 2): number => {
    const values = towns.map(({ point }) => point[axis]);
    return Math.max(...values) - Math.min(...values);
  };
  const axis = ([0, 1, 2] as const).reduce((a, b) => (extent(b) > extent(a) ? b : a));
  towns.sort((a, b) => a.point[axis] - b.point[axis]);
}

export function orderPlaces(entries: Entry[]): { places: Entry[]; clusters: Cluster[] } {
  const places: Entry[] = [];
  const clusters: Cluster[] = [];

  /** Halves the towns until each part is few and close enough for a cluster. */
  function addTowns(towns: Located[]): void {
    sortAlongWidestAxis(towns);
    const half = towns.length >> 1;
    const middle = towns[half];
    if (!middle) return;
    const centre = middle.point.map(Math.round) as Point;
    const gaps = towns.map(({ point: [x, y, z] }) => Math.hypot(x - centre[0], y - centre[1], z - centre[2]));
    const radiusKm = Math.ceil(Math.max(...gaps));
    if (towns.length > LARGEST_CLUSTER || radiusKm > MAX_CLUSTER_RADIUS_KM) {
      addTowns(towns.slice(0, half));
      addTowns(towns.slice(half));
    } else {
      clusters.push({ centre, radiusKm, first: places.length, size: towns.length });
      places.push(...towns.map(({ town }) => town));
    }
  }

  const areas = new Map<string, Entry[]>(
    [...new Set(entries.map(getAreaCode))].sort().map((area) => [area, []]),
  );
  for (const entry of entries) areas.get(getAreaCode(entry))?.push(entry);
  for (const members of areas.values()) {
    addTowns(members.filter(({ geoname }) => geoname).map((town) => ({ town, point: toCartesian(town) })));
    places.push(...members.filter(({ geoname }) => !geoname));
  }
  return { places, clusters };
}
