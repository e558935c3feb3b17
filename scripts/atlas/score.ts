// Prints the search's recall on seeded random places, and its latency in Node.
import { openAtlasFile } from '../../dev/standins/atlasFile';
import { toSearchKey, tokenizeText } from '../../src/engine/placeNames/fold';
import { createPlaceSearch } from '../../src/services/places/placeSearch';
import type { PlaceMatch } from '../../src/types';
import { getSamplePlaces } from './samplePlaces';
import { getSamplePrefixes } from './samplePrefixes';

const search = createPlaceSearch(openAtlasFile);

function transposeLetters(key: string, seed: number): string {
  const index = seed % (key.length - 1);
  return key.slice(0, index) + key.charAt(index + 1) + key.charAt(index) + key.slice(index + 2);
}

const QUERY_FORMATS: Record<string, (place: PlaceMatch, index: number) => string> = {
  'name, no accents': ({ name }) => tokenizeText(name).join(' '),
  'name and country': ({ name, country }) => `${name} ${country}`,
  'name, region': ({ name, region }) => `${name}, ${region}`,
  'two letters transposed': ({ name }, index) => transposeLetters(toSearchKey(name), index),
};

async function printRecall(): Promise<void> {
  const places = await getSamplePlaces();
  const formatPercent = (count: number): string => `${((100 * count) / places.length).toFixed(1)}%`;
  for (const [label, formatQuery] of Object.entries(QUERY_FORMATS)) {
    let listedCount = 0;
    let firstCount = 0;
    for (const [index, place] of places.entries()) {
      const results = await search.find(formatQuery(place, index));
      if (results.some(({ key }) => key === place.key)) listedCount += 1;
      if (toSearchKey(results[0]?.name ?? '') === toSearchKey(place.name)) firstCount += 1;
    }
    console.log(
      `${label}: listed ${formatPercent(listedCount)}, same name first ${formatPercent(firstCount)}`,
    );
  }
}

async function printLatency(): Promise<void> {
  const durationsMs: number[] = [];
  for (const prefix of await getSamplePrefixes()) {
    const start = performance.now();
    await search.find(prefix);
    durationsMs.push(performance.now() - start);
  }
  durationsMs.sort((a, b) => a - b);
  const [median, p99] = [0.5, 0.99].map((quantile) =>
    durationsMs[Math.floor(quantile * durationsMs.length)]?.toFixed(1),
  );
  console.log(`${durationsMs.length} prefixes: median ${median} ms, 99th percentile ${p99} ms`);
}

void printRecall().then(printLatency);
