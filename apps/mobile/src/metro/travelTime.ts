import { computeDistanceMeters, type Position } from "@/geo/position";

/** The ratio of the distance along streets to the straight-line distance. */
export const STREET_DETOUR_FACTOR = 1.3;
export const CHANGE_MINUTES = 5;

const WALKING_METERS_PER_MINUTE = 80;
/** Two minutes for each 600 m. */
const RIDING_METERS_PER_MINUTE = 300;

/** Returns the unrounded time to walk between two points `distanceMeters` apart. */
export function computeWalkingMinutes(distanceMeters: number): number {
  return (distanceMeters * STREET_DETOUR_FACTOR) / WALKING_METERS_PER_MINUTE;
}

/** Returns the unrounded time on one train, from the straight line between its two stations. */
export function computeRidingMinutes(boardStation: Position, alightStation: Position): number {
  return computeDistanceMeters(boardStation, alightStation) / RIDING_METERS_PER_MINUTE;
}
