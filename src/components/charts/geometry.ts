import { type ScaleLinear, scaleLinear } from 'd3-scale';

export interface ChartPoint {
  x: number;
  uv: number;
}

export interface Series {
  kind: 'line' | 'bars';
  points: readonly ChartPoint[];
  /** Names the point at `x`: "1 PM", "March". */
  nameOf: (x: number) => string;
  domain: [number, number];
  /** The distance between neighbouring points. A wider one is a gap. */
  step: number;
  ticks: { x: number; label: string }[];
  /** Where to draw the "now" marker. */
  now?: ChartPoint;
}

export interface Scales {
  x: ScaleLinear<number, number>;
  y: ScaleLinear<number, number>;
}

export const PLOT = { height: 176, top: 30, right: 6, bottom: 24, left: 24 };
/** Keeps a low day looking low. */
const LEAST_TOP_UV = 6;

export function scalesFor({ points, domain }: Series, width: number): Scales {
  const highest = points.reduce((most, { uv }) => Math.max(most, uv), LEAST_TOP_UV);
  return {
    x: scaleLinear(domain, [PLOT.left, width - PLOT.right]),
    y: scaleLinear([0, highest], [PLOT.height - PLOT.bottom, PLOT.top]).nice(4),
  };
}

export function nearestIndex({ points }: Series, x: number): number {
  const distances = points.map((point) => Math.abs(point.x - x));
  return distances.reduce((best, distance, index) => (distance < (distances[best] ?? 0) ? index : best), 0);
}

/** The unbroken runs of a series. */
export function runsOf({ points, step }: Series): Series['points'][] {
  const starts = points.flatMap(({ x }, index) =>
    x - (points[index - 1]?.x ?? -Infinity) > step ? index : [],
  );
  return starts.map((start, index) => points.slice(start, starts[index + 1]));
}
