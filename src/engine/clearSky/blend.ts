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
