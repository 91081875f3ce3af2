import {
  type InfiniteData,
  keepPreviousData,
  type UseInfiniteQueryResult,
  useInfiniteQuery,
} from "@tanstack/react-query";
import { apiClient, type Schemas } from "@/api/client";
import { EDITOR_LIST_QUERY_NAME, getRecordPath } from "../form/records";
import type { EventStatus } from "./eventValues";

const PAGE_SIZE = 50;

type EventPage = Schemas["EditorEventPage"];
type EventList = { items: EventPage["items"]; statusCounts: EventPage["statusCounts"] | undefined };

/** An edit between two requests shifts the offsets, so an event can be in two pages. */
function mergePages({ pages }: InfiniteData<EventPage>): EventList {
  const itemsById = new Map(pages.flatMap((page) => page.items).map((item) => [item.id, item]));
  return { items: [...itemsById.values()], statusCounts: pages.at(-1)?.statusCounts };
}

/** The events that match `searchText`, most recently updated first. No `status` means any. */
export function useEditorEvents(
  status: EventStatus | undefined,
  searchText: string,
): UseInfiniteQueryResult<EventList> {
  return useInfiniteQuery({
    queryKey: [EDITOR_LIST_QUERY_NAME, "events", status, searchText],
    queryFn: async ({ pageParam: offset }) => {
      const params = { status, q: searchText, limit: PAGE_SIZE, offset };
      return (await apiClient.get<EventPage>("/editor/events", { params })).data;
    },
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      offset + PAGE_SIZE < page.totalCount ? offset + PAGE_SIZE : undefined,
    select: mergePages,
    placeholderData: keepPreviousData,
  });
}

export async function publishEvent(eventId: string): Promise<void> {
  await apiClient.post(`${getRecordPath("events", eventId)}/publish`);
}

export async function cancelEvent(eventId: string): Promise<void> {
  await apiClient.post(`${getRecordPath("events", eventId)}/cancel`);
}

export async function deleteDraft(eventId: string): Promise<void> {
  await apiClient.delete(getRecordPath("events", eventId));
}
