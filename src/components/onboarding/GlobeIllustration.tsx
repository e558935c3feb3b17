import type { ReactNode } from 'react';
import { Circle, G, Line, Path, Svg } from 'react-native-svg';
import { usePalette } from '../../state/hooks/usePalette';

const RAY_ANGLES = [0, 45, 90, 135, 180, 225, 270, 315];

/** The sun above a globe with a location pin. */
export function GlobeIllustration(): ReactNode {
  const { accent, accentWash, champagne, onAccent } = usePalette();
  return (
    <Svg aria-hidden width="100%" height={176} viewBox="0 0 280 176">
      <Path d="M40 175a100 100 0 0 1 200 0z" fill={accentWash} />
      <G fill="none" stroke={champagne} strokeLinecap="round">
        <Path d="M8 175h264M140 75v100M105 175a35 100 0 0 1 70 0M69 175a71 100 0 0 1 142 0M46 141h188M67 107h146M40 175a100 100 0 0 1 200 0" />
        <Path d="M12 166C16 84 84 30 166 36" strokeWidth={2} strokeDasharray={[1, 8]} />
        {RAY_ANGLES.map((angle) => (
          <Line
            key={angle}
            x1={212}
            y1={6}
            x2={212}
            y2={14}
            strokeWidth={3}
            transform={`rotate(${angle} 212 42)`}
          />
        ))}
      </G>
      <Circle cx={212} cy={42} r={20} fill={champagne} />
      <Path d="M114 124c-13-16-20-26-20-36a20 20 0 0 1 40 0c0 10-7 20-20 36z" fill={accent} />
      <Circle cx={114} cy={88} r={7} fill={onAccent} />
    </Svg>
  );
}
