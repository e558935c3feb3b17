import type { ReactNode } from 'react';
import { useAppState } from '../../state/hooks/useApp';
import type { Place } from '../../types';
import { Aside } from '../ui';

/** Warns when `place` is the current location but no location fix has confirmed it since the app resumed. */
export function PendingLocationNotice({ place }: { place: Place }): ReactNode {
  const isConfirmed = useAppState(({ location, fix }) => location === 'granted' && fix === 'idle');
  if (!place.isCurrent || isConfirmed) return null;
  return (
    <Aside
      icon="navigate-outline"
      text={`This is for ${place.name}, your last known place. If you have travelled, choose your place on Today first.`}
    />
  );
}
