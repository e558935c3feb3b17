// The statements that evaluate a JSON array of interpretations, bound as their only parameter.
// CROSS JOIN is SQLite's way to fix the join order.
import { MAX_RESULTS } from '../../engine/placeNames/limits';
import { PARTIAL_REGION_PENALTY } from '../../engine/placeNames/scores';
import { JOIN_AREA, PLACE_COLUMNS, STEPS_PER_DEGREE } from './atlasFormat';

/** More than MAX_RESULTS, because `rankCandidates` reorders and drops candidates. */
const MAX_CANDIDATES = MAX_RESULTS + 10;
/** One place may match through several names and interpretations. */
const MAX_MATCHES = 5 * MAX_CANDIDATES;
const MAX_LANDMARKS = 3;
/** Appended to a prefix, gives the upper bound of the keys that start with it. */
const LAST_CHARACTER = 'char(0x10ffff)';

/** `lookups` has one row for each name key of an interpretation that is in the index. */
const LOOKUPS = `
  interpretations AS MATERIALIZED (
    SELECT value ->> 'penalty' AS penalty, value ->> 'parentRegion' AS parent, value ->> 'landmark' AS landmark,
      value ->> '$.name.keys' AS nameKeys, iif(value ->> '$.name.isPrefix', ${LAST_CHARACTER}, '') AS nameSuffix,
      value ->> '$.region.keys' AS regionKeys,
      iif(value ->> '$.region.isPrefix', ${LAST_CHARACTER}, '') AS regionSuffix
    FROM json_each(?)
  ), lookups AS MATERIALIZED (
    SELECT i.*, k.value AS name, k.value || nameSuffix AS nameEnd
    FROM interpretations i CROSS JOIN json_each(nameKeys) k
    WHERE EXISTS (SELECT 1 FROM names n WHERE n.key BETWEEN k.value AND k.value || nameSuffix)
  )`;

const NAME_SCORE = 'iif(n.key = q.name, n.whole, n.partial) - q.penalty';

const UNQUALIFIED_MATCHES = `
  SELECT n.place, ${NAME_SCORE} FROM lookups q CROSS JOIN names n ON n.key BETWEEN q.name AND q.nameEnd
  WHERE q.regionKeys IS NULL AND q.landmark IS NULL`;

const buildRegionMatches = (nameCondition: string): string => `
  SELECT n.place, ${NAME_SCORE} - r.penalty - iif(r.key = k.value, 0, ${PARTIAL_REGION_PENALTY})
  FROM lookups q CROSS JOIN json_each(q.regionKeys) k
  CROSS JOIN regions r ON r.key BETWEEN k.value AND k.value || q.regionSuffix
  CROSS JOIN names n ON ${nameCondition} AND n.place BETWEEN r.first AND r.last
  WHERE q.parent IS NULL OR EXISTS (
    SELECT 1 FROM regions parent
    WHERE parent.key BETWEEN q.parent AND q.parent || ${LAST_CHARACTER}
      AND n.place BETWEEN parent.first AND parent.last
  )`;

/** Equality on the key lets SQLite seek to each region's id range, however many places share the name. */
const EXACT_NAME_IN_REGION = buildRegionMatches("q.nameSuffix = '' AND n.key = q.name");
const NAME_PREFIX_IN_REGION = buildRegionMatches("q.nameSuffix != '' AND n.key BETWEEN q.name AND q.nameEnd");

/** Places within one degree of one of the best matches for the landmark. */
const NAME_NEAR_LANDMARK = `
  SELECT n.place, ${NAME_SCORE} FROM lookups q
  CROSS JOIN places landmark ON landmark.id IN (
    SELECT place FROM (
      SELECT m.place, iif(m.key = q.landmark, m.whole, m.partial) AS score FROM names m
      WHERE m.key BETWEEN q.landmark AND q.landmark || ${LAST_CHARACTER}
    ) ORDER BY score DESC LIMIT ${MAX_LANDMARKS}
  )
  CROSS JOIN names n ON n.key = q.name
  CROSS JOIN places p ON p.id = n.place
  WHERE q.landmark IS NOT NULL AND p.id != landmark.id
    AND max(abs(p.lat - landmark.lat), abs(p.lon - landmark.lon)) < ${STEPS_PER_DEGREE}`;

/** Each row is a score followed by PLACE_COLUMNS. Only the best candidates' rows are read from `places`. */
const buildSearchSql = (...subqueries: string[]): string => `
  WITH ${LOOKUPS},
  matches (place, score) AS (${subqueries.join(' UNION ALL ')} ORDER BY 2 DESC LIMIT ${MAX_MATCHES})
  SELECT score, ${PLACE_COLUMNS}
  FROM (SELECT place, max(score) AS score FROM matches GROUP BY place ORDER BY 2 DESC LIMIT ${MAX_CANDIDATES})
  CROSS JOIN places p ON p.id = place ${JOIN_AREA}`;

export const LITERAL_SEARCH_SQL = buildSearchSql(UNQUALIFIED_MATCHES, EXACT_NAME_IN_REGION);
export const FALLBACK_SEARCH_SQL = buildSearchSql(
  UNQUALIFIED_MATCHES,
  EXACT_NAME_IN_REGION,
  NAME_PREFIX_IN_REGION,
  NAME_NEAR_LANDMARK,
);
