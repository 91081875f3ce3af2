import { scheduleVisits } from "./scheduleVisits";

const PLACE_VENDOME = { lat: 48.8675, lng: 2.3294 };
/** A 15-minute walk from Place Vendôme. */
const PALAIS_BRONGNIART = { lat: 48.8692, lng: 2.3414 };
/** Between the two, a 7-minute walk from Place Vendôme. */
const RUE_GAILLON = { lat: 48.8683, lng: 2.3347 };
const AVENUE_GEORGE_V = { lat: 48.872, lng: 2.3006 };

function parseTime(time) {
  return Date.parse(`2027-03-02T${time}Z`);
}

function buildSession(id, eventType, hours, overrides = {}) {
  const [startMs, endMs] = hours.split("-").map(parseTime);
  const position = PLACE_VENDOME;
  return { sessionId: id, eventId: id, eventType, position, startMs, endMs, ...overrides };
}

function scheduleDay(sessions, options = {}) {
  return scheduleVisits(sessions, { dayStartMs: parseTime("09:00"), ...options });
}

function describeVisits({ visits }) {
  const formatTime = (timeMs) => new Date(timeMs).toISOString().slice(11, 16);
  return visits.map(
    ({ sessionId, startMs, endMs }) => `${sessionId} ${formatTime(startMs)}-${formatTime(endMs)}`,
  );
}

test("a day without sessions gives an empty schedule", () => {
  expect(scheduleDay([])).toEqual({ visits: [], travelMinutes: 0, unscheduledEvents: [] });
});

describe("the length of a visit", () => {
  test.each([
    ["show", "10:00-13:00"],
    ["watch_party", "10:00-13:00"],
    ["presentation", "10:00-10:45"],
    ["popup", "10:00-10:45"],
    ["showroom", "10:00-10:45"],
    ["sample_sale", "10:00-10:45"],
    ["launch_party", "10:00-11:30"],
  ])("to a three-hour %s is %s", (eventType, expected) => {
    const schedule = scheduleDay([buildSession("a", eventType, "10:00-13:00")]);

    expect(describeVisits(schedule)).toEqual([`a ${expected}`]);
  });

  test("is the whole session if that is shorter", () => {
    const schedule = scheduleDay([buildSession("a", "presentation", "10:00-10:20")]);

    expect(describeVisits(schedule)).toEqual(["a 10:00-10:20"]);
  });

  test.each([
    ["showroom", "10:00-12:00"],
    ["show", "10:00-13:00"],
  ])("to a %s, overridden to 120 minutes, is %s", (eventType, expected) => {
    const sessions = [buildSession("a", eventType, "10:00-13:00")];

    const schedule = scheduleDay(sessions, { visitMinutesByEventId: { a: 120 } });

    expect(describeVisits(schedule)).toEqual([`a ${expected}`]);
  });

  test.each([0, -15, Number.NaN])("cannot be overridden to %d", (minutes) => {
    const sessions = [buildSession("a", "showroom", "10:00-13:00")];

    expect(() => scheduleDay(sessions, { visitMinutesByEventId: { a: minutes } })).toThrow(
      "must be positive",
    );
  });
});

describe("the choice of visits", () => {
  test("prefers one fixed event to two others", () => {
    const schedule = scheduleDay([
      buildSession("show", "show", "10:00-12:00"),
      buildSession("a", "popup", "10:00-12:00"),
      buildSession("b", "popup", "10:00-12:00"),
    ]);

    expect(describeVisits(schedule)).toEqual(["show 10:00-12:00"]);
  });

  test("takes the one session of an event that leaves room for another event", () => {
    const schedule = scheduleDay([
      buildSession("early", "show", "10:00-10:30", { eventId: "repeated" }),
      buildSession("late", "show", "15:00-15:30", { eventId: "repeated" }),
      buildSession("single", "show", "10:00-10:30"),
    ]);

    expect(describeVisits(schedule)).toEqual(["single 10:00-10:30", "late 15:00-15:30"]);
    expect(schedule.unscheduledEvents).toEqual([]);
  });

  test("relies on the alternative route where the standard one is too slow", () => {
    const schedule = scheduleDay([
      buildSession("a", "show", "10:00-10:30", { position: PALAIS_BRONGNIART }),
      buildSession("b", "show", "11:00-11:30", { position: AVENUE_GEORGE_V }),
    ]);

    expect(schedule.visits).toHaveLength(2);
  });

  test("counts the leg from the start position", () => {
    const sessions = [buildSession("a", "showroom", "08:00-19:00")];

    const schedule = scheduleDay(sessions, { startPosition: PALAIS_BRONGNIART });

    expect(describeVisits(schedule)).toEqual(["a 09:15-10:00"]);
    expect(schedule.travelMinutes).toBe(15);
  });
});

describe("the time of a visit", () => {
  test("moves after a show if that allows arrival 10 minutes early", () => {
    const schedule = scheduleDay([
      buildSession("showroom", "showroom", "10:00-19:00"),
      buildSession("show", "show", "10:45-11:15"),
    ]);

    expect(describeVisits(schedule)).toEqual(["show 10:45-11:15", "showroom 11:15-12:00"]);
    expect(schedule.visits[0].arrivalMs).toBe(parseTime("10:35"));
  });

  test("shortens the early arrival rather than lose an event", () => {
    const schedule = scheduleDay([
      buildSession("popup", "popup", "10:00-11:00"),
      buildSession("show", "show", "10:50-11:20"),
    ]);

    expect(schedule.visits[1]).toMatchObject({ sessionId: "show", arrivalMs: parseTime("10:45") });
  });

  test("is rounded up to five minutes where there is room", () => {
    const schedule = scheduleDay([
      buildSession("show", "show", "10:00-10:30"),
      buildSession("popup", "popup", "10:00-19:00", { position: RUE_GAILLON }),
    ]);

    expect(describeVisits(schedule)[1]).toBe("popup 10:40-11:25");
  });

  test("is not rounded at the cost of an early arrival", () => {
    const schedule = scheduleDay([
      buildSession("first", "show", "10:00-10:30"),
      buildSession("popup", "popup", "10:00-12:00", { position: RUE_GAILLON }),
      buildSession("second", "show", "11:30-12:00", { position: RUE_GAILLON }),
    ]);

    expect(describeVisits(schedule)[1]).toBe("popup 10:37-11:22");
  });
});

describe("the reason for an unscheduled event", () => {
  const longShow = buildSession("long", "show", "14:00-16:00");

  test.each([
    ["popup", "07:00-09:00", { kind: "ended_before_day_start" }],
    ["show", "08:45-09:15", { kind: "started_before_day_start" }],
    ["show", "15:30-16:30", { kind: "overlaps_fixed_event", eventId: "long" }],
    ["popup", "13:30-16:30", { kind: "overlaps_fixed_event", eventId: "long" }],
    ["popup", "07:00-09:30", { kind: "not_enough_time" }],
    ["show", "16:00-16:30", { kind: "not_enough_time" }],
  ])("is, for a %s at %s, %j", (eventType, hours, reason) => {
    const session = buildSession("a", eventType, hours, { position: PALAIS_BRONGNIART });

    const schedule = scheduleDay([longShow, session]);

    expect(schedule.unscheduledEvents).toEqual([{ eventId: "a", sessionId: "a", reason }]);
  });

  test("is skipped for a skipped session", () => {
    const schedule = scheduleDay([longShow], { skippedSessionIds: ["long"] });

    expect(schedule.unscheduledEvents).toMatchObject([{ reason: { kind: "skipped" } }]);
  });
});
