import type { Coordinates } from '../../types/place';

const MIN_SPAN_DEGREES = 0.01;

interface MapBounds {
  center: Coordinates;
  latSpan: number;
  lonSpan: number;
}

/** Returns the bounding box of `points`, which must not be empty. */
export function getMapBounds(points: Coordinates[]): MapBounds {
  const lats = points.map(({ lat }) => lat);
  const lons = points.map(({ lon }) => lon);
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lons), Math.max(...lons)];
  return {
    center: { lat: (south + north) / 2, lon: (west + east) / 2 },
    latSpan: Math.max(north - south, MIN_SPAN_DEGREES),
    lonSpan: Math.max(east - west, MIN_SPAN_DEGREES),
  };
}
