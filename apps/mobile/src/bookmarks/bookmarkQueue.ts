import type { FashionEvent } from "@/events/event";

/** The change carries its event, so the calendar can show it before the server confirms. */
export type BookmarkChange = { event: FashionEvent; isBookmarked: boolean };

/** Appends `change` and drops any earlier change to the same event: the last change wins. */
export function enqueueChange(queue: BookmarkChange[], change: BookmarkChange): BookmarkChange[] {
  return [...queue.filter(({ event }) => event.id !== change.event.id), change];
}

/** Returns `events` as they will be once the server has accepted `changes`. */
export function applyChanges(events: FashionEvent[], changes: BookmarkChange[]): FashionEvent[] {
  if (changes.length === 0) return events;
  const eventsById = new Map(events.map((event) => [event.id, event]));
  for (const { event, isBookmarked } of changes) {
    if (!isBookmarked) eventsById.delete(event.id);
    else if (!eventsById.has(event.id)) eventsById.set(event.id, event);
  }
  return [...eventsById.values()];
}
