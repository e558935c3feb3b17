import { describe, expect, it, vi } from 'vitest';
import { MINUTE } from '../../src/engine/zonedTime';
import { appStore, transaction } from './mockStoreKit';
import { FREE, PLANS, settled, silence, WEEKLY, withFakeTimers, YEARLY } from './support';

withFakeTimers();

describe('App Store products', () => {
  it("are weekly then yearly, with the store's own price strings", async () => {
    expect(await appStore().billing.getProducts()).toEqual(PLANS);
  });

  it('leave out a plan that is not on sale', async () => {
    const { billing, native } = appStore();
    native.products.mockResolvedValue([{ id: YEARLY, displayPrice: '¥3,000' }]);
    expect(await billing.getProducts()).toEqual([{ id: YEARLY, period: 'yearly', price: '¥3,000' }]);
  });
});

describe('buying from the App Store', () => {
  it('grants Pro and finishes the transaction', async () => {
    const { billing, native } = appStore();
    expect(await settled(billing.buy(YEARLY))).toBe('purchased');
    expect(native.finish.mock.calls).toEqual([['new']]);
    expect(await billing.getEntitlement()).toMatchObject({ pro: true, productId: YEARLY });
  });

  it.each([
    ['pending', 'pending'],
    ['userCancelled', 'cancelled'],
  ] as const)('reports %s as %s, however long the user takes', async (result, outcome) => {
    const { billing, native } = appStore();
    native.purchase.mockImplementation(
      () => new Promise((resolve) => setTimeout(() => resolve(result), 10 * MINUTE)),
    );
    expect(await settled(billing.buy(WEEKLY))).toBe(outcome);
  });

  it.each(['unverified', 'unknown'] as const)('fails on an %s result', async (result) => {
    const { billing, native } = appStore();
    native.purchase.mockResolvedValue(result);
    await expect(billing.buy(WEEKLY)).rejects.toThrow(result);
  });

  it('fails when StoreKit throws', async () => {
    const { billing, native } = appStore();
    native.purchase.mockRejectedValue(new Error('purchaseNotAllowed'));
    await expect(billing.buy(WEEKLY)).rejects.toThrow('purchaseNotAllowed');
  });

  it('clears old transactions first', async () => {
    const { billing, native } = appStore({ unfinished: [transaction()] });
    await settled(billing.buy(WEEKLY));
    expect(native.finish).toHaveBeenCalledBefore(native.purchase);
  });

  it('succeeds although finishing goes silent', async () => {
    const { billing, native } = appStore({ unfinished: [transaction()] });
    native.finish.mockImplementation(silence);
    expect(await settled(billing.buy(WEEKLY))).toBe('purchased');
  });
});

describe('transactions from outside the app, such as an approved Ask to Buy', () => {
  it('are reported until the listener leaves', () => {
    const { billing, emit } = appStore();
    const listener = vi.fn();
    const leave = billing.onChange(listener);
    emit();
    leave();
    emit();
    expect(listener).toHaveBeenCalledOnce();
  });

  it('are finished by a check if verified and ours', async () => {
    const { billing, native } = appStore({
      unfinished: [
        transaction({ id: 'approved' }),
        transaction({ id: 'refunded', revoked: true }),
        transaction({ id: 'unverified', verified: false }),
        transaction({ id: 'foreign', productId: 'other' }),
      ],
    });
    await settled(billing.getEntitlement());
    expect(native.finish.mock.calls).toEqual([['approved'], ['refunded']]);
  });

  it('grant Pro when finishing fails, and are finished by the next check', async () => {
    const { billing, native } = appStore({ current: [transaction()], unfinished: [transaction()] });
    native.finish.mockRejectedValueOnce(new Error('systemError'));
    expect(await settled(billing.getEntitlement())).toMatchObject({ pro: true });
    await settled(billing.getEntitlement());
    expect(await native.unfinished()).toEqual([]);
  });
});

describe('restoring from the App Store', () => {
  it('is the only call that asks for a sign-in, and finds what that brings', async () => {
    const { billing, native } = appStore();
    native.sync.mockImplementation(async () => {
      native.currentEntitlements.mockResolvedValue([transaction()]);
      return 'synced';
    });
    expect(await billing.getEntitlement()).toEqual(FREE);
    expect(await billing.restore()).toMatchObject({ pro: true });
  });

  it('finds nothing for someone who never bought', async () => {
    expect(await appStore().billing.restore()).toEqual(FREE);
  });

  it.each([true, false])('leaves pro %s when the sign-in is cancelled', async (pro) => {
    const { billing, native } = appStore({ current: pro ? [transaction()] : [] });
    native.sync.mockResolvedValue('userCancelled');
    expect(await billing.restore()).toMatchObject({ pro });
  });

  it('fails with no signal, although StoreKit calls that cancelled', async () => {
    const { billing, native } = appStore();
    native.sync.mockResolvedValue('userCancelled');
    native.products.mockRejectedValue(new Error('networkError'));
    await expect(billing.restore()).rejects.toThrow('networkError');
  });

  it('fails when the sync does', async () => {
    const { billing, native } = appStore();
    native.sync.mockRejectedValue(new Error('systemError'));
    await expect(billing.restore()).rejects.toThrow('systemError');
  });
});

it("manages a subscription in the App Store's sheet", async () => {
  const { billing, native } = appStore();
  await billing.manage();
  expect(native.showManageSubscriptions).toHaveBeenCalledOnce();
});
