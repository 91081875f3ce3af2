import fc from "fast-check";
import { planLeg } from "./planLeg";
import { scheduleVisits } from "./scheduleVisits";

const MINUTE_MS = 60_000;
const FIXED_TYPES = ["show", "watch_party"];
const FLEXIBLE_TYPES = ["presentation", "popup", "showroom", "sample_sale", "launch_party"];

const positions = fc
  .tuple(fc.nat(40), fc.nat(90))
  .map(([north, east]) => ({ lat: 48.84 + north / 1000, lng: 2.29 + east / 1000 }));

function generateQuarterHoursMs(minHours, maxHours) {
  return fc
    .integer({ min: minHours * 4, max: maxHours * 4 })
    .map((count) => count * 15 * MINUTE_MS);
}

/** One session in five belongs to the same event as the session before it. */
function buildDay({ drafts, ...options }) {
  const sessions = [];
  for (const [index, { eventType, position, startMs, lengthMs, repeatDraw }] of drafts.entries()) {
    const isRepeat = index > 0 && repeatDraw === 0;
    const event = isRepeat ? sessions[index - 1] : { eventId: `e${index}`, eventType, position };
    const endMs = startMs + (FIXED_TYPES.includes(event.eventType) ? lengthMs / 3 : lengthMs);
    sessions.push({ ...event, sessionId: `s${index}`, startMs, endMs });
  }
  return { sessions, options };
}

function sampleDays({ minLength, maxLength, lastStartHour, numRuns }) {
  const drafts = fc.record({
    eventType: fc.constantFrom(...FIXED_TYPES, ...FLEXIBLE_TYPES),
    position: positions,
    startMs: generateQuarterHoursMs(9, lastStartHour),
    lengthMs: generateQuarterHoursMs(0.5, 6),
    repeatDraw: fc.nat(4),
  });
  const days = fc.record({
    drafts: fc.array(drafts, { minLength, maxLength, size: "max" }),
    dayStartMs: generateQuarterHoursMs(8, 10),
    startPosition: fc.option(positions, { nil: undefined, freq: 2 }),
    visitMinutesByEventId: fc.record({ e0: fc.integer({ min: 15, max: 120 }) }),
    skippedSessionIds: fc.subarray(["s3"]),
  });
  return fc.sample(days, { seed: 6, numRuns, unbiased: true }).map(buildDay);
}

function computeLegMinutes(origin, destination) {
  if (!origin) return 0;
  const { standardRoute, alternativeRoute } = planLeg(origin, destination);
  return Math.min(standardRoute.minutes, alternativeRoute?.minutes ?? Infinity);
}

function computeDurationMs({ eventId, eventType, startMs, endMs }, options) {
  if (FIXED_TYPES.includes(eventType)) return endMs - startMs;
  const defaultMinutes = eventType === "launch_party" ? 90 : 45;
  const minutes = options.visitMinutesByEventId[eventId] ?? defaultMinutes;
  return Math.min(minutes * MINUTE_MS, endMs - startMs);
}

/** Weights the three objectives so that each outranks the next. */
function scoreVisit({ isFixed, travelMinutes }) {
  return (isFixed ? 1_000_000 : 0) + 10_000 - travelMinutes;
}

/** Returns the best score over every order of every subset of the sessions. */
function searchExhaustively({ sessions, options }) {
  const legMinutes = new Map(
    [options.startPosition, ...sessions.map(({ position }) => position)].map((origin) => [
      origin,
      new Map(sessions.map((session) => [session, computeLegMinutes(origin, session.position)])),
    ]),
  );
  function searchFrom(position, timeMs, remaining) {
    const scores = remaining.map((session) => {
      const travelMinutes = legMinutes.get(position).get(session);
      const startMs = Math.max(timeMs + travelMinutes * MINUTE_MS, session.startMs);
      const endMs = startMs + computeDurationMs(session, options);
      if (endMs > session.endMs) return 0;
      const isFixed = FIXED_TYPES.includes(session.eventType);
      const others = remaining.filter(({ eventId }) => eventId !== session.eventId);
      return scoreVisit({ isFixed, travelMinutes }) + searchFrom(session.position, endMs, others);
    });
    return Math.max(0, ...scores);
  }
  const allowed = sessions.filter(
    ({ sessionId }) => !options.skippedSessionIds.includes(sessionId),
  );
  return searchFrom(options.startPosition, options.dayStartMs, allowed);
}

function addSchedule(day) {
  return { ...day, ...scheduleVisits(day.sessions, day.options) };
}

const smallDays = sampleDays({ minLength: 2, maxLength: 7, lastStartHour: 13, numRuns: 200 }).map(
  addSchedule,
);
const largeDays = [
  ...sampleDays({ minLength: 8, maxLength: 39, lastStartHour: 20, numRuns: 15 }),
  ...sampleDays({ minLength: 40, maxLength: 40, lastStartHour: 20, numRuns: 3 }),
  ...sampleDays({ minLength: 100, maxLength: 100, lastStartHour: 20, numRuns: 1 }),
].map(addSchedule);
const allDays = [...smallDays, ...largeDays];

test("on 200 days of up to 7 sessions, the schedule is as good as exhaustive search", () => {
  const scores = smallDays.map(({ visits }) =>
    visits.reduce((total, visit) => total + scoreVisit(visit), 0),
  );

  expect(scores).toEqual(smallDays.map(searchExhaustively));
});

test("each visit has its full length inside its session's hours", () => {
  for (const { sessions, options, visits } of allDays) {
    for (const visit of visits) {
      const session = sessions.find(({ sessionId }) => sessionId === visit.sessionId);

      expect(visit.startMs).toBeGreaterThanOrEqual(session.startMs);
      expect(visit.endMs).toBeLessThanOrEqual(session.endMs);
      expect(visit.endMs - visit.startMs).toBe(computeDurationMs(session, options));
    }
  }
});

test("each leg fits between the end of one visit and the arrival at the next", () => {
  for (const { sessions, options, visits } of allDays) {
    let previous = { position: options.startPosition, endMs: options.dayStartMs };
    for (const visit of visits) {
      const { position } = sessions.find(({ sessionId }) => sessionId === visit.sessionId);
      const travelMs = computeLegMinutes(previous.position, position) * MINUTE_MS;

      expect(visit.arrivalMs).toBeGreaterThanOrEqual(previous.endMs + travelMs);
      expect(visit.arrivalMs).toBeLessThanOrEqual(visit.startMs);
      previous = { position, endMs: visit.endMs };
    }
  }
});

test("each event is either visited or listed as unscheduled, once", () => {
  for (const { sessions, visits, unscheduledEvents } of allDays) {
    const eventIds = [...visits, ...unscheduledEvents].map(({ eventId }) => eventId);

    expect(eventIds.sort()).toEqual([...new Set(sessions.map(({ eventId }) => eventId))].sort());
  }
});

test("on large days, flexible visits displace no fixed event", () => {
  for (const { sessions, options, visits } of largeDays) {
    const fixedSessions = sessions.filter(({ eventType }) => FIXED_TYPES.includes(eventType));

    const expectedCount = scheduleVisits(fixedSessions, options).visits.length;

    expect(visits.filter(({ isFixed }) => isFixed)).toHaveLength(expectedCount);
  }
});

test("the order of the input does not affect the schedule", () => {
  for (const { sessions, options, visits } of allDays.slice(150, 205)) {
    const schedule = scheduleVisits([...sessions].reverse(), options);

    expect(schedule.visits).toEqual(visits);
  }
});
