// Scores the shipped provider and Madronich's formula against ground measurements. Exits with 1 if the
// provider misses a goal.
import { parse } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as v from 'valibot';
import { createProviderAt } from '../../dev/cli/forecast';
import { uvAt } from '../../src/engine/curve';
import { sunPosition } from '../../src/engine/sun';
import { getDataDirectory } from './dataDirectory';
import { type Measurement, MeasurementSchema, type ModelScore, scoreModel, type UvModel } from './scoring';

const MEASUREMENTS_FILE = 'measured.csv';

const GOALS: { label: string; limit: number; getValue: (score: ModelScore) => number }[] = [
  { label: 'Error', limit: 0.079, getValue: (score) => score.mean.error },
  { label: 'Too low', limit: 0.01, getValue: (score) => score.mean.tooLow },
  { label: 'Too low, worst station', limit: 0.05, getValue: (score) => score.worstTooLow },
];

const getProviderUv: UvModel = async (time, { lat, lon }) => {
  const { hourly } = await createProviderAt(time).getForecast(lat, lon);
  return uvAt(hourly, time);
};

/** Madronich (2007) with 300 DU of ozone. */
const getMadronichUv: UvModel = async (time, coordinates) => {
  const cosZenith = Math.sin((sunPosition(time, coordinates).altitude * Math.PI) / 180);
  return 12.5 * Math.max(0, cosZenith) ** 2.42;
};

function readMeasurements(path: string): Measurement[] {
  const records = parse(readFileSync(path), { bom: true, cast: true, columns: true });
  const result = v.safeParse(v.array(MeasurementSchema), records, { abortEarly: true });
  if (!result.success) throw new Error(`Invalid record in ${path}:\n${v.summarize(result.issues)}`);
  return result.output;
}

function formatPercent(fraction: number): string {
  return Number.isNaN(fraction) ? '-' : `${(fraction * 100).toFixed(1)}%`;
}

function printRow(label: string, cells: string[]): void {
  console.log(label.padEnd(24) + cells.map((cell) => cell.padStart(11)).join(''));
}

function printStations(modelName: string, { byStation, mean }: ModelScore): void {
  printRow(modelName, ['Error', 'Bias', 'Too low']);
  for (const [label, { error, bias, tooLow }] of [...byStation, ['Mean of stations', mean] as const]) {
    printRow(`  ${label}`, [error, bias, tooLow].map(formatPercent));
  }
  console.log();
}

async function printReport(dataDirectory: string): Promise<void> {
  const measurements = readMeasurements(join(dataDirectory, MEASUREMENTS_FILE));
  const providerScore = await scoreModel(getProviderUv, measurements);
  const madronichScore = await scoreModel(getMadronichUv, measurements);
  printStations('Noonglass', providerScore);
  printStations('Madronich', madronichScore);

  printRow('', ['Noonglass', 'Madronich', 'At most']);
  for (const { label, limit, getValue } of GOALS) {
    const isMet = getValue(providerScore) <= limit;
    const percentages = [getValue(providerScore), getValue(madronichScore), limit].map(formatPercent);
    printRow(label, [...percentages, isMet ? 'met' : 'MISSED']);
    if (!isMet) process.exitCode = 1;
  }
}

printReport(getDataDirectory([MEASUREMENTS_FILE])).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
