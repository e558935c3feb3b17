import { readFileSync } from 'node:fs';
import { openSqlJs } from '../../dev/standins/sqlJs';
import { COUNTRY_CODE_PENALTY } from '../../src/engine/placeNames/scores';
import { laterKeysOf, spellingsOf } from '../../src/engine/placeNames/spellings';
import type { SqlConnection, SqlValue } from '../../src/services/contracts';
import { RADIUS_STEPS_PER_KM, STEPS_PER_DEGREE } from '../../src/services/places/atlasFormat';
import { addTerrain } from '../forecast/terrainTable';
import { areaOf, layOut, runsOf } from './layout';
import { nameRows } from './names';
import { SCHEMA_FILE } from './paths';
import { countryName, divisionName, regionsOf } from './regions';
import { readTowns, withIslands } from './sources';

const ROWS_PER_INSERT = 20_000;

/** Repeats are dropped: a region and its only county can share a name. */
async function insert(db: SqlConnection, table: string, rows: SqlValue[][]): Promise<void> {
  const columns = rows[0]?.map((_, index) => `value ->> ${index}`).join();
  for (let from = 0; from < rows.length; from += ROWS_PER_INSERT) {
    const batch = JSON.stringify(rows.slice(from, from + ROWS_PER_INSERT));
    await db.rows(`INSERT OR IGNORE INTO ${table} SELECT ${columns} FROM json_each(?)`, [batch]);
  }
}

function placeTables(): Record<string, SqlValue[][]> {
  const { places, clusters } = layOut(withIslands(readTowns()));
  const regions = regionsOf(places);
  return {
    places: places.map(({ geoname, name, lat, lon, elevationM, radiusKm }, id) => [
      id,
      geoname,
      name,
      Math.round(lat * STEPS_PER_DEGREE),
      Math.round(lon * STEPS_PER_DEGREE),
      elevationM,
      Math.round(radiusKm * RADIUS_STEPS_PER_KM),
    ]),
    areas: runsOf(places, areaOf).map(({ last, sample }) => [
      last,
      divisionName(sample.region),
      countryName(sample.country),
      sample.timezone,
    ]),
    names: nameRows(places, regions),
    regions: regions.flatMap(({ names, first, last, level }) => {
      const keys = new Set([...names.flatMap(spellingsOf), ...names.slice(0, 1).flatMap(laterKeysOf)]);
      return [...keys].map((key) => [
        key,
        first,
        last,
        level === 'country' && /^[a-z]{2}$/.test(key) ? COUNTRY_CODE_PENALTY : 0,
      ]);
    }),
    clusters: clusters.map(({ centre, radiusKm, first, size }) => [...centre, radiusKm, first, size]),
  };
}

/** The bytes of the atlas's database file. */
export async function packAtlas(): Promise<Uint8Array> {
  const db = await openSqlJs();
  await db.exec('PRAGMA journal_mode = OFF; PRAGMA temp_store = MEMORY; PRAGMA cache_size = -65536');
  await db.exec(readFileSync(SCHEMA_FILE, 'utf8'));
  for (const [table, rows] of Object.entries(placeTables())) await insert(db, table, rows);
  await addTerrain(db);
  await db.exec('VACUUM');
  return db.database.export();
}
