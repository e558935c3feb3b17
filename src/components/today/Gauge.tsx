import { scaleLinear } from 'd3-scale';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius } from '../../constants/metrics';
import { uvWithLevel } from '../../engine/phrases';
import { levelOf, lowestUvShownAs, shownUv, UV_LEVELS } from '../../engine/uvLevel';
import { paletteStyles, usePalette } from '../../state/hooks/usePalette';
import { Down, layout, Words } from '../ui';

const KNOB = 24;
/** Each level takes a fifth of the band. Anything above UV 16 rests at its end. */
const percentAlong = scaleLinear(
  [...UV_LEVELS.map(({ from }) => lowestUvShownAs(from)), 16],
  [0, 20, 40, 60, 80, 97],
).clamp(true);

export function Gauge({ uv }: { uv: number }): ReactNode {
  const styles = useStyles();
  const { level } = usePalette();
  const { id } = levelOf(uv);
  return (
    <Down
      gap="small"
      accessible
      role="img"
      aria-label={`UV ${uvWithLevel(uv)}, on a gauge from Low to Extreme`}
    >
      <View style={styles.track}>
        <LinearGradient
          colors={[level.low, level.moderate, level.high, level.veryHigh, level.extreme]}
          locations={[0.12, 0.3, 0.5, 0.68, 0.84]}
          start={[0, 0]}
          end={[1, 0]}
          style={styles.band}
        />
        <View style={[styles.knob, { left: `${percentAlong(shownUv(uv))}%`, backgroundColor: level[id] }]} />
      </View>
      <View style={layout.across}>
        {UV_LEVELS.map((each) => (
          <Words
            key={each.id}
            as={each.id === id ? 'label' : 'note'}
            tone={each.id === id ? 'ink' : 'inkSoft'}
            centred
            maxFontSizeMultiplier={1}
            style={styles.name}
          >
            {each.name}
          </Words>
        ))}
      </View>
    </Down>
  );
}

const useStyles = paletteStyles((palette) => ({
  track: { height: KNOB, justifyContent: 'center' },
  band: { height: 10, borderRadius: radius.round },
  knob: {
    position: 'absolute',
    width: KNOB,
    height: KNOB,
    marginLeft: -KNOB / 2,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: palette.card,
    boxShadow: `0 0 0 2px ${palette.ink}`,
  },
  name: { flexGrow: 1, fontSize: 11, lineHeight: 15 },
}));
