import { MOST_RESULTS } from '../../engine/placeNames/limits';
import { type Candidate, rank } from '../../engine/placeNames/ranking';
import {
  clippedReadings,
  correctedReadings,
  plainReadings,
  type Reading,
} from '../../engine/placeNames/readings';
import type { PlaceMatch } from '../../types';
import type { SqlConnection } from '../contracts';
import { JOIN_AREA, PLACE_COLUMNS, placeFrom } from './atlasFormat';

const BY_READINGS = `
  WITH readings AS MATERIALIZED (
    SELECT value ->> 0 AS penalty, value ->> 1 AS name, value ->> 2 AS nameEnd,
      value ->> 3 AS within, value ->> 4 AS withinEnd
    FROM json_each(?)
  ), hits AS (
    SELECT n.place, iif(n.key = q.name, n.whole, n.partial) - q.penalty AS score
    FROM readings q CROSS JOIN names n ON n.key BETWEEN q.name AND q.nameEnd
    WHERE q.within IS NULL OR EXISTS (SELECT 1 FROM regions r WHERE r.key BETWEEN q.within AND q.withinEnd AND n.place BETWEEN r.first AND r.last)
    ORDER BY score DESC LIMIT 80
  )
  SELECT score, ${PLACE_COLUMNS}
  FROM (SELECT place, max(score) AS score FROM hits GROUP BY place ORDER BY 2 DESC LIMIT ${MOST_RESULTS + 5})
  CROSS JOIN places p ON p.id = place ${JOIN_AREA}`;

async function lookUp(atlas: SqlConnection, readings: Reading[]): Promise<Candidate[]> {
  if (readings.length === 0) return [];
  const list = readings.map(({ penalty, name, within = [] }) => [penalty, ...name, ...within]);
  const rows = await atlas.rows(BY_READINGS, [JSON.stringify(list)]);
  return rows.map(([score, ...columns]) => ({ score: Number(score), place: placeFrom(columns) }));
}

export async function findByName(atlas: SqlConnection, query: string): Promise<PlaceMatch[]> {
  const plain = await lookUp(atlas, plainReadings(query));
  if (plain.length > 0) return rank(plain, query);
  return rank(await lookUp(atlas, [...clippedReadings(query), ...correctedReadings(query)]), query);
}
