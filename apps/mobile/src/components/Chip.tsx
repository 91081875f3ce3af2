import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { layout } from "@/theme/layout";
import { colors, MIN_TOUCH_SIZE, radius, spacing } from "@/theme/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { SpringPressable } from "./SpringPressable";

type Props = {
  label: string;
  icon?: IconName;
  iconColor?: string;
  iconSize?: number;
  isSelected?: boolean;
  role?: "button" | "checkbox" | "radio";
  disabled?: boolean;
  "aria-label"?: string;
  /** Without `onPress`, the chip is a static tag. */
  onPress?: () => void;
};

export function Chip({
  label,
  icon,
  iconColor = colors.text,
  iconSize = 14,
  isSelected = false,
  role = "button",
  disabled,
  "aria-label": ariaLabel = label,
  onPress,
}: Props): ReactElement {
  const pill = (
    <View style={[styles.pill, isSelected && styles.selectedPill]}>
      {icon && (
        <Icon name={icon} size={iconSize} color={isSelected ? colors.textOnLight : iconColor} />
      )}
      <AppText
        variant="captionStrong"
        color={isSelected ? colors.textOnLight : colors.text}
        style={layout.shrink}
      >
        {label}
      </AppText>
    </View>
  );
  if (!onPress) return <View style={styles.target}>{pill}</View>;
  return (
    <SpringPressable
      role={role}
      aria-label={ariaLabel}
      aria-checked={role === "button" ? undefined : isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      {pill}
    </SpringPressable>
  );
}

export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  target: { maxWidth: "100%", minWidth: MIN_TOUCH_SIZE, paddingVertical: spacing.xs },
  pill: {
    minHeight: MIN_TOUCH_SIZE - 2 * spacing.xs,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedPill: { borderColor: colors.text, backgroundColor: colors.text },
});
