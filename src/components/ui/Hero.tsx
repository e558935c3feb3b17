import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { column, radius, space } from '../../constants/metrics';
import { paletteStyles, usePalette } from '../../state/hooks/usePalette';
import { Down } from './Flow';
import { Words } from './Words';

export type Sky = 'heroDay' | 'heroNight';

const ORB = ['rgba(255,236,205,0.09)', 'rgba(255,236,205,0)'] as const;

/** The full-width gradient at the top of a screen. */
export function Hero({ sky, children }: { sky: Sky; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <LinearGradient colors={usePalette()[sky]} style={styles.hero}>
      <LinearGradient colors={ORB} style={[styles.orb, styles.leftOrb]} />
      <LinearGradient colors={ORB} style={[styles.orb, styles.rightOrb]} />
      <Down style={styles.content}>{children}</Down>
    </LinearGradient>
  );
}

/** The hero's gradient on a card. */
export function HeroCard({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <LinearGradient colors={usePalette().heroDay} start={[0, 0]} end={[1, 1]} style={styles.card}>
      {children}
    </LinearGradient>
  );
}

const EVEN_TILE_MIN_WIDTH = 132;

interface Tile {
  label: string;
  value: string;
  detail?: string;
  testID?: string;
}

/** A row of frosted figures on the hero, as wide as their text or else `even`. */
export function FrostTiles({ tiles, even }: { tiles: Tile[]; even?: boolean }): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.tiles}>
      {tiles.map(({ label, value, detail, testID }) => (
        <View
          key={label}
          accessible
          style={[styles.tile, even && { flexBasis: EVEN_TILE_MIN_WIDTH * fontScale }]}
        >
          <Words as="overline" tone="onHeroSoft" style={styles.tileLabel}>
            {label}
          </Words>
          <Words as="heading" tone="onHero" testID={testID}>
            {value}
          </Words>
          {detail ? (
            <Words as="note" tone="onHeroSoft">
              {detail}
            </Words>
          ) : null}
        </View>
      ))}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  hero: { borderBottomLeftRadius: radius.sheet, borderBottomRightRadius: radius.sheet, overflow: 'hidden' },
  content: { ...column, padding: space.screen, paddingTop: space.item },
  card: { paddingHorizontal: space.card, paddingVertical: 14, borderRadius: radius.card },
  orb: { position: 'absolute', borderRadius: radius.round, aspectRatio: 1 },
  leftOrb: { width: 260, left: -90, top: 20 },
  rightOrb: { width: 190, right: 0, top: 8, transform: [{ translateX: 60 }] },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.small },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    paddingVertical: 10,
    paddingHorizontal: space.item,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: palette.frostLine,
    backgroundColor: palette.frost,
  },
  tileLabel: { letterSpacing: 0.8 },
}));
