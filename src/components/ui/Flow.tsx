import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../constants/metrics';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  across: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  centred: { alignItems: 'center', justifyContent: 'center' },
});

export function Down({ gap = 'item', fill, style, ...rest }: Props): ReactNode {
  return <View style={[{ gap: space[gap] }, fill && layout.fill, style]} {...rest} />;
}

export function Across({ wrap, style, ...rest }: Props & { wrap?: boolean }): ReactNode {
  return <Down style={[layout.across, wrap && layout.wrap, style]} {...rest} />;
}
