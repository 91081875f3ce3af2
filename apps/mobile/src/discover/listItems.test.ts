import { createEvent, createSession, NOW_MS } from "@test/eventFactory";
import { ANY_DATE } from "@/filters/filters";
import { rankEvents } from "@/filters/rankEvents";
import { parseParisDateTime } from "@/time/parisTime";
import { buildListItems, isSectionHeader } from "./listItems";

function buildHeaders(sessions, nowMs) {
  const events = sessions.map((session) => createEvent({ sessions: [session] }));
  return buildListItems(rankEvents(events, ANY_DATE, nowMs)).filter(isSectionHeader);
}

test("events are grouped as on now, then by Paris day", () => {
  const sessions = [
    createSession("00:00", "01:00", "2027-03-03"),
    createSession("23:30", "01:00"),
    createSession("15:00", "16:00"),
    createSession("11:00", "19:00"),
  ];

  expect(buildHeaders(sessions, NOW_MS)).toMatchObject([
    { phase: "ongoing", eventCount: 1 },
    { phase: "upcoming", date: "2027-03-02", eventCount: 2 },
    { phase: "upcoming", date: "2027-03-03", eventCount: 1 },
  ]);
});

test("Friday's party is listed once, as on now, at 00:30 on Saturday", () => {
  const party = createSession("22:00", "02:00", "2027-03-05");

  const headers = buildHeaders([party], parseParisDateTime("2027-03-06", "00:30"));

  expect(headers).toEqual([{ phase: "ongoing", date: "2027-03-05", eventCount: 1 }]);
});
