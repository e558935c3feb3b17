import { router } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { activePlace } from '../../engine/places';
import { useAppState, useFacts } from '../../state/hooks/useApp';
import type { Place, Profile } from '../../types';
import { Action, Page, PageTitle, Panel, Vacant } from '../ui';
import { LocationNotice } from './LocationNotice';

interface Props {
  title: string;
  screen: ComponentType<{ place: Place; profile: Profile }>;
}

/** Shows a tab for the active place, or asks for a place if there is none. */
export function AtActivePlace({ title, screen: Screen }: Props): ReactNode {
  const place = useFacts(activePlace);
  const profile = useFacts((facts) => facts.profile);
  const seeking = useAppState(({ fix }) => !place && fix === 'seeking');
  if (place && profile) return <Screen key={place.id} place={place} profile={profile} />;
  return (
    <Page inTabs>
      <PageTitle title={title} />
      <LocationNotice />
      <Panel>
        <Vacant
          icon="location-outline"
          title={seeking ? 'Finding where you are…' : 'Where are you?'}
          text="The UV depends on the place. Use your location, or search for a town or island."
        >
          <Action label="Add a place" onPress={() => router.navigate('/places')} />
        </Vacant>
      </Panel>
    </Page>
  );
}
