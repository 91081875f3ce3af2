import { useQuery } from "@tanstack/react-query";
import { Image } from "expo-image";
import { useEffect } from "react";
import { resolveApiUrl } from "@/api/client";
import { useIsOffline } from "@/api/connectivity";
import { queryClient, subscribeToQueryData } from "@/api/queryClient";
import { useUserId } from "@/auth/session";
import { type Catalog, findChangedEventIds } from "@/events/catalog";
import type { FashionEvent } from "@/events/event";
import { catalogQuery } from "@/events/queries";
import { flushBookmarkQueue } from "./bookmarkSync";
import { getBookmarksQuery, getBookmarksQueryKey } from "./queries";

const QUEUE_RETRY_INTERVAL_MS = 15_000;

function refetchIfBookmarkChanged(userId: string, previous: Catalog, current: Catalog): void {
  const queryKey = getBookmarksQueryKey(userId);
  const changedIds = findChangedEventIds(previous, current);
  if (queryClient.getQueryData<FashionEvent[]>(queryKey)?.some(({ id }) => changedIds.has(id))) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

function prefetchPosters(events: FashionEvent[]): void {
  const imageUrls = events
    .filter((event) => event.status === "published")
    .flatMap((event) => [event.posterThumbnailUrl, event.posterUrl].map(resolveApiUrl));
  if (imageUrls.length > 0) void Image.prefetch(imageUrls, "disk");
}

/** Keeps the member's bookmarks current, their queue moving and their posters on the phone. */
export function useBookmarkSync(): void {
  const userId = useUserId();
  const isOffline = useIsOffline();
  const { data: events } = useQuery({ ...getBookmarksQuery(userId), refetchOnMount: true });

  useEffect(() => {
    if (!userId || isOffline) return;
    void flushBookmarkQueue();
    const timer = setInterval(flushBookmarkQueue, QUEUE_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [userId, isOffline]);

  useEffect(() => {
    if (!userId) return;
    return subscribeToQueryData<Catalog>(catalogQuery.queryKey, (previous, current) =>
      refetchIfBookmarkChanged(userId, previous, current),
    );
  }, [userId]);

  useEffect(() => {
    if (events && !isOffline) prefetchPosters(events);
  }, [events, isOffline]);
}
