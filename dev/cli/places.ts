import { createPlaceSearch } from '../../src/services/places/placeSearch';
import type { PlaceMatch } from '../../src/types';
import { openAtlasFile } from '../standins/atlasFile';

const places = createPlaceSearch(openAtlasFile);

export function placesReply(line: string): Promise<PlaceMatch[]> {
  return places.find(line);
}
