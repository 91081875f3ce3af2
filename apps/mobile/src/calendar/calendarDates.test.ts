import { createEvent, createSession } from "@test/eventFactory";
import { groupEntriesByDate } from "@/itinerary/plan/dayEntries";
import { parseParisDateTime } from "@/time/parisTime";
import { findDefaultDate } from "./calendarDates";

const FRIDAY = "2027-03-05";
const SATURDAY = "2027-03-06";

test.each([
  ["the next day with entries when today has none", "2027-03-02", "12:00", FRIDAY],
  ["today when it has entries", FRIDAY, "12:00", FRIDAY],
  ["yesterday while its party is still on", SATURDAY, "00:30", FRIDAY],
  ["today once every session has ended", SATURDAY, "02:00", SATURDAY],
])("the calendar opens on %s", (_behavior, date, time, expectedDate) => {
  const party = createEvent({ sessions: [createSession("22:00", "02:00", FRIDAY)] });

  const defaultDate = findDefaultDate(groupEntriesByDate([party]), parseParisDateTime(date, time));

  expect(defaultDate).toBe(expectedDate);
});
