import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Circle, Line, Svg } from 'react-native-svg';
import { face } from '../../constants/lettering';
import { uvWithLevel } from '../../engine/phrases';
import { shownUv } from '../../engine/uvLevel';
import { usePalette } from '../../state/hooks/usePalette';
import { Down } from '../ui';
import { Axes, AxisText } from './Axes';
import { type ChartPoint, nearestIndex, PLOT, scalesFor, type Series } from './geometry';
import { BarMarks, LineMarks } from './Marks';
import { Readout } from './Readout';

const MOST_VALUES_READ_ALOUD = 31;

interface Props {
  title: string;
  series: Series;
  /** The point that is read out until one is touched. By default now, or else the peak. */
  restAt?: number;
  /** One more line about the point that is read out. */
  detail?: (x: number) => string;
}

function spoken(title: string, { points, nameOf }: Series, peak: ChartPoint): string {
  if (shownUv(peak.uv) === 0) return `${title}. UV is 0 throughout.`;
  const values =
    points.length > MOST_VALUES_READ_ALOUD ? [] : points.map(({ x, uv }) => `${nameOf(x)}: ${shownUv(uv)}.`);
  return [`${title}. Peak UV ${uvWithLevel(peak.uv)}, ${nameOf(peak.x)}.`, ...values].join(' ');
}

export function UvChart({ title, series, restAt, detail }: Props): ReactNode {
  const { ink, card, lineStrong } = usePalette();
  const [width, setWidth] = useState(0);
  const [touched, setTouched] = useState<number>();
  const { x, y } = useMemo(() => scalesFor(series, width), [series, width]);
  const drawing = useMemo(() => {
    const Marks = series.kind === 'line' ? LineMarks : BarMarks;
    return (
      <>
        <Axes series={series} x={x} y={y} />
        <Marks series={series} x={x} y={y} />
      </>
    );
  }, [series, x, y]);
  const scrub = useMemo(() => {
    const follow = (finger: { x: number }): void => setTouched(x.invert(finger.x));
    const drag = Gesture.Pan().runOnJS(true).activeOffsetX([-6, 6]).failOffsetY([-12, 12]).onUpdate(follow);
    const hold = Gesture.LongPress().runOnJS(true).minDuration(120).onStart(follow);
    return Gesture.Simultaneous(drag, hold, Gesture.Tap().runOnJS(true).maxDistance(12).onEnd(follow));
  }, [x]);

  const { points, now, nameOf } = series;
  const peak = points.reduce<ChartPoint>((best, point) => (point.uv > best.uv ? point : best), {
    x: 0,
    uv: -1,
  });
  const index = nearestIndex(series, touched ?? restAt ?? now?.x ?? peak.x);
  const point = touched === undefined && now ? now : points[index];
  if (!point) return null;

  return (
    <Down gap="tight">
      <Readout
        title={title}
        name={point === now ? 'Now' : nameOf(point.x)}
        uv={point.uv}
        detail={detail?.(point.x)}
        index={index}
        count={points.length}
        onMove={(to) => setTouched((points[to] ?? point).x)}
      />
      <GestureDetector gesture={scrub} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={spoken(title, series, peak)}
          collapsable={false}
          style={styles.plot}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
        >
          {width > 0 && (
            <Svg aria-hidden width={width} height={PLOT.height}>
              {drawing}
              {now && (
                <>
                  <Line x1={x(now.x)} x2={x(now.x)} y1={19} y2={y(0)} stroke={ink} strokeDasharray={[2, 3]} />
                  <AxisText
                    x={Math.max(34, Math.min(width - 14, x(now.x)))}
                    y={14}
                    fill={ink}
                    fontFamily={face.sansBold}
                  >
                    now
                  </AxisText>
                </>
              )}
              {point !== now && (
                <Line x1={x(point.x)} x2={x(point.x)} y1={19} y2={y(point.uv)} stroke={lineStrong} />
              )}
              <Circle cx={x(point.x)} cy={y(point.uv)} r={5.5} fill={ink} stroke={card} strokeWidth={2} />
            </Svg>
          )}
        </View>
      </GestureDetector>
    </Down>
  );
}

const styles = StyleSheet.create({ plot: { height: PLOT.height } });
