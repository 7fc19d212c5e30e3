import { mdiGasStation } from '@mdi/js';

import type { Artwork } from '../../../src/types/artwork';
import { fillPath, FINE_WIDTH, strokePath, type Point } from '../geometry/shapes';

export const fuelPump: Artwork = fillPath(mdiGasStation);

/** An empty pump body without a hose, to hold a mark centered on PUMP_INTERIOR. */
export const pumpBodyOutline: Artwork = strokePath(
  'M3.5 21V4.6Q3.5 3 5.1 3H12.9Q14.5 3 14.5 4.6V21M2.2 21H15.8',
);
export const PUMP_INTERIOR: Point = [9, 12];

export const fuelPumpOutline: Artwork = [
  ...pumpBodyOutline,
  ...strokePath('M3.5 8.4H14.5'),
  ...strokePath(
    'M14.5 12H16Q17.6 12 17.6 13.6V17.6A1.8 1.8 0 0 0 21.2 17.6V8.2L17.8 4.6M19.4 6.6V9.2L21.2 10.4',
    FINE_WIDTH,
  ),
];
