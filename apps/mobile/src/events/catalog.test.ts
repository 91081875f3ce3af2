import { createEvent, serializeEvent } from "@test/eventFactory";
import fc from "fast-check";
import { applyCatalogResponse, findChangedEventIds } from "./catalog";

/** Builds the response that the server gives for `writes`, where write `i` has revision `i + 1`. */
function buildResponse(writes, sinceRevision) {
  const isFull = sinceRevision === undefined;
  const changedEvents = [
    ...new Map(writes.slice(sinceRevision).map((event) => [event.id, event])).values(),
  ];
  const removedEvents = changedEvents.filter(({ status }) => status !== "published");
  return {
    revision: writes.length,
    isFull,
    events: changedEvents.filter(({ status }) => status === "published").map(serializeEvent),
    removedIds: isFull ? [] : removedEvents.map(({ id }) => id),
  };
}

test("any series of deltas gives the same catalog as a full download", () => {
  const write = fc.record({
    id: fc.constantFrom("a", "b", "c", "d"),
    status: fc.constantFrom("published", "cancelled", "ended"),
    priceMin: fc.nat(50),
  });

  fc.assert(
    fc.property(fc.array(fc.array(write.map(createEvent)), { minLength: 1 }), (batches) => {
      const writes = [];
      let catalog;
      for (const batch of batches) {
        writes.push(...batch);
        catalog = applyCatalogResponse(catalog, buildResponse(writes, catalog?.revision));
      }

      const expected = applyCatalogResponse(undefined, buildResponse(writes));
      expect(new Set(catalog.events)).toEqual(new Set(expected.events));
    }),
    { seed: 1 },
  );
});

test("a full response replaces a catalog whose revision is ahead of the server's", () => {
  const catalog = { revision: 99, events: [createEvent({ id: "lost-in-restore" })] };
  const restoredEvent = createEvent();

  const result = applyCatalogResponse(catalog, buildResponse([restoredEvent]));

  expect(result).toEqual({ revision: 1, events: [restoredEvent] });
});

test("a delta changes only the events that it names", () => {
  const writes = ["unchanged", "edited", "cancelled"].map((id) => createEvent({ id }));
  const catalog = applyCatalogResponse(undefined, buildResponse(writes));
  writes.push(createEvent({ id: "edited" }), createEvent({ id: "cancelled", status: "cancelled" }));

  const result = applyCatalogResponse(catalog, buildResponse(writes, catalog.revision));

  expect(findChangedEventIds(catalog, result)).toEqual(new Set(["edited", "cancelled"]));
});
