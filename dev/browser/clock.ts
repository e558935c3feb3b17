import type { Instant } from '../../src/types';
import { slot } from '../standins/shelf';

const kept = slot(localStorage, 'skipped', 0);
let skipped = kept.get();

/** The browser's time, plus whatever the panel has skipped. */
export function now(): Instant {
  return Date.now() + skipped;
}

export function skipAhead(ms: number): void {
  kept.set((skipped += ms));
}
