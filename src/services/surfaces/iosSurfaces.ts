import { createLiveActivity, createWidget } from 'expo-widgets';
import { cardProps, dialProps } from '../../widgets/ios/props';
import { SessionActivity } from '../../widgets/ios/SessionActivity';
import { UvCard } from '../../widgets/ios/UvCard';
import { UvDial } from '../../widgets/ios/UvDial';
import type { Surfaces } from '../contracts';
import { iosWidget } from './iosWidget';
import { liveActivity } from './liveActivity';
import { together } from './surface';

/** The widgets' names are those in config/widgets.json. */
export function createIosSurfaces(): Surfaces {
  return together(
    liveActivity(createLiveActivity('SessionActivity', SessionActivity)),
    iosWidget(createWidget('UvCard', UvCard), cardProps),
    iosWidget(createWidget('UvDial', UvDial), dialProps),
  );
}
