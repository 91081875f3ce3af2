import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { useI18n } from "@/i18n/useI18n";
import { applyOpacity, colors, radius } from "@/theme/tokens";
import type { EventStatus } from "./eventValues";

const STATUS_COLORS: Record<EventStatus, string> = {
  draft: colors.warning,
  published: colors.ongoing,
  cancelled: colors.danger,
  ended: colors.textSecondary,
};

export function StatusBadge({ status }: { status: EventStatus }): ReactElement {
  const { t } = useI18n();
  const color = STATUS_COLORS[status];
  return (
    <View style={[styles.badge, { backgroundColor: applyOpacity(color, 0.12) }]}>
      <AppText variant="captionStrong" color={color}>
        {t(`editorEvents.status.${status}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: 2, borderRadius: radius.pill },
});
