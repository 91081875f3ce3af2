import { type QueryKey, type UseQueryOptions, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { apiClient, type Schemas } from "@/api/client";
import { useUserId } from "@/auth/session";
import type { RetryableQuery } from "@/components/QueryFallback";
import { type FashionEvent, parseEvent } from "@/events/event";
import { applyChanges } from "./bookmarkQueue";
import { selectQueuedChanges, useBookmarkQueueStore } from "./queueStore";

async function fetchBookmarkedEvents(): Promise<FashionEvent[]> {
  const response = await apiClient.get<Schemas["BookmarkResponse"][]>("/bookmarks");
  return response.data.map((bookmark) => parseEvent(bookmark.event));
}

export function getBookmarksQueryKey(userId: string | undefined): QueryKey {
  return ["bookmarks", userId];
}

/** The bookmarked events as the server last confirmed them. */
export function getBookmarksQuery(userId: string | undefined): UseQueryOptions<FashionEvent[]> {
  return {
    queryKey: getBookmarksQueryKey(userId),
    queryFn: fetchBookmarkedEvents,
    enabled: userId !== undefined,
    refetchOnMount: false,
  };
}

/**
 * The member's bookmarked events, with queued changes applied and with cancelled and ended
 * events included. `events` is undefined for a visitor and before the first download.
 */
export function useBookmarkedEvents(): RetryableQuery & { events: FashionEvent[] | undefined } {
  const userId = useUserId();
  const { data, error, refetch } = useQuery(getBookmarksQuery(userId));
  const changes = useBookmarkQueueStore((state) => selectQueuedChanges(state, userId));
  const events = useMemo(() => data && applyChanges(data, changes), [data, changes]);
  return { events, error, refetch };
}

/** Subscribes to one event's state, so that a toggle re-renders only that event's controls. */
export function useIsBookmarked(eventId: string): boolean {
  const userId = useUserId();
  const { data: isConfirmed } = useQuery({
    ...getBookmarksQuery(userId),
    select: (events) => events.some((event) => event.id === eventId),
  });
  const queuedValue = useBookmarkQueueStore(
    (state) =>
      selectQueuedChanges(state, userId).find(({ event }) => event.id === eventId)?.isBookmarked,
  );
  return queuedValue ?? isConfirmed ?? false;
}
