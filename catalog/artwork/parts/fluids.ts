import type { Artwork } from '../../../src/types/artwork';
import { fillPath, FINE_WIDTH, strokePath, type Point } from '../geometry/shapes';
import { positionArtwork } from '../geometry/transform';

const DROP_HEIGHT = 10;
const drop = fillPath('M0 0C1.2 2.3 3.3 4.5 3.3 6.7A3.3 3.3 0 0 1 -3.3 6.7C-3.3 4.5 -1.2 2.3 0 0Z');

export function drawDrop(center: Point, height: number): Artwork {
  return positionArtwork(drop, center, { scale: height / DROP_HEIGHT });
}

/** A horizontal wavy line that starts with a crest. Each crest or trough is one segment. */
export function drawWave([x, y]: Point, width: number, segmentCount: number): Artwork {
  const segmentWidth = width / segmentCount;
  const firstSegment = `M${x - width / 2} ${y}q${segmentWidth / 2} -1.5 ${segmentWidth} 0`;
  return strokePath(firstSegment + `t${segmentWidth} 0`.repeat(segmentCount - 1));
}

/** An upright S-shaped line, for steam, gas or fumes. */
export function drawWisp([x, y]: Point, height: number): Artwork {
  const amplitude = height * 0.45;
  return strokePath(
    `M${x} ${y + height / 2}c${amplitude} ${-height * 0.42} ${-amplitude} ${-height * 0.58} 0 ${-height}`,
    FINE_WIDTH,
  );
}
