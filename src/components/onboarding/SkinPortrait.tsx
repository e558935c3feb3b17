import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path, Svg } from 'react-native-svg';
import { ivory } from '../../constants/palettes';
import { SKIN } from '../../data/skinTypes';
import type { SkinType } from '../../types';

const FEATURES = '#1F150F';
const BLUSH = '#E2604A';
const FRECKLES = [
  [23, 35],
  [25.5, 36.6],
  [27, 34.6],
  [37, 34.6],
  [38.5, 36.6],
  [41, 35],
] as const;

/** A face in the sun. The more easily the skin burns, the pinker its cheeks. */
export function SkinPortrait({ type, size }: { type: SkinType; size: number }): ReactNode {
  const { skin, shade, hair } = SKIN[type];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Circle cx={32} cy={32} r={32} fill={ivory.accentWash} />
      {type > 4 ? (
        <Circle cx={32} cy={25} r={type === 6 ? 19 : 17} fill={hair} />
      ) : (
        <Path d={`M15 28a17 18 0 0 1 34 0v${type % 2 ? 19 : 10}q-17 9-34 0z`} fill={hair} />
      )}
      <Path d="M11.4 56.5Q17 50.5 26 49.5h12q9 1 14.6 7a32 32 0 0 1-41.2 0z" fill={skin} />
      <Path d="M26 40h12v9.5q-6 6-12 0z" fill={shade} />
      <Ellipse cx={32} cy={31} rx={13} ry={15} fill={skin} />
      <Path d="M18 30q-1-17 14-17t14 17q-3-8-9-10-7 5-16 6z" fill={hair} />
      <G fill={BLUSH} fillOpacity={0.42 - type * 0.06}>
        <Circle cx={24.5} cy={36} r={3.2} />
        <Circle cx={39.5} cy={36} r={3.2} />
      </G>
      {type === 1 && FRECKLES.map(([cx, cy]) => <Circle key={cx} cx={cx} cy={cy} r={0.55} fill={hair} />)}
      <Path
        d="M24 31q2.5 2.2 5 0M35 31q2.5 2.2 5 0M29 39q3 2.6 6 0"
        fill="none"
        stroke={FEATURES}
        strokeWidth={1.2}
        strokeLinecap="round"
      />
    </Svg>
  );
}
