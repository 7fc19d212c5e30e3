import { mdiCarParkingLights, mdiHazardLights } from '@mdi/js';

import type { Artwork } from '../../../src/types/artwork';
import {
  CENTER,
  drawArrow,
  drawBar,
  drawDotGrid,
  fillPath,
  FINE_WIDTH,
  getPolarPoint,
  OUTLINE_WIDTH,
  PART_WIDTH,
  strokeCircle,
  strokePath,
  type Point,
} from '../geometry/shapes';
import { positionArtwork } from '../geometry/transform';
import { drawText } from '../lettering';
import { drawExclamationMark, sideExclamationMark } from '../parts/marks';

/** Flat face to the left. Spans x = 10 to 23.5 and y = 4.5 to 19.5. */
const headlamp = strokePath(
  'M12.6 5.6C18 5.6 22.4 8.2 22.4 12C22.4 15.8 18 18.4 12.6 18.4C10.6 16 10.6 8 12.6 5.6Z',
  OUTLINE_WIDTH,
);

const highBeam: Artwork = [
  ...headlamp,
  ...[5.6, 8.8, 12, 15.2, 18.4].flatMap((y) => drawBar([1, y], [8.6, y], PART_WIDTH)),
];
const lowBeam: Artwork = [
  ...headlamp,
  ...[6, 9.9, 13.8, 17.7].flatMap((y) => drawBar([1.4, y + 2.2], [8.5, y - 0.4], PART_WIDTH)),
];

const fogLine = strokePath('M4.2 4C9.6 9.4 0.2 15 5.6 20.6', FINE_WIDTH);

const BULB_CENTER: Point = [12, 12.4];
const BULB_RAY_ANGLES = [-40, 0, 45, 90, 135, 180, 220];

export const lightingSymbols: Record<string, Artwork> = {
  'high-beam': highBeam,
  'low-beam': lowBeam,
  'auto-high-beam': [...highBeam, ...drawText('A', [15.9, 11.8], { width: 5.8, height: 7 })],
  'position-lamps': fillPath(mdiCarParkingLights),
  'daytime-lamps': [...headlamp, ...drawDotGrid([1.6, 4.6, 7.6], [7.4, 12, 16.6], 1.1)],
  'front-fog': [
    ...headlamp,
    ...[7, 11.2, 15.4].flatMap((y) => drawBar([0.9, y + 2.4], [8.8, y - 0.4], PART_WIDTH)),
    ...fogLine,
  ],
  'rear-fog': positionArtwork(
    [
      ...headlamp,
      ...[7.8, 12, 16.2].flatMap((y) => drawBar([0.8, y], [8.9, y], PART_WIDTH)),
      ...fogLine,
    ],
    CENTER,
    { mirrored: true },
  ),
  'headlamp-fault': [
    ...positionArtwork(lowBeam, [9.9, 12.6], { scale: 0.86 }),
    ...sideExclamationMark,
  ],
  'headlamp-levelling': [
    ...positionArtwork(lowBeam, [9.3, 12.6], { scale: 0.82 }),
    ...drawArrow([21.2, 13], [21.2, 3], 3.6),
    ...drawArrow([21.2, 11], [21.2, 21], 3.6),
  ],
  'bulb-failure': [
    ...strokeCircle(BULB_CENTER, 5.8),
    ...drawBar([12, 2.2], [12, 7], 5.4),
    ...drawExclamationMark([12, 12.5], 6.8, PART_WIDTH),
    ...BULB_RAY_ANGLES.flatMap((angle) =>
      drawBar(
        getPolarPoint(BULB_CENTER, 8.1, angle),
        getPolarPoint(BULB_CENTER, 11.2, angle),
        PART_WIDTH,
      ),
    ),
  ],
  'turn-signal': fillPath(
    'M0.4 12L6.6 5.6V9.4H10.8V14.6H6.6V18.4ZM23.6 12L17.4 5.6V9.4H13.2V14.6H17.4V18.4Z',
  ),
  'hazard-lights': fillPath(mdiHazardLights),
};
