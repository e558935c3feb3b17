import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { autolinking, ROOT } from './expoCli';

const MODULES = join(ROOT, 'modules');

/** The class that each local module registers, by platform. */
const CLASSES = {
  apple: { 'backup-exclusion': 'BackupExclusionSubscriber', 'store-billing': 'StoreBillingModule' },
  android: { 'store-billing': 'app.noonglass.storebilling.StoreBillingModule' },
};

it('expects every folder of modules/', () => {
  const folders = readdirSync(MODULES, { withFileTypes: true }).filter((entry) => entry.isDirectory());
  expect(folders.map(({ name }) => name).sort()).toEqual(
    Object.keys({ ...CLASSES.apple, ...CLASSES.android }).sort(),
  );
});

const linked = (platform, name) =>
  autolinking('resolve', platform).modules.find(({ packageName }) => packageName === name);

describe('autolinking', () => {
  it.each(Object.entries(CLASSES.apple))('finds %s on iOS', (name, className) => {
    const { pods, modules, appDelegateSubscribers } = linked('apple', name);
    expect([...modules.map((module) => module.class), ...appDelegateSubscribers]).toEqual([className]);
    expect(readFileSync(join(pods[0].podspecDir, `${className}.swift`), 'utf8')).toContain(
      `class ${className}:`,
    );
  });

  it.each(Object.entries(CLASSES.android))('finds %s on Android', (name, className) => {
    const [{ sourceDir, modules }] = linked('android', name).projects;
    expect(modules.map(({ classifier }) => classifier)).toEqual([className]);
    const path = join(sourceDir, 'src/main/java', ...className.split('.'));
    expect(readFileSync(`${path}.kt`, 'utf8')).toContain(`class ${basename(path)} `);
  });
});
