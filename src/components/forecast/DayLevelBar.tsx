import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space } from '../../constants/metrics';
import { uvAt } from '../../engine/curve';
import type { UvDay } from '../../engine/uvDay';
import { levelOf } from '../../engine/uvLevel';
import { usePalette } from '../../state/hooks/usePalette';
import type { Forecast } from '../../types';

const GRADIENT_SEGMENT_COUNT = 24;

/** The day's UV levels from midnight to midnight as a colour bar. Decorative: the row's text has the values. */
export function DayLevelBar({ forecast, day }: { forecast: Forecast; day: UvDay }): ReactNode {
  const palette = usePalette();
  const segmentMs = (day.span.to - day.span.from) / GRADIENT_SEGMENT_COUNT;

  function getStopColor(stopIndex: number): string {
    const uv = uvAt(forecast.hourly, day.span.from + stopIndex * segmentMs);
    return uv > 0 ? palette.level[levelOf(uv).id] : palette.well;
  }

  const colors = Array.from({ length: GRADIENT_SEGMENT_COUNT + 1 }, (_, index) => getStopColor(index));
  return (
    <LinearGradient
      aria-hidden
      colors={colors as [string, string, ...string[]]}
      start={[0, 0]}
      end={[1, 0]}
      style={styles.bar}
    />
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, marginVertical: space.tight, borderRadius: radius.round },
});
