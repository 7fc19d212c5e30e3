import type { Artwork } from '../../../src/types/artwork';
import { drawBar, strokePath } from '../geometry/shapes';
import { drawLightningBolt } from './marks';

/** Spans x = 1 to 17 and y = 5 to 19, which leaves room for a mark on its right. */
export const batteryOutline: Artwork = [
  ...strokePath('M1.6 7.8H16.4V18.2H1.6Z'),
  ...drawBar([3.2, 6.2], [6.8, 6.2], 2.4),
  ...drawBar([11.2, 6.2], [14.8, 6.2], 2.4),
];

/** The lightning bolt distinguishes the high-voltage battery from the 12 V battery. */
export const driveBattery: Artwork = [...batteryOutline, ...drawLightningBolt([9, 13], 7.8)];
