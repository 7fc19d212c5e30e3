import type { Artwork } from '../../../src/types/artwork';

export type Point = readonly [x: number, y: number];

export const VIEW_BOX_SIZE = 24;
export const CENTER: Point = [12, 12];

/** Main outlines. Equals the line width of the Material Design Icons glyphs. */
export const OUTLINE_WIDTH = 2;
/** Outlines of a part that shares the view box with another part. */
export const PART_WIDTH = 1.7;
/** Captions, cables and other secondary lines. */
export const FINE_WIDTH = 1.5;
/** Small features, and the minimum that stays legible at 44 px. */
export const DETAIL_WIDTH = 1.3;

export function fillPath(d: string): Artwork {
  return [{ d }];
}

export function strokePath(d: string, strokeWidth: number = PART_WIDTH): Artwork {
  return [{ d, strokeWidth }];
}

/** `angle` is in degrees, clockwise from the positive x axis, as are all angles in this module. */
export function getPolarPoint([x, y]: Point, radius: number, angle: number): Point {
  const radians = (angle * Math.PI) / 180;
  return [x + radius * Math.cos(radians), y + radius * Math.sin(radians)];
}

function formatPoint([x, y]: Point): string {
  return `${x} ${y}`;
}

function getAngle([startX, startY]: Point, [endX, endY]: Point): number {
  return (Math.atan2(endY - startY, endX - startX) * 180) / Math.PI;
}

function createCirclePath([x, y]: Point, radius: number): string {
  const halfCircle = `A${radius} ${radius} 0 0 1`;
  return `M${x - radius} ${y}${halfCircle} ${x + radius} ${y}${halfCircle} ${x - radius} ${y}Z`;
}

export function fillCircle(center: Point, radius: number): Artwork {
  return fillPath(createCirclePath(center, radius));
}

export function strokeCircle(center: Point, radius: number, strokeWidth?: number): Artwork {
  return strokePath(createCirclePath(center, radius), strokeWidth);
}

/** Strokes clockwise from `startAngle` to `endAngle`, which must be the greater. */
export function strokeArc(
  center: Point,
  radius: number,
  [startAngle, endAngle]: readonly [number, number],
  strokeWidth?: number,
): Artwork {
  const start = formatPoint(getPolarPoint(center, radius, startAngle));
  const end = formatPoint(getPolarPoint(center, radius, endAngle));
  const largeArcFlag = endAngle - startAngle > 180 ? 1 : 0;
  return strokePath(`M${start}A${radius} ${radius} 0 ${largeArcFlag} 1 ${end}`, strokeWidth);
}

function fillPolygon(vertices: Point[]): Artwork {
  return fillPath(`M${vertices.map(formatPoint).join('L')}Z`);
}

/** A straight line with square ends, to match the imported glyphs; strokes have round ends. */
export function drawBar(start: Point, end: Point, width: number = OUTLINE_WIDTH): Artwork {
  const angle = getAngle(start, end);
  return fillPolygon([
    getPolarPoint(start, width / 2, angle - 90),
    getPolarPoint(end, width / 2, angle - 90),
    getPolarPoint(end, width / 2, angle + 90),
    getPolarPoint(start, width / 2, angle + 90),
  ]);
}

/** A solid triangle whose base is centered on `base` and whose tip points along `angle`. */
export function drawArrowhead(base: Point, angle: number, length: number): Artwork {
  const halfWidth = length * 0.72;
  return fillPolygon([
    getPolarPoint(base, halfWidth, angle - 90),
    getPolarPoint(base, length, angle),
    getPolarPoint(base, halfWidth, angle + 90),
  ]);
}

export function drawArrow(
  tail: Point,
  tip: Point,
  headLength: number = 3.2,
  shaftWidth: number = PART_WIDTH,
): Artwork {
  const angle = getAngle(tail, tip);
  // The shaft overlaps the head, so that anti-aliasing leaves no seam.
  const shaftEnd = getPolarPoint(tip, -headLength * 0.8, angle);
  return [
    ...drawBar(tail, shaftEnd, shaftWidth),
    ...drawArrowhead(getPolarPoint(tip, -headLength, angle), angle, headLength),
  ];
}

/** One dot at every combination of `xValues` and `yValues`. */
export function drawDotGrid(xValues: number[], yValues: number[], radius: number): Artwork {
  const circles = yValues.flatMap((y) => xValues.map((x) => createCirclePath([x, y], radius)));
  return fillPath(circles.join(''));
}
