import { createEntry, GRAND_PALAIS, PLACE_DES_VOSGES } from "@test/entryFactory";
import { TODAY } from "@test/eventFactory";
import { getParisTime, parseParisDateTime } from "@/time/parisTime";
import {
  applyPlan,
  buildDaySessions,
  createPlan,
  listUnfittedEvents,
  replanFromNow,
  rescheduleSession,
  restoreSession,
  setDayStart,
  setVisitMinutes,
  skipSession,
  updateSessions,
} from "./fittedPlan";

function parseTime(time) {
  return parseParisDateTime(TODAY, time);
}

/** The event type also serves as the id of the event and of its session. */
function createDaySession(eventType, startTime, endTime) {
  const hours = { startMs: parseTime(startTime), endMs: parseTime(endTime) };
  return {
    sessionId: eventType,
    eventId: eventType,
    eventType,
    position: PLACE_DES_VOSGES,
    ...hours,
  };
}

function describeVisits({ visits }) {
  return visits.map(
    ({ eventId, startMs, endMs }) => `${eventId} ${getParisTime(startMs)}-${getParisTime(endMs)}`,
  );
}

const EARLY_MS = parseTime("08:00");
const SHOWROOM = createDaySession("showroom", "10:00", "14:00");
const SHOW = createDaySession("show", "15:00", "15:30");
const POPUP = createDaySession("popup", "09:00", "14:00");
const PLAN = createPlan([SHOWROOM, SHOW], EARLY_MS);

test("applying a plan shortens an opening to its visit and keeps a cancelled entry", () => {
  const entries = [
    createEntry("10:00", "19:00"),
    createEntry("12:00", "18:00", { status: "cancelled" }),
  ];

  const fittedEntries = applyPlan(entries, createPlan(buildDaySessions(entries), EARLY_MS));

  expect(fittedEntries.map(({ endMs }) => getParisTime(endMs))).toEqual(["10:45", "18:00"]);
});

test("a restored plan is not refitted while its sessions are unchanged", () => {
  const restoredPlan = JSON.parse(JSON.stringify(PLAN));

  expect(updateSessions(restoredPlan, [SHOWROOM, SHOW], parseTime("12:00"))).toBe(restoredPlan);
});

test("an event bookmarked at midday is scheduled from then, after the finished visits", () => {
  const plan = updateSessions(PLAN, [POPUP, SHOWROOM, SHOW], parseTime("12:00"));

  expect(describeVisits(plan)).toEqual([
    "showroom 10:00-10:45",
    "popup 12:00-12:45",
    "show 15:00-15:30",
  ]);
});

test("a refit keeps the show to which the member is already travelling", () => {
  const distantShow = { ...SHOW, position: GRAND_PALAIS };

  const plan = updateSessions(
    createPlan([SHOWROOM, distantShow], EARLY_MS),
    [POPUP, SHOWROOM, distantShow],
    parseTime("14:50"),
  );

  expect(describeVisits(plan)).toContain("show 15:00-15:30");
});

test("a show delayed after its start moves to its new hours", () => {
  const delayedShow = createDaySession("show", "17:00", "17:30");

  const plan = updateSessions(PLAN, [SHOWROOM, delayedShow], parseTime("15:10"));

  expect(describeVisits(plan)).toEqual(["showroom 10:00-10:45", "show 17:00-17:30"]);
});

test("a removed session loses its visit", () => {
  expect(describeVisits(updateSessions(PLAN, [SHOW], parseTime("12:00")))).toEqual([
    "show 15:00-15:30",
  ]);
});

test("the day's start holds through a later refit", () => {
  const plan = updateSessions(setDayStart(PLAN, parseTime("12:30")), [SHOWROOM], EARLY_MS);

  expect(describeVisits(plan)).toEqual(["showroom 12:30-13:15"]);
});

test.each(["08:00", "10:30"])("a visit lengthened at %s keeps its start", (time) => {
  const plan = setVisitMinutes(PLAN, "showroom", 60, parseTime(time));

  expect(describeVisits(plan)).toEqual(["showroom 10:00-11:00", "show 15:00-15:30"]);
});

test("a skipped session has no visit and does not count as unfitted", () => {
  const plan = skipSession(PLAN, "show", EARLY_MS);

  expect(describeVisits(plan)).toEqual(["showroom 10:00-10:45"]);
  expect(listUnfittedEvents(plan)).toEqual([]);
});

test("a restored session gets its visit back", () => {
  const plan = restoreSession(skipSession(PLAN, "show", EARLY_MS), "show", EARLY_MS);

  expect(plan.visits).toEqual(PLAN.visits);
});

test("a missed visit is rescheduled from the current time", () => {
  const plan = rescheduleSession(PLAN, "showroom", parseTime("12:00"));

  expect(describeVisits(plan)).toContain("showroom 12:00-12:45");
});

test("planning from now moves an unfinished visit by the travel from the member's position", () => {
  const plan = replanFromNow(PLAN, parseTime("10:30"), GRAND_PALAIS);

  expect(describeVisits(plan)).toContain("showroom 10:55-11:40");
});

test("planning from now keeps finished visits and a show that is under way", () => {
  expect(replanFromNow(PLAN, parseTime("15:10")).visits).toEqual(PLAN.visits);
});
