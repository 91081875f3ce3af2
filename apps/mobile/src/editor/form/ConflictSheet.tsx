import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { useI18n } from "@/i18n/useI18n";
import { colors, spacing } from "@/theme/tokens";

type Props = { onOverwrite: () => void; onDiscard: () => void; onClose: () => void };

export function ConflictSheet({ onOverwrite, onDiscard, onClose }: Props): ReactElement {
  const { t } = useI18n();
  return (
    <Sheet label={t("editor.conflict.title")} onClose={onClose}>
      <AppText variant="title">{t("editor.conflict.title")}</AppText>
      <AppText color={colors.textSecondary}>{t("editor.conflict.message")}</AppText>
      <View style={styles.actions}>
        <Button label={t("editor.conflict.overwrite")} onPress={onOverwrite} />
        <Button variant="danger" label={t("editor.conflict.discard")} onPress={onDiscard} />
        <Button variant="link" label={t("editor.conflict.close")} onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.sm } });
