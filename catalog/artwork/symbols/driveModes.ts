import { mdiLeaf, mdiRefreshAuto } from '@mdi/js';

import type { Artwork } from '../../../src/types/artwork';
import { CENTER, fillPath, FINE_WIDTH, PART_WIDTH } from '../geometry/shapes';
import { positionArtwork } from '../geometry/transform';
import { drawText } from '../lettering';
import { carSide } from '../parts/cars';
import { offCaption } from '../parts/marks';

const idleStop = fillPath(mdiRefreshAuto);

export const driveModeSymbols: Record<string, Artwork> = {
  'idle-stop': idleStop,
  'idle-stop-off': [...positionArtwork(idleStop, [12, 8], { scale: 0.75 }), ...offCaption],
  'eco-mode': [
    ...positionArtwork(fillPath(mdiLeaf), [12, 6.8], { scale: 0.6 }),
    ...drawText('ECO', [12, 18.2], { width: 20, height: 8.6, strokeWidth: PART_WIDTH }),
  ],
  'sport-mode': drawText('SPORT', CENTER, { width: 23.8, height: 8, strokeWidth: FINE_WIDTH }),
  'terrain-mode': [
    ...positionArtwork(carSide, [12, 9.4], { rotation: 8 }),
    ...fillPath('M1 20.6V17.6L5.4 14.8L9 17.6L12 15.4L15 18.2L17.8 16.4L20.4 18L23 16.2V20.6Z'),
  ],
};
