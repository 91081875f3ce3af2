import type { Position } from "./position";

export type Point = { x: number; y: number };

const WORLD_SIZE_AT_ZOOM_0 = 512;

/** Returns the Web Mercator coordinates of `position`, in points from the world's top left. */
export function projectPosition({ lat, lng }: Position, zoom: number): Point {
  const worldSize = WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return { x: worldSize * (0.5 + lng / 360), y: worldSize * (0.5 - mercatorY / (2 * Math.PI)) };
}

export function unprojectPoint({ x, y }: Point, zoom: number): Position {
  const worldSize = WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
  const mercatorY = (0.5 - y / worldSize) * 2 * Math.PI;
  return {
    lat: (Math.atan(Math.sinh(mercatorY)) * 180) / Math.PI,
    lng: (x / worldSize - 0.5) * 360,
  };
}
