import { mdiSeatbelt } from '@mdi/js';

import type { Artwork } from '../../../src/types/artwork';
import {
  CENTER,
  DETAIL_WIDTH,
  fillCircle,
  fillPath,
  strokeCircle,
  strokePath,
  type Point,
} from '../geometry/shapes';
import { positionArtwork } from '../geometry/transform';
import { drawText } from '../lettering';
import { drawCaption, drawCross, offCaption } from '../parts/marks';

/** In profile, facing left. The gap across the torso is the belt. */
const beltedDriver: Artwork = [
  ...fillCircle([19.4, 4.4], 2.5),
  ...fillPath(
    'M15.1 9.4Q16.2 7.1 18.6 7.7Q19.6 8 20.2 8.7L12.6 15ZM20.7 10.1Q20.8 10.9 20.5 11.6L17.6 18.8Q16.7 21 14.3 20.3L10.6 18.5Z',
  ),
  ...strokePath('M14.6 18.8L7.8 16.4L3.6 21', 3),
];
const seatBelt = fillPath(mdiSeatbelt);

/** In profile, facing left, above the caption. The 2 denotes the front passenger's seat. */
const passenger: Artwork = [
  ...fillCircle([15.6, 2.6], 1.9),
  ...strokePath('M15.2 7L13.8 12.8', 3.4),
  ...strokePath('M13.6 13.4L8.6 11.6L5.4 14.4', 2.2),
  ...drawText('2', [20.6, 11.8], { width: 4.2, height: 6.2 }),
];
const PASSENGER_AIRBAG_CENTER: Point = [7.4, 5];

/** A head, and a torso divided by the diagonal and lap belts. Centered on x = 0. */
const beltedFigure: Artwork = [
  ...fillCircle([0, 1.9], 1.9),
  ...fillPath(
    'M-3.3 6.4Q-3.3 4.5 -1.4 4.5H1.5L-3.3 9.7ZM2.9 5.2Q3.3 5.7 3.3 6.4V10.8H-2.3ZM-3.3 12H3.3V14H-3.3Z',
  ),
];

export const restraintSymbols: Record<string, Artwork> = {
  airbag: [...beltedDriver, ...fillCircle([8, 7.6], 5.4)],
  'passenger-airbag-off': [
    ...passenger,
    ...strokeCircle(PASSENGER_AIRBAG_CENTER, 3.8, DETAIL_WIDTH),
    ...drawCross(PASSENGER_AIRBAG_CENTER, 5.4, DETAIL_WIDTH),
    ...offCaption,
  ],
  'passenger-airbag-on': [
    ...passenger,
    ...fillCircle(PASSENGER_AIRBAG_CENTER, 4.2),
    ...drawCaption('ON', 12),
  ],
  'seat-belt': positionArtwork(seatBelt, CENTER, { scale: 1.1 }),
  'rear-seat-belt': [
    ...[4, 12, 20].flatMap((x) => positionArtwork(beltedFigure, [x, 8])),
    ...drawText('REAR', [12, 19.6], { width: 19, height: 5.8 }),
  ],
};
