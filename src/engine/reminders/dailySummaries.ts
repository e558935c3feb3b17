import type { Reminder } from '../../types';
import { peakSentence, protectionHours } from '../phrases';
import type { Situation } from '../situation';
import { daysAhead } from '../uvDay';
import { instantOf, localDate, shiftDate } from '../zonedTime';
import { reminderId } from './ids';

/** One a day at the chosen time on the phone's clock, about the day that it then is at the place. */
export function dailySummaries({ here, alerts, pro, phone, now }: Situation): Reminder[] {
  if (!here || !pro || !alerts.dailySummary) return [];
  const { place, forecast } = here;
  const face = { ...phone, timezone: place.timezone };
  const days = daysAhead(forecast, now, place.timezone);
  const phoneToday = localDate(now, phone.timezone);
  const phoneDates = Array.from({ length: days.length + 1 }, (_, index) => shiftDate(phoneToday, index));

  return phoneDates.flatMap((date) => {
    const at = instantOf(date, alerts.summaryTime, phone.timezone);
    const day = days.find(({ span }) => at >= span.from && at < span.to);
    if (!day || at <= now) return [];
    const text = `Today’s UV in ${place.name}\n${peakSentence(day, place, phone)} ${protectionHours(day, face)}.`;
    return { id: reminderId('summary', date), at, text };
  });
}
