import { type ReactNode, useMemo } from 'react';
import { useMonthlyPeaks } from '../../state/hooks/useForecast';
import type { LocalDate, Place } from '../../types';
import { yearSeries } from '../charts/series';
import { UvChart } from '../charts/UvChart';
import { Panel, Unloaded, Waiting } from '../ui';

export function YearChart({ place, today }: { place: Place; today: LocalDate }): ReactNode {
  const { data, isError, refetch } = useMonthlyPeaks(place);
  const series = useMemo(() => data && yearSeries(data), [data]);
  if (isError) return <Unloaded what="The year" retry={refetch} />;
  if (!series) return <Waiting label="Working out the year" height={237} />;
  return (
    <Panel>
      <UvChart title="Typical peak UV by month" series={series} restAt={new Date(today).getUTCMonth()} />
    </Panel>
  );
}
