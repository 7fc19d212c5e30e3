import type { Artwork } from '../../../src/types/artwork';
import {
  CENTER,
  drawArrowhead,
  fillPath,
  FINE_WIDTH,
  getPolarPoint,
  OUTLINE_WIDTH,
  strokeArc,
  strokePath,
} from '../geometry/shapes';
import { positionArtwork } from '../geometry/transform';
import { fuelPump } from '../parts/fuelPump';
import { drawCross } from '../parts/marks';

export const fuelSymbols: Record<string, Artwork> = {
  'low-fuel': positionArtwork(fuelPump, CENTER, { scale: 1.1 }),
  'fuel-cap': [
    ...strokeArc([12, 15], 12.4, [228, 300]),
    ...drawArrowhead(getPolarPoint([12, 15], 12.4, 300), 36, 3.8),
    ...fillPath(
      'M4.5 15Q3.5 15 3.5 14V12Q3.5 11 4.5 11H8L9 7.4Q9.2 6.6 10 6.6H14Q14.8 6.6 15 7.4L16 11H19.5Q20.5 11 20.5 12V14Q20.5 15 19.5 15Z',
    ),
    ...strokePath('M7.6 17.2L16.4 16.4M7.6 19.6L16.4 18.8M8.6 21.9L15.4 21.3', FINE_WIDTH),
  ],
  'fuel-cut-off': [
    ...positionArtwork(fuelPump, [8, 12], { scale: 0.95 }),
    ...drawCross([20.4, 12], 5.4, OUTLINE_WIDTH),
  ],
};
