import {
  mdiCarBrakeAbs,
  mdiCarBrakeAlert,
  mdiCarBrakeFluidLevel,
  mdiCarBrakeParking,
  mdiCarBrakeWornLinings,
} from '@mdi/js';

import type { Artwork } from '../../../src/types/artwork';
import { CENTER, fillPath, OUTLINE_WIDTH, PART_WIDTH, strokeCircle } from '../geometry/shapes';
import { positionArtwork } from '../geometry/transform';
import { drawText } from '../lettering';
import { sideExclamationMark } from '../parts/marks';
import { shoe } from '../parts/pedal';
import { drawThermometer } from '../parts/thermometer';

/** The circle and brackets, with the dimensions of the imported brake glyphs. */
const brakeBrackets = fillPath(
  'M3.5 3.5L4.58 4.58A10.5 10.5 0 0 0 4.58 19.42L3.5 20.5A12.05 12.05 0 0 1 3.5 3.5Z' +
    'M20.5 3.5A12.05 12.05 0 0 1 20.5 20.5L19.42 19.42A10.5 10.5 0 0 0 19.42 4.58Z',
);
const brakeFrame: Artwork = [...brakeBrackets, ...strokeCircle(CENTER, 8, OUTLINE_WIDTH)];

export const brakeSymbols: Record<string, Artwork> = {
  'brake-system': fillPath(mdiCarBrakeAlert),
  'brake-fluid': fillPath(mdiCarBrakeFluidLevel),
  'parking-brake': fillPath(mdiCarBrakeParking),
  'epb-fault': [
    ...positionArtwork(fillPath(mdiCarBrakeParking), [10.1, 12], { scale: 0.84 }),
    ...sideExclamationMark,
  ],
  'brake-pad-wear': fillPath(mdiCarBrakeWornLinings),
  'brake-hot': [...brakeFrame, ...drawThermometer([12.4, 12], 11)],
  abs: fillPath(mdiCarBrakeAbs),
  'auto-hold': [
    ...brakeFrame,
    ...drawText('A', [12, 11.4], { width: 8, height: 9.6, strokeWidth: PART_WIDTH }),
  ],
  'press-brake': [
    ...brakeFrame,
    ...positionArtwork(shoe, [12.2, 12.2], { scale: 0.64, rotation: 38 }),
  ],
};
