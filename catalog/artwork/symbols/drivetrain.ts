import type { Artwork } from '../../../src/types/artwork';
import {
  CENTER,
  drawArrowhead,
  drawBar,
  drawDotGrid,
  fillCircle,
  fillPath,
  FINE_WIDTH,
  getPolarPoint,
  OUTLINE_WIDTH,
  PART_WIDTH,
  strokeCircle,
  strokePath,
} from '../geometry/shapes';
import { positionArtwork } from '../geometry/transform';
import { drawText } from '../lettering';
import { drawCross, drawExclamationMark, sideExclamationMark } from '../parts/marks';
import { shoeOnPedal } from '../parts/pedal';
import { drawThermometer } from '../parts/thermometer';

const GEAR_TOOTH_ANGLES = [18, 54, 90, 126, 162, 198, 234, 270, 306, 342];

const gearWheel: Artwork = [
  ...strokeCircle(CENTER, 7.9, OUTLINE_WIDTH),
  ...GEAR_TOOTH_ANGLES.flatMap((angle) =>
    drawBar(getPolarPoint(CENTER, 8, angle), getPolarPoint(CENTER, 10.9, angle), 3.1),
  ),
];

const wheel = fillPath('M1 0H3Q4 0 4 1V6.4Q4 7.4 3 7.4H1Q0 7.4 0 6.4V1Q0 0 1 0Z');

/** Four wheels from above, on axles at y = 5.5 and y = 18.5. */
function drawWheels(leftX: number, rightX: number): Artwork {
  return [leftX, rightX].flatMap((x) => [
    ...positionArtwork(wheel, [x, 5.5]),
    ...positionArtwork(wheel, [x, 18.5]),
  ]);
}

function drawDrivetrain(leftX: number, rightX: number): Artwork {
  const shaftX = (leftX + rightX) / 2;
  return [
    ...drawWheels(leftX, rightX),
    ...strokePath(`M${leftX} 5.5H${rightX}M${leftX} 18.5H${rightX}M${shaftX} 5.5V18.5`),
    ...drawDotGrid([shaftX], [5.5, 18.5], 2),
  ];
}

export const drivetrainSymbols: Record<string, Artwork> = {
  'four-wheel-drive': drawDrivetrain(4.5, 19.5),
  'four-wheel-low': drawText('4LO', CENTER, {
    width: 22.5,
    height: 11,
    strokeWidth: OUTLINE_WIDTH,
  }),
  'four-wheel-fault': [...drawDrivetrain(3.2, 17.2), ...sideExclamationMark],
  'diff-lock': [
    ...drawWheels(3.6, 20.4),
    ...strokePath('M4 5.5H20M12 5.5V13.4M4 18.5H7.4M16.6 18.5H20'),
    ...fillCircle([12, 5.5], 2),
    ...drawCross([12, 18.5], 5.6),
  ],
  'transmission-fault': [...gearWheel, ...drawExclamationMark(CENTER, 10)],
  'transmission-hot': [...gearWheel, ...drawThermometer([12.4, 12], 11)],
  'clutch-hot': [
    ...drawBar([0.5, 12], [5, 12], 2.4),
    ...drawBar([5.8, 3.5], [5.8, 20.5], 2.4),
    ...drawBar([9.8, 3.5], [9.8, 20.5], 2.4),
    ...drawBar([10.6, 12], [15.1, 12], 2.4),
    ...drawThermometer([20, 12], 16),
  ],
  'press-clutch': [
    ...positionArtwork(shoeOnPedal, [11.4, 14.6], { scale: 1.15 }),
    ...drawText('C', [19.4, 5], { width: 5.6, height: 7.4, strokeWidth: FINE_WIDTH }),
  ],
  'gear-shift': [
    ...drawArrowhead([6.4, 10.6], -90, 6.6),
    ...drawArrowhead([6.4, 13.4], 90, 6.6),
    ...drawText('3', [18, 12], { width: 8.6, height: 14.6, strokeWidth: OUTLINE_WIDTH }),
  ],
  'overdrive-off': [
    ...drawText('O/D', [12, 6.8], { width: 19, height: 8.6, strokeWidth: PART_WIDTH }),
    ...drawText('OFF', [12, 17.2], { width: 19, height: 8.6, strokeWidth: PART_WIDTH }),
  ],
};
