import { QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { App } from '../../state/app';
import { AppContext } from '../../state/hooks/useApp';
import { useForeground } from '../../state/hooks/useForeground';
import { PaletteContext, useChosenPalette } from '../../state/hooks/usePalette';

function Themed({ children }: { children: ReactNode }): ReactNode {
  return <PaletteContext value={useChosenPalette()}>{children}</PaletteContext>;
}

export function Root({
  app,
  routes,
}: {
  app: App;
  routes: ComponentProps<typeof ExpoRoot>['context'];
}): ReactNode {
  useForeground(app);
  return (
    <AppContext value={app}>
      <QueryClientProvider client={app.queries}>
        <Themed>
          <GestureHandlerRootView>
            <ExpoRoot context={routes} />
          </GestureHandlerRootView>
        </Themed>
      </QueryClientProvider>
    </AppContext>
  );
}
