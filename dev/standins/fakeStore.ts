import { DAY } from '../../src/engine/zonedTime';
import { PRODUCT_IDS } from '../../src/services/billing/products';
import type { Billing } from '../../src/services/contracts';
import type { Instant, StoreEntitlement } from '../../src/types';
import { type Shelf, slot } from './shelf';

/** 'pending' holds a purchase for approval; 'restorable' has Pro from another phone. */
export const STORE_STATES = [
  'free',
  'pro',
  'expired',
  'fail',
  'cancel',
  'offline',
  'pending',
  'restorable',
] as const;
export type StoreState = (typeof STORE_STATES)[number];

export interface FakeStore extends Billing {
  become(state: StoreState): void;
  purchases(): number;
}

const NOTHING: StoreEntitlement = { pro: false, productId: null, expiresAt: null };

export function createFakeStore(shelf: Shelf, now: () => Instant): FakeStore {
  const state = slot<StoreState>(shelf, 'store.state', 'free');
  const owned = slot(shelf, 'store.owned', NOTHING);
  const purchases = slot(shelf, 'store.purchases', 0);
  const listeners = new Set<() => void>();

  function grant(productId = PRODUCT_IDS.yearly): void {
    owned.set({
      pro: true,
      productId,
      expiresAt: now() + (productId === PRODUCT_IDS.yearly ? 365 : 7) * DAY,
    });
  }

  function reach(): StoreState {
    if (state.get() === 'offline') throw new Error('The store is unreachable.');
    return state.get();
  }

  return {
    async getProducts() {
      reach();
      return [
        { id: PRODUCT_IDS.weekly, period: 'weekly', price: '$1.99' },
        { id: PRODUCT_IDS.yearly, period: 'yearly', price: '$19.99' },
      ];
    },
    async buy(productId) {
      const answer = reach();
      if (answer === 'fail') throw new Error('The payment was declined.');
      if (answer === 'cancel') return 'cancelled';
      if (answer === 'pending') return 'pending';
      purchases.set(purchases.get() + 1);
      grant(productId);
      return 'purchased';
    },
    async restore() {
      if (reach() === 'restorable') grant();
      return owned.get();
    },
    async getEntitlement() {
      reach();
      return owned.get();
    },
    manage: async () => void reach(),
    onChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    become(next) {
      state.set(next);
      if (next === 'free' || next === 'restorable') owned.set(NOTHING);
      if (next === 'pro') grant();
      if (next === 'expired') owned.set({ ...owned.get(), pro: false, expiresAt: now() - 1 });
      listeners.forEach((listener) => listener());
    },
    purchases: purchases.get,
  };
}
