import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Schemas } from "@/api/client";
import { AppText } from "@/components/AppText";
import { colors, radius, spacing } from "@/theme/tokens";

/** A brand's email, as the server rendered it. */
export function MessagePreview({ message }: { message: Schemas["RenderedMessage"] }): ReactElement {
  return (
    <View style={styles.card}>
      <AppText variant="bodyStrong" color={colors.textOnLight}>
        {message.subject}
      </AppText>
      <AppText color={colors.textOnLight}>{message.body}</AppText>
      <AppText variant="caption" color={colors.textMutedOnLight} style={styles.stopLink}>
        {message.stopLinkLabel}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, padding: spacing.lg, borderRadius: radius.md, backgroundColor: colors.text },
  stopLink: { textDecorationLine: "underline" },
});
