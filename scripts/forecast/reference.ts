// Reads the reference data that docs/forecast.md describes.
import { parse } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';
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

export const DATA_FILES = {
  ozone: 'ozone.csv',
  aerosol: 'aod550.csv.gz',
  albedo: 'broadband-albedo.csv.gz',
  elevation: 'elevation.csv.gz',
};

function readNumbers(file: string, firstLine: number): number[][] {
  const bytes = readFileSync(file);
  const rows = parse(file.endsWith('.gz') ? gunzipSync(bytes) : bytes, { from_line: firstLine });
  return rows.map((row) => row.map(Number));
}

export function readMonthly(dataDirectory: string, name: string): MonthlyCell[] {
  return readNumbers(join(dataDirectory, name), 2).map(([lat = 0, lon = 0, ...months]) => ({
    lat,
    lon,
    months,
  }));
}

export function readAlbedo(dataDirectory: string): MonthlyCell[] {
  return readMonthly(dataDirectory, DATA_FILES.albedo);
}

/** Rows from north to south, each from 180° W. */
export function readHeightsKm(dataDirectory: string): number[][] {
  return readNumbers(join(dataDirectory, DATA_FILES.elevation), 1).map((row) =>
    row.map((metres) => metres / 1000),
  );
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
