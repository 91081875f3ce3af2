import type { Position } from "@/geo/position";
import type { LineId } from "@/metro/lines";
import { getParisMinuteOfDay, MINUTE_MS } from "@/time/parisTime";
import type { DayEntry } from "../plan/dayEntries";
import { type LegPlan, planLeg, type Route } from "../planLeg";

export type RouteKind = keyof LegPlan;

/** The selected route between two consecutive sessions. */
type ItineraryLeg = {
  fromSessionId: string;
  toSessionId: string;
  mode: Route["mode"];
  minutes: number;
  boardStationId?: string;
  alightStationId?: string;
  /** The first change, if the route has two. */
  changeStationId?: string;
  lines: LineId[];
  feasible: boolean;
};

export type Leg = ItineraryLeg & {
  id: string;
  origin: Position;
  destination: Position;
  plan: LegPlan;
  route: Route;
  /** From the end of one session to the start of the next; negative when they overlap. */
  gapMinutes: number;
  departureMs: number;
};

const METRO_CLOSING_MINUTE = 60;
const METRO_OPENING_MINUTE = 5 * 60 + 30;

/** Returns true for a metro route that starts or ends between 01:00 and 05:30. */
export function isNightRoute(route: Route, departureMs: number): boolean {
  const minutesOfDay = [departureMs, departureMs + route.minutes * MINUTE_MS].map(
    getParisMinuteOfDay,
  );
  return (
    route.mode === "metro" &&
    minutesOfDay.some((minute) => minute >= METRO_CLOSING_MINUTE && minute < METRO_OPENING_MINUTE)
  );
}

export function isFallbackWalk(route: Route): boolean {
  return route.mode === "walk" && route.isFallback;
}

/**
 * Returns the route of `selectedKind`. Without a selection it returns the standard route, unless
 * that is the fallback walk or only the alternative takes at most `availableMinutes`.
 */
export function selectRoute(
  plan: LegPlan,
  availableMinutes: number,
  selectedKind?: RouteKind,
): Route {
  const { standardRoute, alternativeRoute } = plan;
  if (!alternativeRoute || selectedKind === "standardRoute") return standardRoute;
  if (selectedKind === "alternativeRoute" || isFallbackWalk(standardRoute)) return alternativeRoute;
  const isOnlyAlternativeFeasible =
    standardRoute.minutes > availableMinutes && alternativeRoute.minutes <= availableMinutes;
  return isOnlyAlternativeFeasible ? alternativeRoute : standardRoute;
}

/** A fitted plan is scheduled with each leg's quicker route, so that route starts selected. */
export function getPlannedRouteKind(destination: DayEntry): RouteKind | undefined {
  return destination.isFitted ? "alternativeRoute" : undefined;
}

export function buildLeg(
  origin: DayEntry,
  destination: DayEntry,
  selectedKindsByLegId: Record<string, RouteKind>,
): Leg {
  const id = `${origin.sessionId}-${destination.sessionId}`;
  const plan = planLeg(origin.event, destination.event);
  const gapMinutes = Math.floor((destination.startMs - origin.endMs) / MINUTE_MS);
  const selectedKind = selectedKindsByLegId[id] ?? getPlannedRouteKind(destination);
  const route = selectRoute(plan, gapMinutes, selectedKind);
  const { mode, minutes, segments } = route;
  return {
    id,
    fromSessionId: origin.sessionId,
    toSessionId: destination.sessionId,
    mode,
    minutes,
    boardStationId: segments[0]?.boardStation.id,
    alightStationId: segments.at(-1)?.alightStation.id,
    changeStationId: segments[1]?.boardStation.id,
    lines: segments.map(({ line }) => line),
    feasible: minutes <= gapMinutes,
    origin: origin.event,
    destination: destination.event,
    plan,
    route,
    gapMinutes,
    departureMs: Math.min(origin.endMs, destination.startMs),
  };
}
