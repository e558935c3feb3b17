import { mix, ramp, weightedMean } from './blend';

/** A terrain grid cell, with the distance in cells from its centre to the queried coordinates. */
export interface TerrainCell {
  heightKm: number;
  rowsAway: number;
  columnsAway: number;
}

interface WeightedCell {
  heightKm: number;
  weight: number;
}

export interface Ground {
  /** Estimated elevation of the user. */
  heightKm: number;
  /** `heightKm` minus the regional mean elevation; negative in a valley. */
  prominenceKm: number;
  /** Adjacent cells, whose snow contributes to the effective albedo. */
  adjacentCells: WeightedCell[];
}

/** Distance in cells at which a cell's weight in the regional mean reaches 0. */
export const TERRAIN_RADIUS = 2;

/**
 * Distances over which the elevation changes from the nearest town's to the terrain's. The range is short
 * for a town below the terrain, because a ski lift leaves a valley within a few kilometres.
 */
const LOW_TOWN_RANGE_KM = [1.5, 6] as const;
const HIGH_TOWN_RANGE_KM = [8, 25] as const;
const MAX_RELIEF_MARGIN_KM = 1.2;

function weightCells(cells: readonly TerrainCell[], radius: number): WeightedCell[] {
  return cells
    .map(({ heightKm, rowsAway, columnsAway }) => ({
      heightKm,
      weight: ramp(rowsAway, radius, 0) * ramp(columnsAway, radius, 0),
    }))
    .filter(({ weight }) => weight > 0);
}

export function estimateGround(
  cells: readonly TerrainCell[],
  nearestTown: { distanceKm: number; elevationM: number | null },
): Ground {
  const adjacentCells = weightCells(cells, 1);
  const localMeanKm = weightedMean(adjacentCells, (cell) => cell.heightKm);
  const regionCells = weightCells(cells, TERRAIN_RADIUS);
  const regionMeanKm = weightedMean(regionCells, (cell) => cell.heightKm);
  const reliefKm = Math.sqrt(weightedMean(regionCells, (cell) => (cell.heightKm - regionMeanKm) ** 2));
  // Cell means underestimate summits, so relief adds a margin. The `localMeanKm` bound keeps coasts low.
  const terrainKm = localMeanKm + Math.min(2 * reliefKm, 2 * localMeanKm, MAX_RELIEF_MARGIN_KM);

  const townKm = nearestTown.elevationM === null ? localMeanKm : nearestTown.elevationM / 1000;
  const [startKm, endKm] = townKm < terrainKm ? LOW_TOWN_RANGE_KM : HIGH_TOWN_RANGE_KM;
  const heightKm = mix(townKm, terrainKm, ramp(nearestTown.distanceKm, startKm, endKm));
  return { heightKm, prominenceKm: heightKm - regionMeanKm, adjacentCells };
}
