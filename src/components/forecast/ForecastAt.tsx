import { type ReactNode, useMemo } from 'react';
import { zoneNote } from '../../engine/phrases';
import { daysAhead } from '../../engine/uvDay';
import { localDate } from '../../engine/zonedTime';
import { useClockFace, useNow, usePhoneFace } from '../../state/hooks/useApp';
import { useForecast } from '../../state/hooks/useForecast';
import type { Forecast, Instant, Place, Profile } from '../../types';
import { nextHoursSeries } from '../charts/series';
import { UvChart } from '../charts/UvChart';
import { Freshness } from '../today/Freshness';
import { NoForecast } from '../today/NoForecast';
import { Aside, Page, PageTitle, Panel, Part, RowPanel } from '../ui';
import { DayRow } from './DayRow';
import { skinLasts } from './skinLasts';
import { YearChart } from './YearChart';

interface Props {
  place: Place;
  profile: Profile;
}

function Week({ place, profile, forecast }: Props & { forecast: Forecast }): ReactNode {
  const now = useNow();
  const { timezone } = place;
  const face = useClockFace(timezone);
  const hours = useMemo(() => nextHoursSeries(forecast, face, now), [forecast, face, now]);
  const detail = (at: Instant): string => skinLasts(forecast, timezone, profile, Math.max(at, now));
  return (
    <>
      <Part title="Next 24 hours" note={zoneNote(place, usePhoneFace(), now)}>
        <Panel>
          <UvChart title="UV for the next 24 hours" series={hours} restAt={hours.domain[0]} detail={detail} />
          <Aside
            icon="finger-print-outline"
            text="Touch an hour to see how long you could stay out from then."
          />
        </Panel>
      </Part>
      <Part title="Next 7 days" note="Peak UV">
        <RowPanel>
          {daysAhead(forecast, now, timezone).map((day) => (
            <DayRow
              key={day.date}
              place={place}
              forecast={forecast}
              day={day}
              today={localDate(now, timezone)}
              detail={detail}
            />
          ))}
        </RowPanel>
      </Part>
    </>
  );
}

export function ForecastAt({ place, profile }: Props): ReactNode {
  const today = localDate(useNow(), place.timezone);
  const { forecast, loading, stale } = useForecast(place);
  return (
    <Page inTabs gap="section">
      <PageTitle title="Forecast" overline={`${place.name} · clear sky`} />
      {forecast && stale && <Freshness stale fetchedAt={forecast.fetchedAt} />}
      {forecast ? (
        <Week place={place} profile={profile} forecast={forecast} />
      ) : (
        <NoForecast place={place} loading={loading} />
      )}
      <Part title="The year" note="Typical clear-sky peak">
        <YearChart place={place} today={today} />
      </Part>
    </Page>
  );
}
