import {
  AndroidImportance,
  AndroidNotificationVisibility,
  cancelScheduledNotificationAsync,
  dismissNotificationAsync,
  getPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { type LockScreenContent, lockScreenContent } from '../../engine/lockScreen';
import { MINUTE } from '../../engine/zonedTime';
import { ONGOING_ID } from '../notifier/request';
import { drawnOnChange, type Outcome, type Surface } from './surface';

const CHANNEL = 'session-status';

async function post({ heading, plain, ending }: LockScreenContent): Promise<Outcome> {
  // Android drops a notification without a word while the first session's prompt is still open.
  if (!(await getPermissionsAsync()).granted) return 'off';
  await setNotificationChannelAsync(CHANNEL, {
    name: 'Session on the Lock Screen',
    description: 'When the session ends and sunscreen is due. It makes no sound.',
    // Many phones keep a lower importance off the Lock Screen, so it is silenced by its sound instead.
    importance: AndroidImportance.DEFAULT,
    lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
    sound: null,
    enableVibrate: false,
    showBadge: false,
  });
  const quiet = { subtitle: heading, sound: false, priority: 'default' };
  await scheduleNotificationAsync({
    identifier: ONGOING_ID,
    content: { ...quiet, title: plain.title, body: plain.detail, sticky: true, autoDismiss: false },
    trigger: { channelId: CHANNEL },
  });
  // If the app is closed at the end, this takes its place and can be swiped away. It comes a minute late
  // because a dozing phone rations alarms, and the limit alert must have the first.
  await scheduleNotificationAsync({
    identifier: ONGOING_ID,
    content: { ...quiet, title: ending.title, body: ending.detail },
    trigger: { type: SchedulableTriggerInputTypes.DATE, date: ending.at + MINUTE, channelId: CHANNEL },
  });
  return 'shown';
}

async function clear(): Promise<Outcome> {
  await cancelScheduledNotificationAsync(ONGOING_ID);
  await dismissNotificationAsync(ONGOING_ID);
  return 'shown';
}

/** Android's counterpart of the live activity. */
export function ongoingNotification(): Surface {
  return drawnOnChange(lockScreenContent, (content) => (content ? post(content) : clear()));
}
