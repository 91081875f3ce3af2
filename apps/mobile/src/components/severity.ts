import { colors } from "@/theme/tokens";
import type { IconName } from "./Icon";

export const SEVERITY_STYLES = {
  info: { icon: "information-circle", color: colors.textSecondary },
  success: { icon: "checkmark-circle", color: colors.ongoing },
  warning: { icon: "warning", color: colors.warning },
  offline: { icon: "cloud-offline-outline", color: colors.warning },
  error: { icon: "alert-circle", color: colors.danger },
} satisfies Record<string, { icon: IconName; color: string }>;

export type Severity = keyof typeof SEVERITY_STYLES;
