import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { type Lettering, lettering, MOST_GROWTH } from '../../constants/lettering';
import { usePalette } from '../../state/hooks/usePalette';

export type Tone = 'ink' | 'inkSoft' | 'accent' | 'onAccent' | 'danger' | 'onHero' | 'onHeroSoft';

interface Props extends TextProps {
  as?: Lettering;
  tone?: Tone;
  centred?: boolean;
}

const styles = StyleSheet.create({
  ...lettering,
  // Makes a word that is wider than its container wrap instead of overflow.
  base: { maxWidth: '100%' },
  centred: { textAlign: 'center' },
});

export function Words({ as = 'body', tone = 'ink', centred, style, ...rest }: Props): ReactNode {
  const color = usePalette()[tone];
  return (
    <Text
      maxFontSizeMultiplier={MOST_GROWTH[as] ?? 2}
      style={[styles.base, styles[as], { color }, centred && styles.centred, style]}
      {...rest}
    />
  );
}
