import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { usable } from '../../engine/forecastRules';
import type { ForecastCache, Place } from '../../types';
import { forecastQuery, refresh, refreshIfOld } from '../forecasts';
import { locate } from '../location';
import { useApp, useFacts, useNow } from './useApp';

export interface ForecastView {
  /** Null when there is none, or it is too old to show. */
  forecast: ForecastCache | null;
  /** There is nothing to show yet, and no fetch has failed. */
  loading: boolean;
  /** What is shown could not be refreshed. */
  stale: boolean;
}

/** A place's forecast, refreshed if it is old whenever the calling screen opens. */
export function useForecast(place: Place): ForecastView {
  const app = useApp();
  const now = useNow();
  const cache = useFacts(({ forecasts }) => forecasts[place.id]);
  const { errorUpdatedAt, dataUpdatedAt, isError, isSuccess } = useQuery({
    ...forecastQuery(app, place),
    enabled: false,
  });
  useFocusEffect(useCallback(() => void refreshIfOld(app, place.id), [app, place.id]));

  // While a retry runs, the query reports neither success nor error.
  const failed = isError || (!isSuccess && errorUpdatedAt > dataUpdatedAt);
  const forecast = usable(cache, now);
  return { forecast, loading: !forecast && !failed, stale: forecast !== null && failed };
}

export function useMonthlyPeaks({ lat, lon }: Place): UseQueryResult<number[]> {
  const { almanac } = useApp().services;
  return useQuery({
    queryKey: ['year', lat, lon],
    queryFn: () => almanac.monthlyPeaks(lat, lon),
    staleTime: Infinity,
  });
}

/** A refresh that the user asks for. */
export function useRefresh(place: Place): { refreshing: boolean; onRefresh: () => void } {
  const app = useApp();
  const { isPending, mutate } = useMutation({
    mutationFn: () => refresh(app, place),
    onMutate: () => void locate(app),
  });
  return { refreshing: isPending, onRefresh: () => mutate() };
}
