import {
  SchedulableTriggerInputTypes,
  type NotificationRequest,
  type NotificationRequestInput,
} from 'expo-notifications';
import * as v from 'valibot';
import { partsOf } from '../../engine/reminders/ids';
import type { Reminder, ReminderKind } from '../../types';
import { DAILY_CHANNEL, SESSION_CHANNEL } from './channels';

/** Android's counterpart of the live activity. The Surfaces post it, not the Notifier. */
export const ONGOING_ID = 'ongoing:session';
export const REAPPLY_CATEGORY = 'reapply';

const isKind = (id: string, kind: ReminderKind): boolean => partsOf(id)[0] === kind;

export function toRequest({ id, at, text }: Reminder, when: 'now' | 'on time'): NotificationRequestInput {
  const [title, ...lines] = text.split('\n');
  const isDaily = isKind(id, 'summary') || isKind(id, 'high-uv');
  const channelId = isDaily ? DAILY_CHANNEL : SESSION_CHANNEL;
  return {
    identifier: id,
    content: {
      title,
      body: lines.join('\n'),
      // iOS reads a date trigger back as a bare interval, so the reminder travels with its request.
      data: { at, text },
      sound: true,
      interruptionLevel: isDaily ? 'active' : 'timeSensitive',
      priority: isDaily ? 'default' : 'max',
      ...(isKind(id, 'reapply') && { categoryIdentifier: REAPPLY_CATEGORY }),
    },
    trigger:
      when === 'now' ? { channelId } : { type: SchedulableTriggerInputTypes.DATE, date: at, channelId },
  };
}

const Carried = v.object({ at: v.number(), text: v.string() });

/** The reminders among the requests, leaving out whatever `toRequest` did not make. */
export function toReminders(requests: NotificationRequest[]): Reminder[] {
  return requests.flatMap(({ identifier: id, content: { data } }) =>
    v.is(Carried, data) ? [{ id, at: data.at, text: data.text }] : [],
  );
}
