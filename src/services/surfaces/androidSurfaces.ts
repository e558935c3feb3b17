import { registerWidgetTaskHandler } from 'react-native-android-widget';
import type { Surfaces } from '../contracts';
import { createVault } from '../vault';
import { androidWidgets, redrawFrom, storedSource } from './androidWidgets';
import { ongoingNotification } from './ongoingNotification';
import { together } from './surface';

export function createAndroidSurfaces(): Surfaces {
  const vault = createVault();
  registerWidgetTaskHandler(redrawFrom(vault));
  return together(ongoingNotification(), storedSource(vault), androidWidgets());
}
