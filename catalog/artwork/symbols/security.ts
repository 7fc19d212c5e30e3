import { mdiKey, mdiKeyAlert, mdiLock } from '@mdi/js';

import type { Artwork } from '../../../src/types/artwork';
import {
  CENTER,
  drawBar,
  fillPath,
  FINE_WIDTH,
  OUTLINE_WIDTH,
  strokePath,
} from '../geometry/shapes';
import { positionArtwork } from '../geometry/transform';
import { drawText } from '../lettering';
import { CAR_OUTLINE_INTERIOR, carSideOutline } from '../parts/cars';

const key = fillPath(mdiKey);

const nearlyEmptyBattery: Artwork = [
  ...strokePath('M4.6 15H18V21.6H4.6Z', FINE_WIDTH),
  ...drawBar([19.4, 16.8], [19.4, 19.8]),
  ...drawBar([7.2, 16.6], [7.2, 20]),
];

export const securitySymbols: Record<string, Artwork> = {
  immobiliser: [
    ...carSideOutline,
    ...positionArtwork(key, [12.4, 11.8], { scale: 0.54, mirrored: true }),
  ],
  'security-alarm': [
    ...carSideOutline,
    ...positionArtwork(fillPath(mdiLock), CAR_OUTLINE_INTERIOR, { scale: 0.41 }),
  ],
  'key-not-detected': fillPath(mdiKeyAlert),
  'key-battery-low': [...positionArtwork(key, [12, 7], { scale: 0.88 }), ...nearlyEmptyBattery],
  'key-detected': key,
  'ignition-mode': drawText('ACC', CENTER, { width: 23, height: 10.5, strokeWidth: OUTLINE_WIDTH }),
};
