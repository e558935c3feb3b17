import { type ReactNode, useState } from 'react';
import { activePlace, currentPlace, savedPlaces } from '../../engine/places';
import { useApp, useAppState, useFacts } from '../../state/hooks/useApp';
import { turnOnLocation } from '../../state/location';
import type { Place } from '../../types';
import { Action, Part, PlainRow, PressRow, RowPanel } from '../ui';
import { EditPlaceSheet } from './EditPlaceSheet';
import { LocationNotice } from './LocationNotice';
import { PlaceRow } from './PlaceRow';

/** Each row fetches a forecast, so a long list renders this many rows until it is expanded. */
const COLLAPSED_ROW_COUNT = 8;

const FIX_NOTES = {
  idle: 'It is approximate, and stays on this phone.',
  seeking: 'Finding where you are…',
  failed: 'Your location could not be found. Tap to try again.',
};

export function PlaceList({ onSelect }: { onSelect: (place: Place) => void }): ReactNode {
  const app = useApp();
  const current = useFacts(currentPlace);
  const saved = useFacts(savedPlaces);
  const { fix, off } = useAppState((state) => ({ fix: state.fix, off: state.facts.locationOff }));
  const [editing, setEditing] = useState<Place | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const activeId = useFacts((facts) => activePlace(facts)?.id);
  const visiblePlaces = [...saved]
    .reverse()
    .filter(({ id }, index) => isExpanded || index < COLLAPSED_ROW_COUNT || id === activeId);
  const row = (place: Place): ReactNode => (
    <PlaceRow
      key={place.id}
      place={place}
      isActive={place.id === activeId}
      onSelect={() => onSelect(place)}
      onEdit={() => setEditing(place)}
    />
  );
  return (
    <>
      {off ? (
        <LocationNotice />
      ) : (
        <Part title="Current location" note={current && 'UV now'}>
          <RowPanel>
            {current ? (
              row(current)
            ) : (
              <PressRow
                icon="navigate-outline"
                title="Use my location"
                detail={FIX_NOTES[fix]}
                onPress={() => void turnOnLocation(app)}
              />
            )}
          </RowPanel>
        </Part>
      )}
      <Part title="Saved places" note={saved.length > 0 ? 'UV now' : null}>
        <RowPanel>
          {saved.length > 0 ? (
            visiblePlaces.map(row)
          ) : (
            <PlainRow
              icon="bookmark-outline"
              title="None yet"
              detail="Search above for home, or your next trip."
            />
          )}
        </RowPanel>
        {visiblePlaces.length < saved.length && (
          <Action
            kind="plain"
            label={`Show all ${saved.length} places`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Part>
      {editing && <EditPlaceSheet place={editing} onClose={() => setEditing(null)} />}
    </>
  );
}
