import { readFileSync } from 'node:fs';
import { fileURLToPath, URL } from 'node:url';
import { gunzipSync } from 'node:zlib';
import type { SqlConnection } from '../../src/services/contracts';
import { CELLS_PER_STRIP, characterFor, stripOf } from '../../src/services/forecast/terrainFormat';

const pathOf = (relative: string): string => fileURLToPath(new URL(relative, import.meta.url));

export const TERRAIN_FILE = pathOf('../../assets/terrain/heights.txt.gz');
export const TERRAIN_INPUTS: string[] = [
  TERRAIN_FILE,
  pathOf('terrainTable.ts'),
  pathOf('../../src/services/forecast/terrainFormat.ts'),
];

const OPEN_SEA = characterFor(0).repeat(CELLS_PER_STRIP);

export async function addTerrain(db: SqlConnection): Promise<void> {
  const cells = gunzipSync(readFileSync(TERRAIN_FILE)).toString();
  await db.exec('CREATE TABLE terrain (strip INTEGER PRIMARY KEY, heights TEXT NOT NULL)');
  for (let cell = 0; cell < cells.length; cell += CELLS_PER_STRIP) {
    const heights = cells.slice(cell, cell + CELLS_PER_STRIP);
    if (heights !== OPEN_SEA) await db.rows('INSERT INTO terrain VALUES (?, ?)', [stripOf(cell), heights]);
  }
}
