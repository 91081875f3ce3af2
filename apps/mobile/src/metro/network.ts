import type { Position } from "@/geo/position";
import { LINE_IDS, type LineId, METRO_LINES } from "./lines";
import { COORDINATES_BY_STATION_NAME } from "./stations";

export type MetroStation = Position & { id: string; name: string; lines: LineId[] };

/** The stations that one train calls at, in order. */
export type StopPattern = { line: LineId; stations: MetroStation[]; terminus: MetroStation };

function parseStationNames(stationList: string): string[] {
  return stationList.split(/,\s+/);
}

/** Returns the station names of each direction of each branch of `line`. */
function listPatternNames(line: LineId): string[][] {
  const { trunk, branches } = METRO_LINES[line];
  const outboundTrunk = parseStationNames(trunk);
  const inboundTrunk = [...outboundTrunk].reverse();
  if (!branches) return [outboundTrunk, inboundTrunk];
  return branches.flatMap(({ outbound, inbound }) => {
    const outboundBranch = parseStationNames(outbound);
    const inboundBranch = inbound ? parseStationNames(inbound) : [...outboundBranch].reverse();
    return [outboundTrunk.concat(outboundBranch), inboundBranch.concat(inboundTrunk)];
  });
}

/** Station names are unique, so they serve as ids. `lines` is filled from the patterns below. */
export const METRO_STATIONS: readonly MetroStation[] = Object.entries(
  COORDINATES_BY_STATION_NAME,
).map(([name, [lat, lng]]) => ({ id: name, name, lat, lng, lines: [] }));

const STATIONS_BY_ID = new Map(METRO_STATIONS.map((station) => [station.id, station]));

export function getStation(id: string): MetroStation {
  const station = STATIONS_BY_ID.get(id);
  if (!station) throw new Error(`Unknown metro station id "${id}"`);
  return station;
}

export const STOP_PATTERNS: readonly StopPattern[] = LINE_IDS.flatMap((line) =>
  listPatternNames(line).map((names) => {
    const stations = names.map(getStation);
    return { line, stations, terminus: stations[stations.length - 1] as MetroStation };
  }),
);

for (const { line, stations } of STOP_PATTERNS) {
  for (const { lines } of stations) {
    if (!lines.includes(line)) lines.push(line);
  }
}
