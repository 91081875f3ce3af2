import type { Position } from "@/geo/position";
import { MINUTE_MS } from "@/time/parisTime";
import type { Visit } from "../buildVisits";
import { scheduleVisits } from "../scheduleVisits";
import type { UnscheduledEvent } from "../unscheduledEvents";
import type { DaySession } from "../visitWindows";
import { compareEntries, type DayEntry, isEntryActive } from "./dayEntries";

type PlanInput = {
  sessions: DaySession[];
  dayStartMs: number;
  startPosition?: Position;
  visitMinutesByEventId: Record<string, number>;
  skippedSessionIds: string[];
};

/** A day's schedule with the input that produced it. */
export type FittedPlan = PlanInput & { visits: Visit[]; unscheduledEvents: UnscheduledEvent[] };

export function buildDaySessions(entries: DayEntry[]): DaySession[] {
  return entries.filter(isEntryActive).map(({ event, sessionId, startMs, endMs }) => ({
    sessionId,
    eventId: event.id,
    eventType: event.type,
    position: { lat: event.lat, lng: event.lng },
    startMs,
    endMs,
  }));
}

/** Returns the cancelled entries, and those with a visit in `plan` at that visit's hours. */
export function applyPlan(entries: DayEntry[], plan: FittedPlan): DayEntry[] {
  const fittedEntries = entries.flatMap((entry) => {
    if (!isEntryActive(entry)) return [entry];
    const visit = plan.visits.find(({ sessionId }) => sessionId === entry.sessionId);
    if (!visit) return [];
    const { arrivalMs, startMs, endMs } = visit;
    return [{ ...entry, arrivalMs, startMs, endMs, isFitted: true }];
  });
  return fittedEntries.sort(compareEntries);
}

function findSession(sessions: DaySession[], visit: Visit): DaySession | undefined {
  return sessions.find(({ sessionId }) => sessionId === visit.sessionId);
}

/**
 * Schedules the other events after `lockedVisits`, and no earlier than `earliestMs`. The member
 * sets out from `currentPosition`, unless a locked visit is still to finish.
 */
function scheduleRemainder(
  input: PlanInput,
  lockedVisits: Visit[],
  earliestMs: number,
  currentPosition?: Position,
): FittedPlan {
  const lastVisit = lockedVisits.at(-1);
  const lastEndMs = lastVisit?.endMs ?? input.dayStartMs;
  const lastPosition = lastVisit
    ? findSession(input.sessions, lastVisit)?.position
    : input.startPosition;
  const { visits, unscheduledEvents } = scheduleVisits(
    input.sessions.filter(({ eventId }) =>
      lockedVisits.every((visit) => visit.eventId !== eventId),
    ),
    {
      ...input,
      dayStartMs: Math.max(earliestMs, lastEndMs),
      startPosition: lastEndMs > earliestMs ? lastPosition : (currentPosition ?? lastPosition),
    },
  );
  return { ...input, visits: [...lockedVisits, ...visits], unscheduledEvents };
}

/** Reschedules from `nowMs`. A visit stays as it is once the member has had to leave for it. */
function refitPlan(plan: FittedPlan, nowMs: number): FittedPlan {
  const lockedVisits = plan.visits.filter(
    ({ arrivalMs, travelMinutes }) => arrivalMs - travelMinutes * MINUTE_MS < nowMs,
  );
  return scheduleRemainder(plan, lockedVisits, nowMs);
}

export function createPlan(
  sessions: DaySession[],
  dayStartMs: number,
  startPosition?: Position,
): FittedPlan {
  const adjustments = { visitMinutesByEventId: {}, skippedSessionIds: [] };
  return scheduleRemainder({ sessions, dayStartMs, startPosition, ...adjustments }, [], dayStartMs);
}

/** Returns `plan` itself when `sessions` equals its input, and otherwise refits it. */
export function updateSessions(
  plan: FittedPlan,
  sessions: DaySession[],
  nowMs: number,
): FittedPlan {
  if (JSON.stringify(sessions) === JSON.stringify(plan.sessions)) return plan;
  const visits = plan.visits.filter((visit) => {
    const session = findSession(sessions, visit);
    const previousPosition = findSession(plan.sessions, visit)?.position;
    if (!session || JSON.stringify(session.position) !== JSON.stringify(previousPosition)) {
      return false;
    }
    return visit.isFixed
      ? visit.startMs === session.startMs && visit.endMs === session.endMs
      : visit.startMs >= session.startMs && visit.endMs <= session.endMs;
  });
  return refitPlan({ ...plan, sessions, visits }, nowMs);
}

/** Schedules the whole day again from `dayStartMs`, even if that time has passed. */
export function setDayStart(plan: FittedPlan, dayStartMs: number): FittedPlan {
  return scheduleRemainder({ ...plan, dayStartMs, startPosition: undefined }, [], dayStartMs);
}

/** Keeps only the finished visits and a fixed event that is under way. */
export function replanFromNow(plan: FittedPlan, nowMs: number, position?: Position): FittedPlan {
  const lockedVisits = plan.visits.filter(
    ({ isFixed, startMs, endMs }) => endMs <= nowMs || (isFixed && startMs < nowMs),
  );
  const start = lockedVisits.length === 0 && { dayStartMs: nowMs, startPosition: position };
  return scheduleRemainder({ ...plan, ...start }, lockedVisits, nowMs, position);
}

/** A visit that is under way keeps its start, and ends at closing time at the latest. */
export function setVisitMinutes(
  plan: FittedPlan,
  eventId: string,
  minutes: number,
  nowMs: number,
): FittedPlan {
  const visitMinutesByEventId = { ...plan.visitMinutesByEventId, [eventId]: minutes };
  const visit = plan.visits.find((other) => other.eventId === eventId);
  const session = visit && findSession(plan.sessions, visit);
  if (!session) return refitPlan({ ...plan, visitMinutesByEventId }, nowMs);
  const endMs = Math.min(visit.startMs + minutes * MINUTE_MS, session.endMs);
  const earlierVisits = plan.visits.filter(({ startMs }) => startMs < visit.startMs);
  const visits = [...earlierVisits, { ...visit, endMs }];
  return refitPlan({ ...plan, visitMinutesByEventId, visits }, nowMs);
}

/** Discards the session's visit, past or not, and looks for a new time from `nowMs`. */
export function rescheduleSession(plan: FittedPlan, sessionId: string, nowMs: number): FittedPlan {
  const visits = plan.visits.filter((visit) => visit.sessionId !== sessionId);
  return refitPlan({ ...plan, visits }, nowMs);
}

export function skipSession(plan: FittedPlan, sessionId: string, nowMs: number): FittedPlan {
  const skippedSessionIds = [...plan.skippedSessionIds, sessionId];
  return rescheduleSession({ ...plan, skippedSessionIds }, sessionId, nowMs);
}

export function restoreSession(plan: FittedPlan, sessionId: string, nowMs: number): FittedPlan {
  const skippedSessionIds = plan.skippedSessionIds.filter((id) => id !== sessionId);
  return refitPlan({ ...plan, skippedSessionIds }, nowMs);
}

/** The events that have no visit although the member did not skip them. */
export function listUnfittedEvents(plan: FittedPlan): UnscheduledEvent[] {
  return plan.unscheduledEvents.filter(({ reason }) => reason.kind !== "skipped");
}
