// Writes the atlas if it is missing or its inputs changed. Stdout stays silent for the commands that follow.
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

const LARGEST_BYTES = 20_000_000;
const INPUT_FOLDERS = ['scripts/atlas', 'src/engine/placeNames'];
const INPUT_FILES = ['src/services/places/atlasFormat.ts', REGIONS_FILE, COUNTIES_FILE, ...TERRAIN_INPUTS];

/** A digest of the inputs that fits SQLite's `user_version`, and is never its default of 0. */
function editionOfInputs(): number {
  const inFolders = INPUT_FOLDERS.flatMap((folder) =>
    readdirSync(resolve(ROOT, folder)).map((file) => `${folder}/${file}`),
  );
  // The town list is too large to read before every command, and no two releases are the same size.
  const hash = createHash('sha256').update(String(statSync(TOWNS_FILE).size));
  for (const file of [...inFolders.sort(), ...INPUT_FILES]) hash.update(readFileSync(resolve(ROOT, file)));
  return (hash.digest().readUInt32BE() >>> 2) + 1;
}

function writeAtomically(file: string, content: Uint8Array | string): void {
  const draft = `${file}.${process.pid}.tmp`;
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(draft, content);
  renameSync(draft, file);
}

async function build(): Promise<void> {
  const stamp = `{ "edition": ${editionOfInputs()} }\n`;
  if ([ATLAS_FILE, STAMP_FILE].every(existsSync) && readFileSync(STAMP_FILE, 'utf8') === stamp) return;

  if (process.stderr.isTTY) console.error('Packing the place list…');
  const { packAtlas } = await import('./pack');
  const atlas = await packAtlas();
  if (atlas.length > LARGEST_BYTES) {
    throw new Error(`The atlas takes ${atlas.length} bytes, over its limit of ${LARGEST_BYTES}.`);
  }
  writeAtomically(ATLAS_FILE, atlas);
  writeAtomically(STAMP_FILE, stamp);
}

void build();
