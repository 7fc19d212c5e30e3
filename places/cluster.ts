import type { Coordinates } from '../src/types/place';
import { getDistanceKm } from '../src/utils/geo';

export interface Cluster {
  center: Coordinates;
  pointCount: number;
}

/** About 28 km of latitude. */
const CELL_SIZE_DEGREES = 0.25;
const CLUSTER_RADIUS_KM = 40;
/** The smallest search radius, so that every search reaches at least one matching point. */
const MAX_CENTER_GAP_KM = 5;

function getMean(points: Coordinates[]): Coordinates {
  return {
    lat: points.reduce((sum, point) => sum + point.lat, 0) / points.length,
    lon: points.reduce((sum, point) => sum + point.lon, 0) / points.length,
  };
}

function findNearest(points: Coordinates[], target: Coordinates): Coordinates {
  return points.reduce((nearest, point) =>
    getDistanceKm(target, point) < getDistanceKm(target, nearest) ? point : nearest,
  );
}

function findDensestCell(points: Coordinates[]): Coordinates[] {
  const cells = new Map<string, Coordinates[]>();
  let densestCell: Coordinates[] = [];
  for (const point of points) {
    const key = [point.lat, point.lon].map((value) => Math.floor(value / CELL_SIZE_DEGREES)).join();
    const cell = cells.get(key) ?? [];
    cell.push(point);
    cells.set(key, cell);
    if (cell.length > densestCell.length) densestCell = cell;
  }
  return densestCell;
}

/**
 * Returns the densest city-sized group of `points`, or null if `points` is empty. Its center is
 * the group's mean, or the nearest point if none is within `MAX_CENTER_GAP_KM` of the mean.
 */
export function findMainCluster(points: Coordinates[]): Cluster | null {
  if (points.length === 0) return null;

  const cellCenter = getMean(findDensestCell(points));
  const members = points.filter((point) => getDistanceKm(cellCenter, point) <= CLUSTER_RADIUS_KM);
  const mean = getMean(members);
  const nearest = findNearest(members, mean);
  return {
    center: getDistanceKm(mean, nearest) <= MAX_CENTER_GAP_KM ? mean : nearest,
    pointCount: members.length,
  };
}
