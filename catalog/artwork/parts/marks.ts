import type { Artwork } from '../../../src/types/artwork';
import {
  DETAIL_WIDTH,
  drawBar,
  fillPath,
  FINE_WIDTH,
  OUTLINE_WIDTH,
  PART_WIDTH,
  strokeArc,
  type Point,
} from '../geometry/shapes';
import { positionArtwork } from '../geometry/transform';
import { drawText } from '../lettering';

/** Square-ended, like the exclamation marks in the imported glyphs. */
export function drawExclamationMark(
  [x, y]: Point,
  height: number,
  width: number = OUTLINE_WIDTH,
): Artwork {
  const top = y - height / 2;
  const bottom = y + height / 2;
  const gap = Math.min(height * 0.15, width);
  return [
    ...drawBar([x, top], [x, bottom - width - gap], width),
    ...drawBar([x, bottom - width], [x, bottom], width),
  ];
}

/** Along the right edge of the view box, beside a drawing that ends at x = 20. */
export const sideExclamationMark: Artwork = drawExclamationMark([22.5, 12], 14, 2.2);

export function drawCross([x, y]: Point, size: number, width: number = PART_WIDTH): Artwork {
  const offset = size / 2;
  return [
    ...drawBar([x - offset, y - offset], [x + offset, y + offset], width),
    ...drawBar([x - offset, y + offset], [x + offset, y - offset], width),
  ];
}

/** A word along the bottom of the view box, below y = 16.5. */
export function drawCaption(text: string, width: number): Artwork {
  return drawText(text, [12, 20], { width, height: 6.6, strokeWidth: FINE_WIDTH });
}

export const offCaption: Artwork = drawCaption('OFF', 16);

/** Concentric arcs, as for radar or sound. */
export function drawSignalArcs(
  origin: Point,
  radii: number[],
  angleRange: readonly [number, number],
): Artwork {
  return radii.flatMap((radius) => strokeArc(origin, radius, angleRange, DETAIL_WIDTH));
}

const LIGHTNING_BOLT_HEIGHT = 10;
const lightningBolt = fillPath('M4.4 0L0 5.8H2.7L1.9 10L6.4 4.1H3.6Z');

export function drawLightningBolt(center: Point, height: number): Artwork {
  return positionArtwork(lightningBolt, center, { scale: height / LIGHTNING_BOLT_HEIGHT });
}
