import { getTimes } from 'suncalc';
import type { Coordinates, Forecast, Instant, LocalDate, Span, UvPoint } from '../types';
import { clip, peakWithin, spansShowing } from './curve';
import { PROTECT_FROM, shownUv } from './uvLevel';
import { daySpan, HOUR, localDate } from './zonedTime';

/** One local day of a forecast. */
export interface UvDay {
  date: LocalDate;
  span: Span;
  /** The part of the day that has hourly values, if any does. */
  covered: Span | null;
  peak: number;
  /** Null when the peak is shown as 0, or lies outside the hourly values. */
  peakAt: Instant | null;
  /** From the first to the last moment that needs protection. */
  protect: Span | null;
}

export function uvDay({ hourly, daily }: Forecast, date: LocalDate, timezone: string): UvDay {
  const span = daySpan(date, timezone);
  const stated = daily.find((day) => day.date === date)?.uvMax ?? 0;
  const covered = {
    from: Math.max(span.from, hourly[0]?.time ?? Infinity),
    to: Math.min(span.to - 1, hourly.at(-1)?.time ?? 0),
  };
  if (covered.from >= covered.to)
    return { date, span, covered: null, peak: stated, peakAt: null, protect: null };

  const highest = peakWithin(hourly, covered);
  const peak = Math.max(stated, highest.uv);
  const strong = spansShowing(hourly, covered, PROTECT_FROM);
  const [first, last] = [strong[0], strong.at(-1)];
  return {
    date,
    span,
    covered,
    peak,
    peakAt: shownUv(peak) > 0 && shownUv(highest.uv) === shownUv(peak) ? highest.time : null,
    protect: first && last ? { from: first.from, to: last.to } : null,
  };
}

/** The forecast's days from today onward. */
export function daysAhead(forecast: Forecast, now: Instant, timezone: string): UvDay[] {
  const today = localDate(now, timezone);
  return forecast.daily
    .filter(({ date }) => date >= today)
    .map(({ date }) => uvDay(forecast, date, timezone));
}

export function hoursOf({ hourly }: Forecast, { covered }: UvDay): UvPoint[] {
  return covered ? clip(hourly, { from: covered.from, to: covered.to + 1 }) : [];
}

/** Twenty-four hourly values, starting with the hour under way. */
export function next24Hours({ hourly }: Forecast, now: Instant): UvPoint[] {
  return hourly.filter(({ time }) => time > now - HOUR).slice(0, 24);
}

/** The stretches of daylight that need no protection. */
export function gentleHours({ span, protect }: UvDay, { lat, lon }: Coordinates): Span[] {
  const { sunrise, sunset, alwaysDown } = getTimes(new Date((span.from + span.to) / 2), lat, lon);
  if (alwaysDown) return [];
  const from = Math.max(span.from, sunrise?.getTime() ?? 0);
  const to = Math.min(span.to - 1, sunset?.getTime() ?? Infinity);
  const spans = protect
    ? [
        { from, to: Math.min(to, protect.from) },
        { from: Math.max(from, protect.to), to },
      ]
    : [{ from, to }];
  return spans.filter((stretch) => stretch.to - stretch.from >= HOUR / 4);
}
