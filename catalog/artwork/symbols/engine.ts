import {
  mdiCarBattery,
  mdiCarCoolantLevel,
  mdiCoolantTemperature,
  mdiEngineOutline,
} from '@mdi/js';

import type { Artwork } from '../../../src/types/artwork';
import {
  CENTER,
  DETAIL_WIDTH,
  drawArrow,
  drawBar,
  fillPath,
  FINE_WIDTH,
  OUTLINE_WIDTH,
  PART_WIDTH,
  strokePath,
} from '../geometry/shapes';
import { positionArtwork } from '../geometry/transform';
import { drawText } from '../lettering';
import { carSideOutline } from '../parts/cars';
import { drawDrop, drawWave } from '../parts/fluids';

const oilCan: Artwork = [
  ...strokePath(
    'M4.8 10.2H11.6L13.4 12.2L21 8.4L22.2 9.4M20.4 8.8L15 16.8H4.8V10.2M8.4 10V7.2M6.4 7.2H10.4',
  ),
  ...strokePath('M4.8 10.2L1.6 8.6L0.8 11.6L4.8 13.6', FINE_WIDTH),
  ...drawDrop([22.1, 14.2], 5),
];
const engine = fillPath(mdiEngineOutline);
const coolantTemperature = fillPath(mdiCoolantTemperature);
const horizontalSpanner = fillPath(
  'M-2.77 -1.15A3 3 0 0 1 2.8 -1.1H12A1.1 1.1 0 0 1 12 1.1H2.8A3 3 0 0 1 -2.77 1.15H0L0.6 0L0 -1.15Z',
);

export const engineSymbols: Record<string, Artwork> = {
  'oil-pressure': oilCan,
  'oil-level': [...oilCan, ...drawWave([12, 20.8], 21, 5)],
  'oil-change': [...oilCan, ...positionArtwork(horizontalSpanner, [11.4, 22.2], { scale: 1.1 })],
  'coolant-hot': coolantTemperature,
  'coolant-cold': coolantTemperature,
  'coolant-level': fillPath(mdiCarCoolantLevel),
  'battery-charge': fillPath(mdiCarBattery),
  'check-engine': engine,
  epc: drawText('EPC', CENTER, { width: 22, height: 11, strokeWidth: OUTLINE_WIDTH }),
  'powertrain-fault': [
    ...carSideOutline,
    ...positionArtwork(horizontalSpanner, [13, 12.6], { scale: 0.85 }),
  ],
  'engine-reduced-power': [...engine, ...drawArrow([12.2, 10.7], [12.2, 17.5], 4, 2.2)],
  'air-filter': [
    ...strokePath('M7 2.5H16V21.5H7Z'),
    ...strokePath('M10 3L13.2 6L9.8 9L13.2 12L9.8 15L13.2 18L10 21', DETAIL_WIDTH),
    ...[6.5, 12, 17.5].flatMap((y) => [
      ...drawBar([0.8, y], [5.1, y], PART_WIDTH),
      ...drawArrow([17.8, y], [23.6, y], 3),
    ]),
  ],
};
