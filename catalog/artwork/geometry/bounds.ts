import svgpath from 'svgpath';

import type { Artwork } from '../../../src/types/artwork';
import type { Point } from './shapes';

const SAMPLES_PER_CURVE = 16;

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** De Casteljau's algorithm, for a Bézier curve of any degree and `t` from 0 to 1. */
function evaluateBezier(controlPoints: Point[], t: number): Point {
  if (controlPoints.length === 1) {
    return controlPoints[0];
  }
  const interpolatedPoints = controlPoints.slice(1).map(([x, y], index): Point => {
    const [previousX, previousY] = controlPoints[index];
    return [previousX + (x - previousX) * t, previousY + (y - previousY) * t];
  });
  return evaluateBezier(interpolatedPoints, t);
}

function sampleBezier(start: Point, coordinates: number[]): Point[] {
  const controlPoints = [start];
  for (let index = 0; index < coordinates.length; index += 2) {
    controlPoints.push([coordinates[index], coordinates[index + 1]]);
  }
  return Array.from({ length: SAMPLES_PER_CURVE + 1 }, (_, index) =>
    evaluateBezier(controlPoints, index / SAMPLES_PER_CURVE),
  );
}

function samplePath(d: string): Point[] {
  const points: Point[] = [];
  svgpath(d)
    .abs()
    .unarc()
    .unshort()
    .iterate(([command, ...parameters], _index, x, y) => {
      const coordinates: number[] = parameters;
      if (command === 'H') {
        points.push([x, y], [coordinates[0], y]);
      } else if (command === 'V') {
        points.push([x, y], [x, coordinates[0]]);
      } else if (command !== 'M') {
        points.push(...sampleBezier([x, y], coordinates));
      }
    });
  return points;
}

/** Returns the bounding box of `artwork`, including the width of its strokes. */
export function measureBounds(artwork: Artwork): Bounds {
  const samples = artwork.flatMap(({ d, strokeWidth = 0 }) =>
    samplePath(d).map(([x, y]) => ({ x, y, radius: strokeWidth / 2 })),
  );
  return {
    left: Math.min(...samples.map(({ x, radius }) => x - radius)),
    top: Math.min(...samples.map(({ y, radius }) => y - radius)),
    right: Math.max(...samples.map(({ x, radius }) => x + radius)),
    bottom: Math.max(...samples.map(({ y, radius }) => y + radius)),
  };
}
