import {
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
  type WidgetTaskHandler,
} from 'react-native-android-widget';
import { charcoal, ivory } from '../../constants/palettes';
import { type HomeFace, standingFace, standsUntil } from '../../engine/widgetFace';
import { type WidgetSource, widgetSource } from '../../engine/widgetTimeline';
import { HomeWidget } from '../../widgets/android/HomeWidget';
import type { Vault } from '../contracts';
import { drawnOnChange, type Surface } from './surface';

/** As in config/widgets.json. */
const WIDGET_NAMES = ['UvSmall', 'UvMedium'];
const SOURCE_KEY = 'widget-source';

function picture(face: HomeFace, size: WidgetInfo): WidgetRepresentation {
  return {
    light: <HomeWidget face={face} size={size} palette={ivory} />,
    dark: <HomeWidget face={face} size={size} palette={charcoal} />,
  };
}

/** Keeps what `redrawFrom` needs while the app is closed. */
export function storedSource(vault: Vault): Surface {
  return drawnOnChange(widgetSource, async (source) => {
    await (source ? vault.write(SOURCE_KEY, JSON.stringify(source)) : vault.remove(SOURCE_KEY));
    return 'shown';
  });
}

/** Answers the system when a widget is added, resized or due its update. */
export function redrawFrom(vault: Vault): WidgetTaskHandler {
  return async ({ widgetInfo, renderWidget }) => {
    const now = Date.now();
    const face = await vault
      .read(SOURCE_KEY)
      .then((stored) => standingFace(JSON.parse(stored ?? 'null') as WidgetSource | null, now))
      // No number is safer than the old one left standing.
      .catch(() => standingFace(null, now));
    renderWidget(picture(face, widgetInfo));
  };
}

export function androidWidgets(): Surface {
  return drawnOnChange(
    (situation) => ({ source: widgetSource(situation), until: standsUntil(situation.now) }),
    async ({ source }, { now }) => {
      const face = standingFace(source, now);
      await Promise.all(
        WIDGET_NAMES.map((widgetName) =>
          requestWidgetUpdate({ widgetName, renderWidget: (info) => picture(face, info) }),
        ),
      );
      return 'shown';
    },
  );
}
