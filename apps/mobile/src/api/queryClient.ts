import { focusManager, QueryClient, type QueryKey } from "@tanstack/react-query";
import { AppState } from "react-native";
import { isTimeoutError, isTransientError } from "./errors";

const MAX_RETRY_COUNT = 2;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // After a timeout the user has waited long enough; the screen offers Retry instead.
      retry: (failureCount, error) =>
        failureCount < MAX_RETRY_COUNT && isTransientError(error) && !isTimeoutError(error),
    },
    // A mutation fails at once when offline, instead of running later unannounced.
    mutations: { networkMode: "always" },
  },
});

/** Makes React Query refetch stale queries when the app returns to the foreground. */
export function startFocusMonitor(): () => void {
  const subscription = AppState.addEventListener("change", (appState) =>
    focusManager.setFocused(appState === "active"),
  );
  return () => subscription.remove();
}

/** Calls `listener` synchronously each time the query's existing data is replaced. */
export function subscribeToQueryData<Data>(
  queryKey: QueryKey,
  listener: (previous: Data, current: Data) => void,
): () => void {
  let latest = queryClient.getQueryData<Data>(queryKey);
  return queryClient.getQueryCache().subscribe(({ type }) => {
    if (type !== "updated") return;
    const previous = latest;
    latest = queryClient.getQueryData<Data>(queryKey);
    if (previous && latest && previous !== latest) listener(previous, latest);
  });
}
