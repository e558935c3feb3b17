import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import { usePalette } from '../../state/hooks/usePalette';
import { layout } from './Flow';

const RADIUS = 47;
const ROUND = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: 50, cy: 50, r: RADIUS, fill: 'none', strokeWidth: 5 };

/** A ring filled clockwise from the top by `share`, around its children. */
export function Ring({
  share,
  colour,
  children,
}: {
  share: number;
  colour: string;
  children: ReactNode;
}): ReactNode {
  const { line } = usePalette();
  return (
    <View style={[layout.centred, styles.ring]}>
      <Svg aria-hidden viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE} stroke={line} />
        <Circle
          {...CIRCLE}
          stroke={colour}
          strokeLinecap="round"
          strokeDasharray={[ROUND * share, ROUND]}
          transform="rotate(-90 50 50)"
        />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ ring: { width: 276, height: 276, alignSelf: 'center', padding: 24 } });
