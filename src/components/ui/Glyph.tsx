import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactNode } from 'react';
import { usePalette } from '../../state/hooks/usePalette';
import type { Tone } from './Words';

export type GlyphName = ComponentProps<typeof Ionicons>['name'];

/** A decorative icon. What it means is said by the text or label beside it. */
export function Glyph({
  name,
  size = 20,
  tone = 'accent',
}: {
  name: GlyphName;
  size?: number;
  tone?: Tone;
}): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}
