import { type ReactElement, type ReactNode, useEffect } from "react";
import { type DimensionValue, type StyleProp, View, type ViewStyle } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { useI18n } from "@/i18n/useI18n";
import { colors, radius } from "@/theme/tokens";

const PULSE_DURATION_MS = 800;
const DIMMED_OPACITY = 0.45;

type GroupProps = { style?: StyleProp<ViewStyle>; children: ReactNode };

/** Pulses the `SkeletonBlock`s inside it together, and announces them as one loading region. */
export function SkeletonGroup({ style, children }: GroupProps): ReactElement {
  const { t } = useI18n();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(DIMMED_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={[style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

type BlockProps = { width?: DimensionValue; height: number; borderRadius?: number };

export function SkeletonBlock({
  width = "100%",
  height,
  borderRadius = radius.sm,
}: BlockProps): ReactElement {
  return <View style={{ width, height, borderRadius, backgroundColor: colors.button }} />;
}
