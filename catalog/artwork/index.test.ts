import { symbolArtwork } from '.';
import { measureBounds } from './geometry/bounds';
import { VIEW_BOX_SIZE } from './geometry/shapes';

const ROUNDING_TOLERANCE = 0.02;

describe('symbolArtwork', () => {
  it.each(Object.keys(symbolArtwork))('keeps %s inside the view box', (id) => {
    const { left, top, right, bottom } = measureBounds(symbolArtwork[id]);

    expect(Math.min(left, top)).toBeGreaterThanOrEqual(-ROUNDING_TOLERANCE);
    expect(Math.max(right, bottom)).toBeLessThanOrEqual(VIEW_BOX_SIZE + ROUNDING_TOLERANCE);
  });

  it('shares a drawing only between lamps that are identical on a dashboard', () => {
    const idsByDrawing = new Map<string, string[]>();
    for (const [id, artwork] of Object.entries(symbolArtwork)) {
      const drawing = JSON.stringify(artwork);
      idsByDrawing.set(drawing, [...(idsByDrawing.get(drawing) ?? []), id]);
    }

    expect([...idsByDrawing.values()].filter((ids) => ids.length > 1)).toEqual([
      ['coolant-hot', 'coolant-cold'],
      ['brake-system', 'regen-limited'],
      ['dpf', 'gpf'],
    ]);
  });
});
