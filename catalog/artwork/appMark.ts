import type { Artwork } from '../../src/types/artwork';
import { CENTER, fillPath, strokeArc, strokePath } from './geometry/shapes';

const BRACKET_RADIUS = 11;
const BRACKET_WIDTH = 1.6;

// The second subpath winds in the opposite direction, which leaves the core of the flame empty.
const flame = fillPath(
  'M12.35 2.2C12.5 4.7 15.1 6.1 15.1 8.9C15.1 10.7 13.75 11.9 12 11.9C10.25 11.9 8.9 10.7 8.9 8.9C8.9 6.4 10.7 3.7 12.35 2.2Z' +
    'M12 7.3C11.4 8.1 10.8 8.9 10.8 9.7C10.8 10.4 11.35 10.85 12 10.85C12.65 10.85 13.2 10.4 13.2 9.7C13.2 8.9 12.6 8.1 12 7.3Z',
);
const bowl = fillPath(
  'M4.75 12.2C6.8 12.9 9.2 13.15 12 13.15C14.8 13.15 17.2 12.9 19.25 12.2Q19.8 12.05 19.68 12.65C18.9 16.4 15.9 18.8 12 18.8C8.1 18.8 5.1 16.4 4.32 12.65Q4.2 12.05 4.75 12.2Z',
);
const base = strokePath('M9.6 20.3H14.4', 1.3);

/** A diya between the two brackets of a dashboard tell-tale. */
export const diyaMark: Artwork = [
  ...strokeArc(CENTER, BRACKET_RADIUS, [138, 222], BRACKET_WIDTH),
  ...strokeArc(CENTER, BRACKET_RADIUS, [-42, 42], BRACKET_WIDTH),
  ...flame,
  ...bowl,
  ...base,
];
