import * as fc from 'fast-check';
import { openAtlasFile } from '../../dev/standins/atlasFile';
import { JOIN_AREA, PLACE_COLUMNS, parsePlaceRow } from '../../src/services/places/atlasFormat';
import type { PlaceMatch } from '../../src/types';

const SEED = 2027;
const DEFAULT_SAMPLE_SIZE = 1000;

/** Returns a seeded uniform sample of the atlas's places. */
export async function getSamplePlaces(sampleSize = DEFAULT_SAMPLE_SIZE): Promise<PlaceMatch[]> {
  const atlas = await openAtlasFile();
  const [row] = await atlas.rows('SELECT max(id) FROM places', []);
  const ids = fc.sample(fc.noBias(fc.nat(Number(row?.[0]))), { seed: SEED, numRuns: sampleSize });
  const rows = await atlas.rows(
    `SELECT ${PLACE_COLUMNS} FROM json_each(?) sample CROSS JOIN places p ON p.id = sample.value ${JOIN_AREA}`,
    [JSON.stringify(ids)],
  );
  return rows.map(parsePlaceRow);
}
