import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { activeSession } from '../../engine/facts';
import { activePlace } from '../../engine/places';
import { useFacts } from '../../state/hooks/useApp';
import { useForecast } from '../../state/hooks/useForecast';
import type { Place, Profile } from '../../types';
import { NoForecast } from '../today/NoForecast';
import { leave, RouteSheet, Vacant } from '../ui';
import { SetupForm } from './SetupForm';

function SetupAt({ place, profile }: { place: Place; profile: Profile }): ReactNode {
  const { forecast, loading } = useForecast(place);
  if (forecast) return <SetupForm place={place} profile={profile} forecast={forecast} />;
  return (
    <RouteSheet title="Session setup" overline={place.name} onClose={leave}>
      <NoForecast place={place} loading={loading} />
    </RouteSheet>
  );
}

export function Setup(): ReactNode {
  const place = useFacts(activePlace);
  const profile = useFacts((facts) => facts.profile);
  const inSession = useFacts((facts) => activeSession(facts) !== undefined);
  if (inSession) return <Redirect href="/session" />;
  if (place && profile) return <SetupAt place={place} profile={profile} />;
  return (
    <RouteSheet title="Session setup" onClose={leave}>
      <Vacant
        icon="location-outline"
        title="A session needs a place"
        text="Close this, and add one on Today."
      />
    </RouteSheet>
  );
}
