import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useIsOffline } from "@/api/connectivity";
import { openSignIn } from "@/auth/signInFlow";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { InlineAlert } from "@/components/InlineAlert";
import { RingedIcon } from "@/components/RingedIcon";
import { RowGroup } from "@/components/RowGroup";
import { useI18n } from "@/i18n/useI18n";
import { layout } from "@/theme/layout";
import { colors, spacing } from "@/theme/tokens";
import { LanguageRow } from "./LanguageRow";

export function VisitorProfile(): ReactElement {
  const { t } = useI18n();
  const isOffline = useIsOffline();
  return (
    <>
      <RowGroup>
        <View style={styles.prompt}>
          <RingedIcon name="bookmark-outline" />
          <AppText variant="title" style={layout.centeredText}>
            {t("profile.visitorTitle")}
          </AppText>
          <AppText color={colors.textMuted} style={layout.centeredText}>
            {t("profile.visitorMessage")}
          </AppText>
          {isOffline && <InlineAlert severity="offline" message={t("auth.offline")} />}
          <Button
            variant="primary"
            label={t("auth.signIn")}
            disabled={isOffline}
            onPress={openSignIn}
            style={styles.button}
          />
        </View>
      </RowGroup>
      <RowGroup>
        <LanguageRow />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: spacing.md, paddingTop: spacing.xl, paddingBottom: spacing.lg },
  button: { marginTop: spacing.sm },
});
