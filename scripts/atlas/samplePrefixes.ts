import { SHORTEST_QUERY } from '../../src/engine/placeNames/limits';
import { getSamplePlaces } from './samplePlaces';

/** Returns the benchmark's queries: every searchable prefix of the names of 1,000 seeded random places. */
export async function getSamplePrefixes(): Promise<string[]> {
  return (await getSamplePlaces())
    .flatMap(({ name }) => Array.from(name, (_, index) => name.slice(0, index + 1)))
    .filter((prefix) => prefix.length >= SHORTEST_QUERY);
}
