import { MOST_RESULTS } from '../../engine/placeNames/limits';
import { type Candidate, rank } from '../../engine/placeNames/ranking';
import {
  landmarkReadings,
  looseReadings,
  plainReadings,
  type Reading,
} from '../../engine/placeNames/readings';
import { HALF_TYPED_REGION_PENALTY } from '../../engine/placeNames/scores';
import type { PlaceMatch } from '../../types';
import type { SqlConnection } from '../contracts';
import { JOIN_AREA, PLACE_COLUMNS, placeFrom, STEPS_PER_DEGREE } from './atlasFormat';

/** A few more than are shown, since `rank` has the last word. */
const CANDIDATES = MOST_RESULTS + 5;
/** One place may match by several of its names. */
const HITS = 5 * CANDIDATES;

/**
 * One statement that tries all readings, and reads only the best places' rows.
 * CROSS JOIN is SQLite's way to fix the order of the loops.
 */
const bestOf = (hits: string): string => `
  WITH readings (penalty, name, nameEnd, area, areaEnd, wider, widerEnd) AS MATERIALIZED (
    SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6
    FROM json_each(?) WHERE EXISTS (SELECT 1 FROM names n WHERE n.key BETWEEN value ->> 1 AND value ->> 2)
  ), hits (place, score) AS (${hits} ORDER BY 2 DESC LIMIT ${HITS})
  SELECT score, ${PLACE_COLUMNS}
  FROM (SELECT place, max(score) AS score FROM hits GROUP BY place ORDER BY 2 DESC LIMIT ${CANDIDATES})
  CROSS JOIN places p ON p.id = place ${JOIN_AREA}`;

const NAMED = 'readings q CROSS JOIN names n ON n.key BETWEEN q.name AND q.nameEnd';
const SCORE = 'iif(n.key = q.name, n.whole, n.partial) - q.penalty';

const IN_REGIONS = bestOf(`
  SELECT n.place, ${SCORE} FROM ${NAMED} WHERE q.area IS NULL
  UNION ALL
  SELECT n.place, ${SCORE} - r.penalty - iif(r.key = q.area, 0, ${HALF_TYPED_REGION_PENALTY})
  FROM ${NAMED} CROSS JOIN regions r ON r.key BETWEEN q.area AND q.areaEnd
  WHERE q.area IS NOT NULL AND n.place BETWEEN r.first AND r.last AND (q.wider IS NULL OR EXISTS (
    SELECT 1 FROM regions w WHERE w.key BETWEEN q.wider AND q.widerEnd AND n.place BETWEEN w.first AND w.last
  ))`);

/** Within a degree of one of the three places that best match the area's name. */
const BY_LANDMARKS = bestOf(`
  SELECT n.place, ${SCORE} FROM readings q
  CROSS JOIN places mark ON mark.id IN (
    SELECT place FROM (
      SELECT m.place, iif(m.key = q.area, m.whole, m.partial) AS score FROM names m
      WHERE m.key BETWEEN q.area AND q.areaEnd
    ) ORDER BY score DESC LIMIT 3
  )
  CROSS JOIN names n ON n.key = q.name
  CROSS JOIN places p ON p.id = n.place
  WHERE p.id != mark.id AND max(abs(p.lat - mark.lat), abs(p.lon - mark.lon)) < ${STEPS_PER_DEGREE}`);

async function lookUp(atlas: SqlConnection, sql: string, readings: Reading[]): Promise<Candidate[]> {
  if (readings.length === 0) return [];
  const list = readings.map(({ penalty, name, where }) => [penalty, ...name.concat(...where)]);
  const rows = await atlas.rows(sql, [JSON.stringify(list)]);
  return rows.map(([score, ...columns]) => ({ score: Number(score), place: placeFrom(columns) }));
}

export async function findByName(atlas: SqlConnection, query: string): Promise<PlaceMatch[]> {
  const plain = await lookUp(atlas, IN_REGIONS, plainReadings(query));
  if (plain.length > 0) return rank(plain, query);
  const guesses = await Promise.all([
    lookUp(atlas, BY_LANDMARKS, landmarkReadings(query)),
    lookUp(atlas, IN_REGIONS, looseReadings(query)),
  ]);
  return rank(guesses.flat(), query);
}
