// Reads the reference data that docs/forecast.md describes.
import { parse } from 'csv-parse/sync';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import type { Coordinates } from '../../src/types';

export interface MonthlyCell extends Coordinates {
  months: number[];
}

/** The script's one argument, a path. Without one that exists, prints the usage and exits. */
export function pathArgument(usage: string): string {
  const [path, ...extra] = process.argv.slice(2);
  if (path && existsSync(path) && extra.length === 0) return path;
  console.error(`Usage: ${usage}`);
  return process.exit(2);
}

function readNumbers(file: string, firstLine: number): number[][] {
  const bytes = readFileSync(file);
  const rows = parse(file.endsWith('.gz') ? gunzipSync(bytes) : bytes, { from_line: firstLine });
  return rows.map((row) => row.map(Number));
}

export function readMonthly(folder: string, name: string): MonthlyCell[] {
  return readNumbers(join(folder, name), 2).map(([lat = 0, lon = 0, ...months]) => ({ lat, lon, months }));
}

export function readAlbedo(folder: string): MonthlyCell[] {
  return readMonthly(folder, 'broadband-albedo.csv.gz');
}

/** Rows from north to south, each from 180° W. */
export function readHeightsKm(folder: string): number[][] {
  return readNumbers(join(folder, 'elevation.csv.gz'), 1).map((row) => row.map((metres) => metres / 1000));
}
