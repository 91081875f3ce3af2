import { type ReactElement, type ReactNode, useMemo, useRef } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedScrollHandler, useSharedValue } from "react-native-reanimated";
import { AppText } from "@/components/AppText";
import { useI18n } from "@/i18n/useI18n";
import type { DayEntry } from "@/itinerary/plan/dayEntries";
import { layout } from "@/theme/layout";
import { applyOpacity, colors, radius, spacing } from "@/theme/tokens";
import { formatIsoTime, formatTime } from "@/time/format";
import type { IsoDate } from "@/time/parisTime";
import { useNowMs } from "@/time/useNowMs";
import { BlockColumns } from "./BlockColumns";
import { computeGridLayout, getFocusMinute, getGridMinute } from "./gridLayout";
import { useGridMetrics } from "./useGridMetrics";

/** The height of the box in which an hour's line, or the now line, is centered. */
const RULE_HEIGHT = 36;
const FOCUS_MARGIN_MINUTES = 52;
const NOW_DOT_SIZE = 10;

type Props = { date: IsoDate; entries: DayEntry[]; footer: ReactNode };

export function HourGrid({ date, entries, footer }: Props): ReactElement {
  const { t, language } = useI18n();
  const nowMs = useNowMs();
  const { pointsPerMinute, gutterWidth } = useGridMetrics();
  const scrollRef = useRef<Animated.ScrollView>(null);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const hasScrolledRef = useRef(false);
  const grid = useMemo(() => computeGridLayout(entries, date), [entries, date]);
  const nowMinute = getGridMinute(nowMs, date);
  const hours = Array.from(
    { length: (grid.endMinute - grid.startMinute) / 60 + 1 },
    (_, index) => grid.startMinute / 60 + index,
  );

  function getRuleTop(minute: number): number {
    return (minute - grid.startMinute) * pointsPerMinute;
  }

  function scrollToFocusOnce(_width: number, contentHeight: number): void {
    if (hasScrolledRef.current || contentHeight === 0) return;
    hasScrolledRef.current = true;
    const y = getRuleTop(getFocusMinute(grid, nowMinute) - FOCUS_MARGIN_MINUTES);
    scrollRef.current?.scrollTo({ y: Math.max(0, y + RULE_HEIGHT / 2), animated: false });
  }

  return (
    <Animated.ScrollView
      ref={scrollRef}
      onScroll={handleScroll}
      onContentSizeChange={scrollToFocusOnce}
      style={layout.fill}
    >
      <View style={{ height: getRuleTop(grid.endMinute) + RULE_HEIGHT }}>
        {hours.map((hour) => (
          <View key={hour} aria-hidden style={[styles.rule, { top: getRuleTop(hour * 60) }]}>
            <AppText
              variant="caption"
              color={colors.textMuted}
              style={[styles.hourLabel, { width: gutterWidth }]}
            >
              {formatIsoTime(`${String(hour % 24).padStart(2, "0")}:00`, language)}
            </AppText>
            <View style={styles.hourLine} />
          </View>
        ))}
        {grid.groups.map((group) => (
          <BlockColumns
            key={group.startMinute}
            group={group}
            top={getRuleTop(group.startMinute) + RULE_HEIGHT / 2}
            scrollOffset={scrollOffset}
          />
        ))}
        {nowMinute >= grid.startMinute && nowMinute <= grid.endMinute && (
          <View
            accessible
            role="img"
            aria-label={t("calendar.now", { time: formatTime(nowMs, language) })}
            style={[styles.rule, { top: getRuleTop(nowMinute), left: gutterWidth - NOW_DOT_SIZE }]}
          >
            <View style={styles.nowDot} />
            <View style={styles.nowLine} />
          </View>
        )}
      </View>
      <View style={styles.footer}>{footer}</View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  rule: {
    position: "absolute",
    left: 0,
    right: 0,
    height: RULE_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    pointerEvents: "none",
  },
  hourLabel: { paddingRight: NOW_DOT_SIZE, fontSize: 12, textAlign: "right" },
  hourLine: { flex: 1, height: 1, backgroundColor: colors.button },
  nowDot: {
    width: NOW_DOT_SIZE,
    height: NOW_DOT_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  nowLine: { flex: 1, height: 1.5, backgroundColor: applyOpacity(colors.accent, 0.7) },
  footer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
