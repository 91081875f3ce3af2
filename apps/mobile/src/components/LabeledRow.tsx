import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { layout } from "@/theme/layout";
import { colors, spacing } from "@/theme/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { SpringPressable } from "./SpringPressable";

type Props = {
  label: string;
  labelColor?: string;
  value?: string;
  accessory?: ReactNode;
  /** Shown at the end of a row that has `onPress`. */
  icon?: IconName;
  disabled?: boolean;
  onPress?: () => void;
};

/** A row of a `RowGroup`. */
export function LabeledRow({
  label,
  labelColor = colors.textSecondary,
  value,
  accessory,
  icon = "chevron-forward",
  disabled,
  onPress,
}: Props): ReactElement {
  const content = (
    <View style={styles.content}>
      <AppText color={labelColor} style={styles.text}>
        {label}
      </AppText>
      {!!value && (
        <AppText variant="bodyStrong" style={styles.text}>
          {value}
        </AppText>
      )}
      {accessory}
    </View>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <SpringPressable
      aria-label={value ? `${label}, ${value}` : label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
      <Icon name={icon} size={18} color={colors.textMuted} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, minHeight: 48, paddingVertical: spacing.xs },
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
  text: { maxWidth: "100%" },
});
