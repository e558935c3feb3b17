import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { column, radius, space } from '../../constants/metrics';
import { outingOf } from '../../engine/facts';
import { outlookOf } from '../../engine/outlook';
import { timeLeft } from '../../engine/phrases';
import { useFacts } from '../../state/hooks/useApp';
import { paletteStyles } from '../../state/hooks/usePalette';
import { Down, Glyph, layout, Springy, Words } from '../ui';

/** Above the tabs while a session is active, and leads back to it. */
export function SessionBar(): ReactNode {
  const styles = useStyles();
  const outing = useFacts(outingOf);
  if (!outing) return null;
  const { session, curve } = outing;
  const outlook = outlookOf(session, curve);
  const overdue = (outlook.reapplyAt ?? Infinity) <= session.countedTo;
  return (
    <View style={styles.dock}>
      <Springy
        onPress={() => router.navigate('/session')}
        style={[layout.across, styles.bar, overdue && styles.overdue]}
      >
        <Glyph name={session.state === 'paused' ? 'pause' : 'hourglass-outline'} tone="onAccent" />
        <Down fill gap="hair">
          <Words as="overline" tone="onAccent" numberOfLines={1}>
            {overdue ? 'Session · sunscreen overdue' : 'Active session'}
          </Words>
          <Words as="strong" tone="onAccent">
            {timeLeft(session, outlook)}
          </Words>
        </Down>
        <Glyph name="chevron-forward" tone="onAccent" />
      </Springy>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  dock: { ...column, paddingHorizontal: space.screen, paddingVertical: space.small },
  bar: {
    gap: space.item,
    paddingHorizontal: space.card,
    paddingVertical: 10,
    borderRadius: radius.button,
    backgroundColor: palette.accent,
  },
  overdue: { backgroundColor: palette.danger },
}));
