import { type ErrorBoundaryProps, router } from "expo-router";
import { type ReactElement, useEffect } from "react";
import { Button } from "@/components/Button";
import { Screen } from "@/components/Screen";
import { StatusView } from "@/components/StatusView";
import { useI18n } from "@/i18n/useI18n";
import { useServices } from "@/services/services";

/** The root error boundary's screen. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useI18n();
  const { crashReporter } = useServices();
  useEffect(() => crashReporter.reportError(error), [crashReporter, error]);

  async function returnToMap(): Promise<void> {
    await retry();
    router.replace("/");
  }

  return (
    <Screen>
      <StatusView
        icon="cut-outline"
        title={t("shell.crashTitle")}
        message={t("shell.crashMessage")}
      >
        <Button variant="primary" label={t("shell.backToMap")} onPress={returnToMap} />
      </StatusView>
    </Screen>
  );
}
