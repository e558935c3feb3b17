import { describe, expect, it } from 'vitest';
import {
  answer,
  BASE_PLANS,
  FAILURES,
  LASTING,
  offer,
  OK,
  phase,
  playStore,
  purchase,
  TRANSIENT,
  USER_CANCELED,
} from './mockPlay';
import { PLANS, settled, WEEKLY, withFakeTimers, YEARLY } from './support';

withFakeTimers();

const PAGE = 'https://play.google.com/store/account/subscriptions';
const WEEKLY_PAGE = `${PAGE}?sku=app.noonglass.pro.weekly&package=app.noonglass`;
const fresh = purchase({ acknowledged: false });

describe('Google Play offers', () => {
  it.each([
    ['a trial', { offerId: 'trial', phases: [phase('Free', 'P1W', false), phase('19,99 €', 'P1Y')] }],
    ['a discount', { offerId: 'sale', phases: [phase('9,99 €', 'P1Y')] }],
    ['a prepaid plan', { phases: [phase('24,99 €', 'P1Y', false)] }],
    ['an instalment plan', { hasInstallments: true, phases: [phase('2,00 €', 'P1Y')] }],
    ['a plan of another period', { phases: [phase('4,99 €', 'P1M')] }],
  ])('show and sell the base plan, not %s', async (_name, other) => {
    const { billing, native, sheetEndsWith } = playStore({
      offers: [offer({ productId: YEARLY, offerToken: 'other', ...other }), ...BASE_PLANS],
    });
    expect(await settled(billing.getProducts())).toEqual(PLANS);
    sheetEndsWith(USER_CANCELED);
    await settled(billing.buy(YEARLY));
    expect(native.launchPurchase.mock.calls).toEqual([['yearly-base', null, null]]);
  });

  it('fail when no plan is on sale', async () => {
    const { billing } = playStore({ offers: [] });
    await expect(settled(billing.getProducts())).rejects.toThrow('no plan');
    await expect(settled(billing.buy(WEEKLY))).rejects.toThrow('does not sell');
  });
});

describe('buying from Google Play', () => {
  it.each([
    ['is paid', OK],
    ['was already owned', LASTING.ITEM_ALREADY_OWNED],
    ['was paid before the signal dropped', TRANSIENT.NETWORK_ERROR],
  ])('succeeds, and is acknowledged, when it %s', async (_name, code) => {
    const { billing, sheetEndsWith, store, listeners } = playStore();
    sheetEndsWith(code, [fresh]);
    expect(await settled(billing.buy(WEEKLY))).toBe('purchased');
    expect(store.purchases).toEqual([purchase()]);
    expect(listeners.size).toBe(0);
  });

  it('succeeds although acknowledging fails', async () => {
    const { billing, native, sheetEndsWith } = playStore();
    native.acknowledge.mockResolvedValue(answer(TRANSIENT.SERVICE_UNAVAILABLE));
    sheetEndsWith(OK, [fresh]);
    expect(await settled(billing.buy(WEEKLY))).toBe('purchased');
  });

  it('is pending, and unacknowledged, until the payment arrives', async () => {
    const { billing, native, sheetEndsWith } = playStore();
    sheetEndsWith(OK, [{ ...fresh, state: 'pending' }]);
    expect(await settled(billing.buy(WEEKLY))).toBe('pending');
    expect(native.acknowledge).not.toHaveBeenCalled();
  });

  it('is cancelled when the user closes the sheet', async () => {
    const { billing, sheetEndsWith } = playStore();
    sheetEndsWith(USER_CANCELED);
    expect(await settled(billing.buy(WEEKLY))).toBe('cancelled');
  });

  it.each([...FAILURES, ['OK and no purchase', OK]])(
    'fails, with no second sheet, on %s',
    async (_name, code) => {
      const { billing, native, sheetEndsWith } = playStore();
      sheetEndsWith(code);
      await expect(settled(billing.buy(WEEKLY))).rejects.toMatchObject({ code });
      expect(native.launchPurchase).toHaveBeenCalledOnce();
    },
  );

  it.each(FAILURES)('fails when %s keeps the sheet from opening', async (_name, code) => {
    const { billing, native, listeners } = playStore();
    native.launchPurchase.mockResolvedValue(answer(code));
    await expect(settled(billing.buy(WEEKLY))).rejects.toMatchObject({ code });
    expect(listeners.size).toBe(0);
  });
});

describe('nobody pays Google Play twice', () => {
  it.each([
    ['the plan is active', purchase(), 'purchased'],
    ['its payment is pending', purchase({ state: 'pending' }), 'pending'],
    ["the other plan's payment is pending", purchase({ state: 'pending', productIds: [YEARLY] }), 'pending'],
  ])('no sheet opens when %s', async (_name, held, outcome) => {
    const { billing, native } = playStore({ purchases: [held] });
    expect(await settled(billing.buy(WEEKLY))).toBe(outcome);
    expect(native.launchPurchase).not.toHaveBeenCalled();
  });

  it('a new plan replaces the active one', async () => {
    const { billing, native, sheetEndsWith } = playStore({ purchases: [purchase({ token: 'old' })] });
    sheetEndsWith(OK, [{ ...fresh, productIds: [YEARLY] }]);
    expect(await settled(billing.buy(YEARLY))).toBe('purchased');
    expect(native.launchPurchase.mock.calls).toEqual([['yearly-base', WEEKLY, 'old']]);
    expect(native.acknowledge.mock.calls).toEqual([['token']]);
  });

  it('a failed change of plan is a failure, and the old plan stands', async () => {
    const { billing, sheetEndsWith } = playStore({ purchases: [purchase()] });
    sheetEndsWith(LASTING.BILLING_UNAVAILABLE);
    await expect(settled(billing.buy(YEARLY))).rejects.toMatchObject({ code: LASTING.BILLING_UNAVAILABLE });
    expect(await settled(billing.getEntitlement())).toMatchObject({ pro: true, productId: WEEKLY });
  });

  it("a suspended plan leads to Play's page in place of a purchase", async () => {
    const { billing, native, openUrl } = playStore({ purchases: [purchase({ suspended: true })] });
    expect(await settled(billing.buy(YEARLY))).toBe('cancelled');
    expect(openUrl.mock.calls).toEqual([[WEEKLY_PAGE]]);
    expect(native.launchPurchase).not.toHaveBeenCalled();
  });
});

describe('managing on Google Play', () => {
  it.each([
    ["an active plan's page", [purchase()], WEEKLY_PAGE],
    ["a suspended plan's page", [purchase({ suspended: true })], WEEKLY_PAGE],
    ['the list when there is no plan', [], PAGE],
  ])('opens %s', async (_name, purchases, url) => {
    const { billing, openUrl } = playStore({ purchases });
    await settled(billing.manage());
    expect(openUrl.mock.calls).toEqual([[url]]);
  });

  it('opens the list when billing is unavailable', async () => {
    const { billing, native, openUrl } = playStore({ purchases: [purchase()] });
    native.connect.mockResolvedValue(answer(LASTING.BILLING_UNAVAILABLE));
    await settled(billing.manage());
    expect(openUrl.mock.calls).toEqual([[PAGE]]);
  });
});
