import {
  type Interpretation,
  listFallbackInterpretations,
  listLiteralInterpretations,
} from '../../engine/placeNames/interpretations';
import { parseQuery } from '../../engine/placeNames/query';
import { type Candidate, rankCandidates } from '../../engine/placeNames/ranking';
import type { PlaceMatch } from '../../types';
import type { SqlConnection } from '../contracts';
import { parsePlaceRow } from './atlasFormat';
import { FALLBACK_SEARCH_SQL, LITERAL_SEARCH_SQL } from './nameSql';

async function selectCandidates(
  atlas: SqlConnection,
  sql: string,
  interpretations: Interpretation[],
): Promise<Candidate[]> {
  if (interpretations.length === 0) return [];
  const rows = await atlas.rows(sql, [JSON.stringify(interpretations)]);
  return rows.map(([score, ...columns]) => ({ score: Number(score), place: parsePlaceRow(columns) }));
}

/** Runs one statement if `text` matches as typed, and two otherwise. */
export async function findByName(atlas: SqlConnection, text: string): Promise<PlaceMatch[]> {
  const query = parseQuery(text);
  let candidates = await selectCandidates(atlas, LITERAL_SEARCH_SQL, listLiteralInterpretations(query));
  if (candidates.length === 0) {
    candidates = await selectCandidates(atlas, FALLBACK_SEARCH_SQL, listFallbackInterpretations(query));
  }
  return rankCandidates(candidates, text);
}
