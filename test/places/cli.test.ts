import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';

function runCli(command, input) {
  const args = ['--import', 'tsx', 'dev/cli/index.ts', command];
  const { stdout, stderr, status } = spawnSync(process.execPath, args, { input, encoding: 'utf8' });
  const lines = stdout.split('\n').slice(0, -1);
  return { replies: lines.map((line) => JSON.parse(line)), stderr, status };
}

test('places answers each line, whatever its ending', () => {
  const { replies, ...outcome } = runCli('places', '\ufefftromso\r\n\r\n%\n東京');
  expect(replies.map((places) => places[0]?.name)).toEqual(['Tromsø', undefined, undefined, 'Tokyo']);
  expect(outcome).toEqual({ stderr: '', status: 0 });
});

test('a bad line is named, keeps its line in the output and fails the run', () => {
  const { replies, ...outcome } = runCli('forecast', 'nowhere\n-33.87,151.21,2027-01-10T01:00:00Z\n');
  expect(replies.map((reply) => reply?.daily[0].date)).toEqual([undefined, '2027-01-10']);
  expect(outcome).toEqual({ stderr: expect.stringMatching(/^Line 1: /), status: 1 });
});

test('an unknown command gets the usage', () => {
  expect(runCli('weather', '')).toEqual({ replies: [], stderr: expect.stringContaining('Usage'), status: 2 });
});
