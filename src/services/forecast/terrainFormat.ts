// Terrain is a grid from the North Pole and 180° W. The table holds it in strips along each row, a character
// to a cell, and leaves out the strips that are all sea.
export const CELLS_PER_DEGREE = 4;
export const ROWS = 180 * CELLS_PER_DEGREE;
export const COLUMNS = 360 * CELLS_PER_DEGREE;
export const CELLS_PER_STRIP = 40;

const SEA_LEVEL_CODE = 48;
const KM_PER_CODE = 0.02;

export function characterFor(heightKm: number): string {
  return String.fromCharCode(SEA_LEVEL_CODE + Math.round(heightKm / KM_PER_CODE));
}

export function stripOf(cell: number): number {
  return Math.floor(cell / CELLS_PER_STRIP);
}

export function heightKmIn(strip: string | undefined, cell: number): number {
  return strip ? (strip.charCodeAt(cell % CELLS_PER_STRIP) - SEA_LEVEL_CODE) * KM_PER_CODE : 0;
}
