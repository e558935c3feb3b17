import { vi } from 'vitest';
import type { PlayBilling, PlayOffer, PlayPurchase, PlayPurchases } from '../../modules/store-billing';
import { createPlayStoreBilling } from '../../src/services/billing/playStore';
import { mockEvents, WEEKLY, YEARLY } from './support';

// BillingClient.BillingResponseCode, as Google's reference lists it.
export const OK = 0;
export const USER_CANCELED = 1;
export const TRANSIENT = {
  SERVICE_TIMEOUT: -3,
  SERVICE_DISCONNECTED: -1,
  SERVICE_UNAVAILABLE: 2,
  ERROR: 6,
  NETWORK_ERROR: 12,
};
export const LASTING = {
  FEATURE_NOT_SUPPORTED: -2,
  BILLING_UNAVAILABLE: 3,
  ITEM_UNAVAILABLE: 4,
  DEVELOPER_ERROR: 5,
  ITEM_ALREADY_OWNED: 7,
  ITEM_NOT_OWNED: 8,
};
export const FAILURES = Object.entries({ ...TRANSIENT, ...LASTING, 'a future code': 99 });

export const answer = (code: number) => ({ code, debugMessage: '', offers: [], purchases: [] });

export function phase(formattedPrice: string, billingPeriod: string, renewsForever = true) {
  return { formattedPrice, billingPeriod, renewsForever };
}

export function offer(changes: Partial<PlayOffer> = {}): PlayOffer {
  return {
    productId: WEEKLY,
    offerId: null,
    offerToken: 'weekly-base',
    hasInstallments: false,
    phases: [phase('1,99 €', 'P1W')],
    ...changes,
  };
}

export const BASE_PLANS = [
  offer({ productId: YEARLY, offerToken: 'yearly-base', phases: [phase('19,99 €', 'P1Y')] }),
  offer(),
];

export function purchase(changes: Partial<PlayPurchase> = {}): PlayPurchase {
  return {
    token: 'token',
    productIds: [WEEKLY],
    state: 'purchased',
    acknowledged: true,
    suspended: false,
    ...changes,
  };
}

/** Like Play, it refuses any call before a connection, and a connection while another is being made. */
export function playStore({ purchases = [] as PlayPurchase[], offers = BASE_PLANS, online = true } = {}) {
  const { addListener, emit, listeners } = mockEvents<PlayPurchases>();
  const store = { purchases, connection: 'none' };
  const connected = <T>(work: () => T) =>
    store.connection === 'made' ? { ...answer(OK), ...work() } : answer(TRANSIENT.SERVICE_DISCONNECTED);

  const native = {
    packageName: 'app.noonglass',
    isOnline: vi.fn(async () => online),
    connect: vi.fn<PlayBilling['connect']>(async () => {
      if (store.connection === 'being made') return answer(LASTING.DEVELOPER_ERROR);
      if (store.connection === 'none') {
        store.connection = 'being made';
        await new Promise((resolve) => setTimeout(resolve, 100));
        store.connection = 'made';
      }
      return answer(OK);
    }),
    queryOffers: vi.fn<PlayBilling['queryOffers']>(async (ids) =>
      connected(() => ({ offers: offers.filter(({ productId }) => ids.includes(productId)) })),
    ),
    queryPurchases: vi.fn<PlayBilling['queryPurchases']>(async () =>
      connected(() => ({ purchases: store.purchases })),
    ),
    launchPurchase: vi.fn<PlayBilling['launchPurchase']>(),
    acknowledge: vi.fn<PlayBilling['acknowledge']>(async (token) =>
      connected(() => {
        store.purchases = store.purchases.map((one) =>
          one.token === token ? { ...one, acknowledged: true } : one,
        );
        return {};
      }),
    ),
    addListener,
  } satisfies PlayBilling;

  /** The sheet ends with this code. Play then holds `held`, but lists it in the update only with OK. */
  function sheetEndsWith(code: number, held = store.purchases) {
    native.launchPurchase.mockImplementation(async () => {
      setTimeout(() => {
        store.purchases = held;
        emit({ ...answer(code), purchases: code === OK ? held : [] });
      }, 600_000);
      return answer(OK);
    });
  }

  const openUrl = vi.fn(async (_url: string) => {});
  return {
    native,
    store,
    emit,
    listeners,
    sheetEndsWith,
    openUrl,
    billing: createPlayStoreBilling(() => native, openUrl),
  };
}
