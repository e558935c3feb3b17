import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '../..');

/** Runs one of the expo package's commands offline, and gives what it printed. */
export function runExpo(command: 'cli' | 'autolinking', args: string[], cwd = ROOT) {
  return execFileSync(process.execPath, [join(ROOT, 'node_modules/expo/bin', command), ...args], {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  });
}

export function autolinking(verb: 'resolve' | 'react-native-config', platform: string) {
  return JSON.parse(runExpo('autolinking', [verb, '--platform', platform, '--json']));
}
