import type { ReactNode } from 'react';
import { useAppState } from '../../state/hooks/useApp';
import { Aside } from '../ui';

/** Stands beside a control that will bring up the system's notification prompt, and says why. */
export function WhyNotify(): ReactNode {
  const unasked = useAppState(({ notifications }) => notifications === 'unasked');
  return (
    unasked && (
      <Aside
        icon="notifications-outline"
        text="Noonglass will ask to send notifications, so that it can alert you with the phone locked."
      />
    )
  );
}
