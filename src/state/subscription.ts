import { isPro } from '../engine/facts';
import type { StoreEntitlement } from '../types';
import { type App, ask, type BuyResult, factsOf, showToast } from './app';
import { update } from './update';

export type RestoreResult = 'restored' | 'nothing' | 'unreachable';

/** Stores the answer to a question to the store. Rejects, and changes nothing, if there is no answer. */
async function adopt(app: App, question: () => Promise<StoreEntitlement>): Promise<boolean> {
  const wanted = ask(app, 'store');
  const { pro, productId, expiresAt } = await question();
  await update(app, (facts, checkedAt) =>
    wanted() && facts.profile ? { ...facts, entitlement: { pro, productId, expiresAt, checkedAt } } : facts,
  );
  return pro;
}

/** Resolves to whether the user has Pro. An unreachable store leaves that as it was. */
export function checkEntitlement(app: App): Promise<boolean> {
  return adopt(app, () => app.services.billing.getEntitlement()).catch(() => isPro(factsOf(app)));
}

async function purchase(app: App, productId: string): Promise<BuyResult> {
  const outcome = await app.services.billing.buy(productId).catch(() => 'failed' as const);
  return outcome === 'purchased' && !(await checkEntitlement(app)) ? 'unconfirmed' : outcome;
}

/** A second tap joins the purchase that is under way. */
export function buy(app: App, productId: string): Promise<BuyResult> {
  return (app.purchase ??= purchase(app, productId).finally(() => (app.purchase = null)));
}

export function restore(app: App): Promise<RestoreResult> {
  return adopt(app, () => app.services.billing.restore()).then(
    (pro) => (pro ? 'restored' : 'nothing'),
    () => 'unreachable',
  );
}

export function manageSubscription(app: App): Promise<void> {
  return app.services.billing.manage().catch(() =>
    showToast(app, {
      text: 'The store’s subscription page could not be opened. Try again with a connection.',
    }),
  );
}
