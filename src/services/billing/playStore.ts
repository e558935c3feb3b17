import type { PlayBilling, PlayOffer, PlayPurchases } from '../../../modules/store-billing';
import type { Product, StoreEntitlement } from '../../types';
import type { Billing, PurchaseOutcome } from '../contracts';
import { createPlayRequest, PLAY_CODES, PlayError } from './playRequests';
import { createPlaySubscriptions, type PlaySubscription } from './playSubscriptions';
import { PRODUCT_IDS } from './products';
import { confirmedEntitlement, NOT_PRO, plansOnSale, PRO_IDS } from './storeRules';

const SUBSCRIPTIONS_PAGE = 'https://play.google.com/store/account/subscriptions';
const BILLING_PERIODS = { [PRODUCT_IDS.weekly]: 'P1W', [PRODUCT_IDS.yearly]: 'P1Y' };

/** The paywall promises one price that renews each period, so no trial, prepaid or instalment plan will do. */
function isPlainPlan({ productId, offerId, hasInstallments, phases: [phase] }: PlayOffer): boolean {
  if (offerId || hasInstallments || !phase) return false;
  return phase.renewsForever && phase.billingPeriod === BILLING_PERIODS[productId];
}

function firstThatIs(
  standing: PlaySubscription['standing'],
  held: PlaySubscription[],
): PlaySubscription | undefined {
  return held.find((subscription) => subscription.standing === standing);
}

/** A payment pending for either plan counts, since buying the other as well would charge twice. */
function outcomeFor(productId: string, held: PlaySubscription[]): PurchaseOutcome | null {
  if (held.some((one) => one.standing === 'active' && one.productId === productId)) return 'purchased';
  return firstThatIs('pending', held) ? 'pending' : null;
}

/** Opens Play's purchase sheet and waits, however long the user takes, for its outcome. */
async function showSheet(
  play: PlayBilling,
  offer: PlayOffer,
  replaced?: PlaySubscription,
): Promise<PlayPurchases> {
  let listening: { remove(): void } | undefined;
  const update = new Promise<PlayPurchases>((resolve) => {
    listening = play.addListener('onStoreUpdate', resolve);
  });
  try {
    const launch = await play.launchPurchase(
      offer.offerToken,
      replaced?.productId ?? null,
      replaced?.token ?? null,
    );
    return launch.code === PLAY_CODES.ok ? await update : { ...launch, purchases: [] };
  } finally {
    listening?.remove();
  }
}

export function createPlayStoreBilling(
  play: () => PlayBilling,
  openUrl: (url: string) => Promise<unknown>,
): Billing {
  const request = createPlayRequest(play);
  const subscriptions = createPlaySubscriptions(play, request);

  async function queryPlans(productIds: string[]): Promise<PlayOffer[]> {
    // Play can answer from its cache with no signal, which would pass for having reached it.
    if (!(await play().isOnline())) throw new Error('Google Play cannot be reached without the internet');
    const { offers } = await request(() => play().queryOffers(productIds));
    return offers.filter(isPlainPlan);
  }

  async function getProducts(): Promise<Product[]> {
    const plans = await queryPlans(PRO_IDS);
    return plansOnSale((id) => plans.find(({ productId }) => productId === id)?.phases[0]?.formattedPrice);
  }

  function getEntitlement(): Promise<StoreEntitlement> {
    return confirmedEntitlement(async () => {
      const active = firstThatIs('active', await subscriptions.query());
      // Play tells only a server when a subscription expires.
      return active ? { pro: true, productId: active.productId, expiresAt: null } : NOT_PRO;
    }, getProducts);
  }

  async function openPage(subscription?: PlaySubscription): Promise<void> {
    const query = subscription ? `?sku=${subscription.productId}&package=${play().packageName}` : '';
    await openUrl(SUBSCRIPTIONS_PAGE + query);
  }

  return {
    getProducts,
    getEntitlement,
    restore: getEntitlement,
    async buy(productId) {
      const held = await subscriptions.query();
      const settled = outcomeFor(productId, held);
      if (settled) return settled;

      // A suspended subscription is resumed on Play's page. A new one beside it would be paid for twice.
      const suspended = firstThatIs('suspended', held);
      if (suspended) {
        await openPage(suspended);
        return 'cancelled';
      }

      // Offer tokens go stale, so the one behind the paywall's price is not reused.
      const [plan] = await queryPlans([productId]);
      if (!plan) throw new Error(`Google Play does not sell ${productId}`);
      const result = await showSheet(play(), plan, firstThatIs('active', held));
      if (result.code === PLAY_CODES.userCanceled) return 'cancelled';

      // "Already owned", or a signal lost after paying, is an error with a purchase behind it.
      const outcome =
        outcomeFor(productId, subscriptions.receive(result.purchases)) ??
        outcomeFor(productId, await subscriptions.query());
      if (!outcome) throw new PlayError(result);
      return outcome;
    },
    async manage() {
      const held = await subscriptions.query().catch(() => []);
      await openPage(firstThatIs('active', held) ?? firstThatIs('suspended', held));
    },
    onChange(listener) {
      const subscription = play().addListener('onStoreUpdate', ({ code, purchases }) => {
        subscriptions.receive(purchases);
        if (code !== PLAY_CODES.userCanceled) listener();
      });
      return () => subscription.remove();
    },
  };
}
