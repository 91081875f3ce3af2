import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { SkeletonBlock, SkeletonGroup } from "@/components/Skeleton";
import { radius, spacing } from "@/theme/tokens";

const ROW_KEYS = ["a", "b", "c"];

type Props = { rowHeight: number; paddingHorizontal?: number };

export function RowsSkeleton({ rowHeight, paddingHorizontal = spacing.lg }: Props): ReactElement {
  return (
    <SkeletonGroup style={[styles.rows, { paddingHorizontal }]}>
      {ROW_KEYS.map((key) => (
        <SkeletonBlock key={key} height={rowHeight} borderRadius={radius.md} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ rows: { gap: spacing.sm } });
