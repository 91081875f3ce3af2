import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import type { IconName } from "@/components/Icon";
import { RingedIcon } from "@/components/RingedIcon";
import { useAnnouncement } from "@/components/useAnnouncement";
import { useI18n } from "@/i18n/useI18n";
import { layout } from "@/theme/layout";
import { colors, spacing } from "@/theme/tokens";
import { useSignInFlowStore } from "./signInFlow";

const PENDING_ACTION_KEYS = { bookmark: "auth.thenSave", optIn: "auth.thenPreview" } as const;

type Props = { icon?: IconName; title: string; children: ReactNode };

export function StepHeader({ icon, title, children }: Props): ReactElement {
  const { t } = useI18n();
  const pendingAction = useSignInFlowStore((state) => state.pendingAction);
  useAnnouncement(title);
  return (
    <View style={styles.header}>
      {icon && <RingedIcon name={icon} />}
      <AppText variant="title" style={layout.centeredText}>
        {title}
      </AppText>
      <AppText color={colors.textSecondary} style={layout.centeredText}>
        {children}
      </AppText>
      {pendingAction && (
        <AppText variant="caption" color={colors.textMuted} style={layout.centeredText}>
          {t(PENDING_ACTION_KEYS[pendingAction.type], { name: pendingAction.name })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.sm, paddingTop: spacing.md },
});
