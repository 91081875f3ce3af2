import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SpringPressable } from "@/components/SpringPressable";
import { layout } from "@/theme/layout";
import { spacing } from "@/theme/tokens";

type Props = {
  /** The accessibility label. */
  label: string;
  path: string;
  /** A second control, at the end of the row. */
  accessory: ReactNode;
  children: ReactNode;
};

export function ListRow({ label, path, accessory, children }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <SpringPressable
        role="link"
        aria-label={label}
        onPress={() => router.navigate(path)}
        style={styles.link}
      >
        {children}
      </SpringPressable>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, gap: 0, paddingLeft: spacing.lg, paddingRight: spacing.xs },
  link: { ...layout.row, flex: 1, gap: 14, paddingVertical: spacing.sm },
});
