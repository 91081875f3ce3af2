import { LinearGradient } from "expo-linear-gradient";
import { type ReactElement, useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import Animated, { type SharedValue } from "react-native-reanimated";
import { Chip } from "@/components/Chip";
import { useI18n } from "@/i18n/useI18n";
import { applyOpacity, colors, MIN_TOUCH_SIZE, spacing } from "@/theme/tokens";
import { type BlockGroup, computeColumnWidth } from "./gridLayout";
import { SessionBlock } from "./SessionBlock";
import { BLOCK_GAP, useGridMetrics } from "./useGridMetrics";
import { useStickyStyle } from "./useStickyStyle";

type Props = { group: BlockGroup; top: number; scrollOffset: SharedValue<number> };

/** Rounding limits a scroll to two renders per column. */
function roundToHalfColumn(offset: number, columnWidth: number): number {
  return (Math.round((2 * Math.max(0, offset)) / columnWidth) * columnWidth) / 2;
}

/** A group's blocks side by side. They scroll sideways rather than become too narrow to read. */
export function BlockColumns({ group, top, scrollOffset }: Props): ReactElement {
  const { t } = useI18n();
  const { pointsPerMinute, gutterWidth, contentWidth, minColumnWidth } = useGridMetrics();
  const scrollRef = useRef<ScrollView>(null);
  const [scrollX, setScrollX] = useState(0);
  const columnWidth = computeColumnWidth(group.columnCount, contentWidth, minColumnWidth);
  const height = (group.endMinute - group.startMinute) * pointsPerMinute;
  const stickyStyle = useStickyStyle(scrollOffset, top, height - MIN_TOUCH_SIZE);
  const firstHiddenIndex = Math.floor((scrollX + contentWidth + spacing.md) / columnWidth);
  const hiddenCount = group.blocks.filter((block) => block.columnIndex >= firstHiddenIndex).length;

  return (
    <View style={[styles.group, { top, left: gutterWidth, height }]}>
      <ScrollView
        ref={scrollRef}
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setScrollX(roundToHalfColumn(nativeEvent.contentOffset.x, columnWidth))
        }
      >
        <View style={{ width: Math.floor(columnWidth * group.columnCount) + spacing.md, height }}>
          {group.blocks.map((block) => (
            <SessionBlock
              key={block.entry.sessionId}
              block={block}
              frame={{
                x: block.columnIndex * columnWidth,
                y: (block.startMinute - group.startMinute) * pointsPerMinute + BLOCK_GAP / 2,
                width: block.columnSpan * columnWidth - BLOCK_GAP,
                height:
                  Math.round((block.endMinute - block.startMinute) * pointsPerMinute) - BLOCK_GAP,
              }}
              groupTop={top}
              scrollOffset={scrollOffset}
            />
          ))}
        </View>
      </ScrollView>
      {hiddenCount > 0 && (
        <View pointerEvents="box-none" style={styles.overflowEdge}>
          <LinearGradient
            colors={[applyOpacity(colors.background, 0.45), colors.background]}
            start={[0, 0.5]}
            end={[1, 0.5]}
            style={styles.fade}
          />
          <Animated.View style={stickyStyle}>
            <Chip
              isSelected
              label={`+${hiddenCount}`}
              aria-label={t("calendar.showHidden", { count: hiddenCount })}
              onPress={() => scrollRef.current?.scrollTo({ x: firstHiddenIndex * columnWidth })}
            />
          </Animated.View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { position: "absolute", right: 0 },
  overflowEdge: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.xs,
  },
  fade: { position: "absolute", inset: 0, pointerEvents: "none" },
});
