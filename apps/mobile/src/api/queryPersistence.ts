import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { Query } from "@tanstack/react-query";
import {
  type Persister,
  persistQueryClientRestore,
  persistQueryClientSave,
} from "@tanstack/react-query-persist-client";
import { createChunkedStorage } from "@/storage/chunkedStorage";
import { queryClient } from "./queryClient";

/** The first key element of each query that is available offline. */
const PERSISTED_QUERY_NAMES = ["catalog", "bookmarks", "optIns"];

// One storage key per query, so that a failed catalog write or read cannot cost the bookmarks.
const persistedQueries = PERSISTED_QUERY_NAMES.map((name) => ({
  name,
  persister: createAsyncStoragePersister({
    storage: createChunkedStorage(AsyncStorage),
    key: `query:${name}`,
    throttleTime: 0,
  }),
}));

export async function restorePersistedQueries(): Promise<void> {
  await Promise.allSettled(
    persistedQueries.map(({ name, persister }) => {
      queryClient.setQueryDefaults([name], { gcTime: Infinity });
      return persistQueryClientRestore({ queryClient, persister, maxAge: Infinity });
    }),
  );
}

function persistQueryChanges(name: string, persister: Persister): () => void {
  const queryCache = queryClient.getQueryCache();
  // A query whose last refetch failed still has data worth keeping.
  const shouldDehydrateQuery = (query: Query): boolean =>
    query.queryKey[0] === name && query.state.data !== undefined;
  const getData = (): unknown => queryCache.getAll().find(shouldDehydrateQuery)?.state.data;
  let persistedData = getData();

  return queryCache.subscribe(({ type }) => {
    if ((type !== "updated" && type !== "removed") || getData() === persistedData) return;
    persistedData = getData();
    void persistQueryClientSave({
      queryClient,
      persister,
      dehydrateOptions: { shouldDehydrateQuery, shouldDehydrateMutation: () => false },
    });
  });
}

/** Writes a persisted query to storage whenever its data changes. */
export function startQueryPersistence(): () => void {
  const unsubscribers = persistedQueries.map(({ name, persister }) =>
    persistQueryChanges(name, persister),
  );
  return () => {
    for (const unsubscribe of unsubscribers) unsubscribe();
  };
}
