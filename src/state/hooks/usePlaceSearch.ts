import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { PlaceMatch } from '../../types';
import { useApp } from './useApp';

/** Each query has its own cache entry, so a slow answer never replaces a newer one. */
export function usePlaceSearch(query: string): UseQueryResult<PlaceMatch[]> {
  const { places } = useApp().services;
  return useQuery({
    queryKey: ['search', query],
    queryFn: () => places.find(query),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

/** Opens the place list while the user is busy with something else. A search reports any failure. */
export function usePreparedPlaces(): void {
  const { places } = useApp().services;
  useQuery({
    queryKey: ['place-list'],
    queryFn: () => places.prepare().then(() => true),
    notifyOnChangeProps: [],
  });
}
