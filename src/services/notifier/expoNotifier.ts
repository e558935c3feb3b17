import {
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  dismissAllNotificationsAsync,
  getAllScheduledNotificationsAsync,
  setNotificationHandler,
  type Notification,
  type NotificationBehavior,
} from 'expo-notifications';
import pLimit from 'p-limit';
import { AppState } from 'react-native';
import type { Reminder } from '../../types';
import type { Notifier } from '../contracts';
import { arm } from './arm';
import { createChannels } from './channels';
import { permission, requestPermission } from './permission';
import { ONGOING_ID, toReminders } from './request';
import { createReappliedButton, onResponse } from './responses';

async function showInForeground({ request }: Notification): Promise<NotificationBehavior> {
  const isAlert = request.identifier !== ONGOING_ID;
  return { shouldShowBanner: isAlert, shouldPlaySound: isAlert, shouldShowList: true, shouldSetBadge: false };
}

export function createNotifier(): Notifier {
  // One call at a time, so that arming again cannot bring back a reminder that was just cancelled.
  const inTurn = pLimit(1);
  let isSetUp = false;
  // The library's list can outlive the system's alarms: Android drops them on a force-stop or when exact
  // alarms are revoked, and leaves them inexact when that is undone. iOS holds intervals, which a change of
  // clock can skew. All this happens while the user is away, so each launch and return arms them again.
  let listIsTrusted = false;

  setNotificationHandler({ handleNotification: showInForeground });
  AppState.addEventListener('change', (state) => {
    if (state === 'active') listIsTrusted = false;
  });

  async function schedule(reminder: Reminder): Promise<void> {
    if (!isSetUp) await Promise.all([createChannels(), createReappliedButton()]);
    isSetUp = true;
    await arm(reminder);
  }

  async function pending(): Promise<Reminder[]> {
    const listed = toReminders(await getAllScheduledNotificationsAsync());
    if (!listIsTrusted) {
      for (const reminder of listed) if (reminder.at > Date.now()) await schedule(reminder);
      listIsTrusted = true;
    }
    return listed;
  }

  return {
    schedule: (id, at, text) => inTurn(schedule, { id, at, text }),
    cancel: (id) => inTurn(cancelScheduledNotificationAsync, id),
    cancelAll: () => inTurn(() => cancelAllScheduledNotificationsAsync().then(dismissAllNotificationsAsync)),
    pending: () => inTurn(pending),
    permission,
    requestPermission,
    onResponse,
  };
}
