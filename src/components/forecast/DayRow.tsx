import { type ReactNode, useState } from 'react';
import { dayName, preventLineBreaks, protectionHours, timeRange } from '../../engine/phrases';
import { gentleHours, type UvDay } from '../../engine/uvDay';
import { useClockFace } from '../../state/hooks/useApp';
import type { Forecast, Instant, LocalDate, Place } from '../../types';
import { DayCurve } from '../charts/DayCurve';
import { Inset, LevelTag, PressRow } from '../ui';
import { DayLevelBar } from './DayLevelBar';

interface Props {
  place: Place;
  forecast: Forecast;
  day: UvDay;
  today: LocalDate;
  detail: (at: Instant) => string;
}

export function DayRow({ place, forecast, day, today, detail }: Props): ReactNode {
  const face = useClockFace(place.timezone);
  const [open, setOpen] = useState(false);
  const gentle = day.covered
    ? gentleHours(day, place).map((span) => preventLineBreaks(timeRange(span, face)))
    : [];
  return (
    <>
      <PressRow
        title={dayName(day.date, today, 'day')}
        tag={<LevelTag uv={day.peak} />}
        graphic={day.covered && <DayLevelBar forecast={forecast} day={day} />}
        detail={
          protectionHours(day, face) +
          (gentle.length > 0 ? `\nGentle ${gentle.join(', ').replace('All', 'all')}` : '')
        }
        disabled={!day.covered}
        aria-expanded={open}
        arrow={day.covered && (open ? 'chevron-up' : 'chevron-down')}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <Inset>
          <DayCurve forecast={forecast} day={day} timezone={place.timezone} detail={detail} />
        </Inset>
      )}
    </>
  );
}
