import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import {
  createAnimatedComponent,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { motion } from '../../constants/metrics';
import { feelTap } from '../../state/app';
import { useApp } from '../../state/hooks/useApp';

const AnimatedPressable = createAnimatedComponent(Pressable);

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** A button that gives under the finger, with a light haptic. */
export function Springy({ style, onPress, ...rest }: Props): ReactNode {
  const app = useApp();
  const scale = useSharedValue(1);
  const pressed = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => scale.set(withSpring(motion.pressedScale, motion.spring))}
      onPressOut={() => scale.set(withSpring(1, motion.spring))}
      onPress={() => {
        feelTap(app);
        onPress();
      }}
      style={[style, pressed]}
      {...rest}
    />
  );
}
