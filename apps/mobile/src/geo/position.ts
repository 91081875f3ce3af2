export type Position = { lat: number; lng: number };

export const PARIS_CENTER: Position = { lat: 48.8635, lng: 2.336 };

const EARTH_RADIUS_METERS = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the great-circle (haversine) distance. */
export function computeDistanceMeters(origin: Position, destination: Position): number {
  const latSine = Math.sin(((destination.lat - origin.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((destination.lng - origin.lng) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(origin.lat * RADIANS_PER_DEGREE) * Math.cos(destination.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + cosineProduct * lngSine * lngSine;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
}

/** Returns true inside the area that the catalog covers: Paris and its nearest suburbs. */
export function isInParisArea({ lat, lng }: Position): boolean {
  return lat >= 48.8 && lat <= 48.92 && lng >= 2.22 && lng <= 2.47;
}
