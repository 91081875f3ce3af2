import { memo, type ReactElement } from "react";
import { G, Path, Text } from "react-native-svg";
import { type Point, projectPosition } from "@/geo/mercator";
import { PARIS_CENTER, type Position } from "@/geo/position";
import { LINE_IDS, METRO_LINES } from "@/metro/lines";
import { METRO_STATIONS, STOP_PATTERNS } from "@/metro/network";
import { fontFamilies } from "@/theme/tokens";
import {
  AVENUES_BY_NAME,
  CANALS,
  DISTRICTS_BY_NAME,
  PARKS_BY_NAME,
  RING_ROAD,
  SEINE,
} from "./parisSketch";

/** Shapes are drawn once, in points at this zoom, from the center of Paris. */
export const CANVAS_ZOOM = 12;

const CANVAS_ORIGIN = projectPosition(PARIS_CENTER, CANVAS_ZOOM);
const STATION_LABEL_MIN_SCALE = 3;
const DISTRICT_LABEL_MIN_SCALE = 0.45;
const COLORS = { city: "#1A191D", road: "#2B2930", park: "#18261D", water: "#152B42" };

export function toCanvasPoint(position: Position): Point {
  const { x, y } = projectPosition(position, CANVAS_ZOOM);
  return { x: x - CANVAS_ORIGIN.x, y: y - CANVAS_ORIGIN.y };
}

export function toPathData(positions: Position[]): string {
  return `M${positions.map(toCanvasPoint).map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`)}`;
}

function parsePosition(pair: string): Position {
  const [lat, lng] = pair.split(",");
  return { lat: Number(lat), lng: Number(lng) };
}

function parsePaths(paths: string[]): string {
  return paths.map((path) => toPathData(path.split(/\s+/).map(parsePosition))).join("");
}

const DISTRICT_LABELS = Object.entries(DISTRICTS_BY_NAME).map(([name, pair]) => ({
  text: name.toUpperCase(),
  ...toCanvasPoint(parsePosition(pair)),
}));

const STATION_LABELS = METRO_STATIONS.map((station) => ({
  text: station.name,
  ...toCanvasPoint(station),
}));

export const BasemapShapes = memo(function BasemapShapes(): ReactElement {
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d={parsePaths([RING_ROAD])} fill={COLORS.city} stroke={COLORS.road} strokeWidth={5} />
      <Path d={parsePaths(Object.values(PARKS_BY_NAME))} fill={COLORS.park} />
      <Path d={parsePaths([SEINE])} stroke={COLORS.water} strokeWidth={12} />
      <Path d={parsePaths(CANALS)} stroke={COLORS.water} strokeWidth={3.5} />
      <Path d={parsePaths(Object.values(AVENUES_BY_NAME))} stroke={COLORS.road} strokeWidth={2.5} />
      {LINE_IDS.map((line) => (
        <Path
          key={line}
          d={STOP_PATTERNS.filter((pattern) => pattern.line === line)
            .map((pattern) => toPathData(pattern.stations))
            .join("")}
          stroke={METRO_LINES[line].color}
          strokeWidth={1.25}
          strokeOpacity={0.2}
          vectorEffect="non-scaling-stroke"
        />
      ))}
      <Path
        d={STATION_LABELS.map(({ x, y }) => `M${x} ${y}h0.01`).join("")}
        stroke="#3C3942"
        strokeWidth={3}
        vectorEffect="non-scaling-stroke"
      />
    </G>
  );
});

/** District names, or station names when zoomed in. `scale` is screen points per canvas point. */
export const BasemapLabels = memo(function BasemapLabels(props: {
  scale: number;
}): ReactElement | null {
  const { scale } = props;
  if (scale < DISTRICT_LABEL_MIN_SCALE) return null;
  const labels = scale < STATION_LABEL_MIN_SCALE ? DISTRICT_LABELS : STATION_LABELS;
  return (
    <G fill="#857F89" fontFamily={fontFamilies.semibold} fontSize={9} letterSpacing={0.7}>
      {labels.map(({ text, x, y }) => (
        <Text
          key={text}
          y={-6}
          textAnchor="middle"
          transform={`translate(${x} ${y}) scale(${1 / scale})`}
        >
          {text}
        </Text>
      ))}
    </G>
  );
});
