import type { TextStyle } from 'react-native';

export const face = {
  serif: 'SourceSerif4_500Medium',
  sans: 'Figtree_400Regular',
  sansBold: 'Figtree_600SemiBold',
} as const;

// Each weight is its own font file, so no style sets fontWeight: Android would fake it or drop the font.
const serif = (fontSize: number, lineHeight: number, letterSpacing = 0): TextStyle => ({
  fontFamily: face.serif,
  fontVariant: ['lining-nums', 'tabular-nums'],
  fontSize,
  lineHeight,
  letterSpacing,
});

export const lettering = {
  // iOS shifts text upward when lineHeight is under the font's own (1.371 em). At these two sizes the shift
  // is visible, so they keep a full line height and their callers tighten it with negative margins.
  giant: serif(116, 160, -4),
  dial: serif(60, 84, -1),
  display: serif(34, 41, -0.4),
  title: serif(26, 32, -0.2),
  heading: serif(20, 26),
  strong: { fontFamily: face.sansBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: face.sans, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: face.sansBold, fontSize: 14, lineHeight: 19 },
  note: { fontFamily: face.sans, fontSize: 14, lineHeight: 19 },
  overline: {
    fontFamily: face.sansBold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 1.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type Lettering = keyof typeof lettering;

/** How far the system's text size may enlarge what is large already. */
export const MOST_GROWTH: Partial<Record<Lettering, number>> = {
  giant: 1,
  dial: 1,
  display: 1.4,
  title: 1.6,
};
