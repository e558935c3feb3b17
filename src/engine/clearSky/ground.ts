import { mix, ramp, weightedMean } from './blend';

/** A cell of the terrain grid, and how many cells its centre lies from the spot. */
export interface TerrainCell {
  heightKm: number;
  rowsAway: number;
  columnsAway: number;
}

export interface Ground {
  /** Where a person at the spot is taken to stand. */
  heightKm: number;
  /** How far that is above the region's mean; negative in a valley. */
  prominenceKm: number;
  /** The land around, whose snow brightens the sky over the spot. */
  surroundings: { heightKm: number; weight: number }[];
}

/** Terrain this many cells away or more has no say. */
export const TERRAIN_REACH = 2;

/** A lift climbs out of a valley within a few kilometres, so a low town soon stops counting. */
const LOW_TOWN_KM = [1.5, 6] as const;
const HIGH_TOWN_KM = [8, 25] as const;
const HIGHEST_HIDDEN_SUMMIT_KM = 1.2;

function within(cells: readonly TerrainCell[], reach: number): Ground['surroundings'] {
  return cells
    .map(({ heightKm, rowsAway, columnsAway }) => ({
      heightKm,
      weight: ramp(rowsAway, reach, 0) * ramp(columnsAway, reach, 0),
    }))
    .filter(({ weight }) => weight > 0);
}

export function groundFrom(
  cells: readonly TerrainCell[],
  town: { distanceKm: number; elevationM: number | null },
): Ground {
  const surroundings = within(cells, 1);
  const meanKm = weightedMean(surroundings, (cell) => cell.heightKm);
  const region = within(cells, TERRAIN_REACH);
  const regionKm = weightedMean(region, (cell) => cell.heightKm);
  const reliefKm = Math.sqrt(weightedMean(region, (cell) => (cell.heightKm - regionKm) ** 2));
  // A cell's mean hides its summits, so rugged land is read high. A shore below them stays low.
  const openKm = meanKm + Math.min(2 * reliefKm, 2 * meanKm, HIGHEST_HIDDEN_SUMMIT_KM);

  const townKm = town.elevationM === null ? meanKm : town.elevationM / 1000;
  const [near, far] = townKm < openKm ? LOW_TOWN_KM : HIGH_TOWN_KM;
  const heightKm = mix(townKm, openKm, ramp(town.distanceKm, near, far));
  return { heightKm, prominenceKm: heightKm - regionKm, surroundings };
}
