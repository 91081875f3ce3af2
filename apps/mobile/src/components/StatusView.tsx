import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { colors, spacing } from "@/theme/tokens";
import { AppText } from "./AppText";
import type { IconName } from "./Icon";
import { RingedIcon } from "./RingedIcon";
import { useAnnouncement } from "./useAnnouncement";

type Props = {
  icon: IconName;
  title: string;
  message?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
};

/** An empty, error or offline state, centered in the available space. */
export function StatusView({ icon, title, message, children }: Props): ReactElement {
  useAnnouncement(title);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <RingedIcon name={icon} />
      <AppText variant="title" style={styles.text}>
        {title}
      </AppText>
      {!!message && (
        <AppText color={colors.textMuted} style={styles.text}>
          {message}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    padding: spacing.xl,
  },
  text: { maxWidth: 300, textAlign: "center" },
  actions: { minWidth: 240, maxWidth: "100%", gap: spacing.xs, marginTop: spacing.sm },
});
