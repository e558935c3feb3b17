import { activeSession } from '../engine/facts';
import { partsOf } from '../engine/reminders/ids';
import { awaitsReapplication } from '../engine/reminders/sessionReminders';
import type { ReminderResponse } from '../services/contracts';
import { type App, factsOf } from './app';
import { open } from './lifecycle';
import { logReapplication } from './sessions';
import { update } from './update';

/** Asks for the permission or, once it has been refused, opens the system's settings. */
export async function turnOnNotifications(app: App): Promise<void> {
  const { notifier, device } = app.services;
  if (app.store.getState().notifications === 'denied') return device.openSettings();
  // The update reads the outcome for itself, and says so on screen if reminders are still off.
  await notifier.requestPermission().catch(() => undefined);
  await update(app);
}

/** Acts on a tapped notification, which may be what launched the app. */
export async function answerNotification(app: App, { id, action }: ReminderResponse): Promise<void> {
  await open(app);
  await (action === 'reapplied'
    ? logReapplication(app, (session) => awaitsReapplication(id, session))
    : update(app));
  const [kind] = partsOf(id);
  if (kind === 'summary' || kind === 'high-uv') app.store.setState({ wanted: 'today' });
  // A session that has finished opens its summary by itself.
  else if (activeSession(factsOf(app))) app.store.setState({ wanted: 'session' });
}

export function clearWantedScreen(app: App): void {
  app.store.setState({ wanted: null });
}

/** For when the user first starts something that needs notifications. */
export async function askToNotify(app: App): Promise<void> {
  if (app.store.getState().notifications === 'unasked') await turnOnNotifications(app);
}
