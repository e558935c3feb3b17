import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DAY } from '../../src/engine/zonedTime';
import { appStore, EXPIRY, status, transaction } from './mockStoreKit';
import { FREE, settled, silence, WEEKLY, withFakeTimers, YEARLY } from './support';

withFakeTimers();

const GRACE_END = EXPIRY + 6 * DAY;
const PRO = { pro: true, productId: WEEKLY, expiresAt: EXPIRY };
const afterExpiry = { signedAt: EXPIRY + 1 };
const inGrace = { ...afterExpiry, graceEndsAt: GRACE_END };
const yearly = transaction({ id: '2', productId: YEARLY, expiresAt: EXPIRY + 365 * DAY });
const revoked = transaction({ revoked: true });
const unverified = transaction({ verified: false });

describe('the App Store grants Pro', () => {
  it.each([
    ['to a subscriber', { current: [transaction()], statuses: [status('subscribed')] }, PRO],
    [
      'for the days left after cancelling',
      { current: [transaction()], statuses: [status('subscribed', { willAutoRenew: false })] },
      PRO,
    ],
    [
      'to the end of a grace period',
      { current: [transaction()], statuses: [status('inGracePeriod', inGrace)] },
      { ...PRO, expiresAt: GRACE_END },
    ],
    [
      'without an unverified grace date',
      { statuses: [status('inGracePeriod', { ...inGrace, verified: false })] },
      PRO,
    ],
    ['when only the status knows of it', { statuses: [status('subscribed')] }, PRO],
    [
      'through the family after the own plan ended',
      { statuses: [status('expired', afterExpiry, yearly), status('subscribed')] },
      PRO,
    ],
    [
      'by the longer of two plans',
      { current: [transaction(), yearly] },
      { pro: true, productId: YEARLY, expiresAt: yearly.expiresAt },
    ],
    ['by the new plan after an upgrade', { current: [{ ...yearly, upgraded: true }, transaction()] }, PRO],
    [
      'with no date when StoreKit gives none',
      { current: [transaction({ expiresAt: undefined })] },
      { ...PRO, expiresAt: null },
    ],
  ])('%s', async (_name, held, expected) => {
    expect(await settled(appStore(held).billing.getEntitlement())).toEqual(expected);
  });

  it.each([
    ['fails', () => Promise.reject(new Error('networkError'))],
    ['goes silent', silence],
  ])('from the phone when the network %s', async (_name, network) => {
    const { billing, native } = appStore({ current: [transaction()], statuses: [status('subscribed')] });
    [native.products, native.statuses, native.unfinished].forEach((call) => call.mockImplementation(network));
    expect(await settled(billing.getEntitlement())).toEqual(PRO);
  });

  it('bought while a slow check was under way', async () => {
    const { billing, native } = appStore({ current: [transaction()] });
    native.currentEntitlements.mockResolvedValueOnce([]);
    expect(await settled(billing.getEntitlement())).toEqual(PRO);
  });
});

describe('the App Store answers "not Pro"', () => {
  it.each([
    ['to someone who never bought', {}],
    ['for another product', { current: [transaction({ productId: 'other' })] }],
    ['when a cancelled plan runs out', { statuses: [status('expired', { willAutoRenew: false })] }],
    ['when Apple did not renew', { statuses: [status('expired', afterExpiry)] }],
    ['in billing retry', { statuses: [status('inBillingRetryPeriod', afterExpiry)] }],
    [
      'after a grace period',
      { statuses: [status('inBillingRetryPeriod', { ...inGrace, signedAt: GRACE_END })] },
    ],
    ['after a refund', { statuses: [status('revoked', {}, revoked)] }],
    [
      'for a refund that is still listed',
      { current: [revoked], statuses: [status('subscribed', {}, revoked)] },
    ],
  ])('%s', async (_name, held) => {
    expect(await settled(appStore(held).billing.getEntitlement())).toEqual(FREE);
  });
});

describe('the App Store gives no answer', () => {
  it.each([
    ['when a renewal fell due with no signal', { statuses: [status('expired')] }],
    ['when a grace period ran out with no signal', { statuses: [status('inBillingRetryPeriod', inGrace)] }],
    [
      'when only one of two family plans is known to have ended',
      { statuses: [status('revoked', {}, revoked), status('expired')] },
    ],
    ['for a state added after this release', { statuses: [status('unknown')] }],
    ['for an unverified entitlement', { current: [unverified] }],
    ['for an unverified status', { statuses: [status('subscribed', { willAutoRenew: false }, unverified)] }],
    ['for an unverified ending', { statuses: [status('expired', { ...afterExpiry, verified: false })] }],
  ])('%s, even if prices are cached', async (_name, held) => {
    await expect(settled(appStore(held).billing.getEntitlement())).rejects.toThrow('not confirmed');
  });

  it.each(['products', 'statuses'] as const)('when %s comes back empty', async (call) => {
    const { billing, native } = appStore({ statuses: [status('expired', afterExpiry)] });
    native[call].mockResolvedValue([]);
    await expect(settled(billing.getEntitlement())).rejects.toThrow(/no plan|no status/);
  });

  it.each(['products', 'statuses', 'purchasedGroup', 'currentEntitlements'] as const)(
    'when %s goes silent',
    async (call) => {
      const { billing, native } = appStore({ statuses: [status('expired', afterExpiry)] });
      native[call].mockImplementation(silence);
      await expect(settled(billing.getEntitlement())).rejects.toThrow('in time');
    },
  );

  it('rather than "not Pro" while unreachable, whatever the phone holds', async () => {
    const anyTransaction = fc
      .record({ verified: fc.boolean(), revoked: fc.boolean(), upgraded: fc.boolean() })
      .map(transaction);
    const anyStatus = fc
      .tuple(
        fc.constantFrom('subscribed', 'inGracePeriod', 'inBillingRetryPeriod', 'expired', 'revoked'),
        fc.record({ willAutoRenew: fc.boolean(), signedAt: fc.constantFrom(EXPIRY - DAY, EXPIRY + DAY) }),
        anyTransaction,
      )
      .map((parts) => status(...parts));
    const anyPhone = fc.record({
      current: fc.array(anyTransaction, { maxLength: 2 }),
      statuses: fc.array(anyStatus, { maxLength: 2 }),
    });
    await fc.assert(
      fc.asyncProperty(anyPhone, async (held) => {
        const { billing, native } = appStore(held);
        native.products.mockRejectedValue(new Error('networkError'));
        expect(await billing.getEntitlement().catch(() => 'no answer')).not.toEqual(FREE);
      }),
      { seed: 6, numRuns: 300 },
    );
  });
});
