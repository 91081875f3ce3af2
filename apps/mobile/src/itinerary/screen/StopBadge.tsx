import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { colors, spacing } from "@/theme/tokens";

export const STOP_BADGE_SIZE = 28;

/** A stop's number in a square, which cannot be mistaken for a metro line's round badge. */
export function StopBadge({ label }: { label: string }): ReactElement {
  return (
    <View style={styles.badge}>
      <AppText variant="captionStrong" color={colors.textOnLight} allowFontScaling={false}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: STOP_BADGE_SIZE,
    height: STOP_BADGE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colors.sheet,
    backgroundColor: colors.text,
  },
});
