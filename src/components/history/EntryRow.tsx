import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { radius, space } from '../../constants/metrics';
import { duration, MODE_NAMES, percent, regionAndCountry } from '../../engine/phrases';
import { timeInSun } from '../../engine/session';
import { formatTime } from '../../engine/zonedTime';
import type { App } from '../../state/app';
import { useApp, usePhoneFace } from '../../state/hooks/useApp';
import { paletteStyles } from '../../state/hooks/usePalette';
import { deletePlace } from '../../state/places';
import { deleteSession } from '../../state/sessions';
import { Glyph, layout, PressRow, Tag, Words } from '../ui';
import type { Entry } from './entries';

export const DELETE_WIDTH = 92;
const ACTIONS = [{ name: 'delete', label: 'Delete' }];

function remove(app: App, entry: Entry): void {
  void ('place' in entry ? deletePlace(app, entry.place.id) : deleteSession(app, entry.session));
}

/** While the row is `swiped`, a press on it does not open it. */
export function EntryRow({ entry, swiped }: { entry: Entry; swiped: boolean }): ReactNode {
  const app = useApp();
  const styles = useStyles();
  const phone = usePhoneFace();
  const shared = {
    accessibilityActions: ACTIONS,
    onAccessibilityAction: () => remove(app, entry),
    onPress: () => swiped || router.navigate('place' in entry ? `/peaks/${entry.key}` : `/past/${entry.key}`),
  };
  if ('place' in entry) {
    const { place } = entry;
    return (
      <View style={styles.card}>
        <PressRow
          icon={place.isSaved ? 'bookmark-outline' : 'navigate-outline'}
          title={place.name}
          detail={place.isCurrent ? 'Current location' : regionAndCountry(place)}
          {...shared}
        />
      </View>
    );
  }
  const { session } = entry;
  const detail = [
    formatTime(session.startedAt, { ...phone, timezone: session.timezone }),
    duration(timeInSun(session)),
    MODE_NAMES[session.mode],
  ];
  return (
    <View style={styles.card}>
      <PressRow title={session.placeName} detail={detail.join(' · ')} {...shared}>
        <Tag text={percent(session.doseJ / session.limitJ)} />
      </PressRow>
    </View>
  );
}

/** What a swipe uncovers. */
export function DeleteAction({ entry }: { entry: Entry }): ReactNode {
  const app = useApp();
  const styles = useStyles();
  return (
    <View style={styles.under}>
      <Pressable
        role="button"
        onPress={() => remove(app, entry)}
        style={({ pressed }) => [layout.centred, styles.delete, pressed && styles.pressed]}
      >
        <Glyph name="trash-outline" tone="onAccent" />
        <Words as="label" tone="onAccent" maxFontSizeMultiplier={1.4}>
          Delete
        </Words>
      </Pressable>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  card: {
    marginBottom: space.small,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: palette.line,
    overflow: 'hidden',
    userSelect: 'none',
  },
  under: {
    flex: 1,
    margin: 1,
    marginBottom: space.small + 1,
    alignItems: 'flex-end',
    borderRadius: radius.button,
    backgroundColor: palette.danger,
  },
  delete: { flex: 1, width: DELETE_WIDTH },
  pressed: { opacity: 0.7 },
}));
