import type { ReactNode } from 'react';
import { useApp, useAppState } from '../../state/hooks/useApp';
import { turnOnLocation } from '../../state/location';
import { Callout } from '../ui';

/** Says why the current location is missing or, to someone who is `following` it, why it may be out of date. */
export function LocationNotice({ following }: { following?: boolean }): ReactNode {
  const app = useApp();
  const { location, fix, off } = useAppState(({ location, fix, facts }) => ({
    location,
    fix,
    off: facts.locationOff,
  }));
  const action = {
    label: location === 'denied' ? 'Open settings' : 'Use my location',
    onPress: () => void turnOnLocation(app),
  };
  if (off)
    return (
      <Callout
        icon="navigate-outline"
        title="Location is off"
        text="Places that you add still work."
        action={action}
      />
    );
  if (!following || (location !== 'unasked' && fix !== 'failed')) return null;
  return (
    <Callout
      icon="navigate-outline"
      title="This is your last known place"
      text="If you have travelled, the UV may differ."
      action={action}
    />
  );
}
