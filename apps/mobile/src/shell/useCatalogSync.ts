import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useIsOffline } from "@/api/connectivity";
import { queryClient } from "@/api/queryClient";
import { showToast } from "@/components/toast";
import { catalogQuery } from "@/events/queries";
import { type NotifierMessage, useServices } from "@/services/services";

/** A download already in progress may predate `revision`, so it is awaited and then checked. */
async function fetchCatalogRevision(revision: number): Promise<void> {
  const { queryKey } = catalogQuery;
  const fetchCatalog = (): Promise<void> =>
    queryClient.refetchQueries({ queryKey }, { cancelRefetch: false });
  if (queryClient.isFetching({ queryKey })) await fetchCatalog();
  if (queryClient.getQueryData(queryKey)?.revision !== revision) await fetchCatalog();
}

function handleMessage(message: NotifierMessage): void {
  if (message.type === "catalogChanged") void fetchCatalogRevision(message.revision);
  if (message.type === "announcement") showToast({ severity: "info", message: message.text });
}

/** Refreshes the catalog at startup, on reconnection, in the foreground and on live messages. */
export function useCatalogSync(): void {
  const { notifier } = useServices();
  const isOffline = useIsOffline();
  useQuery({ ...catalogQuery, notifyOnChangeProps: [] });
  useEffect(() => notifier.onMessage(handleMessage), [notifier]);
  useEffect(() => (isOffline ? undefined : notifier.register()), [notifier, isOffline]);
}
