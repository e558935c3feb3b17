import { ramp, wrap } from '../../src/engine/clearSky/blend';
import { MONTHS } from '../../src/engine/clearSky/season';
import { KNOT_SEPARATOR, LEVELS, type Spline } from '../../src/engine/clearSky/spline';
import type { Coordinates } from '../../src/types';

export interface Layout {
  /** Degrees between knots. */
  latStep: number;
  lonStep: number;
  lowest: number;
  step: number;
  /** The commonest coefficient, which then takes no room. */
  usual?: number;
}

export type Nearby<Cell> = (Cell & { weight: number })[];

/** Fits each knot and month to the cells around it, whose weight falls to 0 at the next knot. */
export function fitSpline<Cell extends Coordinates>(
  cells: Cell[],
  { latStep, lonStep, lowest, step, usual = lowest }: Layout,
  fit: (nearby: Nearby<Cell>, month: number) => number,
): Spline {
  const characterFor = (value: number): string =>
    LEVELS.charAt(Math.min(LEVELS.length - 1, Math.max(0, Math.round((value - lowest) / step))));
  const usualKnot = characterFor(usual).repeat(MONTHS);

  function knotAt({ lat, lon }: Coordinates, band: Cell[]): string {
    // All meridians meet at a pole, so its knots have to agree.
    const lonWeight = (cell: Cell): number =>
      Math.abs(lat) === 90 ? 1 : ramp(Math.abs(wrap(cell.lon - lon + 180, 360) - 180), lonStep, 0);
    const nearby = band
      .filter((cell) => lonWeight(cell) > 0)
      .map((cell) => ({ ...cell, weight: lonWeight(cell) * ramp(Math.abs(cell.lat - lat), latStep, 0) }));
    const knot = Array.from({ length: MONTHS }, (_, month) => characterFor(fit(nearby, month))).join('');
    return knot === usualKnot ? '' : knot;
  }

  const rows = Array.from({ length: 180 / latStep + 1 }, (_, row) => {
    const lat = row * latStep - 90;
    const band = cells.filter((cell) => Math.abs(cell.lat - lat) < latStep);
    const knots = Array.from({ length: 360 / lonStep }, (_, column) =>
      knotAt({ lat, lon: column * lonStep - 180 }, band),
    );
    return knots.join(KNOT_SEPARATOR);
  });
  return { lowest, step, usual: characterFor(usual), rows };
}
