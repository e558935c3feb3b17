import type { Coordinates } from '../../types';
import { between, wrap } from './blend';
import { MONTHS } from './season';

/** A linear spline in latitude, longitude and season. It closes round the globe and round the year. */
export interface Spline {
  /** A coefficient is `lowest` plus `step` times the place of its character in `LEVELS`. */
  lowest: number;
  step: number;
  /** The character that an empty knot has all year. */
  usual: string;
  /** Evenly spaced from pole to pole, south first. Each has knots from 180° W, of a character a month. */
  rows: string[];
}

export const LEVELS = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';
export const KNOT_SEPARATOR = ',';

/** The spline at one place, by season. `effect` is applied to each coefficient before they are blended. */
export function splineAt(
  { lowest, step, usual, rows }: Spline,
  { lat, lon }: Coordinates,
  effect: (coefficient: number, month: number) => number = (coefficient) => coefficient,
): (season: number) => number {
  const knotRows: string[][] = [];
  const monthly: number[] = [];

  const inMonth = (month: number): number =>
    between(((lat + 90) / 180) * (rows.length - 1), (row) => {
      const knots = (knotRows[row] ??= rows[row]?.split(KNOT_SEPARATOR) ?? []);
      return between(((lon + 180) / 360) * knots.length, (column) => {
        const character = knots[wrap(column, knots.length)]?.[month] ?? usual;
        return effect(lowest + step * LEVELS.indexOf(character), month);
      });
    });

  return (season) => between(season, (month) => (monthly[month] ??= inMonth(month % MONTHS)));
}
