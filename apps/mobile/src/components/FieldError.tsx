import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { layout } from "@/theme/layout";
import { colors } from "@/theme/tokens";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { useAnnouncement } from "./useAnnouncement";

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" style={styles.error}>
      <Icon name="alert-circle" size={16} color={colors.danger} />
      <AppText variant="caption" color={colors.danger} style={layout.fill}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ error: { flexDirection: "row", gap: 6 } });
