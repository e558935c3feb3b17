import { byDay } from '../../engine/daysSun';
import { dayName, percent } from '../../engine/phrases';
import { localDate } from '../../engine/zonedTime';
import type { Instant, Place, Session } from '../../types';

export type Entry = { key: string; place: Place } | { key: string; session: Session };

export interface Group {
  key: string;
  title: string;
  note: string;
  data: Entry[];
}

/** A group for each day. While `more` sessions are unread, the last day is held back, as its total may grow. */
export function dayGroups(sessions: Session[], more: boolean, now: Instant): Group[] {
  return byDay(sessions)
    .slice(0, more ? -1 : undefined)
    .map(({ date, share, sessions: ofDay }) => ({
      key: date,
      title: dayName(date, localDate(now, ofDay[0]?.timezone ?? 'UTC'), 'dayAndYear'),
      note: `${percent(share)} of your burn dose`,
      data: ofDay.map((session) => ({ key: session.id, session })),
    }));
}
