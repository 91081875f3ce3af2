import type { Position } from "@/geo/position";
import { getPlannedRouteKind, selectRoute } from "@/itinerary/legs/buildLeg";
import type { DayEntry } from "@/itinerary/plan/dayEntries";
import { planLeg, type Route } from "@/itinerary/planLeg";
import { MINUTE_MS } from "@/time/parisTime";

export type NextStop = {
  stop: DayEntry;
  previousStop: DayEntry | undefined;
  /** The time for travel between the member's earliest departure and the planned arrival. */
  availableMinutes: number;
  /** Null with neither a position nor a previous stop to set out from. */
  trip: { route: Route; departureMs: number } | null;
};

/** Returns the first of `stops` that has not started, with the latest departure that reaches it. */
export function findNextStop(
  stops: DayEntry[],
  userPosition: Position | null,
  nowMs: number,
): NextStop | null {
  const index = stops.findIndex(({ startMs }) => startMs >= nowMs);
  const stop = stops[index];
  if (!stop) return null;
  const previousStop = stops[index - 1];
  // The member cannot stay to the end of a previous stop that overlaps this one.
  const previousEndMs = previousStop && previousStop.endMs <= stop.startMs ? previousStop.endMs : 0;
  const availableMinutes = (stop.arrivalMs - Math.max(nowMs, previousEndMs)) / MINUTE_MS;
  const origin = userPosition ?? previousStop?.event;
  if (!origin) return { stop, previousStop, availableMinutes, trip: null };
  const route = selectRoute(
    planLeg(origin, stop.event),
    availableMinutes,
    getPlannedRouteKind(stop),
  );
  const departureMs = stop.arrivalMs - route.minutes * MINUTE_MS;
  return { stop, previousStop, availableMinutes, trip: { route, departureMs } };
}
