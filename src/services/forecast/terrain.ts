import { wrap } from '../../engine/clearSky/blend';
import { TERRAIN_RADIUS, type TerrainCell } from '../../engine/clearSky/ground';
import type { Coordinates } from '../../types';
import type { SqlConnection } from '../contracts';
import { CELLS_PER_DEGREE, COLUMNS, heightKmIn, ROWS, stripOf } from './terrainFormat';

/** Returns the row or column indices within `TERRAIN_RADIUS` of `offsetDegrees` from the grid's origin. */
function getNearbyIndices(offsetDegrees: number): { index: number; distance: number }[] {
  const position = offsetDegrees * CELLS_PER_DEGREE - 0.5;
  const firstIndex = Math.floor(position) + 1 - TERRAIN_RADIUS;
  return Array.from({ length: 2 * TERRAIN_RADIUS }, (_, step) => ({
    index: firstIndex + step,
    distance: Math.abs(firstIndex + step - position),
  }));
}

export async function readTerrainCells(
  atlas: SqlConnection,
  { lat, lon }: Coordinates,
): Promise<TerrainCell[]> {
  const columns = getNearbyIndices(lon + 180);
  const cells = getNearbyIndices(90 - lat)
    .filter(({ index }) => index >= 0 && index < ROWS)
    .flatMap((row) =>
      columns.map((column) => ({ row, column, cell: row.index * COLUMNS + wrap(column.index, COLUMNS) })),
    );
  const stripIds = [...new Set(cells.map(({ cell }) => stripOf(cell)))];
  const stripRows = await atlas.rows(
    `SELECT strip, heights FROM terrain WHERE strip IN (${stripIds.map(() => '?').join()})`,
    stripIds,
  );
  const strips = new Map(stripRows.map(([strip, heights]) => [strip, String(heights)]));
  return cells.map(({ row, column, cell }) => ({
    heightKm: heightKmIn(strips.get(stripOf(cell)), cell),
    rowsAway: row.distance,
    columnsAway: column.distance,
  }));
}
