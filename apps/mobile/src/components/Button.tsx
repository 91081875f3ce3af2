import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { layout } from "@/theme/layout";
import { applyOpacity, colors, MIN_TOUCH_SIZE, radius, spacing } from "@/theme/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { SpringPressable } from "./SpringPressable";

const LABEL_COLORS = {
  primary: colors.textOnAccent,
  secondary: colors.text,
  danger: colors.danger,
  link: colors.accent,
};

type Props = {
  label: string;
  onPress: () => void;
  /** A screen has one `primary` button. */
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isBusy?: boolean;
  disabled?: boolean;
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = "secondary",
  icon,
  isBusy = false,
  disabled = false,
  "aria-label": ariaLabel = label,
  style,
}: Props): ReactElement {
  const color = LABEL_COLORS[variant];
  return (
    <SpringPressable
      aria-label={ariaLabel}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {variant === "primary" && (
        <LinearGradient
          colors={[colors.accent, colors.accentEnd]}
          start={[0, 0.5]}
          end={[1, 0.5]}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.content}>
        {isBusy && <ActivityIndicator size="small" color={color} />}
        {icon && !isBusy && <Icon name={icon} size={18} color={color} />}
        <AppText variant="bodyStrong" color={color} style={[layout.shrink, layout.centeredText]}>
          {label}
        </AppText>
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
  },
  content: { ...layout.row, justifyContent: "center" },
  primary: { overflow: "hidden" },
  secondary: { backgroundColor: colors.button, borderWidth: 1, borderColor: colors.border },
  danger: { backgroundColor: applyOpacity(colors.danger, 0.14) },
  link: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingHorizontal: 0 },
});
