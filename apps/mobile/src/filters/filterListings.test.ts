import { createEvent, createSession, NOW_MS } from "@test/eventFactory";
import { parseEvent } from "@/events/event";
import sharedCases from "../../../../fixtures/event-filter-cases.json";
import { filterListings } from "./filterListings";
import { EMPTY_FILTERS, getWeekendRange } from "./filters";
import { rankEvents } from "./rankEvents";

function findEventIds(events, overrides, nowMs = NOW_MS, bookmarkedIds = new Set()) {
  const filters = { ...EMPTY_FILTERS, ...overrides };
  const listings = rankEvents(events, filters.dateRange, nowMs);
  return filterListings(listings, filters, bookmarkedIds).map(({ event }) => event.id);
}

describe("cases shared with the server", () => {
  const events = sharedCases.events.map((overrides) => {
    const fields = { ...sharedCases.eventDefaults, ...overrides };
    return parseEvent({ ...fields, brand: { name: fields.brandName } });
  });

  test.each(sharedCases.cases)("$name", ({ query, expectedIds }) => {
    const { startDate = null, endDate = null } = query;
    // The app holds published events, and downloads ended ones for a date range.
    const statuses = startDate || endDate ? ["published", "ended"] : ["published"];
    const filters = {
      searchText: query.q ?? "",
      types: query.type ?? [],
      categories: query.category ?? [],
      entries: query.entry ?? [],
      perks: query.perk ?? [],
      maxPriceEur: query.isFree ? 0 : (query.maxPriceEur ?? null),
      dateRange: { startDate, endDate },
    };

    const ids = findEventIds(
      events.filter(({ status }) => statuses.includes(status)),
      filters,
      Date.parse(sharedCases.now),
    );

    expect(ids).toEqual(expectedIds);
  });
});

test("search matches the category's translated label", () => {
  const events = [createEvent({ id: "rings", category: "jewelry" }), createEvent()];

  expect(findEventIds(events, { searchText: "bijoux" })).toEqual(["rings"]);
});

test("the On now filter drops upcoming events", () => {
  const upcomingEvent = createEvent({ sessions: [createSession("15:00", "16:00")] });
  const events = [createEvent({ id: "ongoing" }), upcomingEvent];

  expect(findEventIds(events, { isOngoingOnly: true })).toEqual(["ongoing"]);
});

test("the Saved filter keeps only bookmarked events", () => {
  const events = [createEvent({ id: "saved" }), createEvent()];

  const ids = findEventIds(events, { isBookmarkedOnly: true }, NOW_MS, new Set(["saved"]));

  expect(ids).toEqual(["saved"]);
});

test.each([
  ["2027-03-02", "2027-03-06"],
  ["2027-03-07", "2027-03-07"],
])("on %s, the weekend runs from %s to Sunday", (today, startDate) => {
  expect(getWeekendRange(today)).toEqual({ startDate, endDate: "2027-03-07" });
});
