import { afterEach, beforeEach, vi } from 'vitest';
import { PRODUCT_IDS } from '../../src/services/billing/products';

export const { weekly: WEEKLY, yearly: YEARLY } = PRODUCT_IDS;
export const FREE = { pro: false, productId: null, expiresAt: null };
export const PLANS = [
  { id: WEEKLY, period: 'weekly', price: '1,99 €' },
  { id: YEARLY, period: 'yearly', price: '19,99 €' },
];

export const silence = () => new Promise<never>(() => {});

export function withFakeTimers() {
  beforeEach(() => void vi.useFakeTimers());
  afterEach(() => void vi.useRealTimers());
}

/** The call's result, once every pause and timeout that it set going has passed. */
export async function settled<T>(call: Promise<T>) {
  await Promise.allSettled([call, vi.runAllTimersAsync()]);
  return call;
}

export function mockEvents<Update>() {
  const listeners = new Set<(update: Update) => void>();
  return {
    listeners,
    emit: (update: Update) => [...listeners].forEach((listener) => listener(update)),
    addListener(_event: string, listener: (update: Update) => void) {
      listeners.add(listener);
      return { remove: () => void listeners.delete(listener) };
    },
  };
}
