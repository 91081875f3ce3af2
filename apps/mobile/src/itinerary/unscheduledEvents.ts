import type { Visit } from "./buildVisits";
import type { VisitWindow } from "./visitWindows";

export type UnscheduledReason =
  | { kind: "not_enough_time" }
  /** `eventId` is the scheduled fixed event that leaves no room for the visit. */
  | { kind: "overlaps_fixed_event"; eventId: string }
  | { kind: "skipped" }
  /** A fixed event that is under way at the day's start. */
  | { kind: "started_before_day_start" }
  | { kind: "ended_before_day_start" };

export type UnscheduledEvent = { eventId: string; sessionId: string; reason: UnscheduledReason };

type Context = { visits: Visit[]; dayStartMs: number; skippedSessionIds: readonly string[] };

function findReason(window: VisitWindow, context: Context): UnscheduledReason {
  const { session, isFixed, earliestStartMs, latestStartMs, durationMs } = window;
  const { visits, dayStartMs, skippedSessionIds } = context;
  if (skippedSessionIds.includes(session.sessionId)) return { kind: "skipped" };
  if (session.endMs <= dayStartMs) return { kind: "ended_before_day_start" };
  if (isFixed && session.startMs < dayStartMs) return { kind: "started_before_day_start" };
  const overlap = visits.find(
    (visit) =>
      visit.isFixed && visit.startMs < earliestStartMs + durationMs && latestStartMs < visit.endMs,
  );
  if (overlap) return { kind: "overlaps_fixed_event", eventId: overlap.eventId };
  return { kind: "not_enough_time" };
}

/** Lists each event without a visit once, with the reason for its last session of the day. */
export function listUnscheduledEvents(
  windows: VisitWindow[],
  context: Context,
): UnscheduledEvent[] {
  const lastWindows = new Map(windows.map((window) => [window.session.eventId, window]));
  for (const visit of context.visits) lastWindows.delete(visit.eventId);
  return [...lastWindows].map(([eventId, window]) => ({
    eventId,
    sessionId: window.session.sessionId,
    reason: findReason(window, context),
  }));
}
