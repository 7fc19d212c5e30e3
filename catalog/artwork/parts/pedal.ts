import type { Artwork } from '../../../src/types/artwork';
import { CENTER, drawBar, fillPath, PART_WIDTH } from '../geometry/shapes';
import { positionArtwork } from '../geometry/transform';

/** From the side, toe to the left, with the sole on y = 8.6. */
export const shoe: Artwork = fillPath(
  'M0 7Q0 5.6 2 5.3C5.4 4.9 8 3.4 10.4 1Q11 0.5 11.5 1.3Q13.4 3.6 17.4 1.9Q18.6 4.8 18 8.6H13.6V7Q11.2 7.2 9 8.3Q8.2 8.6 7 8.6H2Q0 8.6 0 7Z',
);

const pedal: Artwork = [
  ...drawBar([0.4, 10.9], [9.6, 10.9], 2.4),
  ...drawBar([5, 11], [5, 16], PART_WIDTH),
];

export const shoeOnPedal: Artwork = positionArtwork([...shoe, ...pedal], CENTER, { rotation: 32 });
