import svgpath from 'svgpath';

import type { Artwork } from '../../../src/types/artwork';
import { measureBounds } from './bounds';
import { DETAIL_WIDTH, type Point } from './shapes';

interface TransformOptions {
  scale?: number;
  /** Degrees, clockwise. Applied after mirroring. */
  rotation?: number;
  /** Swaps left and right. */
  mirrored?: boolean;
}

/** Scaling never takes a stroke below DETAIL_WIDTH, so that small parts stay legible. */
function scaleStrokeWidth(strokeWidth: number, scale: number): number {
  return Math.max(strokeWidth * scale, Math.min(strokeWidth, DETAIL_WIDTH));
}

/** Transforms `artwork`, then moves the center of its bounding box to `center`. */
export function positionArtwork(
  artwork: Artwork,
  center: Point,
  { scale = 1, rotation = 0, mirrored = false }: TransformOptions = {},
): Artwork {
  const transformed = artwork.map(({ d, strokeWidth }) => ({
    d: svgpath(d)
      .scale(mirrored ? -scale : scale, scale)
      .rotate(rotation)
      .toString(),
    strokeWidth: strokeWidth === undefined ? undefined : scaleStrokeWidth(strokeWidth, scale),
  }));
  const { left, top, right, bottom } = measureBounds(transformed);
  const offsetX = center[0] - (left + right) / 2;
  const offsetY = center[1] - (top + bottom) / 2;
  return transformed.map((path) => ({
    ...path,
    d: svgpath(path.d).translate(offsetX, offsetY).toString(),
  }));
}
