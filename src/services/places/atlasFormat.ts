// What the atlas's builder and its readers agree on. The tables are in scripts/atlas/schema.sql.
import { toSearchKey } from '../../engine/placeNames/fold';
import type { Coordinates, PlaceMatch } from '../../types';
import type { SqlValue } from '../contracts';

export const STEPS_PER_DEGREE = 100_000;
export const RADIUS_STEPS_PER_KM = 6;
/** No town lies further from the centre of its cluster. */
export const MAX_CLUSTER_RADIUS_KM = 80;

const EARTH_RADIUS_KM = 6378.137;
const RADIANS = Math.PI / 180;

/** Kilometres from the Earth's centre along three axes, where the date line and the poles are nothing special. */
export type Point = [x: number, y: number, z: number];

export function toCartesian({ lat, lon }: Coordinates): Point {
  const fromAxis = EARTH_RADIUS_KM * Math.cos(lat * RADIANS);
  return [
    fromAxis * Math.cos(lon * RADIANS),
    fromAxis * Math.sin(lon * RADIANS),
    EARTH_RADIUS_KM * Math.sin(lat * RADIANS),
  ];
}

export const JOIN_AREA = 'CROSS JOIN areas a ON a.last = (SELECT min(last) FROM areas WHERE last >= p.id)';
/** Of `places p` with `JOIN_AREA`, as `parsePlaceRow` reads them. */
export const PLACE_COLUMNS = 'p.geoname, p.name, p.lat, p.lon, a.region, a.country, a.timezone';

type PlaceRow = [number, string, number, number, string, string, string];

export function parsePlaceRow(columns: SqlValue[]): PlaceMatch {
  const [geoname, name, lat, lon, region, country, timezone] = columns as PlaceRow;
  return {
    key: geoname ? `town:${geoname}` : `destination:${toSearchKey(name)}`,
    name,
    region,
    country,
    lat: lat / STEPS_PER_DEGREE,
    lon: lon / STEPS_PER_DEGREE,
    timezone,
  };
}
