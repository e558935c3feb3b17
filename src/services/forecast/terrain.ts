import { wrap } from '../../engine/clearSky/blend';
import { TERRAIN_REACH, type TerrainCell } from '../../engine/clearSky/ground';
import type { Coordinates } from '../../types';
import type { SqlConnection } from '../contracts';
import { CELLS_PER_DEGREE, COLUMNS, heightKmIn, ROWS, stripOf } from './terrainFormat';

/** The rows or columns in reach of a spot that is this many degrees from the grid's edge. */
function linesAround(degrees: number): { index: number; away: number }[] {
  const position = degrees * CELLS_PER_DEGREE - 0.5;
  const first = Math.floor(position) + 1 - TERRAIN_REACH;
  return Array.from({ length: 2 * TERRAIN_REACH }, (_, step) => ({
    index: first + step,
    away: Math.abs(first + step - position),
  }));
}

export async function terrainAround(atlas: SqlConnection, { lat, lon }: Coordinates): Promise<TerrainCell[]> {
  const columns = linesAround(lon + 180);
  const cells = linesAround(90 - lat)
    .filter(({ index }) => index >= 0 && index < ROWS)
    .flatMap((row) =>
      columns.map((column) => ({ row, column, cell: row.index * COLUMNS + wrap(column.index, COLUMNS) })),
    );
  const wanted = [...new Set(cells.map(({ cell }) => stripOf(cell)))];
  const found = await atlas.rows(
    `SELECT strip, heights FROM terrain WHERE strip IN (${wanted.map(() => '?').join()})`,
    wanted,
  );
  const strips = new Map(found.map(([strip, heights]) => [strip, String(heights)]));
  return cells.map(({ row, column, cell }) => ({
    heightKm: heightKmIn(strips.get(stripOf(cell)), cell),
    rowsAway: row.away,
    columnsAway: column.away,
  }));
}
