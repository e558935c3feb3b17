import { dueReminders } from '../engine/reminders/plan';
import type { Situation } from '../engine/situation';
import { HOUR } from '../engine/zonedTime';
import type { Reminder } from '../types';
import type { App } from './app';

/** Android may deliver an inexact alarm up to an hour late. Cancelling it sooner would lose the alert. */
const DELIVERY_WINDOW = HOUR;

const succeeds = (call: Promise<void>): Promise<boolean> =>
  call.then(
    () => true,
    () => false,
  );

/**
 * Makes the pending notifications exactly those that are due. Gives the ones that the system now holds,
 * or null if they could not be planned.
 */
export async function alignReminders(
  { services: { notifier }, store }: App,
  situationNow: () => Situation,
): Promise<{ situation: Situation; scheduled: Reminder[] } | null> {
  try {
    // A failure of either query must not keep the limit alert from being scheduled.
    const [permission, listed] = await Promise.all([
      notifier.permission().catch(() => null),
      notifier.pending().catch(() => null),
    ]);
    const notifications = permission ?? store.getState().notifications;
    const pending = listed ?? [];
    // Read after `pending`, or one delivered in between would look both due and missing.
    const situation = situationNow();
    const due = dueReminders(situation, notifications ?? 'granted');

    const scheduled: Reminder[] = [];
    for (const reminder of due) {
      const { id, at, text } = reminder;
      const held = pending.some((other) => other.id === id && other.at === at && other.text === text);
      if (held || (await succeeds(notifier.schedule(id, at, text)))) scheduled.push(reminder);
    }

    const isArriving = ({ at }: Reminder): boolean =>
      at <= situation.now && at > situation.now - DELIVERY_WINDOW;
    const unwanted = pending.filter((held) => !isArriving(held) && !due.some(({ id }) => id === held.id));
    const cancelled = await Promise.all(unwanted.map(({ id }) => succeeds(notifier.cancel(id))));

    store.setState({
      notifications,
      remindersFailed: !permission || !listed || scheduled.length < due.length || cancelled.includes(false),
    });
    return { situation, scheduled };
  } catch {
    store.setState({ remindersFailed: true });
    return null;
  }
}
