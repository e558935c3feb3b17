import { Fragment, type ReactNode } from 'react';
import { Line, Text, type TextProps } from 'react-native-svg';
import { face } from '../../constants/lettering';
import { usePalette } from '../../state/hooks/usePalette';
import { PLOT, type Scales, type Series } from './geometry';

export function AxisText(props: TextProps): ReactNode {
  return (
    <Text fontFamily={face.sans} fontSize={12} textAnchor="middle" fill={usePalette().inkSoft} {...props} />
  );
}

export function Axes({ series, x, y }: Scales & { series: Series }): ReactNode {
  const { line, lineStrong } = usePalette();
  return (
    <>
      <AxisText x={0} y={14} textAnchor="start" fontSize={11}>
        UV
      </AxisText>
      {y.ticks(4).map((uv) => (
        <Fragment key={uv}>
          <Line
            x1={PLOT.left}
            x2={x(series.domain[1])}
            y1={y(uv)}
            y2={y(uv)}
            stroke={uv === 0 ? lineStrong : line}
          />
          <AxisText x={PLOT.left - 8} y={y(uv) + 4} textAnchor="end">
            {String(uv)}
          </AxisText>
        </Fragment>
      ))}
      {series.ticks.map((tick) => (
        <AxisText key={tick.x} x={x(tick.x)} y={PLOT.height - 4}>
          {tick.label}
        </AxisText>
      ))}
    </>
  );
}
