import type { StoreKit, StoreKitStatus, StoreKitTransaction } from '../../../modules/store-billing';
import { SECOND } from '../../engine/zonedTime';
import type { Instant, StoreEntitlement } from '../../types';
import { inTime, NOT_PRO, PRO_IDS } from './storeRules';

/** How long a known "yes" waits for the statuses, which then only add the end of a grace period. */
const DETAIL_PATIENCE = 2 * SECOND;

function grantsPro({ verified, revoked, upgraded }: StoreKitTransaction): boolean {
  return verified && !revoked && !upgraded;
}

function isServed({ state, transaction }: StoreKitStatus): boolean {
  return (state === 'subscribed' || state === 'inGracePeriod') && grantsPro(transaction);
}

function servedUntil({ transaction, renewal }: StoreKitStatus): Instant | null {
  return (renewal.verified ? renewal.graceEndsAt : null) ?? transaction.expiresAt ?? null;
}

/** Whether Apple signed the ending. Otherwise it may have renewed while the phone had no signal. */
function hasSignedEnd(status: StoreKitStatus): boolean {
  const { transaction, renewal } = status;
  if (!transaction.verified) return false;
  if (transaction.revoked) return true;
  return (
    renewal.verified && (!renewal.willAutoRenew || renewal.signedAt >= (servedUntil(status) ?? Infinity))
  );
}

/** Both plans are in one subscription group, so either one's history leads to it. */
async function readStatuses(storeKit: StoreKit): Promise<StoreKitStatus[]> {
  const groups = await Promise.all(PRO_IDS.map((id) => storeKit.purchasedGroup(id)));
  const group = groups.find(Boolean);
  if (!group) return [];
  const statuses = await storeKit.statuses(group);
  if (statuses.length === 0) throw new Error('The App Store gave no status for a subscription it sold');
  return statuses;
}

/** What StoreKit holds on the phone. Rejects where that proves neither Pro nor its end. */
export async function readEntitlement(storeKit: StoreKit): Promise<StoreEntitlement> {
  const entitlements = await inTime(storeKit.currentEntitlements());
  const ours = entitlements.filter(({ productId }) => PRO_IDS.includes(productId));
  const current = ours.filter(grantsPro);
  const statuses =
    current.length > 0
      ? await inTime(readStatuses(storeKit), DETAIL_PATIENCE).catch(() => [])
      : await inTime(readStatuses(storeKit));

  const served = statuses
    .filter(isServed)
    .map((status) => ({ ...status.transaction, expiresAt: servedUntil(status) }));
  const [longest] = [...current, ...served].sort((a, b) => (b.expiresAt ?? 0) - (a.expiresAt ?? 0));
  if (longest) return { pro: true, productId: longest.productId, expiresAt: longest.expiresAt ?? null };

  if (ours.every(({ verified }) => verified) && statuses.every(hasSignedEnd)) return NOT_PRO;
  throw new Error('The App Store has not confirmed that the subscription ended');
}
