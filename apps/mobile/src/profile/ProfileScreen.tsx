import Constants from "expo-constants";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useUser } from "@/auth/session";
import { AppText } from "@/components/AppText";
import { OfflineBanner } from "@/components/OfflineBanner";
import { Screen } from "@/components/Screen";
import { TabHeader } from "@/components/ScreenHeader";
import { useI18n } from "@/i18n/useI18n";
import { layout } from "@/theme/layout";
import { colors, spacing } from "@/theme/tokens";
import { MemberProfile } from "./MemberProfile";
import { VisitorProfile } from "./VisitorProfile";

export function ProfileScreen(): ReactElement {
  const { t } = useI18n();
  const user = useUser();
  return (
    <Screen>
      <TabHeader title={t("shell.tabs.profile")} accessory={<OfflineBanner />} />
      <ScrollView contentContainerStyle={styles.content}>
        {user ? <MemberProfile user={user} /> : <VisitorProfile />}
        <AppText variant="caption" color={colors.textMuted} style={layout.centeredText}>
          Épingle {Constants.expoConfig?.version}
          {"\n"}
          {t("profile.credits")}
        </AppText>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, padding: spacing.lg, paddingTop: spacing.sm },
});
