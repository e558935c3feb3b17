import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useCheckout, useProducts } from '../../state/hooks/useBilling';
import type { Product } from '../../types';
import { Across, Action, Callout, Down, layout, OptionCard, Page, Waiting, Words } from '../ui';
import { OUTCOMES } from './outcomes';
import { PaywallHero } from './PaywallHero';

const PLANS = { yearly: { name: 'Yearly', per: 'year' }, weekly: { name: 'Weekly', per: 'week' } };

export function Paywall({ onClose, inTabs }: { onClose: () => void; inTabs?: boolean }): ReactNode {
  const { data: products, isPending, refetch } = useProducts();
  const { outcome, busy, buy, restore } = useCheckout();
  const [period, setPeriod] = useState<Product['period']>('yearly');
  const chosen = products?.find((product) => product.period === period) ?? products?.[0];
  const unreachable = !isPending && !chosen;
  const message = outcome && !(unreachable && outcome === 'unreachable') && OUTCOMES[outcome];

  return (
    <Page
      inTabs={inTabs}
      gap="item"
      hero={<PaywallHero onClose={onClose} />}
      footer={
        <>
          {message && <Callout icon="information-circle-outline" {...message} />}
          {chosen && !message && (
            <Words as="note" tone="inkSoft" centred>
              {PLANS[chosen.period].name} plan: {chosen.price}, renews until cancelled
            </Words>
          )}
          <Action
            label="Buy"
            disabled={!chosen || busy === 'restore'}
            busy={busy === 'buy'}
            onPress={() => chosen && buy(chosen.id)}
          />
          <Across wrap gap="tight" style={layout.spread}>
            <Action kind="plain" label="Restore" busy={busy === 'restore'} onPress={restore} />
            <Action kind="plain" label="Terms" onPress={() => router.navigate('/about/terms')} />
            <Action kind="plain" label="Privacy" onPress={() => router.navigate('/about/privacy')} />
          </Across>
        </>
      }
    >
      {isPending && <Waiting label="Asking the store for prices" height={156} />}
      {unreachable && (
        <Callout
          urgent
          icon="cloud-offline-outline"
          title="The store can’t be reached"
          text="Prices need a connection. Today’s UV does not."
          action={{ label: 'Try again', onPress: () => void refetch() }}
        />
      )}
      {chosen && (
        <Down gap="small" role="radiogroup" aria-label="Plan">
          {products?.map((product) => (
            <OptionCard
              key={product.id}
              figure
              title={PLANS[product.period].name}
              detail={`${product.price} a ${PLANS[product.period].per}`}
              chosen={product === chosen}
              onPress={() => setPeriod(product.period)}
            />
          ))}
        </Down>
      )}
      <Words as="note" tone="inkSoft">
        Charged to your store account. It renews automatically at the same price unless you cancel at least 24
        hours before the period ends, which you can do at any time in the store. Today’s UV stays free.
      </Words>
    </Page>
  );
}
