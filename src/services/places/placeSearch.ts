import { LONGEST_QUERY, SHORTEST_QUERY } from '../../engine/placeNames/limits';
import { describePosition, MAX_TOWN_RADIUS_KM } from '../../engine/placeNames/locality';
import type { PlaceSearch, SqlConnection } from '../contracts';
import { findByName } from './byName';
import { findTownsAround } from './byPosition';

/** Most people are this close to a town, and then one small look-up finds it. */
const USUAL_REACH_KM = 8;

/** `openAtlas` is called for every look-up, so it should keep its connection. */
export function createPlaceSearch(openAtlas: () => Promise<SqlConnection>): PlaceSearch {
  return {
    async prepare() {
      await openAtlas();
    },
    async find(text) {
      const query = text.trim();
      if (query.length > LONGEST_QUERY) {
        throw new RangeError(`A search can be at most ${LONGEST_QUERY} characters long.`);
      }
      return query.length < SHORTEST_QUERY ? [] : findByName(await openAtlas(), query);
    },
    async nearest(lat, lon) {
      const [{ place, distanceKm, elevationM }] = await findTownsAround(
        await openAtlas(),
        { lat, lon },
        USUAL_REACH_KM,
      );
      return { ...place, distanceKm, elevationM };
    },
    async describe(lat, lon) {
      const towns = await findTownsAround(await openAtlas(), { lat, lon }, MAX_TOWN_RADIUS_KM);
      return describePosition({ lat, lon }, towns[0], towns);
    },
  };
}
