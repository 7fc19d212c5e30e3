import { mdiSnowflake } from '@mdi/js';

import type { Artwork } from '../../../src/types/artwork';
import {
  CENTER,
  drawBar,
  drawDotGrid,
  fillPath,
  FINE_WIDTH,
  OUTLINE_WIDTH,
  PART_WIDTH,
  strokeCircle,
  strokePath,
} from '../geometry/shapes';
import { positionArtwork } from '../geometry/transform';
import { drawText } from '../lettering';
import { batteryOutline, driveBattery } from '../parts/battery';
import { carSideSplitOutline } from '../parts/cars';
import { PUMP_INTERIOR, pumpBodyOutline } from '../parts/fuelPump';
import {
  drawExclamationMark,
  drawLightningBolt,
  drawSignalArcs,
  offCaption,
  sideExclamationMark,
} from '../parts/marks';
import { drawThermometer } from '../parts/thermometer';

/** From the side: ribbed barrel, terminal box, shaft and feet. Spans x = 0 to 17. */
const electricMotor: Artwork = [
  ...strokePath('M5 7H14.6Q16.2 7 16.2 8.6V15.4Q16.2 17 14.6 17H5Q3.8 17 3.8 15.8V8.2Q3.8 7 5 7Z'),
  ...[9.7, 12, 14.3].flatMap((y) => drawBar([6.2, y], [13.8, y], 1.2)),
  ...drawBar([0.2, 12], [3.6, 12]),
  ...drawBar([7.4, 5.3], [12.6, 5.3], 2.4),
  ...fillPath('M5.8 17.4H8.4V20.2H4.2ZM11.6 17.4H14.2L15.8 20.2H11.6Z'),
];

/** Two pins pointing up. The cable joins at (0, 10). */
const plug = fillPath(
  'M-2.7 0H-1.1V3H1.1V0H2.7V3H4V5.6Q4 8.6 1.4 9.2V10H-1.4V9.2Q-4 8.6 -4 5.6V3H-2.7Z',
);

const plugWithCable: Artwork = [
  ...positionArtwork(plug, [16.6, 7], { scale: 1.2, rotation: 90 }),
  ...strokePath('M11 7H5.8A3.6 3.6 0 0 0 5.8 14.2H10.6A3.2 3.2 0 0 1 10.6 20.6H3', OUTLINE_WIDTH),
];

const tortoise: Artwork = [
  ...fillPath('M8 12.6C8.2 5.6 18.4 5.6 18.6 12.6Z'),
  ...fillPath(
    'M8 13.4H18.6L20 14.8H8Q6.4 14.6 5.8 12.6H4.9C3.2 12.6 3.4 9.8 5.6 9.6C7.8 9.5 6.9 12.6 8 13.4Z',
  ),
  ...strokePath('M10 14.6L9.2 16.4M16 14.6L16.8 16.4', 2.2),
];

export const electricSymbols: Record<string, Artwork> = {
  'ev-ready': drawText('READY', CENTER, { width: 23.8, height: 8, strokeWidth: FINE_WIDTH }),
  'ev-battery-low': [
    ...pumpBodyOutline,
    ...drawLightningBolt(PUMP_INTERIOR, 11),
    ...strokePath('M14.5 14H15.6Q17.2 14 17.2 15.6V17.4A1.7 1.7 0 0 0 20.6 17.4V11', FINE_WIDTH),
    ...positionArtwork(plug, [20.6, 7.6], { scale: 0.78 }),
  ],
  'ev-battery-fault': [
    ...positionArtwork(driveBattery, [10, 12], { scale: 1.08 }),
    ...sideExclamationMark,
  ],
  'ev-battery-hot': [...driveBattery, ...drawThermometer([21.4, 11.8], 14.6)],
  'ev-battery-cold': [
    ...positionArtwork(batteryOutline, CENTER, { scale: 1.3 }),
    ...positionArtwork(fillPath(mdiSnowflake), [12, 13.3], { scale: 0.5 }),
  ],
  'ev-battery-disconnected': [
    ...positionArtwork(driveBattery, [12, 16.4], { scale: 0.92 }),
    ...strokePath('M4.4 17H1.4V6.4H7.6L15 1.8M16.4 6.4H22.6V17H19.6', FINE_WIDTH),
    ...drawDotGrid([7.6, 16.4], [6.4], 1.5),
  ],
  'ev-limited-power': [...strokeCircle(CENTER, 10.6), ...positionArtwork(tortoise, [11.9, 11.6])],
  'ev-system-fault': [...carSideSplitOutline, ...drawExclamationMark([12.4, 11], 14, 2.2)],
  'ev-motor-fault': [
    ...positionArtwork(electricMotor, [10, 12], { scale: 1.08 }),
    ...sideExclamationMark,
  ],
  'ev-motor-hot': [...electricMotor, ...drawThermometer([21, 12], 14.6)],
  'ev-charging': [
    ...positionArtwork(driveBattery, [7.8, 11], { scale: 0.92 }),
    ...positionArtwork(plug, [20.4, 8.4], { scale: 0.85 }),
    ...strokePath('M20.4 12V17.6Q20.4 20.8 17.2 20.8H10.6Q7.8 20.8 7.8 18V17', FINE_WIDTH),
  ],
  'ev-plug-connected': plugWithCable,
  'ev-charging-fault': [
    ...positionArtwork(plugWithCable, [9.6, 12], { scale: 0.85 }),
    ...sideExclamationMark,
  ],
  'ev-insulation-fault': [
    ...strokePath('M12 2L23 21H1Z'),
    ...drawLightningBolt([11.8, 13.6], 10.8),
  ],
  'ev-pedestrian-sound': [
    ...fillPath('M3.4 5.4H7L12 1.2V14.8L7 10.6H3.4Z'),
    ...drawSignalArcs([11.4, 8], [3.4, 6.1, 8.8], [-40, 40]),
    ...offCaption,
  ],
  'ev-power-out': [
    ...drawText('V2L', [12, 7], { width: 20, height: 9.4, strokeWidth: PART_WIDTH }),
    ...positionArtwork(plug, [17, 18], { rotation: 90 }),
    ...strokePath('M12.4 18C8 18 7.6 20.4 5.6 20.4Q3.8 20.4 2.8 18'),
  ],
};
