import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius } from "@/theme/tokens";
import { Icon, type IconName } from "./Icon";

export function RingedIcon({ name }: { name: IconName }): ReactElement {
  return (
    <View style={styles.ring}>
      <View style={styles.disc}>
        <Icon name={name} size={28} color={colors.accent} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignSelf: "center",
    padding: 9,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  disc: {
    width: 56,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.background,
  },
});
