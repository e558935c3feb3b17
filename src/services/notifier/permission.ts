import {
  getPermissionsAsync,
  requestPermissionsAsync,
  type NotificationPermissionsStatus,
} from 'expo-notifications';
import { Platform } from 'react-native';
import type { Permission } from '../../types';
import { createVault } from '../vault';
import { createChannels, sessionChannelIsMuted } from './channels';

/** From Android 13 the library answers the same before the first prompt as after one refusal. */
const ASKED_KEY = 'notifications-asked';

async function onAndroid({
  status,
  granted,
  canAskAgain,
}: NotificationPermissionsStatus): Promise<Permission> {
  if (status === 'granted') return (await sessionChannelIsMuted()) ? 'denied' : 'granted';
  const mayPrompt = canAskAgain && !granted;
  return mayPrompt && !(await createVault().read(ASKED_KEY)) ? 'unasked' : 'denied';
}

function onIos({ status, ios }: NotificationPermissionsStatus): Permission {
  if (status === 'undetermined') return 'unasked';
  const noticeable = ios?.allowsSound || ios?.allowsDisplayOnLockScreen;
  return status === 'granted' && noticeable ? 'granted' : 'denied';
}

/** 'granted' only if a session alert would be noticed on a locked phone. */
export async function permission(): Promise<Permission> {
  const answer = await getPermissionsAsync();
  return Platform.OS === 'android' ? onAndroid(answer) : onIos(answer);
}

export async function requestPermission(): Promise<Permission> {
  // Android shows no prompt until a channel exists.
  await createChannels();
  await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true }, android: {} });
  if (Platform.OS === 'android') await createVault().write(ASKED_KEY, 'true');
  return permission();
}
