import { mdiCarBrakeAlert } from '@mdi/js';

import type { Artwork } from '../../../src/types/artwork';
import {
  CENTER,
  drawArrowhead,
  fillPath,
  FINE_WIDTH,
  getPolarPoint,
  strokeArc,
} from '../geometry/shapes';
import { positionArtwork } from '../geometry/transform';
import { drawText } from '../lettering';
import { driveBattery } from '../parts/battery';
import { CAR_OUTLINE_INTERIOR, carSideOutline } from '../parts/cars';
import { drawExclamationMark } from '../parts/marks';
import { drawThermometer } from '../parts/thermometer';

export const hybridSymbols: Record<string, Artwork> = {
  'hybrid-system': [...carSideOutline, ...drawExclamationMark(CAR_OUTLINE_INTERIOR, 8)],
  'hybrid-hot': [
    ...positionArtwork(carSideOutline, [8.5, 13.4], { scale: 0.7 }),
    ...drawThermometer([20.9, 11.6], 14.5),
  ],
  'hybrid-ev-mode': [
    ...carSideOutline,
    ...drawText('EV', [12.8, 11.4], { width: 9.6, height: 6.6, strokeWidth: FINE_WIDTH }),
  ],
  'regen-active': [
    ...strokeArc(CENTER, 10, [-40, 262]),
    ...drawArrowhead(getPolarPoint(CENTER, 10, 264), 4, 3.8),
    ...positionArtwork(driveBattery, [12, 11.6], { scale: 0.72 }),
  ],
  'regen-limited': fillPath(mdiCarBrakeAlert),
};
