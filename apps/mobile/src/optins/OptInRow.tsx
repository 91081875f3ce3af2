import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useIsOffline } from "@/api/connectivity";
import { getUserMessage } from "@/api/errors";
import { AppText } from "@/components/AppText";
import { BrandAvatar } from "@/components/BrandAvatar";
import { Button } from "@/components/Button";
import { showToast } from "@/components/toast";
import { useI18n } from "@/i18n/useI18n";
import { layout } from "@/theme/layout";
import { colors, MIN_TOUCH_SIZE, radius, spacing } from "@/theme/tokens";
import { formatDate } from "@/time/format";
import { getParisDate } from "@/time/parisTime";
import { type OptIn, useStopOptIn } from "./queries";

export function OptInRow({ optIn }: { optIn: OptIn }): ReactElement {
  const { t, language } = useI18n();
  const isOffline = useIsOffline();
  const stopOptIn = useStopOptIn();
  const brand = optIn.brand.name;
  const date = formatDate(getParisDate(Date.parse(optIn.createdAt)), "dayMonth", language);

  function handleStop(): void {
    stopOptIn.mutateAsync(optIn.id).then(
      () => showToast({ severity: "success", message: t("optIns.stopped", { brand }) }),
      (error) => showToast({ severity: "error", message: getUserMessage(error) }),
    );
  }

  return (
    <View style={styles.row}>
      <BrandAvatar name={brand} logoUrl={optIn.brand.logoUrl} />
      <View style={layout.fill}>
        <AppText variant="bodyStrong">{brand}</AppText>
        <AppText variant="caption" color={colors.textMuted}>
          {t("optIns.since", { date })}
        </AppText>
      </View>
      <Button
        label={t("optIns.stop")}
        aria-label={t("optIns.stopBrand", { brand })}
        isBusy={stopOptIn.isPending}
        disabled={isOffline}
        onPress={handleStop}
        style={styles.stopButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, gap: spacing.md, paddingVertical: spacing.md },
  stopButton: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
  },
});
