import type { ReactElement } from "react";
import { useI18n } from "@/i18n/useI18n";
import { colors } from "@/theme/tokens";
import { isDeviceOnParisTime } from "@/time/parisTime";
import { AppText } from "./AppText";

/** Says "Paris time" when the device's clock differs from Paris's at `timeMs`. */
export function ParisTimeNote({ timeMs }: { timeMs: number }): ReactElement | null {
  const { t } = useI18n();
  if (isDeviceOnParisTime(timeMs)) return null;
  return (
    <AppText variant="caption" color={colors.textMuted}>
      {t("common.parisTime")}
    </AppText>
  );
}
