import { assertCoordinates } from '../../engine/coordinates';
import { distanceKm } from '../../engine/distance';
import type { Neighbour } from '../../engine/placeNames/locality';
import type { Coordinates } from '../../types';
import type { SqlConnection } from '../contracts';
import {
  JOIN_AREA,
  PLACE_COLUMNS,
  parsePlaceRow,
  toCartesian,
  RADIUS_STEPS_PER_KM,
  MAX_CLUSTER_RADIUS_KM,
} from './atlasFormat';

interface Town extends Neighbour {
  elevationM: number | null;
}

/** A cluster's centre is one of its towns, to within this. */
const ROUNDING_KM = 1;

const SQUARED_GAP = '(c.x - ?1) * (c.x - ?1) + (c.y - ?2) * (c.y - ?2) + (c.z - ?3) * (c.z - ?3)';
const CLOSEST_CLUSTER = `SELECT min(${SQUARED_GAP}) FROM clusters c`;
const TOWNS_IN_REACH = `
  SELECT p.radius, p.elevation, ${PLACE_COLUMNS}
  FROM clusters c CROSS JOIN places p ON p.id BETWEEN c.first AND c.first + c.size - 1 ${JOIN_AREA}
  WHERE c.z BETWEEN ?3 - ?4 - ${MAX_CLUSTER_RADIUS_KM} AND ?3 + ?4 + ${MAX_CLUSTER_RADIUS_KM}
    AND ${SQUARED_GAP} <= (c.radius + ?4) * (c.radius + ?4)`;

/** Every town within a straight line of `reachKm`, and some beyond; closest first. */
async function findTownsWithin(atlas: SqlConnection, spot: Coordinates, reachKm: number): Promise<Town[]> {
  const rows = await atlas.rows(TOWNS_IN_REACH, [...toCartesian(spot), reachKm]);
  return rows
    .map(([radius, elevation, ...columns]) => {
      const place = parsePlaceRow(columns);
      return {
        place,
        distanceKm: distanceKm(spot, place),
        radiusKm: Number(radius) / RADIUS_STEPS_PER_KM,
        elevationM: elevation as number | null,
      };
    })
    .sort((a, b) => a.distanceKm - b.distanceKm);
}

/** The closest town however far away, followed by at least all others within `reachKm`. */
export async function findTownsAround(
  atlas: SqlConnection,
  spot: Coordinates,
  reachKm: number,
): Promise<[Town, ...Town[]]> {
  assertCoordinates(spot);
  let [closest, ...others] = await findTownsWithin(atlas, spot, reachKm);
  if (!closest || closest.distanceKm > reachKm) {
    const [row] = await atlas.rows(CLOSEST_CLUSTER, toCartesian(spot));
    [closest, ...others] = await findTownsWithin(atlas, spot, Math.sqrt(Number(row?.[0])) + ROUNDING_KM);
  }
  if (!closest) throw new Error('The place list is empty.');
  return [closest, ...others];
}
