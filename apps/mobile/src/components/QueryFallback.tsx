import type { ReactElement, ReactNode } from "react";
import { checkConnectivity, useIsOffline } from "@/api/connectivity";
import { getUserMessage } from "@/api/errors";
import { useI18n } from "@/i18n/useI18n";
import { Button } from "./Button";
import { StatusView } from "./StatusView";

export type RetryableQuery = { error: unknown; refetch: () => unknown };

type Props = { query: RetryableQuery; skeleton: ReactNode; offlineMessage?: string };

/** What a screen shows while `query` has no data: the offline state, the error, or `skeleton`. */
export function QueryFallback({ query, skeleton, offlineMessage }: Props): ReactElement {
  const { t } = useI18n();
  const isOffline = useIsOffline();
  if (isOffline) {
    return (
      <StatusView
        icon="cloud-offline-outline"
        title={t("common.offlineTitle")}
        message={offlineMessage ?? t("common.offlineMessage")}
      >
        <Button icon="refresh" label={t("common.retry")} onPress={checkConnectivity} />
      </StatusView>
    );
  }
  if (query.error) {
    return (
      <StatusView
        icon="alert-circle-outline"
        title={t("common.loadErrorTitle")}
        message={getUserMessage(query.error)}
      >
        <Button icon="refresh" label={t("common.retry")} onPress={query.refetch} />
      </StatusView>
    );
  }
  return <>{skeleton}</>;
}
