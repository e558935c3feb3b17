/** A shorter query finds nothing. */
export const SHORTEST_QUERY = 2;
/** A longer query is refused. */
export const LONGEST_QUERY = 100;
export const MAX_RESULTS = 15;
