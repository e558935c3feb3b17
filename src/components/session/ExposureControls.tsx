import type { ReactNode } from 'react';
import { type Spf, SPFS } from '../../types';
import { Chips, type Choice, SwitchRow } from '../ui';

const SPF_CHOICES = SPFS.map((value): Choice<Spf> =>
  value === 0 ? { value, label: 'None' } : { value, label: String(value), spoken: `SPF ${value}` },
);

interface Props<T> {
  label: string;
  value: T;
  onChange: (value: T) => void;
}

export function SpfChips(props: Props<Spf>): ReactNode {
  return <Chips choices={SPF_CHOICES} {...props} />;
}

export function BeachRow({ label, ...rest }: Props<boolean>): ReactNode {
  return <SwitchRow icon="water-outline" title={label} detail="Sand and water add 25%" {...rest} />;
}
