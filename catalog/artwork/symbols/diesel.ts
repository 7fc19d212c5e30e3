import type { Artwork } from '../../../src/types/artwork';
import { drawBar, drawDotGrid, FINE_WIDTH, OUTLINE_WIDTH, strokePath } from '../geometry/shapes';
import { positionArtwork } from '../geometry/transform';
import { exhaustPuff } from '../parts/exhaust';
import { drawDrop, drawWave } from '../parts/fluids';
import { fuelPump } from '../parts/fuelPump';
import { drawExclamationMark, sideExclamationMark } from '../parts/marks';
import { drawThermometer } from '../parts/thermometer';

const particulateFilter: Artwork = [
  ...strokePath('M0.9 9.8H3L5.6 6H18.4L21 9.8H23.1M0.9 14.2H3L5.6 18H18.4L21 14.2H23.1'),
  ...drawDotGrid([8.4, 12, 15.6], [9.2, 14.8], 1.05),
  ...drawDotGrid([6.6, 10.2, 13.8, 17.4], [12], 1.05),
];

/** Drops falling into the exhaust flow, above a liquid level. */
const exhaustFluid: Artwork = [
  ...drawDrop([3.6, 5], 5.4),
  ...drawDrop([8.6, 4], 5.4),
  ...strokePath('M1.6 10.2H13.6M1.6 13.6H10', FINE_WIDTH),
  ...positionArtwork(exhaustPuff, [17.6, 10.4], { scale: 0.76 }),
  ...drawWave([12, 20.6], 21, 5),
];

const fuelFilterBowl = strokePath(
  'M0.9 6.6H5.6M18.4 6.6H23.1M5.6 3H18.4V17Q18.4 21 14.4 21H9.6Q5.6 21 5.6 17Z',
);

export const dieselSymbols: Record<string, Artwork> = {
  'glow-plug': strokePath(
    'M1.2 6.4C6.4 6 10 9.4 10 13.8C10 16.4 8.9 17.8 7.4 17.8C5.9 17.8 4.8 16.4 4.8 13.8C4.8 9.6 8.2 6.8 12 6.8C15.8 6.8 19.2 9.6 19.2 13.8C19.2 16.4 18.1 17.8 16.6 17.8C15.1 17.8 14 16.4 14 13.8C14 9.4 17.6 6 22.8 6.4',
    OUTLINE_WIDTH,
  ),
  dpf: particulateFilter,
  'dpf-regenerating': [
    ...positionArtwork(particulateFilter, [8.7, 12], { scale: 0.72 }),
    ...drawThermometer([20.9, 11.6], 14.5),
  ],
  gpf: particulateFilter,
  'def-low': exhaustFluid,
  'def-quality': [
    ...positionArtwork(exhaustFluid, [9.9, 12], { scale: 0.84 }),
    ...sideExclamationMark,
  ],
  'scr-fault': [
    ...strokePath('M1.2 8.6H7.6M1.2 12H10.4M1.2 15.4H7.6'),
    ...exhaustPuff,
    ...drawExclamationMark([15, 12.2], 8.8),
  ],
  'water-in-fuel': [
    ...positionArtwork(fuelPump, [9, 12]),
    ...[5.6, 12, 18.4].flatMap((y) => drawDrop([21, y], 5.4)),
  ],
  'fuel-filter': [
    ...fuelFilterBowl,
    ...[7.3, 10.8, 14.3].flatMap((x) => drawBar([x, 12.4], [x + 2.4, 12.4])),
  ],
};
