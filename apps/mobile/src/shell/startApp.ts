import { setApiUrl } from "@/api/client";
import { startConnectivityMonitor } from "@/api/connectivity";
import { queryClient, startFocusMonitor } from "@/api/queryClient";
import { restorePersistedQueries, startQueryPersistence } from "@/api/queryPersistence";
import { addSessionEndListener, restoreSession, type SessionEndReason } from "@/auth/session";
import { hideToast, showToast } from "@/components/toast";
import { catalogQuery } from "@/events/queries";
import { useFilterStore } from "@/filters/filterStore";
import { i18n } from "@/i18n/i18n";
import { startLanguageSelection } from "@/i18n/languagePreference";
import { closeOptInSheet } from "@/optins/optInSheetStore";
import type { Services } from "@/services/services";
import { loadFonts } from "@/theme/fonts";
import { startClock } from "@/time/useNowMs";
import { clearAccountStores, restorePersistedStores } from "./persistedStores";

function clearAccountData(reason: SessionEndReason): void {
  clearAccountStores(reason);
  closeOptInSheet();
  useFilterStore.setState({ isBookmarkedOnly: false });
  queryClient.removeQueries({
    predicate: ({ queryKey }) => queryKey[0] !== catalogQuery.queryKey[0],
  });
  if (reason === "expired") showToast({ severity: "info", message: i18n.t("auth.sessionExpired") });
  else hideToast();
}

/**
 * Restores everything that the first screen needs from the phone, without waiting for the
 * network. Resolves to the function that stops the monitors that it starts.
 */
export async function startApp(services: Services): Promise<() => void> {
  const { apiUrl, tokenStore, crashReporter } = services;
  setApiUrl(apiUrl);
  await Promise.all([
    loadFonts().catch(crashReporter.reportError),
    restorePersistedStores(),
    restorePersistedQueries(),
  ]);
  const stopFunctions = [
    startLanguageSelection(),
    startClock(),
    startFocusMonitor(),
    startConnectivityMonitor(apiUrl),
    startQueryPersistence(),
    addSessionEndListener(clearAccountData),
  ];
  await restoreSession(tokenStore);
  return () => {
    for (const stopFunction of stopFunctions) stopFunction();
  };
}
