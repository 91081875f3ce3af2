import type { ReactElement } from "react";
import { type LayoutRectangle, StyleSheet, View } from "react-native";
import Animated, { type SharedValue } from "react-native-reanimated";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { SpringPressable } from "@/components/SpringPressable";
import { getLocalizedText } from "@/events/event";
import { EVENT_TYPE_ICONS } from "@/events/eventTypes";
import { openEventDetail } from "@/events/navigation";
import { useI18n } from "@/i18n/useI18n";
import { isEntryActive } from "@/itinerary/plan/dayEntries";
import { layout } from "@/theme/layout";
import { applyOpacity, colors, eventTypeColors, radius, spacing, typography } from "@/theme/tokens";
import { formatTime, formatTimeRange } from "@/time/format";
import type { GridBlock } from "./gridLayout";
import { useGridMetrics } from "./useGridMetrics";
import { useStickyStyle } from "./useStickyStyle";

const MIN_WIDE_WIDTH = 150;
const MIN_ADDRESS_WIDTH = 220;
const MAX_TITLE_LINES = 4;
const MIN_VISIBLE_TEXT_HEIGHT = 24;

type Props = {
  block: GridBlock;
  /** Relative to the block's group. */
  frame: LayoutRectangle;
  /** The group's offset in the grid. */
  groupTop: number;
  scrollOffset: SharedValue<number>;
};

/** A session on the grid. The text of a long block stays in view while the grid scrolls. */
export function SessionBlock({ block, frame, groupTop, scrollOffset }: Props): ReactElement {
  const { t, language } = useI18n();
  const { scale } = useGridMetrics();
  const { x, y, width, height } = frame;
  const stickyStyle = useStickyStyle(scrollOffset, groupTop + y, height - MIN_VISIBLE_TEXT_HEIGHT);

  const { entry, hasOverlap } = block;
  const { event } = entry;
  const isCancelled = !isEntryActive(entry);
  const color = isCancelled ? colors.textMuted : eventTypeColors[event.type];
  const title = getLocalizedText(event.title, language);
  const hours = formatTimeRange(entry, language);
  const status = isCancelled ? t("events.cancelled") : hasOverlap && t("calendar.overlap");
  const isWide = width >= MIN_WIDE_WIDTH * scale;
  const lineCount = Math.floor((height - spacing.xs) / (typography.caption.lineHeight * scale));
  const hasMarkerLine = hasOverlap && lineCount >= 4;
  const titleLineCount = Math.min(lineCount - (hasMarkerLine ? 2 : 1), MAX_TITLE_LINES);
  const hasSpareLine = lineCount > MAX_TITLE_LINES + 2;
  const marker = <Icon name="warning" size={13} color={colors.warning} />;

  function describeHours(): string {
    if (isCancelled) return t("events.cancelled");
    if (width >= MIN_ADDRESS_WIDTH * scale) return `${hours} · ${event.address}`;
    return isWide || hasSpareLine ? hours : formatTime(entry.startMs, language);
  }

  return (
    <SpringPressable
      aria-label={[title, hours, status].filter(Boolean).join(", ")}
      onPress={() => openEventDetail(event.id)}
      style={[
        styles.block,
        { left: x, top: y, width, height },
        !isCancelled && { borderLeftColor: color },
      ]}
    >
      <View style={[layout.fill, !isCancelled && { backgroundColor: applyOpacity(color, 0.13) }]}>
        <Animated.View style={[styles.text, stickyStyle]}>
          <View style={styles.titleRow}>
            {isWide && (
              <View style={styles.typeIcon}>
                <Icon name={EVENT_TYPE_ICONS[event.type]} size={13} color={color} />
              </View>
            )}
            <AppText
              variant="captionStrong"
              color={isCancelled ? colors.textMuted : colors.text}
              numberOfLines={titleLineCount}
              style={[layout.fill, isWide && styles.wideTitle, isCancelled && styles.struckTitle]}
            >
              {title}
            </AppText>
          </View>
          <View style={styles.detailRow}>
            {hasOverlap && !hasMarkerLine && marker}
            <AppText
              variant="caption"
              color={isCancelled ? colors.textMuted : colors.textSecondary}
              numberOfLines={hasSpareLine ? 2 : 1}
              style={layout.fill}
            >
              {describeHours()}
            </AppText>
          </View>
          {hasMarkerLine && (
            <View style={styles.detailRow}>
              {marker}
              <AppText variant="captionStrong" color={colors.warning}>
                {t("calendar.overlap")}
              </AppText>
            </View>
          )}
        </Animated.View>
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  block: {
    position: "absolute",
    overflow: "hidden",
    borderRadius: radius.sm,
    borderLeftWidth: 3,
    borderLeftColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  text: { paddingLeft: 6, paddingRight: spacing.xs, paddingVertical: spacing.xs },
  titleRow: { flexDirection: "row", gap: 5 },
  typeIcon: { paddingTop: 2 },
  wideTitle: { fontSize: 14 },
  struckTitle: { textDecorationLine: "line-through" },
  detailRow: { ...layout.row, gap: spacing.xs },
});
