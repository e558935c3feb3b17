import type { StoreKit } from '../../../modules/store-billing';
import type { Product, StoreEntitlement } from '../../types';
import type { Billing } from '../contracts';
import { readEntitlement } from './appStoreEntitlement';
import { confirmedEntitlement, inTime, plansOnSale, PRO_IDS } from './storeRules';

export function createAppStoreBilling(storeKit: () => StoreKit): Billing {
  /** Pro is read from the entitlements, which outlast finishing, so nothing has to be saved first. */
  async function finishTransactions(): Promise<void> {
    try {
      const unfinished = await inTime(storeKit().unfinished());
      const ours = unfinished.filter(({ verified, productId }) => verified && PRO_IDS.includes(productId));
      await inTime(Promise.all(ours.map(({ id }) => storeKit().finish(id))));
    } catch {
      // StoreKit keeps them listed, so the next check finishes them.
    }
  }

  async function getProducts(): Promise<Product[]> {
    const products = await inTime(storeKit().products(PRO_IDS));
    return plansOnSale((id) => products.find((product) => product.id === id)?.displayPrice);
  }

  function getEntitlement(): Promise<StoreEntitlement> {
    void finishTransactions();
    return confirmedEntitlement(() => readEntitlement(storeKit()), getProducts);
  }

  return {
    getProducts,
    getEntitlement,
    async buy(productId) {
      // StoreKit can hand back an old, unfinished transaction in place of a new purchase.
      await finishTransactions();
      const result = await storeKit().purchase(productId);
      if (result === 'userCancelled') return 'cancelled';
      if (result === 'pending') return 'pending';
      if (result !== 'verified') throw new Error(`The App Store's purchase result is ${result}`);
      void finishTransactions();
      return 'purchased';
    },
    async restore() {
      // A cancelled sign-in is no failure. StoreKit also calls having no network "cancelled", which the
      // check that follows tells apart.
      await storeKit().sync();
      return getEntitlement();
    },
    async manage() {
      await storeKit().showManageSubscriptions();
    },
    onChange(listener) {
      const subscription = storeKit().addListener('onStoreUpdate', () => listener());
      return () => subscription.remove();
    },
  };
}
