import type { Artwork } from '../../../src/types/artwork';
import { strokePath } from '../geometry/shapes';

/** A cloud that is open on the left. Spans about x = 9 to 23 and y = 3 to 21. */
export const exhaustPuff: Artwork = strokePath(
  'M9.6 6.2C11 3.2 15.8 3.2 17 6.4C20.2 5.4 22.8 8.4 21.4 11.2C24 13.6 22 18 18.4 17.2C17.2 21 11.4 21 9.6 17.8',
);
