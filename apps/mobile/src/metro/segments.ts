import type { LineId } from "./lines";
import { type MetroStation, STOP_PATTERNS, type StopPattern } from "./network";

/** A ride on one train. */
export type Segment = {
  line: LineId;
  boardStation: MetroStation;
  alightStation: MetroStation;
  /** The direction on the platform signs; "A / B" where trains to either branch will do. */
  terminus: string;
  stopCount: number;
  /** From `boardStation` to `alightStation`, both included. */
  stations: MetroStation[];
};

type Connections = {
  patterns: StopPattern[];
  /** The stations from which one train arrives. */
  origins: Set<MetroStation>;
  /** The stations that one train reaches. */
  destinations: Set<MetroStation>;
};

const connectionsByStation = new Map<MetroStation, Connections>();

/** Returns the trains that call at `station`. The result is computed on first use, then cached. */
export function getConnections(station: MetroStation): Connections {
  const cached = connectionsByStation.get(station);
  if (cached) return cached;
  const patterns = STOP_PATTERNS.filter(({ stations }) => stations.includes(station));
  const origins = new Set(
    patterns.flatMap(({ stations }) => stations.slice(0, stations.indexOf(station))),
  );
  const destinations = new Set(
    patterns.flatMap(({ stations }) => stations.slice(stations.indexOf(station) + 1)),
  );
  const connections = { patterns, origins, destinations };
  connectionsByStation.set(station, connections);
  return connections;
}

/** Returns the direct ride with the fewest stops. Throws if no train links the two stations. */
export function buildSegment(boardStation: MetroStation, alightStation: MetroStation): Segment {
  const rides = getConnections(boardStation)
    .patterns.map(({ line, terminus, stations }) => ({
      line,
      terminus,
      stations: stations.slice(stations.indexOf(boardStation), stations.indexOf(alightStation) + 1),
    }))
    .filter(({ stations }) => stations.length > 1)
    .sort((left, right) => left.stations.length - right.stations.length);
  if (!rides[0]) throw new Error(`No train runs from ${boardStation.id} to ${alightStation.id}`);
  const { line, stations } = rides[0];
  const termini = rides.filter((ride) => ride.line === line).map((ride) => ride.terminus.name);
  const terminus = [...new Set(termini)].join(" / ");
  return { line, boardStation, alightStation, terminus, stopCount: stations.length - 1, stations };
}
