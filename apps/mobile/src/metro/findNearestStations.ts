import { computeDistanceMeters, type Position } from "@/geo/position";
import { METRO_STATIONS, type MetroStation } from "./network";

export type NearbyStation = { station: MetroStation; distanceMeters: number };

/** Returns the `count` stations nearest to `position` in a straight line, nearest first. */
export function findNearestStations(position: Position, count: number): NearbyStation[] {
  // Ranking on a local flat projection needs no trigonometry per station.
  const lngScale = Math.cos((position.lat * Math.PI) / 180);
  const nearest: { station: MetroStation; squaredDistance: number }[] = [];
  let maxSquaredDistance = Infinity;
  for (const station of METRO_STATIONS) {
    const x = (station.lng - position.lng) * lngScale;
    const y = station.lat - position.lat;
    const squaredDistance = x * x + y * y;
    if (squaredDistance >= maxSquaredDistance) continue;
    let index = 0;
    while ((nearest[index]?.squaredDistance ?? Infinity) <= squaredDistance) index++;
    nearest.splice(index, 0, { station, squaredDistance });
    maxSquaredDistance = nearest[count - 1]?.squaredDistance ?? maxSquaredDistance;
  }
  return nearest.slice(0, count).map(({ station }) => ({
    station,
    distanceMeters: computeDistanceMeters(position, station),
  }));
}
