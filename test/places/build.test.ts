import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import { beforeAll, expect, test } from 'vitest';
import { ATLAS_FILE } from '../../scripts/atlas/paths';

function buildAtlas() {
  execFileSync(process.execPath, ['--import', 'tsx', 'scripts/atlas/build.ts']);
}

beforeAll(buildAtlas);

test('the atlas is at most 20 MB', () => {
  expect(statSync(ATLAS_FILE).size).toBeLessThanOrEqual(20_000_000);
});

test('a build with unchanged inputs does not rewrite the atlas', () => {
  const { mtimeMs } = statSync(ATLAS_FILE);
  buildAtlas();
  expect(statSync(ATLAS_FILE).mtimeMs).toBe(mtimeMs);
});
