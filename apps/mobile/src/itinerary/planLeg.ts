import { computeDistanceMeters, type Position } from "@/geo/position";
import { findJourney, type Journey } from "@/metro/findJourney";
import { findNearestStations, type NearbyStation } from "@/metro/findNearestStations";
import type { Segment } from "@/metro/segments";
import { computeWalkingMinutes, STREET_DETOUR_FACTOR } from "@/metro/travelTime";

/** Whole minutes, rounded up, and the estimated distance along streets. */
export type Walk = { minutes: number; distanceMeters: number };

export type WalkRoute = Walk & {
  mode: "walk";
  /** Always empty. */
  segments: Segment[];
  /** True when the nearest stations need more than one change: "no simple metro route". */
  isFallback: boolean;
};

export type MetroRoute = {
  mode: "metro";
  /** Door to door, rounded up once. */
  minutes: number;
  segments: Segment[];
  walkToStation: Walk;
  walkFromStation: Walk;
};

export type Route = WalkRoute | MetroRoute;

export type LegPlan = { standardRoute: Route; alternativeRoute: Route | null };

type LegOptions = {
  walkRoute: WalkRoute;
  boardOptions: NearbyStation[];
  alightOptions: NearbyStation[];
};

const MAX_WALK_METERS = 1200;
const STANDARD_MAX_CHANGES = 1;
const ALTERNATIVE_MAX_CHANGES = 2;
const ALTERNATIVE_STATION_COUNT = 5;
const ALTERNATIVE_MIN_SAVING_MINUTES = 3;

function buildWalk(straightLineMeters: number): Walk {
  return {
    minutes: Math.ceil(computeWalkingMinutes(straightLineMeters)),
    distanceMeters: Math.round(straightLineMeters * STREET_DETOUR_FACTOR),
  };
}

function buildMetroRoute({ minutes, segments, board, alight }: Journey): MetroRoute {
  return {
    mode: "metro",
    minutes: Math.ceil(minutes),
    segments,
    walkToStation: buildWalk(board.distanceMeters),
    walkFromStation: buildWalk(alight.distanceMeters),
  };
}

function findStandardRoute({ walkRoute, boardOptions, alightOptions }: LegOptions): Route {
  if (boardOptions[0]?.station === alightOptions[0]?.station) return walkRoute;
  const journey = findJourney(
    boardOptions.slice(0, 1),
    alightOptions.slice(0, 1),
    STANDARD_MAX_CHANGES,
    Infinity,
  );
  return journey ? buildMetroRoute(journey) : { ...walkRoute, isFallback: true };
}

/** Returns the quickest route of at most `maxMinutes`. The walk wins a tie with the metro. */
function findAlternativeRoute(options: LegOptions, maxMinutes: number): Route | null {
  const { walkRoute, boardOptions, alightOptions } = options;
  const limitMinutes = Math.min(maxMinutes, walkRoute.minutes - 1);
  const journey = findJourney(boardOptions, alightOptions, ALTERNATIVE_MAX_CHANGES, limitMinutes);
  if (journey) return buildMetroRoute(journey);
  return walkRoute.minutes <= maxMinutes ? walkRoute : null;
}

/**
 * `standardRoute` is a walk up to 1.2 km, and otherwise uses the nearest station at each end with
 * at most one change. `alternativeRoute` also tries the five nearest stations, two changes and the
 * direct walk; it is null up to 1.2 km, and unless it saves at least 3 minutes.
 */
export function planLeg(origin: Position, destination: Position): LegPlan {
  const straightLineMeters = computeDistanceMeters(origin, destination);
  const walk = buildWalk(straightLineMeters);
  const walkRoute: WalkRoute = { mode: "walk", segments: [], isFallback: false, ...walk };
  if (straightLineMeters <= MAX_WALK_METERS) {
    return { standardRoute: walkRoute, alternativeRoute: null };
  }
  const options = {
    walkRoute,
    boardOptions: findNearestStations(origin, ALTERNATIVE_STATION_COUNT),
    alightOptions: findNearestStations(destination, ALTERNATIVE_STATION_COUNT),
  };
  const standardRoute = findStandardRoute(options);
  const maxMinutes = standardRoute.minutes - ALTERNATIVE_MIN_SAVING_MINUTES;
  return { standardRoute, alternativeRoute: findAlternativeRoute(options, maxMinutes) };
}
