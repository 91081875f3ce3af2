import { queryOptions, type UseQueryResult, useQuery } from "@tanstack/react-query";
import { apiClient, type Schemas } from "@/api/client";
import { useLastSyncStore } from "@/api/connectivity";
import { queryClient } from "@/api/queryClient";
import { applyCatalogResponse, type Catalog } from "./catalog";
import { type FashionEvent, parseEvent } from "./event";

// Live messages trigger most refetches. Polling covers networks that block WebSockets.
const CATALOG_POLL_INTERVAL_MS = 120_000;

const CATALOG_QUERY_KEY = ["catalog"];

async function fetchCatalog(): Promise<Catalog> {
  const catalog = queryClient.getQueryData<Catalog>(CATALOG_QUERY_KEY);
  const response = await apiClient.get<Schemas["CatalogResponse"]>("/catalog", {
    params: { sinceRevision: catalog?.revision },
  });
  const updatedCatalog = applyCatalogResponse(catalog, response.data);
  useLastSyncStore.setState({ syncedAtMs: Date.now() });
  return updatedCatalog;
}

export const catalogQuery = queryOptions({
  queryKey: CATALOG_QUERY_KEY,
  queryFn: fetchCatalog,
  structuralSharing: false,
  refetchInterval: CATALOG_POLL_INTERVAL_MS,
});

/** Reads the catalog. The shell's `useCatalogSync` keeps it current. */
export function useCatalog(): UseQueryResult<Catalog> {
  return useQuery({ ...catalogQuery, refetchOnMount: false, refetchInterval: false });
}

export async function fetchEvent(eventId: string): Promise<FashionEvent> {
  const path = `/events/${encodeURIComponent(eventId)}`;
  return parseEvent((await apiClient.get<Schemas["PublicEvent"]>(path)).data);
}
