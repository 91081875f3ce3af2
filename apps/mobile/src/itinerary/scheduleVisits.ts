import type { Position } from "@/geo/position";
import { buildVisits, type Visit } from "./buildVisits";
import { findBestTour } from "./findBestTour";
import { listUnscheduledEvents, type UnscheduledEvent } from "./unscheduledEvents";
import { buildVisitWindows, type DaySession } from "./visitWindows";

export type ScheduleOptions = {
  dayStartMs: number;
  /** Where the member is at `dayStartMs`. Without it, the day starts at the first visit. */
  startPosition?: Position;
  /** Replaces the default length of a visit. Fixed events keep their hours. */
  visitMinutesByEventId?: Readonly<Record<string, number>>;
  skippedSessionIds?: readonly string[];
};

export type Schedule = {
  visits: Visit[];
  /** The sum of each leg's quicker route, including the leg from `startPosition`. */
  travelMinutes: number;
  unscheduledEvents: UnscheduledEvent[];
};

/**
 * Fits one day's `sessions` into a schedule with at most one visit per event. It prefers, in this
 * order: more fixed events, more events, less travel, early arrival at fixed events, and an
 * earlier end.
 */
export function scheduleVisits(
  sessions: readonly DaySession[],
  options: ScheduleOptions,
): Schedule {
  const { dayStartMs, startPosition, visitMinutesByEventId = {}, skippedSessionIds = [] } = options;
  const windows = buildVisitWindows(sessions, visitMinutesByEventId);
  const tour = findBestTour(
    windows.filter(({ session }) => !skippedSessionIds.includes(session.sessionId)),
    { position: startPosition, travelMinutes: [] },
    dayStartMs,
  );
  const visits = buildVisits(tour);
  return {
    visits,
    travelMinutes: visits.reduce((total, visit) => total + visit.travelMinutes, 0),
    unscheduledEvents: listUnscheduledEvents(windows, { visits, dayStartMs, skippedSessionIds }),
  };
}
