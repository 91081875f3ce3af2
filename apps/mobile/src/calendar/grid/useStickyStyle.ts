import type { ViewStyle } from "react-native";
import { type AnimatedStyle, type SharedValue, useAnimatedStyle } from "react-native-reanimated";

/** Holds a view at `top` against the viewport's upper edge, moving it by `maxOffset` at most. */
export function useStickyStyle(
  scrollOffset: SharedValue<number>,
  top: number,
  maxOffset: number,
): AnimatedStyle<ViewStyle> {
  return useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(0, Math.min(scrollOffset.get() - top, maxOffset)) }],
  }));
}
