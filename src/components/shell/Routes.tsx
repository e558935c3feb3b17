import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { useFacts } from '../../state/hooks/useApp';
import { usePalette } from '../../state/hooks/usePalette';
import { Crash } from './Trouble';
import { useSummons } from './useSummons';

const PAGES = ['session', 'summary', 'past/[id]', 'peaks/[id]', 'places', 'paywall', 'about/[page]'];
const SHEET = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

/** On its own, so that a change of route does not draw the navigator again. */
function Summons(): ReactNode {
  useSummons();
  return null;
}

export function Routes(): ReactNode {
  const { scheme, page } = usePalette();
  const onboarded = useFacts(({ profile }) => profile !== null);
  const theme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: page } };
  }, [scheme, page]);
  return (
    <ThemeProvider value={theme}>
      <Stack unstable_screenErrorBoundary={Crash} screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={onboarded}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="setup" options={SHEET} />
          {PAGES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={!onboarded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
      {onboarded && <Summons />}
    </ThemeProvider>
  );
}
