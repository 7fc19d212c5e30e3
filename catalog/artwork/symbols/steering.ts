import { mdiLock, mdiSteering } from '@mdi/js';

import type { Artwork } from '../../../src/types/artwork';
import { CENTER, fillPath, OUTLINE_WIDTH, strokeArc } from '../geometry/shapes';
import { positionArtwork } from '../geometry/transform';
import { sideExclamationMark } from '../parts/marks';

const steeringWheel = fillPath(mdiSteering);

const leftHand = fillPath(
  'M1.2 9.8Q1.4 7.6 3.4 7.6Q5.4 7.6 5.4 9.4V10.2L6 9.6Q7.4 9 7.2 10.6L5 14.6L3.6 19.2L0.4 18.2L1.6 14.2Q1 12.2 1.2 9.8Z',
);

export const steeringSymbols: Record<string, Artwork> = {
  'power-steering': [
    ...positionArtwork(steeringWheel, [10, 12], { scale: 0.95 }),
    ...sideExclamationMark,
  ],
  'steering-lock': [
    ...positionArtwork(steeringWheel, [8.8, 9.2], { scale: 0.85 }),
    ...positionArtwork(fillPath(mdiLock), [19.6, 17.6], { scale: 0.5 }),
  ],
  'hands-on-wheel': [
    ...strokeArc(CENTER, 8.8, [221, 319], OUTLINE_WIDTH),
    ...strokeArc(CENTER, 8.8, [46, 134], OUTLINE_WIDTH),
    ...fillPath('M8.2 10.6Q12 9 15.8 10.6L17 13L14.6 13.6L13 15.6V20.6H11V15.6L9.4 13.6L7 13Z'),
    ...positionArtwork(leftHand, [3.8, 13.6]),
    ...positionArtwork(leftHand, [20.2, 13.6], { mirrored: true }),
  ],
};
