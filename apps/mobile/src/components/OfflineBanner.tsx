import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { useIsOffline, useLastSyncStore } from "@/api/connectivity";
import { type Translator, useI18n } from "@/i18n/useI18n";
import { layout } from "@/theme/layout";
import { colors, radius, spacing } from "@/theme/tokens";
import { formatDate, formatTime } from "@/time/format";
import { getParisDate } from "@/time/parisTime";
import { useNowMs } from "@/time/useNowMs";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

function describeDataAge(syncedAtMs: number | null, nowMs: number, translator: Translator): string {
  const { t, language } = translator;
  if (syncedAtMs === null) return t("common.offline");
  const syncDate = getParisDate(syncedAtMs);
  const time =
    syncDate === getParisDate(nowMs)
      ? formatTime(syncedAtMs, language)
      : formatDate(syncDate, "dayShortMonth", language);
  return t("common.offlineSince", { time });
}

/** Shows the age of the cached data while the app is offline, and nothing otherwise. */
export function OfflineBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const translator = useI18n();
  const nowMs = useNowMs();
  const syncedAtMs = useLastSyncStore((state) => state.syncedAtMs);
  const isOffline = useIsOffline();
  if (!isOffline) return null;
  return (
    <View role="status" style={[styles.banner, style]}>
      <Icon name="cloud-offline-outline" size={15} color={colors.warning} />
      <AppText variant="captionStrong" color={colors.warning} style={layout.shrink}>
        {describeDataAge(syncedAtMs, nowMs, translator)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    ...layout.row,
    alignSelf: "center",
    maxWidth: "100%",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.warningSurface,
  },
});
