/* eslint-disable @typescript-eslint/no-require-imports -- The iOS layouts throw when imported anywhere else. */
import { Platform } from 'react-native';
import type { Surfaces } from '../contracts';

/** Call it once, as the bundle loads: Android runs the bundle with no screen to redraw a widget. */
export function createSurfaces(): Surfaces {
  if (Platform.OS === 'ios') {
    return (require('./iosSurfaces') as typeof import('./iosSurfaces')).createIosSurfaces();
  }
  if (Platform.OS === 'android') {
    return (require('./androidSurfaces') as typeof import('./androidSurfaces')).createAndroidSurfaces();
  }
  throw new Error(`There are no widgets on ${Platform.OS}.`);
}
