import { vi } from 'vitest';
import type { StoreKit, StoreKitStatus, StoreKitTransaction } from '../../modules/store-billing';
import { DAY } from '../../src/engine/zonedTime';
import { createAppStoreBilling } from '../../src/services/billing/appStore';
import { mockEvents, PLANS, WEEKLY } from './support';

export const EXPIRY = Date.UTC(2027, 6, 8);

export function transaction(changes: Partial<StoreKitTransaction> = {}): StoreKitTransaction {
  return {
    id: '1',
    productId: WEEKLY,
    verified: true,
    revoked: false,
    upgraded: false,
    expiresAt: EXPIRY,
    ...changes,
  };
}

/** Unless changed, as Apple signed it on the day of purchase: set to renew. */
export function status(
  state: StoreKitStatus['state'],
  renewal: Partial<StoreKitStatus['renewal']> = {},
  latest = transaction(),
): StoreKitStatus {
  return {
    state,
    transaction: latest,
    renewal: {
      verified: true,
      willAutoRenew: true,
      signedAt: EXPIRY - 7 * DAY,
      graceEndsAt: null,
      ...renewal,
    },
  };
}

export function appStore({
  current = [] as StoreKitTransaction[],
  statuses = [] as StoreKitStatus[],
  unfinished = [] as StoreKitTransaction[],
} = {}) {
  const { addListener, emit } = mockEvents<void>();
  const native = {
    products: vi.fn<StoreKit['products']>(async () =>
      PLANS.map(({ id, price }) => ({ id, displayPrice: price })).reverse(),
    ),
    purchase: vi.fn<StoreKit['purchase']>(async (productId) => {
      const bought = transaction({ id: 'new', productId });
      current = [bought];
      unfinished = [...unfinished, bought];
      return 'verified';
    }),
    currentEntitlements: vi.fn(async () => current),
    purchasedGroup: vi.fn(async (productId: string) =>
      statuses.some((one) => one.transaction.productId === productId) ? 'group' : null,
    ),
    statuses: vi.fn(async () => statuses),
    unfinished: vi.fn(async () => unfinished),
    finish: vi.fn(async (id: string) => {
      unfinished = unfinished.filter((one) => one.id !== id);
    }),
    sync: vi.fn<StoreKit['sync']>(async () => 'synced'),
    showManageSubscriptions: vi.fn(async () => {}),
    addListener,
  } satisfies StoreKit;
  return { native, emit, billing: createAppStoreBilling(() => native) };
}
