import type { Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_SPRING = { duration: 160, dampingRatio: 0.8 };
const PRESSED_OPACITY = 0.7;
const DISABLED_OPACITY = 0.5;

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  pressedScale?: number;
}

/** A Pressable that dims and shrinks while pressed. Its role defaults to button. */
export function Touchable({ style, pressedScale = 0.98, ...pressableProps }: TouchableProps) {
  const pressProgress = useSharedValue(0);
  const restingOpacity = pressableProps.disabled ? DISABLED_OPACITY : 1;
  const feedbackStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity * (1 - pressProgress.get() * (1 - PRESSED_OPACITY)),
    transform: [{ scale: 1 - pressProgress.get() * (1 - pressedScale) }],
  }));
  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={() => pressProgress.set(withSpring(1, PRESS_SPRING))}
      onPressOut={() => pressProgress.set(withSpring(0, PRESS_SPRING))}
      style={[style, feedbackStyle]}
    />
  );
}
