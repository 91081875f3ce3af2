import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { colors, radius, spacing } from "@/theme/tokens";

type Props = { icon: IconName; title: string; children: ReactNode };

export function DetailRow({ icon, title, children }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.iconBox}>
        <Icon name={icon} size={18} color={colors.textSecondary} />
      </View>
      <View style={styles.content}>
        <AppText variant="bodyStrong" selectable>
          {title}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  iconBox: {
    width: 38,
    height: 38,
    alignItems: "center",
    justifyContent: "center",
    marginTop: 2,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  content: { flex: 1, justifyContent: "center", gap: 2 },
});
