import type { ReactNode } from 'react';
import { uvAt } from '../../engine/curve';
import { protectionHours, uvWithLevel } from '../../engine/phrases';
import { uvDay, type UvDay } from '../../engine/uvDay';
import { levelOf, type UvLevelId } from '../../engine/uvLevel';
import { formatHour, shiftDate } from '../../engine/zonedTime';
import { useClockFace, useNow } from '../../state/hooks/useApp';
import type { ClockFace, Forecast, Instant } from '../../types';
import { Down, Panel, Words } from '../ui';
import { Gauge } from './Gauge';

const HOW: Record<Exclude<UvLevelId, 'low'>, string> = {
  moderate: 'Bare skin can burn within the hour.',
  high: 'Wear sunscreen, a hat and sunglasses.',
  veryHigh: 'Keep to the shade, cover up and use SPF 30 or more.',
  extreme: 'Bare skin can burn in minutes. Stay in or cover up.',
};

/** While the UV is low, the useful thing to say is when that changes. */
function whatComesNext(forecast: Forecast, day: UvDay, face: ClockFace, now: Instant): string {
  if (day.protect && now < day.protect.from)
    return `You will need it from ${formatHour(day.protect.from, face)}.`;
  const tomorrow = uvDay(forecast, shiftDate(day.date, 1), face.timezone);
  if (!forecast.daily.some(({ date }) => date === tomorrow.date))
    return 'UV stays low for the rest of today.';
  return `Tomorrow peaks at ${uvWithLevel(tomorrow.peak)}.${tomorrow.protect ? `\n${protectionHours(tomorrow, face)}.` : ''}`;
}

export function AdviceCard({
  forecast,
  day,
  timezone,
}: {
  forecast: Forecast;
  day: UvDay;
  timezone: string;
}): ReactNode {
  const now = useNow();
  const face = useClockFace(timezone);
  const uv = uvAt(forecast.hourly, now);
  const { id, advice } = levelOf(uv);
  return (
    <Panel>
      <Down gap="hair">
        <Words as="heading" role="heading" aria-level={2}>
          {advice}
        </Words>
        <Words as="note" tone="inkSoft">
          {id === 'low' ? whatComesNext(forecast, day, face, now) : HOW[id]}
        </Words>
      </Down>
      <Gauge uv={uv} />
    </Panel>
  );
}
