import type { ReactNode } from 'react';
import { useRefresh } from '../../state/hooks/useForecast';
import type { Place } from '../../types';
import { Action, Panel, Vacant, Waiting } from '../ui';

export function NoForecast({ place, loading }: { place: Place; loading: boolean }): ReactNode {
  const { refreshing, onRefresh } = useRefresh(place);
  if (loading) return <Waiting label="Working out the UV" height={240} />;
  return (
    <Panel>
      <Vacant
        icon="cloud-offline-outline"
        title="No UV data — connect to update"
        text="Until there is a forecast, treat the sun as strong."
      >
        <Action kind="outline" label="Try again" busy={refreshing} onPress={onRefresh} />
      </Vacant>
    </Panel>
  );
}
