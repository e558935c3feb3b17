import {
  cancelScheduledNotificationAsync,
  getPermissionsAsync,
  scheduleNotificationAsync,
} from 'expo-notifications';
import { SECOND } from '../../engine/zonedTime';
import type { Reminder } from '../../types';
import { toRequest } from './request';

/** iOS rounds a trigger down to its second. Once that has passed iOS throws, and Android drops it unseen. */
const hasCome = ({ at }: Reminder): boolean => Math.floor(at / SECOND) * SECOND <= Date.now();

async function handOver(reminder: Reminder): Promise<void> {
  if (!hasCome(reminder)) {
    // The moment can still pass on the way to the system.
    try {
      await scheduleNotificationAsync(toRequest(reminder, 'on time'));
      if (Date.now() < reminder.at) return;
    } catch (error) {
      if (!hasCome(reminder)) throw error;
    }
  }
  // On Android, showing one at once would leave an earlier alarm with its id in place.
  await cancelScheduledNotificationAsync(reminder.id);
  await scheduleNotificationAsync(toRequest(reminder, 'now'));
}

/** Has the system deliver the reminder: under a second early at most, and at once if its time has come. */
export async function arm(reminder: Reminder): Promise<void> {
  try {
    await handOver(reminder);
  } catch (error) {
    // iOS may refuse an app that has no permission, which `permission` reports and is no failure.
    if ((await getPermissionsAsync()).granted) throw error;
  }
}
