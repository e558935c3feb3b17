import type { BuyResult } from '../../state/app';
import type { RestoreResult } from '../../state/subscription';

/** What to say after a purchase or a restore. A cancelled purchase needs no word. */
export const OUTCOMES: Record<
  BuyResult | RestoreResult,
  { title: string; text: string; urgent?: boolean } | null
> = {
  purchased: null,
  cancelled: null,
  pending: { title: 'Waiting for approval', text: 'Pro unlocks by itself once the purchase is approved.' },
  unconfirmed: {
    title: 'The store has not confirmed it yet',
    text: 'Pro unlocks as soon as it does. You can also tap Restore.',
  },
  failed: {
    title: 'The purchase failed',
    text: 'Check your connection and payment method, then try again.',
    urgent: true,
  },
  restored: { title: 'Pro is restored', text: 'Everything is unlocked.' },
  nothing: { title: 'Nothing to restore', text: 'This store account has no active Noonglass subscription.' },
  unreachable: {
    title: 'The store can’t be reached',
    text: 'Check your connection, then try again.',
    urgent: true,
  },
};
