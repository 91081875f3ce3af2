import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { RowGroup } from "@/components/RowGroup";
import { useI18n } from "@/i18n/useI18n";
import { layout } from "@/theme/layout";
import { colors } from "@/theme/tokens";
import { DiscardButton } from "./DiscardButton";

export function RestoredNotice({ onDiscard }: { onDiscard: () => void }): ReactElement {
  const { t } = useI18n();
  return (
    <RowGroup>
      <View style={layout.row}>
        <Icon name="create-outline" size={18} color={colors.warning} />
        <AppText variant="caption" color={colors.textSecondary} style={layout.fill}>
          {t("editor.unsaved.restored")}
        </AppText>
        <DiscardButton onDiscard={onDiscard} />
      </View>
    </RowGroup>
  );
}
