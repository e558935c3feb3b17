export const space = {
  hair: 2,
  tight: 4,
  small: 8,
  item: 12,
  wide: 16,
  card: 18,
  screen: 20,
  section: 28,
} as const;
export const radius = { mark: 6, chip: 12, field: 14, button: 18, card: 20, sheet: 28, round: 999 } as const;

/** The least width and height of anything that can be tapped. */
export const TARGET = 44;

/** Keeps content at a readable width on tablets. */
export const column = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;

export const motion = {
  pressedScale: 0.97,
  spring: { damping: 18, stiffness: 320, mass: 0.6 },
  sheetMs: 220,
  toastMs: 10_000,
} as const;
