import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { charcoal, ivory, type Palette } from '../../constants/palettes';
import { useFacts } from './useApp';

export const PaletteContext = createContext(ivory);

/** The palette that the profile and the system call for. */
export function useChosenPalette(): Palette {
  const system = useColorScheme();
  const appearance = useFacts(({ profile }) => profile?.appearance ?? 'system');
  return (appearance === 'system' ? system : appearance) === 'dark' ? charcoal : ivory;
}

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** Makes a hook for a style sheet that is built once for each palette. */
export function paletteStyles<T extends StyleSheet.NamedStyles<T>>(build: (palette: Palette) => T): () => T {
  const sheets: Partial<Record<Palette['scheme'], T>> = {};
  const sheetFor = (palette: Palette): T => (sheets[palette.scheme] ??= StyleSheet.create(build(palette)));
  return function useStyles() {
    return sheetFor(usePalette());
  };
}
