import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getLastNotificationResponse,
  setNotificationCategoryAsync,
  type NotificationResponse,
} from 'expo-notifications';
import type { ReminderResponse, Unsubscribe } from '../contracts';
import { ONGOING_ID, REAPPLY_CATEGORY } from './request';

const REAPPLIED = 'reapplied';

export async function createReappliedButton(): Promise<void> {
  await setNotificationCategoryAsync(REAPPLY_CATEGORY, [
    // A button that leaves the app closed reaches no listener once the app has been killed.
    { identifier: REAPPLIED, buttonTitle: 'Reapplied', options: { opensAppToForeground: true } },
  ]);
}

export function onResponse(listener: (response: ReminderResponse) => void): Unsubscribe {
  const reported = new Set<string>();

  function report({ actionIdentifier, notification }: NotificationResponse): void {
    clearLastNotificationResponse();
    const id = notification.request.identifier;
    const action = actionIdentifier === REAPPLIED ? 'reapplied' : 'open';
    // The launching tap can also arrive as an event. Only the ongoing notification outlives a tap.
    const tap = `${action} ${notification.date} ${id}`;
    if (reported.has(tap)) return;
    if (id !== ONGOING_ID) reported.add(tap);
    // Android leaves a notification up after its button is pressed. If it stays, the tap still counts.
    if (action === 'reapplied') dismissNotificationAsync(id).catch(() => undefined);
    listener({ id, action });
  }

  const subscription = addNotificationResponseReceivedListener(report);
  const launch = getLastNotificationResponse();
  if (launch) report(launch);
  return () => subscription.remove();
}
