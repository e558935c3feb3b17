import type { ReactNode } from 'react';
import { isPro } from '../../engine/facts';
import { formatDate, localDate } from '../../engine/zonedTime';
import { useApp, useFacts, useNow, usePhoneFace } from '../../state/hooks/useApp';
import { useCheckout } from '../../state/hooks/useBilling';
import { manageSubscription } from '../../state/subscription';
import { OUTCOMES } from '../paywall/outcomes';
import { Callout, Part, PlainRow, PressRow, RowPanel } from '../ui';

export function SubscriptionSettings(): ReactNode {
  const app = useApp();
  const now = useNow();
  const { timezone } = usePhoneFace();
  const pro = useFacts(isPro);
  const expiresAt = useFacts(({ entitlement }) => entitlement?.expiresAt ?? null);
  const { outcome, busy, restore } = useCheckout();
  const message = outcome && OUTCOMES[outcome];

  function status(): string {
    if (expiresAt === null || pro !== expiresAt > now)
      return pro ? 'Thank you for subscribing' : 'Today’s UV and the Lock Screen widget';
    const date = formatDate(localDate(expiresAt, timezone), 'date');
    return pro ? `Paid until ${date}` : `Pro expired on ${date}. Your data is kept.`;
  }

  return (
    <Part title="Subscription">
      <RowPanel>
        <PlainRow
          icon={pro ? 'checkmark-circle' : 'sunny-outline'}
          title={pro ? 'Pro is active' : 'Free plan'}
          detail={status()}
        />
        <PressRow
          icon="card-outline"
          title="Manage subscription"
          arrow="open-outline"
          onPress={() => void manageSubscription(app)}
        />
        <PressRow
          icon="refresh-outline"
          title="Restore purchases"
          detail={busy ? 'Asking the store…' : undefined}
          arrow={null}
          onPress={restore}
        />
      </RowPanel>
      {message && <Callout icon="information-circle-outline" {...message} />}
    </Part>
  );
}
