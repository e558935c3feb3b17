import {
  AndroidAudioContentType,
  AndroidAudioUsage,
  AndroidImportance,
  getNotificationChannelAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

export const SESSION_CHANNEL = 'session-alerts';
export const DAILY_CHANNEL = 'daily-alerts';

/** Safe to repeat: Android keeps whatever the user has changed. */
export async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(SESSION_CHANNEL, {
    name: 'Session alerts',
    description: 'When to leave the sun, and when to reapply sunscreen.',
    importance: AndroidImportance.HIGH,
    // Like a kitchen timer, they follow the alarm volume rather than the ringer's.
    audioAttributes: { usage: AndroidAudioUsage.ALARM, contentType: AndroidAudioContentType.SONIFICATION },
    enableVibrate: true,
    vibrationPattern: [0, 500, 200, 500, 200, 500],
  });
  await setNotificationChannelAsync(DAILY_CHANNEL, {
    name: 'Daily UV',
    description: 'The daily summary and the high UV alert.',
    importance: AndroidImportance.DEFAULT,
  });
}

/** Whether the user has blocked session alerts, or taken away both their sound and their vibration. */
export async function sessionChannelIsMuted(): Promise<boolean> {
  const channel = await getNotificationChannelAsync(SESSION_CHANNEL);
  if (!channel) return false;
  return channel.importance < AndroidImportance.DEFAULT || (!channel.sound && !channel.enableVibrate);
}
