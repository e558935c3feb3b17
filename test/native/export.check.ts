// Reads what `npm run export` left in dist.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { ROOT } from './expoCli';

const PLATFORMS = ['ios', 'android'];
const readJson = (file) => JSON.parse(readFileSync(join(ROOT, 'dist', file), 'utf8'));
const fromRoot = (path) => path.replaceAll('\\', '/').replace(/^\//, '');

function sourcesOf(platform) {
  const { bundle } = readJson('metadata.json').fileMetadata[platform];
  return readJson(`${bundle}.map`).sources.map(fromRoot);
}

describe.each(PLATFORMS)('the %s bundle', (platform) => {
  it('holds the production entry and its real services', () => {
    const services = [
      'background',
      'billing/storeBilling',
      'device',
      'locator',
      'notifier/expoNotifier',
      'places/atlasAsset',
      'storage/expoSqlite',
      `surfaces/${platform}Surfaces`,
      'vault',
    ];
    const sources = sourcesOf(platform);
    const expected = ['index.ts', 'app/_layout.tsx', ...services.map((name) => `src/services/${name}.ts`)];
    expect(expected.filter((file) => !sources.includes(file))).toEqual([]);
  });

  it('holds nothing from dev, test or scripts', () => {
    expect(sourcesOf(platform).filter((file) => /^(dev|test|scripts)\//.test(file))).toEqual([]);
  });
});

it('leaves no service out of both bundles', () => {
  const shipped = new Set(PLATFORMS.flatMap(sourcesOf));
  const services = readdirSync(join(ROOT, 'src/services'), { recursive: true })
    .map((file) => fromRoot(join('src/services', file)))
    .filter(
      (file) =>
        /\.tsx?$/.test(file) && /^export (async )?function /m.test(readFileSync(join(ROOT, file), 'utf8')),
    );
  expect(services).toContain('src/services/vault.ts');
  expect(services.filter((file) => !shipped.has(file))).toEqual([]);
});
