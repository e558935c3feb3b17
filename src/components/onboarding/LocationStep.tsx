import { type ReactNode, useEffect, useState } from 'react';
import { activePlace } from '../../engine/places';
import { SECOND } from '../../engine/zonedTime';
import { useApp, useAppState, useFacts } from '../../state/hooks/useApp';
import { locate } from '../../state/location';
import { addPlace } from '../../state/places';
import { finishOnboarding } from '../../state/settings';
import type { SkinType } from '../../types';
import { PlaceFinder } from '../places/PlaceFinder';
import { Action, Callout, Page, PlainRow, RowPanel } from '../ui';
import { GlobeIllustration } from './GlobeIllustration';
import { StepTitle } from './StepTitle';

const SLOW_FIX = 5 * SECOND;

export function LocationStep({ skinType, onBack }: { skinType: SkinType; onBack: () => void }): ReactNode {
  const app = useApp();
  const { location, fix } = useAppState((state) => ({ location: state.location, fix: state.fix }));
  const place = useFacts(activePlace);
  const [typing, setTyping] = useState(false);

  useEffect(() => {
    if (place) void finishOnboarding(app, skinType);
  }, [app, place, skinType]);

  useEffect(() => {
    if (fix !== 'seeking') return;
    const timer = setTimeout(() => setTyping(true), SLOW_FIX);
    return () => clearTimeout(timer);
  }, [fix]);

  const denied = location === 'denied';
  const search = typing || denied || fix === 'failed';
  const trouble = denied
    ? 'Location is off'
    : { idle: null, seeking: 'Still finding you', failed: 'Your location could not be found' }[fix];

  return (
    <Page
      footer={
        !denied && (
          <>
            <Action
              kind={search ? 'plain' : 'main'}
              icon="navigate"
              label="Allow location"
              busy={fix === 'seeking'}
              onPress={() => void locate(app, { prompt: true })}
            />
            {!search && <Action kind="plain" label="Type a place instead" onPress={() => setTyping(true)} />}
          </>
        )
      }
    >
      <StepTitle
        step={3}
        title="Where is your sun?"
        text="UV changes with latitude, height and the time of year, so Noonglass needs a place."
        onBack={onBack}
      />
      {search ? (
        <PlaceFinder autoFocus onPick={(match) => void addPlace(app, match)}>
          {trouble && (
            <Callout icon="navigate-outline" title={trouble} text="Type the name of your town instead." />
          )}
        </PlaceFinder>
      ) : (
        <>
          <GlobeIllustration />
          <RowPanel>
            <PlainRow
              icon="scan-outline"
              title="Approximate is enough"
              detail="It is rounded to about a kilometre."
            />
            <PlainRow
              icon="eye-off-outline"
              title="Only while the app is open"
              detail="Never in the background."
            />
            <PlainRow
              icon="phone-portrait-outline"
              title="It stays on this phone"
              detail="The forecast is worked out right here."
            />
          </RowPanel>
        </>
      )}
    </Page>
  );
}
