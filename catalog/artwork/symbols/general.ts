import { mdiAlertOutline, mdiInformationOutline, mdiWrench } from '@mdi/js';

import type { Artwork } from '../../../src/types/artwork';
import { CENTER, fillPath, FINE_WIDTH, strokePath } from '../geometry/shapes';
import { positionArtwork } from '../geometry/transform';
import { drawText } from '../lettering';

export const generalSymbols: Record<string, Artwork> = {
  'stop-warning': [
    ...strokePath('M7.4 1H16.6L23 7.4V16.6L16.6 23H7.4L1 16.6V7.4Z', FINE_WIDTH),
    ...drawText('STOP', CENTER, { width: 18, height: 7.6 }),
  ],
  'master-warning': fillPath(mdiAlertOutline),
  'message-waiting': fillPath(mdiInformationOutline),
  'service-due': positionArtwork(fillPath(mdiWrench), CENTER, { scale: 0.9 }),
};
