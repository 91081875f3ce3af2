import type { Schemas } from "@/api/client";
import { type FashionEvent, parseEvent } from "./event";

/** Every published event, as of the server's `revision`. */
export type Catalog = { revision: number; events: FashionEvent[] };

/** Applies a full or delta response. Unchanged events, and an unchanged catalog, keep identity. */
export function applyCatalogResponse(
  catalog: Catalog | undefined,
  response: Schemas["CatalogResponse"],
): Catalog {
  const { revision } = response;
  const receivedEvents = response.events.map(parseEvent);
  if (!catalog || response.isFull) return { revision, events: receivedEvents };
  if (revision === catalog.revision) return catalog;
  const changedIds = new Set([...response.removedIds, ...receivedEvents.map(({ id }) => id)]);
  const unchangedEvents = catalog.events.filter((event) => !changedIds.has(event.id));
  return { revision, events: [...unchangedEvents, ...receivedEvents] };
}

/** Returns the ids of the events that were added, replaced or removed between two catalogs. */
export function findChangedEventIds(previous: Catalog, current: Catalog): Set<string> {
  const previousEvents = new Set(previous.events);
  const currentEvents = new Set(current.events);
  const changedEvents = [
    ...previous.events.filter((event) => !currentEvents.has(event)),
    ...current.events.filter((event) => !previousEvents.has(event)),
  ];
  return new Set(changedEvents.map((event) => event.id));
}
