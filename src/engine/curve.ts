import type { Instant, Span, UvPoint } from '../types';
import { lowestUvShownAs } from './uvLevel';
import { MINUTE } from './zonedTime';

/** Points in time order, joined by straight lines. The first and last values hold beyond the ends. */
export type Curve = readonly UvPoint[];

/** The index of the first point later than `at`. */
function indexAfter(curve: Curve, at: Instant): number {
  let low = 0;
  let high = curve.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((curve[middle]?.time ?? Infinity) <= at) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function uvAt(curve: Curve, at: Instant): number {
  const index = indexAfter(curve, at);
  const before = curve[index - 1];
  const after = curve[index];
  if (before && after) {
    return before.uv + ((after.uv - before.uv) * (at - before.time)) / (after.time - before.time);
  }
  const end = before ?? after;
  if (!end) throw new RangeError('A UV curve needs at least one point.');
  return end.uv;
}

/** The part of the curve within a span, with a point at each end. */
export function clip(curve: Curve, { from, to }: Span): UvPoint[] {
  const inside = curve.slice(indexAfter(curve, from), indexAfter(curve, to - 1));
  return [{ time: from, uv: uvAt(curve, from) }, ...inside, { time: to, uv: uvAt(curve, to) }];
}

/** Each straight piece of the curve within a span. */
function pieces(curve: Curve, span: Span): [UvPoint, UvPoint][] {
  const points = clip(curve, span);
  return points.slice(1).map((end, index) => [points[index] ?? end, end]);
}

/** The area under the curve, in UV-minutes. */
export function area(curve: Curve, span: Span): number {
  if (span.to <= span.from) return 0;
  return pieces(curve, span).reduce(
    (sum, [a, b]) => sum + ((a.uv + b.uv) / 2) * ((b.time - a.time) / MINUTE),
    0,
  );
}

/** When the area counted from `from` reaches `uvMinutes`; Infinity if it never does. */
export function whenAreaReaches(curve: Curve, from: Instant, uvMinutes: number): Instant {
  if (uvMinutes <= 0) return from;
  let time = from;
  let uv = uvAt(curve, from);
  let left = uvMinutes;
  for (let index = indexAfter(curve, from), next = curve[index]; next; next = curve[++index]) {
    const minutes = (next.time - time) / MINUTE;
    const whole = ((uv + next.uv) / 2) * minutes;
    if (whole >= left) {
      // The root of uv·t + slope·t²/2 = left, in the form that stays exact as the slope nears 0.
      const slope = (next.uv - uv) / minutes;
      const root = (2 * left) / (uv + Math.sqrt(Math.max(0, uv * uv + 2 * slope * left)));
      return Math.round(time + root * MINUTE);
    }
    left -= whole;
    ({ time, uv } = next);
  }
  return Math.round(time + (left / uv) * MINUTE);
}

/** The highest point within a span; the earliest of equals. */
export function peakWithin(curve: Curve, span: Span): UvPoint {
  return clip(curve, span).reduce((best, point) => (point.uv > best.uv ? point : best));
}

/** The stretches within a span in which the shown UV is at least `shown`. */
export function spansShowing(curve: Curve, span: Span, shown: number): Span[] {
  const floor = lowestUvShownAs(shown);
  const spans: Span[] = [];
  for (const [a, b] of pieces(curve, span)) {
    if (a.uv < floor && b.uv < floor) continue;
    const crossing = a.time + ((floor - a.uv) / (b.uv - a.uv)) * (b.time - a.time);
    const from = a.uv >= floor ? a.time : Math.ceil(crossing);
    const to = b.uv >= floor ? b.time : Math.floor(crossing);
    const last = spans.at(-1);
    if (last?.to === from) last.to = to;
    else spans.push({ from, to });
  }
  return spans;
}
