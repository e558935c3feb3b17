import { router, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { isPro } from '../../engine/facts';
import { useFacts } from '../../state/hooks/useApp';
import { leave } from '../ui';
import { Paywall } from './Paywall';

/**
 * The one gate. The paywall stands in for the screen, however that was reached, so a purchase
 * lands the user exactly where they were going.
 */
export function ProOnly({ inTabs, children }: { inTabs?: boolean; children: ReactNode }): ReactNode {
  const pro = useFacts(isPro);
  const focused = useIsFocused();
  if (pro) return children;
  return (
    (focused || !inTabs) && <Paywall inTabs={inTabs} onClose={inTabs ? () => router.navigate('/') : leave} />
  );
}
