import { router } from 'expo-router';
import { type ReactNode, useDeferredValue, useMemo } from 'react';
import { RefreshControl } from 'react-native';
import { doseOn, shareOfBurn } from '../../engine/daysSun';
import { activeSession } from '../../engine/facts';
import { zoneNote } from '../../engine/phrases';
import { sunPosition } from '../../engine/sun';
import { uvDay } from '../../engine/uvDay';
import { dayAround, localDate } from '../../engine/zonedTime';
import { useFacts, useNow, usePhoneFace } from '../../state/hooks/useApp';
import { useForecast, useRefresh } from '../../state/hooks/useForecast';
import type { Place, Profile } from '../../types';
import { DayCurve } from '../charts/DayCurve';
import { LocationNotice } from '../places/LocationNotice';
import { DayTotal } from '../session/DayTotal';
import { Action, Page, Panel, Part } from '../ui';
import { AdviceCard } from './AdviceCard';
import { Freshness } from './Freshness';
import { NoForecast } from './NoForecast';
import { PlaceHeader, UvNow } from './TodayHero';

export function TodayAt({ place, profile }: { place: Place; profile: Profile }): ReactNode {
  const now = useNow();
  const { timezone } = place;
  const { forecast, loading, stale } = useForecast(place);
  const refresh = useRefresh(place);
  const inSession = useFacts((facts) => activeSession(facts) !== undefined);
  const doseJ = doseOn(
    dayAround(now, timezone),
    useFacts(({ sessions }) => sessions),
  );
  const note = zoneNote(place, usePhoneFace(), now);
  const date = localDate(now, timezone);
  const today = useMemo(
    () => forecast && { forecast, day: uvDay(forecast, date, timezone) },
    [forecast, date, timezone],
  );

  // The chart is below the fold, so it renders after the first frame.
  const isChartMounted = useDeferredValue(true, false);

  return (
    <Page
      inTabs
      gap="item"
      sky={sunPosition(now, place).altitude > 0 ? 'heroDay' : 'heroNight'}
      refreshControl={<RefreshControl {...refresh} />}
      hero={
        <>
          <PlaceHeader place={place} onRefresh={refresh.onRefresh} />
          {today && <UvNow place={place} {...today} />}
        </>
      }
      footer={
        !inSession && (
          <Action
            label="Start session"
            icon="hourglass-outline"
            disabled={!forecast}
            onPress={() => router.navigate('/setup')}
          />
        )
      }
    >
      {today ? (
        <Freshness fetchedAt={today.forecast.fetchedAt} stale={stale} />
      ) : (
        <NoForecast place={place} loading={loading} />
      )}
      <LocationNotice following={place.isCurrent} />
      {today && <AdviceCard timezone={timezone} {...today} />}
      {doseJ > 0 && <DayTotal title="Today’s sun" share={shareOfBurn(doseJ, profile.skinType)} />}
      {today && isChartMounted && (
        <Panel>
          <Part title="Through the day" note={note}>
            <DayCurve timezone={timezone} {...today} />
          </Part>
        </Panel>
      )}
    </Page>
  );
}
