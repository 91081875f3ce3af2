import { type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { layout } from "@/theme/layout";
import { colors, floatingShadow, radius, spacing } from "@/theme/tokens";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { SEVERITY_STYLES } from "./severity";
import { hideToast, useToastStore } from "./toast";

const SUCCESS_DURATION_MS = 2_500;
const DEFAULT_DURATION_MS = 6_000;

/** Renders the current toast. Touches pass through it, except on its action. */
export function ToastHost(): ReactElement | null {
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    const durationMs = toast.severity === "success" ? SUCCESS_DURATION_MS : DEFAULT_DURATION_MS;
    const timer = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { icon, color } = SEVERITY_STYLES[toast.severity];
  const { action } = toast;
  return (
    <Animated.View
      role="status"
      entering={FadeInUp.duration(180)}
      pointerEvents="box-none"
      style={[styles.toast, { top: insets.top + spacing.sm }]}
    >
      <View style={styles.message}>
        <Icon name={icon} color={color} />
        <AppText variant="captionStrong" style={layout.fill}>
          {toast.message}
        </AppText>
      </View>
      {action && (
        <Button
          variant="link"
          label={action.label}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    ...layout.row,
    position: "absolute",
    left: spacing.md,
    right: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.button,
    boxShadow: floatingShadow,
  },
  message: { ...layout.row, flex: 1, paddingVertical: spacing.md, pointerEvents: "none" },
});
