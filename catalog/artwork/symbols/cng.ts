import type { Artwork } from '../../../src/types/artwork';
import { fillPath, FINE_WIDTH, PART_WIDTH, strokePath } from '../geometry/shapes';
import { positionArtwork } from '../geometry/transform';
import { drawText } from '../lettering';
import { drawWisp } from '../parts/fluids';
import { fuelPump, fuelPumpOutline } from '../parts/fuelPump';
import { drawCaption, sideExclamationMark } from '../parts/marks';

/** A horizontal cylinder marked CNG, with its valve on the right. Spans y = 6 to 18. */
const cngCylinder: Artwork = [
  ...strokePath('M5 6.6H16.6C22.2 6.6 22.2 17.4 16.6 17.4H5C-0.6 17.4 -0.6 6.6 5 6.6Z', FINE_WIDTH),
  ...fillPath('M21 11H22.5V9.6H23.9V14.4H22.5V13H21Z'),
  ...drawText('CNG', [10.8, 12], { width: 14.6, height: 6.2 }),
];

export const cngSymbols: Record<string, Artwork> = {
  'cng-mode': cngCylinder,
  'petrol-mode': [
    ...fuelPumpOutline,
    ...drawText('P', [9.2, 14.7], { width: 5.4, height: 8, strokeWidth: FINE_WIDTH }),
  ],
  'cng-low': [...positionArtwork(fuelPump, [12.6, 8], { scale: 0.82 }), ...drawCaption('CNG', 17)],
  'cng-fault': [
    ...drawText('CNG', [9.8, 12], { width: 19, height: 9.4, strokeWidth: PART_WIDTH }),
    ...sideExclamationMark,
  ],
  'cng-leak': [
    ...positionArtwork(cngCylinder, [12, 16.4]),
    ...[7, 12, 17].flatMap((x) => drawWisp([x, 5], 6.4)),
  ],
};
