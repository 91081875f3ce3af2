import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import type { SharedValue } from "react-native-reanimated";
import { spacing } from "@/theme/tokens";
import { type BlockGroup, computeColumnWidth } from "./gridLayout";
import { SessionBlock } from "./SessionBlock";
import { BLOCK_GAP, useGridMetrics } from "./useGridMetrics";

type Props = { group: BlockGroup; top: number; scrollOffset: SharedValue<number> };

/** A group's blocks side by side. They scroll sideways rather than become too narrow to read. */
export function BlockColumns({ group, top, scrollOffset }: Props): ReactElement {
  const { pointsPerMinute, gutterWidth, contentWidth, minColumnWidth } = useGridMetrics();
  const columnWidth = computeColumnWidth(group.columnCount, contentWidth, minColumnWidth);
  const width = Math.floor(columnWidth * group.columnCount) + spacing.md;
  const height = (group.endMinute - group.startMinute) * pointsPerMinute;
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={[styles.group, { top, left: gutterWidth, height }]}
    >
      <View style={{ width, height }}>
        {group.blocks.map((block) => (
          <SessionBlock
            key={block.entry.sessionId}
            block={block}
            frame={{
              x: block.columnIndex * columnWidth,
              y: (block.startMinute - group.startMinute) * pointsPerMinute + BLOCK_GAP / 2,
              width: columnWidth - BLOCK_GAP,
              height:
                Math.round((block.endMinute - block.startMinute) * pointsPerMinute) - BLOCK_GAP,
            }}
            groupTop={top}
            scrollOffset={scrollOffset}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ group: { position: "absolute", right: 0 } });
