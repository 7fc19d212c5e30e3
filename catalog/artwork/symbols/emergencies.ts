import { mdiFire, mdiGasCylinder } from '@mdi/js';

import type { Artwork } from '../../../src/types/artwork';
import { CENTER, fillPath, strokePath } from '../geometry/shapes';
import { positionArtwork } from '../geometry/transform';
import { drawDrop, drawWave, drawWisp } from '../parts/fluids';

/** The lower edge follows the wave beneath it. The two headlamps are holes in the body. */
const submergedCarFront: Artwork = [
  ...strokePath(
    'M5 8.6L6.8 3.8Q7.2 2.8 8.2 2.8H15.8Q16.8 2.8 17.2 3.8L19 8.6M2.4 7.6H4.8M19.2 7.6H21.6',
  ),
  ...fillPath(
    'M3 14.2V10.4Q3 8.2 5.2 8.2H18.8Q21 8.2 21 10.4V14.2Q19.6 14 18.3 14.9Q16.2 16.4 14.1 14.9T9.9 14.9T5.7 14.9Q4.4 14 3 14.2Z' +
      'M5.4 11.6A1.6 1.6 0 0 0 8.6 11.6A1.6 1.6 0 0 0 5.4 11.6Z' +
      'M15.4 11.6A1.6 1.6 0 0 0 18.6 11.6A1.6 1.6 0 0 0 15.4 11.6Z',
  ),
];

/** Dangers that have no dashboard lamp. */
export const emergencySymbols: Record<string, Artwork> = {
  fire: positionArtwork(fillPath(mdiFire), CENTER, { scale: 1.18 }),
  'gas-smell': [
    ...positionArtwork(fillPath(mdiGasCylinder), [6.6, 12], { scale: 1.08 }),
    ...drawWisp([15, 8], 10),
    ...drawWisp([19.8, 8], 10),
  ],
  'fuel-smell': [
    ...drawDrop([6.6, 8.6], 13),
    ...drawWisp([15.4, 9.6], 10.6),
    ...drawWisp([20.2, 9.6], 10.6),
    ...fillPath(
      'M1.6 19.4C1.6 17.6 6 17.2 11.6 17.2S22.4 17.6 22.4 19C22.4 20.2 19.6 20.2 18.4 20.6C17.6 22.4 9 22.6 7.4 21.2C4.6 21 1.6 20.8 1.6 19.4Z',
    ),
  ],
  flood: [...submergedCarFront, ...drawWave([12, 17], 21, 5), ...drawWave([12, 20.8], 21, 5)],
};
