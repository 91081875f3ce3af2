import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius, spacing } from "@/theme/tokens";

/** A card whose children are separated by hairlines. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.group}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.separator}>{row}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    paddingHorizontal: spacing.lg,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  separator: { borderTopWidth: 1, borderColor: colors.border },
});
