import { area, line } from 'd3-shape';
import { type ReactNode, useId } from 'react';
import { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { levelOf, lowestUvShownAs, UV_LEVELS } from '../../engine/uvLevel';
import { usePalette } from '../../state/hooks/usePalette';
import { type ChartPoint, runsOf, type Scales, type Series } from './geometry';

type Props = Scales & { series: Series };

/** The gradient runs from UV 0 to here; its last colour holds above. */
const GRADIENT_TOP_UV = 12;
const DENSE_POINTS = 120;

export function LineMarks({ series, x, y }: Props): ReactNode {
  const { level } = usePalette();
  const id = `levels${useId().replace(/\W/g, '')}`;
  const across = (point: ChartPoint): number => x(point.x);
  const up = (point: ChartPoint): number => y(point.uv);
  const runs = runsOf(series);
  // Two stops at each boundary, so that the colour changes exactly where the level does.
  const stops = UV_LEVELS.slice(1).flatMap(({ from }) =>
    [from - 1, from].map((uv) => ({
      offset: lowestUvShownAs(from) / GRADIENT_TOP_UV,
      stopColor: level[levelOf(uv).id],
    })),
  );
  return (
    <>
      <Defs>
        <LinearGradient
          id={id}
          gradientUnits="userSpaceOnUse"
          x1={0}
          x2={0}
          y1={y(0)}
          y2={y(GRADIENT_TOP_UV)}
        >
          {stops.map((stop, index) => (
            <Stop key={index} {...stop} />
          ))}
        </LinearGradient>
      </Defs>
      <Path
        d={runs.map((run) => area(across, y(0), up)(run)).join('')}
        fill={`url(#${id})`}
        fillOpacity={0.22}
      />
      <Path
        d={runs.map((run) => line(across, up)(run)).join('')}
        fill="none"
        stroke={`url(#${id})`}
        strokeWidth={series.points.length > DENSE_POINTS ? 2 : 3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <BarMarks series={{ ...series, points: runs.filter((run) => run.length === 1).flat() }} x={x} y={y} />
    </>
  );
}

export function BarMarks({ series, x, y }: Props): ReactNode {
  const { level } = usePalette();
  const width = Math.max(2, Math.min(28, (x(series.step) - x(0)) * 0.72));
  return series.points.map((point) => {
    const height = Math.max(2, y(0) - y(point.uv));
    return (
      <Rect
        key={point.x}
        x={x(point.x) - width / 2}
        y={y(0) - height}
        width={width}
        height={height}
        rx={Math.min(4, width / 3)}
        fill={level[levelOf(point.uv).id]}
      />
    );
  });
}
