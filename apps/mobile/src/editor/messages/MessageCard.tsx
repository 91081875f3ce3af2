import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { RowGroup } from "@/components/RowGroup";
import { MESSAGE_KINDS } from "@/i18n/suggestedValues";
import { useI18n } from "@/i18n/useI18n";
import { layout } from "@/theme/layout";
import { colors, spacing } from "@/theme/tokens";
import { formatDate, formatTime } from "@/time/format";
import { getParisDate } from "@/time/parisTime";
import type { BrandMessage } from "./queries";

const COUNTERS = [
  { name: "deliveredCount", icon: "checkmark-circle", color: colors.ongoing },
  { name: "pendingCount", icon: "time", color: colors.warning },
  { name: "failedCount", icon: "alert-circle", color: colors.danger },
  { name: "skippedCount", icon: "remove-circle", color: colors.textMuted },
] as const;

/** A sent update with its delivery counts. */
export function MessageCard({ message }: { message: BrandMessage }): ReactElement {
  const { t, language } = useI18n();
  const createdAtMs = Date.parse(message.createdAt);
  const details = [
    MESSAGE_KINDS.formatValue(message.kind, language),
    formatDate(getParisDate(createdAtMs), "dayMonthYear", language),
    formatTime(createdAtMs, language),
  ];
  const counters = COUNTERS.filter(({ name }) => name === "deliveredCount" || message[name] > 0);
  return (
    <View style={styles.item}>
      <RowGroup>
        <View accessible style={styles.content}>
          <AppText variant="caption" color={colors.textMuted}>
            {details.join(" · ")}
          </AppText>
          <AppText variant="headline">{message.subject}</AppText>
          <AppText color={colors.textSecondary} numberOfLines={3}>
            {message.body}
          </AppText>
          <View aria-live="polite" style={styles.counters}>
            {counters.map(({ name, icon, color }) => (
              <View key={name} style={styles.counter}>
                <Icon name={icon} size={16} color={color} />
                <AppText variant="captionStrong" color={color}>
                  {t(`editorBrands.messages.${name}`, { count: message[name] })}
                </AppText>
              </View>
            ))}
          </View>
        </View>
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  content: { gap: spacing.xs, paddingVertical: spacing.md },
  counters: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.lg,
    paddingTop: spacing.xs,
  },
  counter: { ...layout.row, gap: spacing.xs },
});
