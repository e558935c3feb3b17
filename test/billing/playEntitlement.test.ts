import { describe, expect, it, vi } from 'vitest';
import { SECOND } from '../../src/engine/zonedTime';
import { answer, FAILURES, LASTING, OK, playStore, purchase, TRANSIENT, USER_CANCELED } from './mockPlay';
import { FREE, PLANS, settled, silence, WEEKLY, withFakeTimers, YEARLY } from './support';

withFakeTimers();

const PRO = { pro: true, productId: WEEKLY, expiresAt: null };
const fresh = purchase({ acknowledged: false });

describe.each(['getEntitlement', 'restore'] as const)('%s on Google Play', (call) => {
  it.each([
    ['grants Pro, with no expiry date', [purchase()], PRO],
    [
      'finds the active plan beside a suspended one',
      [purchase({ productIds: [YEARLY], suspended: true }), purchase()],
      PRO,
    ],
    ['is not Pro once Play drops an expired or revoked plan', [], FREE],
    ['is not Pro while payment is pending', [purchase({ state: 'pending' })], FREE],
    ['is not Pro while paused or on hold', [purchase({ suspended: true })], FREE],
    ['is not Pro in an unspecified state', [purchase({ state: 'unspecified' })], FREE],
    ['is not Pro for another product', [purchase({ productIds: ['other'] })], FREE],
  ])('%s', async (_name, purchases, expected) => {
    expect(await settled(playStore({ purchases }).billing[call]())).toEqual(expected);
  });

  it("grants Pro from Play's cache with no signal", async () => {
    expect(await settled(playStore({ purchases: [purchase()], online: false }).billing[call]())).toEqual(PRO);
  });

  it('gives no answer from an empty cache with no signal, even if prices are cached', async () => {
    await expect(settled(playStore({ online: false }).billing[call]())).rejects.toThrow('cannot be reached');
  });

  it('gives no answer from an empty cache on a network that does not reach Play', async () => {
    const { billing, native } = playStore();
    native.queryOffers.mockResolvedValue(answer(TRANSIENT.NETWORK_ERROR));
    await expect(settled(billing[call]())).rejects.toMatchObject({ code: TRANSIENT.NETWORK_ERROR });
  });
});

describe.each(['connect', 'queryPurchases', 'queryOffers'] as const)('a check whose %s', (call) => {
  it.each(FAILURES)('keeps answering %s gives no answer', async (name, code) => {
    const { billing, native } = playStore();
    native[call].mockResolvedValue(answer(code));
    await expect(settled(billing.getEntitlement())).rejects.toMatchObject({ code });
    expect(native[call]).toHaveBeenCalledTimes(name in TRANSIENT ? 3 : 1);
  });

  it.each(Object.entries(TRANSIENT))('answers %s once recovers', async (_name, code) => {
    const { billing, native } = playStore();
    native[call].mockResolvedValueOnce(answer(code));
    expect(await settled(billing.getEntitlement())).toEqual(FREE);
  });

  it('goes silent gives no answer, and does not hold up the next', async () => {
    const { billing, native } = playStore();
    native[call].mockImplementationOnce(silence);
    await expect(settled(billing.getEntitlement())).rejects.toThrow('in time');
    expect(await settled(billing.getEntitlement())).toEqual(FREE);
  });
});

describe('the connection to Google Play', () => {
  it('serves calls that start together', async () => {
    const { billing } = playStore({ purchases: [purchase()] });
    expect(await settled(Promise.all([billing.getEntitlement(), billing.getProducts()]))).toEqual([
      PRO,
      PLANS,
    ]);
  });

  it('is made again when it drops during a call', async () => {
    const { billing, native, store } = playStore({ purchases: [purchase()] });
    native.queryPurchases.mockImplementationOnce(async () => {
      store.connection = 'none';
      return answer(TRANSIENT.SERVICE_DISCONNECTED);
    });
    expect(await settled(billing.getEntitlement())).toEqual(PRO);
  });
});

describe('acknowledging', () => {
  it('covers a purchase completed while the app was closed, once', async () => {
    const { billing, native } = playStore({ purchases: [fresh] });
    await settled(Promise.all([billing.getEntitlement(), billing.getEntitlement()]));
    await settled(billing.getEntitlement());
    expect(native.acknowledge.mock.calls).toEqual([['token']]);
  });

  it('leaves alone what is unpaid or not ours', async () => {
    const { billing, native } = playStore({
      purchases: [
        { ...fresh, state: 'pending' },
        { ...fresh, productIds: ['other'] },
      ],
    });
    await settled(billing.getEntitlement());
    expect(native.acknowledge).not.toHaveBeenCalled();
  });

  it.each(FAILURES)('is tried again after %s', async (_name, code) => {
    const { billing, native, store } = playStore({ purchases: [fresh] });
    native.acknowledge.mockResolvedValueOnce(answer(code));
    expect(await settled(billing.getEntitlement())).toEqual(PRO);
    expect(store.purchases).toEqual([purchase()]);
  });

  it('keeps Pro when every try fails, and starts over at the next check', async () => {
    const { billing, native, store } = playStore({ purchases: [fresh] });
    native.acknowledge.mockResolvedValue(answer(TRANSIENT.NETWORK_ERROR));
    expect(await settled(billing.getEntitlement())).toEqual(PRO);
    expect(native.acknowledge).toHaveBeenCalledTimes(5);
    native.acknowledge.mockReset();
    await settled(billing.getEntitlement());
    expect(store.purchases).toEqual([purchase()]);
  });

  it('does not keep the answer waiting', async () => {
    const { billing, native } = playStore({ purchases: [fresh] });
    native.acknowledge.mockImplementation(silence);
    const answered = vi.fn();
    void billing.getEntitlement().then(answered);
    await vi.advanceTimersByTimeAsync(SECOND);
    expect(answered).toHaveBeenCalledWith(PRO);
  });
});

describe('an update from Google Play', () => {
  it('reports and acknowledges a pending payment that went through', async () => {
    const { billing, emit, store } = playStore({ purchases: [fresh] });
    const listener = vi.fn();
    billing.onChange(listener);
    emit({ ...answer(OK), purchases: [fresh] });
    await vi.runAllTimersAsync();
    expect(listener).toHaveBeenCalledOnce();
    expect(store.purchases).toEqual([purchase()]);
  });

  it('is reported unless the user cancelled or the listener left', () => {
    const { billing, emit } = playStore();
    const listener = vi.fn();
    const leave = billing.onChange(listener);
    emit(answer(USER_CANCELED));
    expect(listener).not.toHaveBeenCalled();
    emit(answer(LASTING.ITEM_ALREADY_OWNED));
    leave();
    emit(answer(OK));
    expect(listener).toHaveBeenCalledOnce();
  });
});
