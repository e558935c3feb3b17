import { type ReactNode, useMemo } from 'react';
import type { UvDay } from '../../engine/uvDay';
import { formatDate } from '../../engine/zonedTime';
import { useClockFace, useNow } from '../../state/hooks/useApp';
import type { Forecast, Instant } from '../../types';
import { daySeries } from './series';
import { UvChart } from './UvChart';

interface Props {
  forecast: Forecast;
  day: UvDay;
  timezone: string;
  detail?: (at: Instant) => string;
}

export function DayCurve({ forecast, day, timezone, detail }: Props): ReactNode {
  const now = useNow();
  const face = useClockFace(timezone);
  const series = useMemo(() => daySeries(forecast, day, face, now), [forecast, day, face, now]);
  return (
    <UvChart
      key={day.date}
      title={`Hourly UV on ${formatDate(day.date, 'weekday')}`}
      series={series}
      detail={detail}
    />
  );
}
