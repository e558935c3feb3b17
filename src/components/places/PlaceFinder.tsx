import { type ReactNode, useState } from 'react';
import { regionAndCountry } from '../../engine/phrases';
import { LONGEST_QUERY, SHORTEST_QUERY } from '../../engine/placeNames/limits';
import { usePlaceSearch, usePreparedPlaces } from '../../state/hooks/usePlaceSearch';
import type { PlaceMatch } from '../../types';
import { Callout, Field, PressRow, RowPanel, Unloaded, Waiting } from '../ui';

interface Props {
  onPick: (match: PlaceMatch) => void;
  autoFocus?: boolean;
  /** Shown until there is something to search for. */
  children?: ReactNode;
}

function Results({ query, onPick }: { query: string } & Pick<Props, 'onPick'>): ReactNode {
  const { data, isError, isPlaceholderData, refetch } = usePlaceSearch(query);
  if (isError) return <Unloaded what="The place list" retry={refetch} />;
  if (!data || (isPlaceholderData && data.length === 0)) return <Waiting label="Searching" height={94} />;
  if (data.length === 0) {
    return (
      <Callout
        icon="search-outline"
        title={`No place matches “${query}”`}
        text="Check the spelling, or try the nearest town. Its UV will be much the same."
      />
    );
  }
  return (
    <RowPanel>
      {data.map((match, rank) => (
        <PressRow
          key={rank}
          title={match.name}
          detail={regionAndCountry(match)}
          arrow="add"
          onPress={() => onPick(match)}
        />
      ))}
    </RowPanel>
  );
}

export function PlaceFinder({ onPick, autoFocus, children }: Props): ReactNode {
  const [typed, setTyped] = useState('');
  usePreparedPlaces();
  const query = typed.trim();
  const error =
    query.length > LONGEST_QUERY ? `A search can have at most ${LONGEST_QUERY} characters.` : null;
  return (
    <>
      <Field
        label="Add a place"
        placeholder="Search for a town, city or island"
        value={typed}
        onChangeText={setTyped}
        error={error}
        autoFocus={autoFocus}
        autoCapitalize="words"
        enterKeyHint="search"
      />
      {query.length >= SHORTEST_QUERY && !error ? <Results query={query} onPick={onPick} /> : children}
    </>
  );
}
