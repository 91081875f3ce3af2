import NetInfo from "@react-native-community/netinfo";
import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { createPersistedStore } from "@/storage/createPersistedStore";

const OFFLINE_CHECK_INTERVAL_MS = 3_000;
const ONLINE_CHECK_INTERVAL_MS = 30_000;
const CHECK_TIMEOUT_MS = 8_000;

/** When the catalog was last confirmed as current, for the offline banner. */
export const useLastSyncStore = createPersistedStore<{ syncedAtMs: number | null }>("lastSync", {
  syncedAtMs: null,
});

/** Feeds React Query's online state. The app is online when the API's `/health` responds. */
export function startConnectivityMonitor(apiUrl: string): () => void {
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: "GET",
    reachabilityTest: async (response) => response.status === 200,
    reachabilityShortTimeout: OFFLINE_CHECK_INTERVAL_MS,
    reachabilityLongTimeout: ONLINE_CHECK_INTERVAL_MS,
    reachabilityRequestTimeout: CHECK_TIMEOUT_MS,
  });
  return NetInfo.addEventListener(({ isInternetReachable }) => {
    // The value is null while a check is in progress; the previous state holds until it ends.
    if (typeof isInternetReachable === "boolean") onlineManager.setOnline(isInternetReachable);
  });
}

export function checkConnectivity(): void {
  void NetInfo.refresh();
}

export function useIsOffline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => !onlineManager.isOnline());
}
