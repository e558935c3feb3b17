import { readFileSync } from 'node:fs';
import type { Database } from 'sql.js';
import { openSqlJs } from '../../dev/standins/sqlJs';
import { COUNTRY_CODE_PENALTY } from '../../src/engine/placeNames/scores';
import { getSuffixKeys, getSpellingKeys } from '../../src/engine/placeNames/spellings';
import type { SqlValue } from '../../src/services/contracts';
import { RADIUS_STEPS_PER_KM, STEPS_PER_DEGREE } from '../../src/services/places/atlasFormat';
import { addTerrain } from '../forecast/terrainTable';
import { addDestinations } from './destinations';
import { getAreaCode, orderPlaces, groupIntoRanges } from './layout';
import { buildNameRows } from './names';
import { SCHEMA_FILE } from './paths';
import { getCountryName, getDivisionName, buildRegions } from './regions';
import { readTowns } from './sources';

/** Duplicates are ignored: a region and its only county can share a name. */
function insertRows(database: Database, table: string, rows: SqlValue[][]): void {
  const placeholders = rows[0]?.map(() => '?').join();
  const statement = database.prepare(`INSERT OR IGNORE INTO ${table} VALUES (${placeholders})`);
  database.run('BEGIN');
  for (const row of rows) statement.run(row);
  database.run('COMMIT');
  statement.free();
}

function buildTables(): Record<string, SqlValue[][]> {
  const { places, clusters } = orderPlaces(addDestinations(readTowns()));
  const regions = buildRegions(places);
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
    areas: groupIntoRanges(places, getAreaCode).map(({ last, sample }) => [
      last,
      getDivisionName(sample.region),
      getCountryName(sample.country),
      sample.timezone,
    ]),
    names: buildNameRows(places, regions),
    regions: regions.flatMap(({ names, first, last, level }) => {
      const keys = new Set([...names.flatMap(getSpellingKeys), ...names.slice(0, 1).flatMap(getSuffixKeys)]);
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
  for (const [table, rows] of Object.entries(buildTables())) insertRows(db.database, table, rows);
  await addTerrain(db);
  await db.exec('VACUUM');
  return db.database.export();
}
