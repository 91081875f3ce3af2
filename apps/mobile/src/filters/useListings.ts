import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { apiClient, type Schemas } from "@/api/client";
import { useBookmarkedEvents } from "@/bookmarks/queries";
import { type FashionEvent, parseEvent } from "@/events/event";
import { useCatalog } from "@/events/queries";
import { getParisDate } from "@/time/parisTime";
import { useNowMs } from "@/time/useNowMs";
import { filterListings } from "./filterListings";
import type { DateRange, Filters } from "./filters";
import { type Listing, rankEvents } from "./rankEvents";

const PAGE_SIZE = 500;

async function fetchEndedEvents(dateRange: DateRange): Promise<FashionEvent[]> {
  const events: Schemas["PublicEvent"][] = [];
  let totalCount = Infinity;
  for (let offset = 0; offset < totalCount; offset += PAGE_SIZE) {
    const { data } = await apiClient.get<Schemas["EventPage"]>("/events", {
      params: { ...dateRange, limit: PAGE_SIZE, offset },
    });
    events.push(...data.items);
    totalCount = data.totalCount;
  }
  return events.filter((event) => event.status === "ended").map(parseEvent);
}

type Listings = {
  listings: Listing[];
  /** The events that were searched. */
  allEvents: FashionEvent[];
  /** The request for ended events, which the catalog lacks. Null unless past days are covered. */
  endedEventsQuery: UseQueryResult<FashionEvent[]> | null;
};

export function useListings(filters: Filters): Listings {
  const { dateRange } = filters;
  const nowMs = useNowMs();
  const publishedEvents = useCatalog().data?.events;
  const bookmarks = useBookmarkedEvents();
  // Undefined unless it is filtered on, so that a bookmark toggle leaves `listings` identical.
  const bookmarkedEvents = filters.isBookmarkedOnly ? bookmarks.events : undefined;

  const coversPastDays = dateRange.startDate !== null && dateRange.startDate < getParisDate(nowMs);
  const endedEventsQuery = useQuery({
    queryKey: ["endedEvents", dateRange],
    queryFn: () => fetchEndedEvents(dateRange),
    enabled: coversPastDays,
  });
  const endedEvents = endedEventsQuery.data;

  const allEvents = useMemo(() => {
    const events = [...(endedEvents ?? []), ...(publishedEvents ?? [])];
    return [...new Map(events.map((event) => [event.id, event])).values()];
  }, [publishedEvents, endedEvents]);

  const rankedListings = useMemo(
    () => rankEvents(allEvents, dateRange, nowMs),
    [allEvents, dateRange, nowMs],
  );

  const listings = useMemo(
    () => filterListings(rankedListings, filters, new Set(bookmarkedEvents?.map(({ id }) => id))),
    [rankedListings, filters, bookmarkedEvents],
  );

  return { listings, allEvents, endedEventsQuery: coversPastDays ? endedEventsQuery : null };
}
