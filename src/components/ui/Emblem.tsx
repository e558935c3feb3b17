import type { ReactNode } from 'react';
import { Image } from 'react-native';
import mark from '../../../assets/brand/mark.png';

export function Emblem({ size }: { size: number }): ReactNode {
  return <Image aria-hidden source={mark} style={{ width: size, height: size, borderRadius: size / 4 }} />;
}
