import { scaleLinear } from 'd3-scale';
import { curveMonotoneX, line } from 'd3-shape';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, ClipPath, Defs, Line, Path, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';
import { sunPosition } from '../../engine/sun';
import { dayAround, HOUR } from '../../engine/zonedTime';
import { usePalette } from '../../state/hooks/usePalette';
import type { Instant, Place } from '../../types';

const WIDTH = 170;
const HEIGHT = 150;
const HORIZON = 118;
const ZENITH = 36;
const sineScale = scaleLinear([-1, 0, 1], [HEIGHT - 8, HORIZON, ZENITH]);
const STARS = [
  [28, 48, 1.2],
  [62, 20, 1.6],
  [88, 66, 1],
  [124, 34, 2],
  [148, 76, 1.2],
  [46, 88, 1],
] as const;

/** Projects a solar altitude in degrees to a y coordinate. Negative altitudes are compressed to fit. */
function projectAltitude(altitude: number): number {
  return sineScale(Math.sin((altitude * Math.PI) / 180));
}

/** The sun at its real height, on today's path across the sky. */
export function SunDial({ place, now }: { place: Place; now: Instant }): ReactNode {
  const { sun, onHeroSoft } = usePalette();
  const { from, to } = dayAround(now, place.timezone);
  const across = useMemo(() => scaleLinear([from, to], [8, WIDTH - 8]), [from, to]);
  const path = useMemo(() => {
    const hours = Array.from({ length: (to - from) / HOUR + 1 }, (_, hour) => from + hour * HOUR);
    return line<Instant>(across, (at) => projectAltitude(sunPosition(at, place).altitude)).curve(
      curveMonotoneX,
    )(hours);
  }, [across, from, to, place]);
  const { altitude } = sunPosition(now, place);
  const centre = { cx: across(now), cy: projectAltitude(altitude) };

  return (
    <View aria-hidden style={styles.dial}>
      <Svg viewBox={`0 0 ${WIDTH} ${HEIGHT}`} width="100%" height="100%">
        <Defs>
          <RadialGradient id="halo">
            <Stop offset={0.3} stopColor={sun} stopOpacity={0.55} />
            <Stop offset={1} stopColor={sun} stopOpacity={0} />
          </RadialGradient>
          <ClipPath id="sky">
            <Rect width={WIDTH} height={HORIZON} />
          </ClipPath>
        </Defs>
        <Path
          d={path ?? ''}
          fill="none"
          stroke={onHeroSoft}
          strokeOpacity={0.55}
          strokeDasharray={[1, 5]}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
        <Line x1={0} x2={WIDTH} y1={HORIZON} y2={HORIZON} stroke={onHeroSoft} strokeOpacity={0.45} />
        {altitude > 0 ? (
          <>
            <Circle {...centre} r={36} fill="url(#halo)" clipPath="url(#sky)" />
            <Circle {...centre} r={15} fill={sun} clipPath="url(#sky)" />
          </>
        ) : (
          <>
            {STARS.map(([cx, cy, r]) => (
              <Circle key={cx} cx={cx} cy={cy} r={r} fill={sun} />
            ))}
            <Circle {...centre} r={6} fill={sun} fillOpacity={0.6} />
          </>
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ dial: { flex: 1, maxWidth: 190, height: HEIGHT } });
