import { router } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { Screen } from "@/components/Screen";
import { StatusView } from "@/components/StatusView";
import { useI18n } from "@/i18n/useI18n";

export function NotFoundScreen(): ReactElement {
  const { t } = useI18n();
  return (
    <Screen>
      <StatusView
        icon="compass-outline"
        title={t("shell.notFoundTitle")}
        message={t("shell.notFoundMessage")}
      >
        <Button
          variant="primary"
          label={t("shell.backToMap")}
          onPress={() => router.dismissTo("/")}
        />
      </StatusView>
    </Screen>
  );
}
