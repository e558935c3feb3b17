import type { Coordinates, DailyPeak, Forecast, Instant, LocalDate, UvPoint } from '../../types';
import { sunPosition } from '../sun';
import { DAY, daySpan, formatTime, HOUR, instantOf, localDate, shiftDate } from '../zonedTime';
import { clearSkyUv } from './radiation';
import { MONTHS } from './season';
import type { SkyModel } from './sky';

export interface Site extends Coordinates {
  timezone: string;
  getSky: SkyModel;
}

const DAYS = 7;

const twoDigits = (value: number): string => String(value).padStart(2, '0');

function pointAt(time: Instant, site: Site): UvPoint {
  const { altitude } = sunPosition(time, site);
  return { time, uv: altitude > 0 ? Math.round(clearSkyUv(altitude, site.getSky(time)) * 100) / 100 : 0 };
}

/** The day's whole local hours, without the midnight that ends it. */
function wholeHours(date: LocalDate, timezone: string): Instant[] {
  const { from, to } = daySpan(date, timezone);
  const length = (to - from) / HOUR;
  if (Number.isInteger(length)) return Array.from({ length }, (_, hour) => from + hour * HOUR);
  // The clocks move by part of an hour today, so each hour is looked up, and one that they skip is dropped.
  return Array.from({ length: DAY / HOUR }, (_, hour) =>
    instantOf(date, `${twoDigits(hour)}:00`, timezone),
  ).filter((time) => formatTime(time, { timezone, uses24h: true }).endsWith(':00'));
}

function pointsOn(date: LocalDate, site: Site): UvPoint[] {
  return wholeHours(date, site.timezone).map((time) => pointAt(time, site));
}

const peakOf = (points: UvPoint[]): number => Math.max(...points.map(({ uv }) => uv));

/** Each whole local hour from today's midnight through the midnight that ends the seventh day. */
export function weekAhead(site: Site, now: Instant): Pick<Forecast, 'hourly' | 'daily'> {
  const today = localDate(now, site.timezone);
  const hourly: UvPoint[] = [];
  const daily: DailyPeak[] = [];
  for (let day = 0; day < DAYS; day++) {
    const date = shiftDate(today, day);
    const points = pointsOn(date, site);
    hourly.push(...points);
    daily.push({ date, uvMax: peakOf(points) });
  }
  hourly.push(pointAt(instantOf(shiftDate(today, DAYS), '00:00', site.timezone), site));
  return { hourly, daily };
}

/** The peak on the 15th of each month of this year, January first. */
export function midMonthPeaks(site: Site, now: Instant): number[] {
  const [year] = localDate(now, site.timezone).split('-');
  return Array.from({ length: MONTHS }, (_, month) =>
    peakOf(pointsOn(`${year}-${twoDigits(month + 1)}-15`, site)),
  );
}
