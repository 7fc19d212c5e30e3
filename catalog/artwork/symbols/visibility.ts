import { mdiSnowflake } from '@mdi/js';

import type { Artwork } from '../../../src/types/artwork';
import { drawArrowhead, fillCircle, fillPath, FINE_WIDTH, strokePath } from '../geometry/shapes';
import { positionArtwork } from '../geometry/transform';
import { drawText } from '../lettering';

const windscreen = strokePath('M1.8 6Q12 0.6 22.2 6L18.6 14.6Q12 12 5.4 14.6Z');

const risingArrows: Artwork = [7.4, 12, 16.6].flatMap((x) => [
  ...strokePath(
    `M${x} 10.4C${x} 12.4 ${x - 1} 13 ${x - 1} 14.8C${x - 1} 17.4 ${x + 1.6} 18.2 ${x - 0.2} 21.2`,
    FINE_WIDTH,
  ),
  ...drawArrowhead([x, 10.4], -90, 2.8),
]);

export const visibilitySymbols: Record<string, Artwork> = {
  'washer-fluid': [
    ...positionArtwork(windscreen, [12, 16]),
    ...strokePath('M12 16.4V8.4Q12 5 10 3.4M12 8.4Q12 5 14 3.4'),
    ...strokePath(
      'M7.5 2.5Q6.4 2.4 5.4 3M3.5 4.8L3.1 5.9M16.5 2.5Q17.6 2.4 18.6 3M20.5 4.8L20.9 5.9',
    ),
  ],
  'auto-wipers': [
    ...positionArtwork(windscreen, [12, 7.8]),
    ...strokePath('M12 13.6L8.2 5.8'),
    ...fillCircle([12, 13.6], 1.5),
    ...drawText('AUTO', [12, 19.8], { width: 20.5, height: 6.2 }),
  ],
  'front-demister': [
    ...strokePath('M3.9 15.6L1 5.8Q12 0.2 23 5.8L19.8 15.6H18.8'),
    ...risingArrows,
  ],
  'rear-demister': [
    ...strokePath(
      'M3.8 16H2.6Q1.6 16 1.6 15V5Q1.6 4 2.6 4H21.4Q22.4 4 22.4 5V15Q22.4 16 21.4 16H19.2',
    ),
    ...risingArrows,
  ],
  'frost-warning': fillPath(mdiSnowflake),
};
