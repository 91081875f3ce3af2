import { projectPosition, unprojectPoint } from "@/geo/mercator";
import { PARIS_CENTER, type Position } from "@/geo/position";
import type { MapCamera } from "@/services/mapView";

export type Size = { width: number; height: number };
export type Padding = { top: number; bottom: number; horizontal: number };

export const PARIS_CAMERA: MapCamera = { center: PARIS_CENTER, zoom: 11.5 };
export const STREET_ZOOM = 14.5;

/** Returns the closest camera, up to `STREET_ZOOM`, that shows `positions` inside `padding`. */
export function fitCamera(positions: Position[], size: Size, padding: Padding): MapCamera {
  if (positions.length === 0) return PARIS_CAMERA;
  const points = positions.map((position) => projectPosition(position, 0));
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
  const scale = Math.min(
    Math.max(1, size.width - 2 * padding.horizontal) / (right - left),
    Math.max(1, size.height - padding.top - padding.bottom) / (bottom - top),
    2 ** STREET_ZOOM,
  );
  const centerPoint = {
    x: (left + right) / 2,
    y: (top + bottom + (padding.bottom - padding.top) / scale) / 2,
  };
  return { center: unprojectPoint(centerPoint, 0), zoom: Math.log2(scale) };
}

/** Returns [west, south, east, north] for the viewport, extended by `margin` points. */
export function getViewportBounds(
  { center, zoom }: MapCamera,
  size: Size,
  margin: number,
): [number, number, number, number] {
  const { x, y } = projectPosition(center, zoom);
  const halfWidth = size.width / 2 + margin;
  const halfHeight = size.height / 2 + margin;
  const southWest = unprojectPoint({ x: x - halfWidth, y: y + halfHeight }, zoom);
  const northEast = unprojectPoint({ x: x + halfWidth, y: y - halfHeight }, zoom);
  return [southWest.lng, southWest.lat, northEast.lng, northEast.lat];
}
