import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, spacing } from "@/theme/tokens";
import { AppText } from "./AppText";

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="overline" color={colors.textMuted}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
