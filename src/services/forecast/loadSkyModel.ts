import { estimateGround } from '../../engine/clearSky/ground';
import { createSkyModel, type SkyModel } from '../../engine/clearSky/sky';
import type { Coordinates } from '../../types';
import type { PlaceSearch, SqlConnection } from '../contracts';
import { readTerrainCells } from './terrain';

/** Builds the sky model for `coordinates` from the atlas's terrain and the nearest town's elevation. */
export async function loadSkyModel(
  atlas: SqlConnection,
  places: PlaceSearch,
  coordinates: Coordinates,
): Promise<SkyModel> {
  const [cells, nearestTown] = await Promise.all([
    readTerrainCells(atlas, coordinates),
    places.nearest(coordinates.lat, coordinates.lon),
  ]);
  return createSkyModel(coordinates, estimateGround(cells, nearestTown));
}
