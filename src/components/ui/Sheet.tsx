import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, motion, radius, space } from '../../constants/metrics';
import { paletteStyles } from '../../state/hooks/usePalette';
import { IconAction } from './Action';
import { Across, Down, layout } from './Flow';
import { Words } from './Words';

interface Props {
  title: string;
  overline?: string;
  onClose: () => void;
  /** Stays in view above the scrolling content. */
  pinned?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

const RISE = {
  animationName: { from: { transform: [{ translateY: 80 }] }, to: { transform: [{ translateY: 0 }] } },
  animationDuration: motion.sheetMs,
  animationTimingFunction: 'ease-out' as const,
};

function SheetBody({ title, overline, onClose, pinned, footer, children }: Props): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const still = useReducedMotion();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: top + space.item }]}>
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[styles.sheet, { paddingBottom: bottom }, !still && RISE]}
      >
        <Down style={styles.head}>
          <Across>
            <Down fill gap="hair">
              {overline ? (
                <Words as="overline" tone="inkSoft" numberOfLines={1}>
                  {overline}
                </Words>
              ) : null}
              <Words as="title" role="heading">
                {title}
              </Words>
            </Down>
            <IconAction label="Close" icon="close" onPress={onClose} />
          </Across>
          {pinned}
        </Down>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={layout.shrink}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** A sheet over the current screen. It holds the focus, and closes with Back or Escape. */
export function Sheet(props: Props): ReactNode {
  // A Modal is presented above the navigator, so it would cover a route that opens over its screen.
  const isScreenFocused = useIsFocused();
  return (
    <Modal
      visible={isScreenFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      <SheetBody {...props} />
    </Modal>
  );
}

/** A sheet that is a route of its own. On a phone the navigator already presents it as a modal. */
export const RouteSheet = Platform.OS === 'web' ? Sheet : SheetBody;

const useStyles = paletteStyles((palette) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: palette.scrim },
  sheet: {
    ...column,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.sheet,
  },
  head: { padding: space.screen, paddingBottom: space.item },
  content: { paddingHorizontal: space.screen, paddingBottom: space.item, gap: space.item },
  footer: { paddingHorizontal: space.screen, paddingVertical: space.item, gap: space.small },
}));
