import { uvAt } from '../../engine/curve';
import { hoursOf, next24Hours, type UvDay } from '../../engine/uvDay';
import {
  type DateStyle,
  DAY,
  formatDate,
  formatHour,
  HOUR,
  instantOf,
  localDate,
} from '../../engine/zonedTime';
import type { ClockFace, DailyPeak, Forecast, Instant, UvPoint } from '../../types';
import type { ChartPoint, Series } from './geometry';

const MOST_DAYS_AS_BARS = 45;
const LEAST_DAYS = 7;

const byTime = ({ time, uv }: UvPoint): ChartPoint => ({ x: time, uv });

export function daySeries(forecast: Forecast, day: UvDay, face: ClockFace, now: Instant): Series {
  const nameOf = (at: Instant): string => formatHour(at, face);
  const hours = ['00:00', '06:00', '12:00', '18:00'].map((time) => instantOf(day.date, time, face.timezone));
  return {
    kind: 'line',
    points: hoursOf(forecast, day).map(byTime),
    nameOf,
    domain: [day.span.from, day.span.to],
    step: DAY,
    ticks: hours.map((x) => ({ x, label: nameOf(x) })),
    now: now >= day.span.from && now < day.span.to ? { x: now, uv: uvAt(forecast.hourly, now) } : undefined,
  };
}

export function nextHoursSeries(forecast: Forecast, face: ClockFace, now: Instant): Series {
  const points = next24Hours(forecast, now).map(byTime);
  const today = localDate(now, face.timezone);
  return {
    kind: 'bars',
    points,
    nameOf: (at) => formatHour(at, face) + (localDate(at, face.timezone) > today ? ' tomorrow' : ''),
    domain: [(points[0]?.x ?? now) - HOUR / 2, (points.at(-1)?.x ?? now) + HOUR / 2],
    step: HOUR,
    ticks: points.filter((_, index) => index % 6 === 0).map(({ x }) => ({ x, label: formatHour(x, face) })),
  };
}

export function yearSeries(peaks: readonly number[]): Series {
  const month = (index: number): string => formatDate(localDate(Date.UTC(2000, index), 'UTC'), 'month');
  return {
    kind: 'bars',
    points: peaks.map((uv, x) => ({ x, uv })),
    nameOf: month,
    domain: [-0.5, peaks.length - 0.5],
    step: 1,
    ticks: peaks.map((_, x) => ({ x, label: month(x).charAt(0) })),
  };
}

/** A few weeks are drawn as bars, and anything longer as a line. */
export function peaksSeries(peaks: readonly DailyPeak[]): Series {
  const points = peaks.map(({ date, uvMax }) => ({ x: Date.parse(date) / DAY, uv: uvMax }));
  const write = (x: number, style: DateStyle): string => formatDate(localDate(x * DAY, 'UTC'), style);
  const last = points.at(-1)?.x ?? 0;
  const first = Math.min(points[0]?.x ?? 0, last - LEAST_DAYS + 1);
  const days = last - first;
  const ticks = [1, 3, 5].map((sixths) => Math.round(first + (days * sixths) / 6));
  return {
    kind: days < MOST_DAYS_AS_BARS ? 'bars' : 'line',
    points,
    nameOf: (x) => write(x, 'date'),
    domain: [first - 0.5, last + 0.5],
    step: 1,
    ticks: ticks.map((x) => ({ x, label: write(x, days > 180 ? 'monthAndYear' : 'dayAndMonth') })),
  };
}
