import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { Paywall } from '../src/components/paywall/Paywall';
import { leave } from '../src/components/ui';
import { isPro } from '../src/engine/facts';
import { useApp, useFacts } from '../src/state/hooks/useApp';
import { turnOnAlert } from '../src/state/settings';

/** The paywall from Settings. A purchase goes back there, and turns on the alert that was tapped. */
export default function PaywallRoute(): ReactNode {
  const app = useApp();
  const { alert } = useLocalSearchParams<{ alert?: string }>();
  const pro = useFacts(isPro);
  useFocusEffect(
    useCallback(() => {
      if (!pro) return;
      if (alert === 'dailySummary' || alert === 'highUv') void turnOnAlert(app, alert);
      leave();
    }, [app, alert, pro]),
  );
  return <Paywall onClose={leave} />;
}
