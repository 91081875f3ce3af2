import type { Position } from "@/geo/position";
import { METRO_LINES } from "@/metro/lines";
import type { MapLine } from "@/services/mapView";
import { colors } from "@/theme/tokens";
import type { Leg } from "../legs/buildLeg";

function buildWalkLine(id: string, positions: Position[]): MapLine {
  return { id, positions, color: colors.walking, isDotted: true };
}

/** Returns a dotted line for each walk, and a solid one through the stations of each ride. */
export function buildRouteLines({ id, origin, destination, route }: Leg): MapLine[] {
  const boardStation = route.segments[0]?.boardStation;
  const alightStation = route.segments.at(-1)?.alightStation;
  if (!boardStation || !alightStation) return [buildWalkLine(id, [origin, destination])];
  return [
    buildWalkLine(`${id}-board`, [origin, boardStation]),
    ...route.segments.map(({ line, stations }, index) => ({
      id: `${id}-ride-${index}`,
      positions: stations,
      color: METRO_LINES[line].color,
      isDotted: false,
    })),
    buildWalkLine(`${id}-alight`, [alightStation, destination]),
  ];
}
