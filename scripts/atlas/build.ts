// Writes the atlas if it is missing or its inputs changed. Prints nothing to stdout, which the CLI shares.
import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { dirname, resolve } from 'node:path';
import { TERRAIN_INPUTS } from '../forecast/terrainTable';
import { ATLAS_FILE, COUNTIES_FILE, REGIONS_FILE, ROOT, STAMP_FILE, TOWNS_FILE } from './paths';

const MAX_ATLAS_BYTES = 20_000_000;
const INPUT_DIRECTORIES = ['scripts/atlas', 'src/engine/placeNames'];
const INPUT_FILES = ['src/services/places/atlasFormat.ts', REGIONS_FILE, COUNTIES_FILE, ...TERRAIN_INPUTS];

/** Returns a digest of the inputs that fits SQLite's `user_version` and is never its default of 0. */
function computeEdition(): number {
  const directoryFiles = INPUT_DIRECTORIES.flatMap((directory) =>
    readdirSync(resolve(ROOT, directory)).map((file) => `${directory}/${file}`),
  );
  // TOWNS_FILE is too large to hash before every command, so its size identifies its release.
  const hash = createHash('sha256').update(String(statSync(TOWNS_FILE).size));
  for (const file of [...directoryFiles.sort(), ...INPUT_FILES])
    hash.update(readFileSync(resolve(ROOT, file)));
  return (hash.digest().readUInt32BE() >>> 2) + 1;
}

function writeFileAtomically(file: string, content: Uint8Array | string): void {
  const temporaryFile = `${file}.${process.pid}.tmp`;
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(temporaryFile, content);
  renameSync(temporaryFile, file);
}

async function buildAtlas(): Promise<void> {
  const stamp = `{ "edition": ${computeEdition()} }\n`;
  if ([ATLAS_FILE, STAMP_FILE].every(existsSync) && readFileSync(STAMP_FILE, 'utf8') === stamp) return;

  if (process.stderr.isTTY) console.error('Packing the place list…');
  const { packAtlas } = await import('./pack');
  const atlas = await packAtlas();
  if (atlas.length > MAX_ATLAS_BYTES) {
    throw new Error(`The atlas is ${atlas.length} bytes; MAX_ATLAS_BYTES is ${MAX_ATLAS_BYTES}.`);
  }
  writeFileAtomically(ATLAS_FILE, atlas);
  writeFileAtomically(STAMP_FILE, stamp);
}

void buildAtlas();
