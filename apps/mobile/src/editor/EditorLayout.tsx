import { router, Stack } from "expo-router";
import type { ReactElement } from "react";
import { useUser } from "@/auth/session";
import { Button } from "@/components/Button";
import { Screen } from "@/components/Screen";
import { StatusView } from "@/components/StatusView";
import { useI18n } from "@/i18n/useI18n";

/** Renders the editor routes for an editor, and an explanation for anyone else. */
export function EditorLayout(): ReactElement {
  const { t } = useI18n();
  if (useUser()?.role === "editor") return <Stack screenOptions={{ headerShown: false }} />;
  return (
    <Screen>
      <StatusView
        icon="lock-closed-outline"
        title={t("editor.forbiddenTitle")}
        message={t("editor.forbiddenMessage")}
      >
        <Button
          variant="primary"
          label={t("editor.openProfile")}
          onPress={() => router.dismissTo("/profile")}
        />
      </StatusView>
    </Screen>
  );
}
