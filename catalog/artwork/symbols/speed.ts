import { mdiCarCruiseControl } from '@mdi/js';

import type { Artwork } from '../../../src/types/artwork';
import {
  CENTER,
  DETAIL_WIDTH,
  drawBar,
  fillCircle,
  fillPath,
  FINE_WIDTH,
  getPolarPoint,
  OUTLINE_WIDTH,
  strokeArc,
  strokeCircle,
  strokePath,
  type Point,
} from '../geometry/shapes';
import { positionArtwork } from '../geometry/transform';
import { drawText } from '../lettering';
import { carRear } from '../parts/cars';
import { drawCaption } from '../parts/marks';

const cruiseDial = fillPath(mdiCarCruiseControl);

const LIMITER_DIAL_CENTER: Point = [12, 10.6];
const LIMITER_TICK_ANGLES = [180, 225, 270, 315, 360];

export const speedSymbols: Record<string, Artwork> = {
  'cruise-control': cruiseDial,
  'adaptive-cruise': [
    ...positionArtwork(carRear, [17.4, 5.4], { scale: 0.6 }),
    ...positionArtwork(cruiseDial, [8.8, 15.2], { scale: 0.8 }),
  ],
  'speed-limiter': [
    ...strokeArc(LIMITER_DIAL_CENTER, 8.6, [158, 382]),
    ...LIMITER_TICK_ANGLES.flatMap((angle) =>
      drawBar(
        getPolarPoint(LIMITER_DIAL_CENTER, 5.8, angle),
        getPolarPoint(LIMITER_DIAL_CENTER, 8.4, angle),
        DETAIL_WIDTH,
      ),
    ),
    ...fillCircle([12, 11.4], 1.8),
    ...strokePath('M12 11.4L14.4 7.6', FINE_WIDTH),
    ...drawCaption('LIM', 15),
  ],
  overspeed: [
    ...strokeCircle(CENTER, 10.4),
    ...drawText('120', [11.8, 12], { width: 14.4, height: 8.4, strokeWidth: FINE_WIDTH }),
  ],
  'traffic-sign': [
    ...strokeCircle([12, 9.6], 8, OUTLINE_WIDTH),
    ...drawText('50', [12, 9.6], { width: 9.4, height: 7 }),
    ...drawBar([12, 18], [12, 23.4]),
  ],
};
