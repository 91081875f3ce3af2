import { millisecondsInMinute } from "date-fns/constants";
import type { Tour } from "./tourSearch";
import { EARLY_ARRIVAL_MS, getTravelMinutes } from "./visitWindows";

export type Visit = {
  sessionId: string;
  eventId: string;
  /** True for a show or a watch party, which keeps its published hours. */
  isFixed: boolean;
  /** The quicker route from the previous visit, or from the start position. */
  travelMinutes: number;
  /** When to be there: up to 10 minutes before a fixed event, and otherwise `startMs`. */
  arrivalMs: number;
  startMs: number;
  endMs: number;
};

const START_STEP_MS = 5 * millisecondsInMinute;

/**
 * Returns the visits of `tour` in order, the last one ending by `deadlineMs`. A flexible visit
 * starts on a multiple of 5 minutes where that costs no later visit and no early arrival.
 */
export function buildVisits(tour: Tour, deadlineMs = Infinity): Visit[] {
  if (tour.previous === null) return [];
  const { previous, last: window } = tour;
  const { session, isFixed, earliestStartMs, durationMs } = window;
  // `tour.endMs` is the earliest possible end, so an earlier deadline gives way to it.
  const latestEndMs = Math.max(tour.endMs, Math.min(deadlineMs, session.endMs));
  const latestStartMs = latestEndMs - durationMs;
  const marginMs = isFixed ? EARLY_ARRIVAL_MS : 0;
  const travelMinutes = getTravelMinutes(previous.last, window);
  const travelMs = travelMinutes * millisecondsInMinute;
  const visits = buildVisits(previous, latestStartMs - marginMs - travelMs);

  const departureMs = visits[visits.length - 1]?.endMs ?? previous.endMs;
  const earliestArrivalMs = departureMs + travelMs;
  const readyMs = Math.max(earliestArrivalMs, earliestStartMs);
  const startMs = Math.min(Math.ceil(readyMs / START_STEP_MS) * START_STEP_MS, latestStartMs);
  const arrivalMs = Math.max(earliestArrivalMs, startMs - marginMs);
  const { sessionId, eventId } = session;
  const endMs = startMs + durationMs;
  return [...visits, { sessionId, eventId, isFixed, travelMinutes, arrivalMs, startMs, endMs }];
}
