import type { NearbyStation } from "./findNearestStations";
import type { MetroStation } from "./network";
import { buildSegment, getConnections, type Segment } from "./segments";
import { CHANGE_MINUTES, computeRidingMinutes, computeWalkingMinutes } from "./travelTime";

/** A door-to-door trip by metro. `minutes` is unrounded. */
export type Journey = {
  minutes: number;
  board: NearbyStation;
  alight: NearbyStation;
  segments: Segment[];
};

type Path = { minutes: number; changeStations: MetroStation[] };

type StationPair = {
  board: NearbyStation;
  alight: NearbyStation;
  walkingMinutes: number;
  /** The time of the journey if one train links the two stations. */
  minMinutes: number;
};

function listStationPairs(
  boardOptions: NearbyStation[],
  alightOptions: NearbyStation[],
): StationPair[] {
  const pairs: StationPair[] = [];
  for (const board of boardOptions) {
    for (const alight of alightOptions) {
      if (board.station === alight.station) continue;
      const walkingMinutes = computeWalkingMinutes(board.distanceMeters + alight.distanceMeters);
      const minMinutes = walkingMinutes + computeRidingMinutes(board.station, alight.station);
      pairs.push({ board, alight, walkingMinutes, minMinutes });
    }
  }
  return pairs;
}

/**
 * Returns the quickest path of at most `maxChanges` and `maxMinutes`, by branch and bound. A ride
 * costs its straight-line distance, so the straight line to `target` bounds every path from below.
 */
function findPath(
  source: MetroStation,
  target: MetroStation,
  maxChanges: number,
  maxMinutes: number,
): Path | null {
  const directMinutes = computeRidingMinutes(source, target);
  if (directMinutes > maxMinutes) return null;
  const { destinations } = getConnections(source);
  if (destinations.has(target)) return { minutes: directMinutes, changeStations: [] };
  if (maxChanges === 0 || directMinutes + CHANGE_MINUTES > maxMinutes) return null;

  const { origins } = getConnections(target);
  let best: Path | null = null;
  let limitMinutes = maxMinutes;
  for (const station of destinations) {
    if (maxChanges === 1 && !origins.has(station)) continue;
    const minutes = computeRidingMinutes(source, station) + CHANGE_MINUTES;
    const rest = findPath(station, target, maxChanges - 1, limitMinutes - minutes);
    if (!rest) continue;
    limitMinutes = minutes + rest.minutes;
    best = { minutes: limitMinutes, changeStations: [station, ...rest.changeStations] };
  }
  return best;
}

/**
 * Returns the quickest journey from one of `boardOptions` to a different one of `alightOptions`,
 * or null if each needs more than `maxChanges` or `maxMinutes`.
 */
export function findJourney(
  boardOptions: NearbyStation[],
  alightOptions: NearbyStation[],
  maxChanges: number,
  maxMinutes: number,
): Journey | null {
  const pairs = listStationPairs(boardOptions, alightOptions);
  let best: { board: NearbyStation; alight: NearbyStation; path: Path } | null = null;
  let limitMinutes = maxMinutes;
  // Iterative deepening: journeys with few changes are cheap to find, and tighten the bound.
  for (let changeCount = 0; changeCount <= maxChanges; changeCount++) {
    for (const { board, alight, walkingMinutes, minMinutes } of pairs) {
      if (minMinutes + changeCount * CHANGE_MINUTES > limitMinutes) continue;
      const pathLimitMinutes = limitMinutes - walkingMinutes;
      const path = findPath(board.station, alight.station, changeCount, pathLimitMinutes);
      if (!path) continue;
      limitMinutes = walkingMinutes + path.minutes;
      best = { board, alight, path };
    }
  }
  if (!best) return null;
  const { board, alight, path } = best;
  const segments = [board.station, ...path.changeStations].map((station, index) =>
    buildSegment(station, path.changeStations[index] ?? alight.station),
  );
  return { minutes: limitMinutes, board, alight, segments };
}
