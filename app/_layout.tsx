import { useFonts } from 'expo-font';
import { hide } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { Routes } from '../src/components/shell/Routes';
import { ToastHost } from '../src/components/shell/ToastHost';
import { Crash, StorageTrouble } from '../src/components/shell/Trouble';
import { FONT_FILES } from '../src/constants/fontFiles';
import { useAppState } from '../src/state/hooks/useApp';

export { Crash as ErrorBoundary };

export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const storage = useAppState((state) => state.storage);
  // The splash stays until the profile is read, so that the first screen is in the right appearance.
  const ready = storage !== 'opening' && (fontsLoaded || fontError !== null);
  useEffect(() => {
    if (ready) hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <>
      {storage === 'open' ? <Routes /> : <StorageTrouble newer={storage === 'newer'} />}
      <ToastHost />
    </>
  );
}
