import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll } from 'vitest';
import { ROOT, runExpo } from './expoCli';

const INPUTS = ['app.config.ts', 'package.json', 'tsconfig.json', 'assets', 'config', 'modules', 'src'];

/** Generates the native project in a scratch copy for this file's tests, and gives its folder. */
export function scratchPrebuild(platform: 'ios' | 'android') {
  const scratch = mkdtempSync(join(tmpdir(), 'noonglass-'));
  beforeAll(() => {
    for (const input of INPUTS) cpSync(join(ROOT, input), join(scratch, input), { recursive: true });
    symlinkSync(join(ROOT, 'node_modules'), join(scratch, 'node_modules'), 'junction');
    runExpo('cli', ['prebuild', '--no-install', '--platform', platform], scratch);
  });
  afterAll(() => rmSync(scratch, { recursive: true }));
  return join(scratch, platform);
}
