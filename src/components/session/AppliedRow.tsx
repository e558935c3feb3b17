import type { ReactNode } from 'react';
import { duration } from '../../engine/phrases';
import { formatTime, MINUTE } from '../../engine/zonedTime';
import type { ClockFace, Instant } from '../../types';
import { type Choice, PickerRow } from '../ui';

/** Today's last logged application, or so many milliseconds ago. */
export type Applied = 'last' | number;

const AGO = [0, 15, 30, 45, 60, 75, 90, 105, 120].map((minutes): Choice<Applied> => ({
  value: minutes * MINUTE,
  label: minutes === 0 ? 'Just now' : `${duration(minutes * MINUTE)} ago`,
}));

interface Props {
  value: Applied;
  onChange: (value: Applied) => void;
  last: Instant | null;
  face: ClockFace;
}

export function AppliedRow({ value, onChange, last, face }: Props): ReactNode {
  const logged: Choice<Applied>[] =
    last === null ? [] : [{ value: 'last', label: `At ${formatTime(last, face)}` }];
  return (
    <PickerRow
      icon="time-outline"
      title="Applied"
      choices={[...logged, ...AGO]}
      value={value}
      onChange={onChange}
    />
  );
}
