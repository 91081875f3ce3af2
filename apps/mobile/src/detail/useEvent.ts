import { useQuery } from "@tanstack/react-query";
import { useBookmarkedEvents } from "@/bookmarks/queries";
import type { RetryableQuery } from "@/components/QueryFallback";
import type { FashionEvent } from "@/events/event";
import { fetchEvent, useCatalog } from "@/events/queries";

/** Reads an event from the catalog or the bookmarks, and downloads it if neither has it. */
export function useEvent(eventId: string): RetryableQuery & { event: FashionEvent | undefined } {
  const hasId = (event: FashionEvent): boolean => event.id === eventId;
  const publishedEvent = useCatalog().data?.events.find(hasId);
  const bookmarkedEvent = useBookmarkedEvents().events?.find(hasId);
  const cachedEvent = publishedEvent ?? bookmarkedEvent;
  const { data, error, refetch } = useQuery({
    queryKey: ["event", eventId],
    queryFn: () => fetchEvent(eventId),
    enabled: !cachedEvent,
  });
  return { event: cachedEvent ?? data, error, refetch };
}
