import { mdiCarTireAlert, mdiCarTractionControl } from '@mdi/js';

import type { Artwork } from '../../../src/types/artwork';
import {
  DETAIL_WIDTH,
  fillCircle,
  fillPath,
  FINE_WIDTH,
  PART_WIDTH,
  strokeArc,
  strokePath,
} from '../geometry/shapes';
import { positionArtwork } from '../geometry/transform';
import { drawText } from '../lettering';
import { carSide } from '../parts/cars';
import { offCaption } from '../parts/marks';

const SLOPE_ANGLE = 20;

/** The stability control drawing with shorter skid marks, which leave room for a caption. */
const skiddingCar: Artwork = [
  ...strokePath('M9 4.6L10.2 1.2H16.6L17.8 4.6', DETAIL_WIDTH),
  ...fillPath('M8.3 4.3H18.5V9.2H16.3V8H10.5V9.2H8.3Z'),
  ...[9.4, 17.4].flatMap((x) =>
    strokePath(`M${x} 10.4c-1.6 0.7 -4.8 0.7 -4.8 1.9c0 1.3 4.2 1.3 5.4 2.8`, FINE_WIDTH),
  ),
];

export const chassisSymbols: Record<string, Artwork> = {
  'stability-control': fillPath(mdiCarTractionControl),
  'stability-control-off': [...skiddingCar, ...offCaption],
  'traction-control-off': [
    ...drawText('TCS', [12, 6.8], { width: 19, height: 8.6, strokeWidth: PART_WIDTH }),
    ...drawText('OFF', [12, 17.2], { width: 19, height: 8.6, strokeWidth: PART_WIDTH }),
  ],
  'tyre-pressure': fillPath(mdiCarTireAlert),
  'hill-hold': [
    ...positionArtwork(carSide, [11.4, 10.6], {
      scale: 0.92,
      mirrored: true,
      rotation: -SLOPE_ANGLE,
    }),
    ...fillPath('M1 20L23 12V21H1Z'),
  ],
  'hill-descent': [
    ...positionArtwork(carSide, [13.6, 13.2], { scale: 0.8, rotation: -SLOPE_ANGLE }),
    ...fillPath('M1 22.6L23 14.6V23.2H1Z'),
    ...strokeArc([5.4, 5.6], 4, [140, 400], DETAIL_WIDTH),
    ...strokePath('M5.4 5.9L6.9 3.9', DETAIL_WIDTH),
    ...fillCircle([5.4, 5.9], 1.1),
  ],
};
