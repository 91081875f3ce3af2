import { type ReactElement, useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { radius } from "@/theme/tokens";

const PULSE_DURATION_MS = 1_800;
const STATIC_PROGRESS = 0.55;

/** The halo of an ongoing event, which fills its parent. With reduced motion it stays still. */
export function Pulse({ color }: { color: string }): ReactElement {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(isMotionReduced ? STATIC_PROGRESS : 0);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 0.65 * (1 - progress.get()),
    transform: [{ scale: 0.55 + 0.45 * progress.get() }],
  }));

  useEffect(() => {
    if (isMotionReduced) return;
    const timing = { duration: PULSE_DURATION_MS, easing: Easing.out(Easing.quad) };
    progress.set(withRepeat(withTiming(1, timing), -1));
  }, [progress, isMotionReduced]);

  return <Animated.View style={[styles.halo, { backgroundColor: color }, pulseStyle]} />;
}

const styles = StyleSheet.create({
  halo: { position: "absolute", inset: 0, borderRadius: radius.pill, pointerEvents: "none" },
});
