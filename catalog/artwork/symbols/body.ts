import type { Artwork } from '../../../src/types/artwork';
import { DETAIL_WIDTH, drawBar, OUTLINE_WIDTH, strokePath } from '../geometry/shapes';
import { carSide, carTop } from '../parts/cars';

export const bodySymbols: Record<string, Artwork> = {
  'door-open': [...carTop, ...strokePath('M7.2 8.6L2.4 14.4M16.8 8.6L21.6 14.4', OUTLINE_WIDTH)],
  'boot-open': [...carSide, ...strokePath('M19.2 10.6L23.2 6.2')],
  'bonnet-open': [...carSide, ...strokePath('M7.6 11L2 6.6')],
  'sunroof-open': [
    ...strokePath(
      'M12 1.8C16.5 1.8 18.5 2.9 18.5 5.8V19.2C18.5 21.5 16.5 22.2 12 22.2C7.5 22.2 5.5 21.5 5.5 19.2V5.8C5.5 2.9 7.5 1.8 12 1.8Z',
    ),
    ...strokePath(
      'M3.6 8.6L5.5 7.8Q12 4.6 18.5 7.8L20.4 8.6M5.5 17.6Q12 19.4 18.5 17.6',
      DETAIL_WIDTH,
    ),
    ...drawBar([8, 12], [16, 12], 5.4),
  ],
};
