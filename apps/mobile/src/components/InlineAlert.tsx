import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { layout } from "@/theme/layout";
import { applyOpacity, radius, spacing } from "@/theme/tokens";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { SEVERITY_STYLES, type Severity } from "./severity";
import { useAnnouncement } from "./useAnnouncement";

type Props = { severity: Severity; message: string };

export function InlineAlert({ severity, message }: Props): ReactElement {
  const { icon, color } = SEVERITY_STYLES[severity];
  useAnnouncement(severity === "error" ? message : undefined);
  return (
    <View role="alert" style={[styles.alert, { backgroundColor: applyOpacity(color, 0.12) }]}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="caption" color={color} style={layout.fill}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  alert: {
    ...layout.row,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.sm,
  },
});
