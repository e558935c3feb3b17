// Reads the reference data that docs/forecast.md describes.
import { parse } from 'csv-parse/sync';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { CELLS_PER_DEGREE } from '../../src/services/forecast/terrainFormat';
import type { Coordinates } from '../../src/types';

export interface MonthlyCell extends Coordinates {
  months: number[];
}

export interface GroundCell extends MonthlyCell {
  heightKm: number;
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

/** Gives each one-degree cell the mean height of the terrain in it. */
export function onGround(cells: MonthlyCell[], heightsKm: number[][]): GroundCell[] {
  const degreeOf = <T>(line: T[], degrees: number): T[] =>
    line.slice(Math.floor(degrees) * CELLS_PER_DEGREE, Math.ceil(degrees) * CELLS_PER_DEGREE);
  return cells.map((cell) => {
    const inside = degreeOf(heightsKm, 90 - cell.lat).flatMap((row) => degreeOf(row, cell.lon + 180));
    return { ...cell, heightKm: inside.reduce((sum, heightKm) => sum + heightKm) / inside.length };
  });
}
