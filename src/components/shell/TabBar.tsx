import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { column, radius, space } from '../../constants/metrics';
import { paletteStyles } from '../../state/hooks/usePalette';
import { SessionBar } from '../session/SessionBar';
import { Glyph, layout, Words } from '../ui';

export const TABS = [
  { name: 'index', title: 'Today', icon: 'sunny' },
  { name: 'forecast', title: 'Forecast', icon: 'calendar' },
  { name: 'history', title: 'History', icon: 'time' },
  { name: 'settings', title: 'Settings', icon: 'options' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="navigation" style={styles.dock}>
      <SessionBar />
      <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
        <View role="tablist" style={[layout.across, column]}>
          {TABS.map(({ name, title, icon }) => {
            const selected = state.routes[state.index]?.name === name;
            const tone = selected ? 'accent' : 'inkSoft';
            return (
              <Pressable
                key={name}
                role="tab"
                aria-selected={selected}
                onPress={() => navigation.navigate(name)}
                style={styles.tab}
              >
                {({ pressed }) => (
                  <>
                    <View style={[styles.indicator, selected && styles.lit]} />
                    <View style={[styles.pill, (selected || pressed) && styles.washed]}>
                      <Glyph name={selected ? icon : `${icon}-outline`} size={22} tone={tone} />
                    </View>
                    <Words as="label" tone={tone} maxFontSizeMultiplier={1.3} style={styles.title}>
                      {title}
                    </Words>
                  </>
                )}
              </Pressable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  dock: { backgroundColor: palette.page },
  bar: { borderTopWidth: 1, borderTopColor: palette.line, backgroundColor: palette.sheet },
  tab: { flex: 1, alignItems: 'center', paddingBottom: 6 },
  indicator: {
    width: 28,
    height: 3,
    marginBottom: 5,
    borderRadius: radius.mark,
    backgroundColor: palette.sheet,
  },
  lit: { backgroundColor: palette.accent },
  pill: {
    paddingHorizontal: space.wide,
    paddingVertical: 3,
    borderRadius: radius.round,
    backgroundColor: palette.sheet,
  },
  washed: { backgroundColor: palette.accentWash },
  title: { fontSize: 12 },
}));
