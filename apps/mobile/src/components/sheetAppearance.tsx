import type { BottomSheetBackgroundProps, BottomSheetProps } from "@gorhom/bottom-sheet";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius, spacing } from "@/theme/tokens";

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactElement {
  return (
    <View style={styles.handle}>
      <View style={styles.indicator} />
    </View>
  );
}

/** Props for every bottom sheet. They also replace the library's English accessibility labels. */
export const SHEET_APPEARANCE = {
  accessible: false,
  accessibilityLabel: null,
  accessibilityRole: null,
  backgroundComponent: SheetBackground,
  handleComponent: SheetHandle,
} satisfies Partial<BottomSheetProps>;

const styles = StyleSheet.create({
  background: {
    pointerEvents: "none",
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
  handle: { alignItems: "center", padding: spacing.sm },
  indicator: { width: 36, height: 4, borderRadius: 2, backgroundColor: colors.borderStrong },
});
