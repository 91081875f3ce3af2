import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { SpringPressable } from "@/components/SpringPressable";
import { getLocalizedText } from "@/events/event";
import { openEventDetail } from "@/events/navigation";
import { useI18n } from "@/i18n/useI18n";
import { layout } from "@/theme/layout";
import { colors, spacing } from "@/theme/tokens";
import { formatTime, formatTimeRange } from "@/time/format";
import type { DayEntry } from "../plan/dayEntries";
import { StopBadge } from "./StopBadge";

export function StopRow({ stop, number }: { stop: DayEntry; number: number }): ReactElement {
  const { t, language } = useI18n();
  const title = getLocalizedText(stop.event.title, language);
  const earlyArrival =
    stop.arrivalMs < stop.startMs &&
    t("itinerary.arriveBy", { time: formatTime(stop.arrivalMs, language) });
  const hours = [formatTimeRange(stop, language), earlyArrival].filter(Boolean).join(" · ");
  return (
    <SpringPressable
      aria-label={t("itinerary.stop", { number, title, hours })}
      onPress={() => openEventDetail(stop.event.id)}
      style={styles.row}
    >
      <StopBadge label={String(number)} />
      <View style={styles.content}>
        <View style={layout.fill}>
          <AppText variant="headline" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            {hours}
          </AppText>
          <AppText variant="caption" color={colors.textMuted}>
            {stop.event.address}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={16} color={colors.textMuted} />
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm, paddingVertical: spacing.sm },
  content: { ...layout.row, flex: 1, paddingTop: 3 },
});
