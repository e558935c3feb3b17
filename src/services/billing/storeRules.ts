// What holds for both stores.
import pTimeout from 'p-timeout';
import { SECOND } from '../../engine/zonedTime';
import type { Product, StoreEntitlement } from '../../types';
import { PRODUCT_IDS } from './products';

const PERIODS: Product['period'][] = ['weekly', 'yearly'];
const PATIENCE = 15 * SECOND;

export const PRO_IDS = Object.values(PRODUCT_IDS);
export const NOT_PRO: StoreEntitlement = { pro: false, productId: null, expiresAt: null };

/** On a weak signal a store can go silent rather than fail. Not for calls that wait on the user. */
export function inTime<T>(call: Promise<T>, milliseconds = PATIENCE): Promise<T> {
  return pTimeout(call, { milliseconds, message: 'The store did not answer in time' });
}

/** The plans that the store has a price for, weekly first. A store with none has not answered. */
export function plansOnSale(priceOf: (id: string) => string | undefined): Product[] {
  const plans = PERIODS.flatMap((period) => {
    const id = PRODUCT_IDS[period];
    const price = priceOf(id);
    return price ? [{ id, period, price }] : [];
  });
  if (plans.length === 0) throw new Error('The store lists no plan');
  return plans;
}

/**
 * Both stores answer from a copy on the phone, and with no signal that copy can lose a paid subscription
 * without any error. So its "yes" is believed, and its "no" only when read again after reaching the store.
 */
export async function confirmedEntitlement(
  read: () => Promise<StoreEntitlement>,
  reachStore: () => Promise<unknown>,
): Promise<StoreEntitlement> {
  const onPhone = await read();
  if (onPhone.pro) return onPhone;
  await reachStore();
  return read();
}
