import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { useI18n } from "@/i18n/useI18n";
import { radius } from "@/theme/tokens";
import { type LineId, METRO_LINES } from "./lines";

/** A metro line's round badge, in its official colors. */
export function LineBadge({ line, size = 24 }: { line: LineId; size?: number }): ReactElement {
  const { t } = useI18n();
  const { color, textColor } = METRO_LINES[line];
  return (
    <View
      accessible
      role="img"
      aria-label={t("metro.line", { line })}
      style={[styles.badge, { width: size, height: size, backgroundColor: color }]}
    >
      <AppText
        variant="captionStrong"
        color={textColor}
        allowFontScaling={false}
        style={{ fontSize: size * 0.56, lineHeight: size }}
      >
        {line.replace("bis", "b")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
});
