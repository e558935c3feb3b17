import { type ReactNode, useMemo, useState } from 'react';
import { placeWithId } from '../../engine/places';
import { formatDate, shiftDate } from '../../engine/zonedTime';
import { useApp, useFacts } from '../../state/hooks/useApp';
import { useDailyPeaks } from '../../state/hooks/useArchive';
import { deletePlace } from '../../state/places';
import type { DailyPeak, Place } from '../../types';
import { peaksSeries } from '../charts/series';
import { UvChart } from '../charts/UvChart';
import {
  Action,
  Aside,
  Chips,
  leave,
  LevelTag,
  Page,
  PageTitle,
  Panel,
  PlainRow,
  RowPanel,
  Unloaded,
  Vacant,
  Waiting,
} from '../ui';

const RANGES = [
  { value: 31, label: 'Month' },
  { value: 365, label: 'Year' },
  { value: Infinity, label: 'All' },
];

function lastDays(peaks: DailyPeak[], days: number): DailyPeak[] {
  const last = peaks.at(-1);
  if (!last || days === Infinity) return peaks;
  const before = shiftDate(last.date, -days);
  return peaks.filter(({ date }) => date > before);
}

function Peaks({ all }: { all: DailyPeak[] }): ReactNode {
  const [days, setDays] = useState(Infinity);
  const peaks = useMemo(() => lastDays(all, days), [all, days]);
  const series = useMemo(() => peaksSeries(peaks), [peaks]);
  const ranges = RANGES.filter(({ value }) => value === Infinity || lastDays(all, value).length < all.length);
  const highest = peaks.reduce((best, peak) => (peak.uvMax > best.uvMax ? peak : best));
  return (
    <>
      {ranges.length > 1 && <Chips label="Range" choices={ranges} value={days} onChange={setDays} />}
      <Panel>
        <UvChart title="Daily peak UV" series={series} restAt={series.domain[1]} />
        <Aside
          icon="information-circle-outline"
          text="Days on which you did not check this place are left blank."
        />
      </Panel>
      <RowPanel>
        <PlainRow
          icon="trending-up-outline"
          title="Highest peak"
          detail={formatDate(highest.date, 'date')}
          tag={<LevelTag uv={highest.uvMax} />}
        />
        <PlainRow
          icon="calendar-outline"
          title={peaks.length === 1 ? '1 day checked' : `${peaks.length} days checked`}
          detail={`Since ${formatDate((peaks[0] ?? highest).date, 'date')}`}
        />
      </RowPanel>
    </>
  );
}

function PeaksAt({ place }: { place: Place }): ReactNode {
  const app = useApp();
  const { data, isPending, isError, refetch } = useDailyPeaks(place);

  function remove(): void {
    leave();
    void deletePlace(app, place.id);
  }

  return (
    <>
      {isPending && <Waiting label="Reading the peaks" height={280} />}
      {isError && <Unloaded what="This place’s history" retry={refetch} />}
      {data &&
        (data.length > 0 ? (
          <Peaks all={data} />
        ) : (
          <Vacant
            icon="bar-chart-outline"
            title="No peaks yet"
            text="Select this place in Places to record today’s."
          />
        ))}
      <Action kind="danger" icon="trash-outline" label="Delete place" onPress={remove} />
    </>
  );
}

export function PlacePeaks({ id }: { id: string }): ReactNode {
  const place = useFacts((facts) => placeWithId(facts, id));
  return (
    <Page>
      <PageTitle title={place?.name ?? 'History'} overline="Daily peaks" onBack={leave} />
      {place ? (
        <PeaksAt place={place} />
      ) : (
        <Vacant icon="location-outline" title="This place is not here" text="It may have been deleted." />
      )}
    </Page>
  );
}
