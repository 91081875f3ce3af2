import type { ReactElement } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";

const AnimatablePressable = Animated.createAnimatedComponent(Pressable);

// Reanimated skips the spring when the system's reduced-motion setting is on.
const PRESS_SPRING = { duration: 180, dampingRatio: 0.7 };
const PRESSED_SCALE_REDUCTION = 0.03;
const PRESSED_OPACITY_REDUCTION = 0.25;
const DISABLED_OPACITY = 0.5;

type Props = Omit<PressableProps, "style" | "onPressIn" | "onPressOut"> & {
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a button that shrinks and dims while it is pressed. */
export function SpringPressable({ style, disabled, ...pressableProps }: Props): ReactElement {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: disabled ? DISABLED_OPACITY : 1 - pressProgress.get() * PRESSED_OPACITY_REDUCTION,
    transform: [{ scale: 1 - pressProgress.get() * PRESSED_SCALE_REDUCTION }],
  }));
  return (
    <AnimatablePressable
      role="button"
      disabled={disabled}
      onPressIn={() => pressProgress.set(withSpring(1, PRESS_SPRING))}
      onPressOut={() => pressProgress.set(withSpring(0, PRESS_SPRING))}
      style={[style, pressStyle]}
      {...pressableProps}
    />
  );
}
