import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, motion, radius, space } from '../../constants/metrics';
import { showToast } from '../../state/app';
import { useApp, useAppState } from '../../state/hooks/useApp';
import { paletteStyles } from '../../state/hooks/usePalette';
import { Across, Action, IconAction, layout, Words } from '../ui';

/** Clears the tab bar, or a screen's main button. */
const LIFT = 80;

export function ToastHost(): ReactNode {
  const app = useApp();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const toast = useAppState((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    // A problem stays until it is dismissed.
    const timer = toast.undo && setTimeout(() => showToast(app, null), motion.toastMs);
    return () => clearTimeout(timer);
  }, [app, toast]);

  function undo(): void {
    showToast(app, null);
    toast?.undo?.();
  }

  if (!toast) return null;
  return (
    <View style={[styles.host, { bottom: bottom + LIFT }]}>
      <Across role="alert" gap="small" style={styles.toast}>
        <Words as="label" style={layout.fill}>
          {toast.text}
        </Words>
        {toast.undo && <Action kind="plain" label="Undo" onPress={undo} />}
        <IconAction label="Dismiss" icon="close" onPress={() => showToast(app, null)} />
      </Across>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  host: { position: 'absolute', left: space.item, right: space.item, pointerEvents: 'box-none' },
  toast: {
    ...column,
    padding: space.small,
    paddingLeft: space.card,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: palette.lineStrong,
    backgroundColor: palette.card,
    boxShadow: `0 8px 28px -8px ${palette.scrim}`,
  },
}));
