import { mdiCarBack } from '@mdi/js';

import type { Artwork } from '../../../src/types/artwork';
import { fillCircle, fillPath, strokePath, type Point } from '../geometry/shapes';

// Side views face left. Windows are subpaths that wind opposite to the body, which leaves holes.

/** Tall enough to hold a mark centered on CAR_OUTLINE_INTERIOR. */
export const carSideOutline: Artwork = [
  ...strokePath(
    'M2 17Q1 17 1 16V12.4Q1 10.9 2.5 10.5L5.3 9.8L7.9 5.8Q8.4 5 9.4 5H16.2Q17.2 5 17.7 5.8L20 9.6L21.9 10.1Q23 10.4 23 11.6V16Q23 17 22 17Z',
  ),
  ...fillCircle([5.8, 17.9], 2.3),
  ...fillCircle([18.4, 17.9], 2.3),
];
export const CAR_OUTLINE_INTERIOR: Point = [12.7, 11];

/** The outline with its roof and floor cut away, for a tall mark through x = 12.4. */
export const carSideSplitOutline: Artwork = [
  ...strokePath(
    'M9.2 16H2Q1 16 1 15V13.2Q1 11.8 2.5 11.4L4.8 10.8L7.2 7.5Q7.7 6.8 8.7 6.8H9.2M15.6 6.8H17.2Q18.2 6.8 18.7 7.5L20.5 10.4L21.9 10.9Q23 11.2 23 12.4V15Q23 16 22 16H15.6',
  ),
  ...fillCircle([5.2, 16.6], 2.3),
  ...fillCircle([19.2, 16.6], 2.3),
];

/** Spans x = 1 to 23, and y = 7 (roof) to 18.2 (ground). */
export const carSide: Artwork = [
  ...fillPath(
    'M1 15.4V13.8Q1 12.3 2.6 11.9L7.4 10.8L10.8 7.6Q11.4 7 12.3 7H16.6Q17.4 7 17.8 7.6L19.7 10.4L22.2 10.6Q23 10.7 23 11.5V15.4Q23 16 22.4 16H21A3 3 0 0 0 15 16H8.8A3 3 0 0 0 2.8 16H1.6Q1 16 1 15.4Z' +
      'M9.3 10.9H13.6V8.3H12.1ZM14.7 10.9H18.4L16.7 8.3H14.7Z',
  ),
  ...fillCircle([5.8, 16], 2.2),
  ...fillCircle([18, 16], 2.2),
];

/** From above, nose up. Spans x = 7 to 17 and y = 1.5 to 22.5. */
export const carTop: Artwork = fillPath(
  'M12 1.5C15.5 1.5 17 2.6 17 5.5V19.5C17 21.8 15.5 22.5 12 22.5C8.5 22.5 7 21.8 7 19.5V5.5C7 2.6 8.5 1.5 12 1.5Z' +
    'M8.2 7.4L9.1 10.7Q12 9.9 14.9 10.7L15.8 7.4Q12 5.6 8.2 7.4Z' +
    'M9.2 17L8.5 19.4Q12 20.7 15.5 19.4L14.8 17Q12 17.6 9.2 17Z',
);

export const carRear: Artwork = fillPath(mdiCarBack);
