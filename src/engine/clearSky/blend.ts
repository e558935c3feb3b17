/** 0 at `from`, 1 at `to`, straight between them and level beyond. */
export function ramp(value: number, from: number, to: number): number {
  return Math.min(1, Math.max(0, (value - from) / (to - from)));
}

export function mix(from: number, to: number, share: number): number {
  return from + (to - from) * share;
}

/** The place of `value` on a circle of this size, such as the months or the meridians. */
export function wrap(value: number, size: number): number {
  return ((value % size) + size) % size;
}

/** Reads between whole positions, on the straight line that joins their values. */
export function between(position: number, valueAt: (whole: number) => number): number {
  const whole = Math.floor(position);
  return whole === position ? valueAt(whole) : mix(valueAt(whole), valueAt(whole + 1), position - whole);
}

export function weightedMean<T extends { weight: number }>(
  items: readonly T[],
  valueOf: (item: T) => number,
): number {
  let sum = 0;
  let weights = 0;
  for (const item of items) {
    sum += item.weight * valueOf(item);
    weights += item.weight;
  }
  return sum / weights;
}
