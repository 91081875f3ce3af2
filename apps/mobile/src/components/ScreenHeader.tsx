import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { layout } from "@/theme/layout";
import { spacing } from "@/theme/tokens";
import { AppText } from "./AppText";
import { BackButton } from "./BackButton";

type Props = { title: string; accessory?: ReactNode };

/** The header of a pushed screen. */
export function ScreenHeader({ title, accessory }: Props): ReactElement {
  return (
    <View style={styles.header}>
      <BackButton />
      <AppText variant="title" numberOfLines={2} style={layout.fill}>
        {title}
      </AppText>
      {accessory}
    </View>
  );
}

/** The header of a tab. The accessory moves below the title when both do not fit. */
export function TabHeader({ title, accessory }: Props): ReactElement {
  return (
    <View style={[styles.header, styles.tabHeader]}>
      <AppText variant="largeTitle">{title}</AppText>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  tabHeader: { flexWrap: "wrap", justifyContent: "space-between", rowGap: spacing.xs },
});
