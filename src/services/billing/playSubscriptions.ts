// What the user holds on Google Play. Play refunds a purchase that is not acknowledged within three days,
// so every purchase that passes through here is acknowledged, wherever and whenever it was made.
import type { PlayBilling, PlayPurchase } from '../../../modules/store-billing';
import { PERSISTENTLY, type PlayRequest } from './playRequests';
import { PRO_IDS } from './storeRules';

export interface PlaySubscription {
  productId: string;
  token: string;
  /** 'active' covers a grace period, and a cancelled subscription's remaining days. */
  standing: 'active' | 'pending' | 'suspended';
}

interface PlaySubscriptions {
  /** Takes in purchases that Play has reported. */
  receive(purchases: PlayPurchase[]): PlaySubscription[];
  /** Asks Play, which leaves out what has expired or was revoked. */
  query(): Promise<PlaySubscription[]>;
}

export function createPlaySubscriptions(play: () => PlayBilling, request: PlayRequest): PlaySubscriptions {
  const acknowledging = new Set<string>();

  async function acknowledge(token: string): Promise<void> {
    if (acknowledging.has(token)) return;
    acknowledging.add(token);
    try {
      await request(() => play().acknowledge(token), PERSISTENTLY);
    } catch {
      // The user has paid, so Pro stands. Play keeps it listed as unacknowledged for the next check.
    } finally {
      acknowledging.delete(token);
    }
  }

  function receive(purchases: PlayPurchase[]): PlaySubscription[] {
    return purchases.flatMap(({ token, productIds, state, acknowledged, suspended }): PlaySubscription[] => {
      const productId = productIds.find((id) => PRO_IDS.includes(id));
      if (productId === undefined || state === 'unspecified') return [];
      if (state === 'pending') return [{ productId, token, standing: 'pending' }];
      if (!acknowledged) void acknowledge(token);
      return [{ productId, token, standing: suspended ? 'suspended' : 'active' }];
    });
  }

  return {
    receive,
    async query() {
      const { purchases } = await request(() => play().queryPurchases());
      return receive(purchases);
    },
  };
}
