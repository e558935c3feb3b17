// Scores the shipped provider against ground measurements, beside the usual offline formula.
import { parse } from 'csv-parse/sync';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { providerAt } from '../../dev/cli/forecast';
import { uvAt } from '../../src/engine/curve';
import { sunPosition } from '../../src/engine/sun';
import type { Coordinates, Instant } from '../../src/types';
import { pathArgument } from './reference';

interface Measurement extends Coordinates {
  site: string;
  time_utc: string;
  uv: number;
  clear_day: number;
}

type Model = (at: Instant, where: Coordinates) => Promise<number>;
/** Shares of 1. Error and bias are NaN at a station with no clear day. */
type Score = Record<'error' | 'bias' | 'tooLow', number>;

const LOWEST_SCORED_UV = 3;
const TOO_LOW_BY = 1;

const MODELS: Record<string, Model> = {
  Noonglass: async (at, { lat, lon }) => uvAt((await providerAt(at).getForecast(lat, lon)).hourly, at),
  'Madronich (2007) at 300 DU': async (at, where) =>
    12.5 * Math.max(0, Math.sin((sunPosition(at, where).altitude * Math.PI) / 180)) ** 2.42,
};

function mean(values: number[]): number {
  const known = values.filter((value) => !Number.isNaN(value));
  return known.reduce((sum, value) => sum + value, 0) / known.length;
}

async function scoreStation(model: Model, rows: Measurement[]): Promise<Score> {
  const misses: number[] = [];
  let tooLow = 0;
  for (const row of rows) {
    const uv = await model(Date.parse(row.time_utc), row);
    if (!Number.isFinite(uv)) throw new Error(`No UV for ${row.site} at ${row.time_utc}.`);
    if (row.clear_day === 1) misses.push(uv / row.uv - 1);
    if (row.uv - uv > TOO_LOW_BY) tooLow += 1;
  }
  return { error: mean(misses.map(Math.abs)), bias: mean(misses), tooLow: tooLow / rows.length };
}

function printRow(name: string, cells: (string | number)[]): void {
  const percent = (share: number): string => (Number.isNaN(share) ? '-' : `${(share * 100).toFixed(1)}%`);
  console.log(
    name.padEnd(28),
    ...cells.map((cell) => (typeof cell === 'string' ? cell : percent(cell)).padStart(8)),
  );
}

async function report(path: string): Promise<void> {
  const file = statSync(path).isDirectory() ? join(path, 'measured.csv') : path;
  const rows = parse<Measurement>(readFileSync(file), { columns: true, cast: true }).filter(
    ({ uv }) => uv >= LOWEST_SCORED_UV,
  );
  const stations = [...new Set(rows.map(({ site }) => site))].sort();
  for (const [name, model] of Object.entries(MODELS)) {
    printRow(name, ['Error', 'Bias', 'Too low']);
    const scores: Score[] = [];
    for (const station of stations) {
      const score = await scoreStation(
        model,
        rows.filter(({ site }) => site === station),
      );
      scores.push(score);
      printRow(`  ${station}`, [score.error, score.bias, score.tooLow]);
    }
    const all = (key: keyof Score): number[] => scores.map((score) => score[key]);
    printRow('  Mean of stations', [all('error'), all('bias'), all('tooLow')].map(mean));
    printRow('  Worst station', ['', '', Math.max(...all('tooLow'))]);
  }
}

void report(pathArgument('tsx scripts/forecast/score.ts <reference data folder or measured.csv>'));
