import type { Coordinates } from '../types/place';

const EARTH_RADIUS_KM = 6371;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the haversine distance between `from` and `to`, rounded to 0.1 km. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const latDelta = toRadians(to.lat - from.lat);
  const lonDelta = toRadians(to.lon - from.lon);
  const haversine =
    Math.sin(latDelta / 2) ** 2 +
    Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * Math.sin(lonDelta / 2) ** 2;
  // Floating-point error can push `haversine` above 1 for antipodal points.
  const centralAngle = 2 * Math.asin(Math.sqrt(Math.min(haversine, 1)));
  return Math.round(EARTH_RADIUS_KM * centralAngle * 10) / 10;
}
