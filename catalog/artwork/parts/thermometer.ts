import type { Artwork } from '../../../src/types/artwork';
import { fillCircle, fillPath, type Point } from '../geometry/shapes';
import { positionArtwork } from '../geometry/transform';

const THERMOMETER_HEIGHT = 14;

const thermometer: Artwork = [
  ...fillPath('M-1 1A1 1 0 0 1 1 1V1.5H3.6V2.9H1V4.1H3.6V5.5H1V6.7H3.6V8.1H1V11H-1Z'),
  ...fillCircle([0, 11.7], 2.3),
];

/** Upright, with the bulb at the bottom and three ticks on the right. */
export function drawThermometer(center: Point, height: number): Artwork {
  return positionArtwork(thermometer, center, { scale: height / THERMOMETER_HEIGHT });
}
