import { createSession, TODAY } from "@test/eventFactory";
import {
  buildSession,
  buildShowSession,
  endsOnNextDay,
  getSessionParts,
  hasValidDuration,
  normalizeSessions,
  repeatSessions,
  updateSession,
} from "./formSessions";

describe("buildSession", () => {
  test("moves an end before the start to the next day", () => {
    const session = buildSession({ date: TODAY, startTime: "22:00", endTime: "02:00" });

    expect(session).toEqual({
      startMs: Date.parse("2027-03-02T21:00Z"),
      endMs: Date.parse("2027-03-03T01:00Z"),
    });
    expect(endsOnNextDay(session)).toBe(true);
  });

  test.each([
    ["24 hours", { date: TODAY, startTime: "10:00", endTime: "10:00" }, true],
    ["25 elapsed hours", { date: "2027-10-30", startTime: "10:00", endTime: "10:00" }, false],
    [
      "a start that the clocks skip",
      { date: "2027-03-28", startTime: "02:30", endTime: "03:00" },
      false,
    ],
  ])("validates a session of %s", (_name, parts, expected) => {
    expect(hasValidDuration(buildSession(parts))).toBe(expected);
  });
});

test("buildShowSession ends 30 minutes after the start", () => {
  expect(buildShowSession(TODAY, "23:45").endMs).toBe(Date.parse("2027-03-03T00:15+01:00"));
});

describe("updateSession", () => {
  // 02:30 occurs twice on this date; this is its second occurrence.
  const ambiguousSession = {
    id: "session-1",
    startMs: Date.parse("2027-10-31T02:30:15+01:00"),
    endMs: Date.parse("2027-10-31T05:00+01:00"),
  };

  test("keeps the exact instants when a picker confirms its value unchanged", () => {
    expect(updateSession(ambiguousSession, "startTime", "02:30", false)).toEqual(ambiguousSession);
  });

  test("keeps the id and the exact start when the end changes", () => {
    expect(updateSession(ambiguousSession, "endTime", "06:00", false)).toEqual({
      ...ambiguousSession,
      endMs: Date.parse("2027-10-31T06:00+01:00"),
    });
  });

  test.each([
    ["keeps the closing time when the opening time moves", "10:00", false, "13:00"],
    ["keeps the duration of a show", "10:00", true, "12:00"],
    ["keeps the duration when the start passes the end", "14:00", false, "16:00"],
  ])("%s", (_name, startTime, isShow, expectedEndTime) => {
    const session = updateSession(createSession("11:00", "13:00"), "startTime", startTime, isShow);

    expect(getSessionParts(session)).toEqual({ date: TODAY, startTime, endTime: expectedEndTime });
  });
});

describe("repeatSessions", () => {
  test("keeps the wall-clock hours across a daylight saving change", () => {
    const sessions = [createSession("11:00", "19:00", "2027-03-27")];

    expect(repeatSessions(sessions, "2027-03-27", "2027-03-28")).toEqual([
      sessions[0],
      { startMs: Date.parse("2027-03-28T09:00Z"), endMs: Date.parse("2027-03-28T17:00Z") },
    ]);
  });

  test("repeats every session of the source date, and no other", () => {
    const sessions = [
      createSession("18:00", "21:00", "2027-03-01"),
      createSession("10:00", "12:00"),
      createSession("14:00", "18:00"),
    ];

    const addedSessions = repeatSessions(sessions, TODAY, "2027-03-03").slice(sessions.length);

    expect(addedSessions.map(getSessionParts)).toEqual([
      { date: "2027-03-03", startTime: "10:00", endTime: "12:00" },
      { date: "2027-03-03", startTime: "14:00", endTime: "18:00" },
    ]);
  });

  test("returns null past the session limit", () => {
    expect(repeatSessions([createSession("10:00", "12:00")], TODAY, "2099-01-01")).toBeNull();
  });
});

test("normalizeSessions sorts, and keeps the stored one of two equal sessions", () => {
  const morning = createSession("10:00", "12:00");
  const evening = createSession("18:00", "20:00");
  const unsavedEvening = { ...evening, id: undefined };

  expect(normalizeSessions([unsavedEvening, evening, morning, unsavedEvening])).toEqual([
    morning,
    evening,
  ]);
});
