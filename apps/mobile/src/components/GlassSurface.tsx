import { BlurView } from "expo-blur";
import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { colors, radius } from "@/theme/tokens";

/** A pill over the map or a poster. Its fill keeps text legible on Android, which does not blur. */
export function GlassSurface({ style, children, ...viewProps }: ViewProps): ReactElement {
  return (
    <View style={[styles.surface, style]} {...viewProps}>
      <BlurView tint="dark" intensity={40} style={styles.backdrop}>
        <View style={styles.fill} />
      </BlurView>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    overflow: "hidden",
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  backdrop: { position: "absolute", inset: 0, zIndex: -1, pointerEvents: "none" },
  fill: { flex: 1, backgroundColor: colors.glass },
});
