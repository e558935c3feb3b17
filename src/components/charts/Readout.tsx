import type { ReactNode } from 'react';
import { uvWithLevel } from '../../engine/phrases';
import { Across, Down, layout, LevelTag, Words } from '../ui';

const STEPS: Record<string, number> = { increment: 1, decrement: -1, ArrowRight: 1, ArrowLeft: -1 };
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Props {
  title: string;
  name: string;
  uv: number;
  detail?: string;
  index: number;
  count: number;
  onMove: (index: number) => void;
}

/** A chart's value under the finger. To a screen reader or keyboard it is a slider over every value. */
export function Readout({ title, name, uv, detail, index, count, onMove }: Props): ReactNode {
  const move = (cause: string): void => {
    const step = STEPS[cause];
    if (step) onMove(index + step);
  };
  const keyboard = {
    onKeyDown: ({ nativeEvent }: { nativeEvent: { key: string } }) => move(nativeEvent.key),
  };
  return (
    <Down
      gap="tight"
      accessible
      tabIndex={0}
      accessibilityRole="adjustable"
      aria-label={`${title}, value by value`}
      aria-valuemin={0}
      aria-valuemax={count - 1}
      aria-valuenow={index}
      aria-valuetext={`${name}: UV ${uvWithLevel(uv)}. ${detail ?? ''}`.trim()}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => move(nativeEvent.actionName)}
      {...keyboard}
    >
      <Across wrap gap="tight" style={layout.spread}>
        <Words as="strong">{name}</Words>
        <LevelTag uv={uv} />
      </Across>
      {detail ? (
        <Words as="note" tone="inkSoft">
          {detail}
        </Words>
      ) : null}
    </Down>
  );
}
