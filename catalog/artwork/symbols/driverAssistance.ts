import type { Artwork } from '../../../src/types/artwork';
import { drawArrow, drawBar, fillPath, OUTLINE_WIDTH, strokePath } from '../geometry/shapes';
import { positionArtwork } from '../geometry/transform';
import { drawText } from '../lettering';
import { carRear, carTop } from '../parts/cars';
import { drawWisp } from '../parts/fluids';
import { drawSignalArcs, offCaption, sideExclamationMark } from '../parts/marks';
import { shoeOnPedal } from '../parts/pedal';

/** A car from behind, under the upper half of a starburst. */
const collision: Artwork = [
  ...fillPath(
    'M4.4 12.6L0.8 10.6L4.8 8.8L2.8 4L7.8 5.6L8.6 1L12 4.4L15.4 1L16.2 5.6L21.2 4L19.2 8.8L23.2 10.6L19.6 12.6L18.4 9.8Q17.8 8.4 16.2 8.4H7.8Q6.2 8.4 5.6 9.8Z',
  ),
  ...positionArtwork(carRear, [12, 16.3], { scale: 0.82 }),
];

export const driverAssistanceSymbols: Record<string, Artwork> = {
  'forward-collision': collision,
  'forward-collision-off': [...positionArtwork(collision, [12, 8], { scale: 0.7 }), ...offCaption],
  'lane-assist': [
    ...positionArtwork(carRear, [12, 13.4], { scale: 0.66 }),
    ...drawBar([1.2, 21.4], [2.6, 15.8]),
    ...drawBar([3, 14], [4.2, 9.2]),
    ...drawBar([4.6, 7.4], [5.7, 3]),
    ...drawBar([22.8, 21.4], [21.4, 15.8]),
    ...drawBar([21, 14], [19.8, 9.2]),
    ...drawBar([19.4, 7.4], [18.3, 3]),
  ],
  'blind-spot': [
    ...positionArtwork(carTop, [4, 7.6], { scale: 0.64 }),
    ...positionArtwork(carTop, [20.2, 16.4], { scale: 0.64 }),
    ...drawSignalArcs([5.6, 12.4], [3.8, 6.5, 9.2], [-2, 58]),
  ],
  'rear-cross-traffic': [
    ...positionArtwork(carTop, [12, 7.8], { scale: 0.68 }),
    ...drawSignalArcs([9.4, 12.2], [3.4, 6.2], [130, 196]),
    ...drawSignalArcs([14.6, 12.2], [3.4, 6.2], [-16, 50]),
    ...drawArrow([21, 20.8], [2.6, 20.8], 3.6),
  ],
  'driver-attention': [
    ...[6.6, 10.6, 14.6].flatMap((x) => drawWisp([x, 4.8], 5.4)),
    ...fillPath('M3.6 10H17.6V13.6Q17.6 19.4 12 19.4H9.2Q3.6 19.4 3.6 13.6Z'),
    ...strokePath('M17.4 11.4H19A2.3 2.3 0 0 1 19 16H16.6M2.6 21.4H19.4'),
  ],
  'sensor-blocked': [
    ...positionArtwork(carRear, [12, 18.2], { scale: 0.62 }),
    ...drawSignalArcs([12, 15], [4.4, 7.2, 10], [228, 312]),
    ...drawBar([3, 1.8], [21, 1.8]),
  ],
  'parking-sensor': [
    ...drawText('P', [4.6, 9.6], { width: 7.8, height: 12.4, strokeWidth: OUTLINE_WIDTH }),
    ...drawSignalArcs([7, 9.4], [3.9, 6.5, 9.1], [0, 56]),
    ...fillPath('M19.2 11.4H20.2L22.6 19.4H23.6V20.8H15.8V19.4H16.8Z'),
  ],
  'pedal-misuse': [...positionArtwork(shoeOnPedal, [10, 12.4]), ...sideExclamationMark],
};
