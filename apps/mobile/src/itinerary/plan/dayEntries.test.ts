import { createEvent, createSession, NOW_MS, TODAY } from "@test/eventFactory";
import { findOtherDate, groupEntriesByDate } from "./dayEntries";

test("a session past midnight is listed once, under the day it starts", () => {
  const party = createEvent({ sessions: [createSession("22:00", "02:00", "2027-03-05")] });

  expect([...groupEntriesByDate([party]).keys()]).toEqual(["2027-03-05"]);
});

test("a day's entries are in start order", () => {
  const evening = createEvent({ sessions: [createSession("19:00", "20:00")] });
  const morning = createEvent({ sessions: [createSession("09:00", "21:00")] });

  const entries = groupEntriesByDate([evening, morning]).get(TODAY);

  expect(entries.map(({ event }) => event)).toEqual([morning, evening]);
});

test.each([
  ["the next open day", ["2027-03-03", "2027-03-04", "2027-03-06"], "2027-03-06"],
  ["an earlier day to come when there is no later one", ["2027-03-03", "2027-03-04"], "2027-03-03"],
  ["no day that has passed", ["2027-03-01", "2027-03-04"], undefined],
])("findOtherDate returns %s", (_behavior, dates, expectedDate) => {
  const event = createEvent({
    sessions: dates.map((date) => createSession("10:00", "19:00", date)),
  });

  expect(findOtherDate(event, "2027-03-04", NOW_MS)).toBe(expectedDate);
});
