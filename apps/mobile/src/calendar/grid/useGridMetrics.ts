import { useWindowDimensions } from "react-native";
import { MIN_TOUCH_SIZE, spacing } from "@/theme/tokens";
import { MIN_BLOCK_MINUTES } from "./gridLayout";

export const BLOCK_GAP = 3;

const MAX_SCALE = 2;
const GUTTER_WIDTH = 56;
const MIN_COLUMN_WIDTH = 90;

type GridMetrics = {
  /** The system's text scale, which every other value follows. */
  scale: number;
  pointsPerMinute: number;
  gutterWidth: number;
  contentWidth: number;
  minColumnWidth: number;
};

export function useGridMetrics(): GridMetrics {
  const { width, fontScale } = useWindowDimensions();
  const scale = Math.min(Math.max(1, fontScale), MAX_SCALE);
  const gutterWidth = GUTTER_WIDTH * scale;
  return {
    scale,
    pointsPerMinute: ((MIN_TOUCH_SIZE + BLOCK_GAP) / MIN_BLOCK_MINUTES) * scale,
    gutterWidth,
    contentWidth: width - gutterWidth - spacing.md,
    minColumnWidth: MIN_COLUMN_WIDTH * scale,
  };
}
