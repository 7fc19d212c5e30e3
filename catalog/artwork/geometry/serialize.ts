import svgpath from 'svgpath';

import type { Artwork } from '../../../src/types/artwork';

const DECIMAL_PLACES = 2;

/** Writes every command letter and separator: iOS's SVG decoder misreads compact arc flags. */
function serializePathData(d: string): string {
  const commands: string[] = [];
  svgpath(d)
    .abs()
    // Rounding absolute coordinates first keeps errors from accumulating along the path.
    .round(DECIMAL_PLACES)
    .rel()
    .round(DECIMAL_PLACES)
    .iterate(([command, ...parameters]) => {
      commands.push(command + parameters.join(' '));
    });
  return commands.join('').replace(/(^|[^\d])0\./g, '$1.');
}

/** Returns `artwork` in its bundled form: short relative coordinates and separated arc flags. */
export function serializeArtwork(artwork: Artwork): Artwork {
  return artwork.map(({ d, strokeWidth }) =>
    strokeWidth === undefined
      ? { d: serializePathData(d) }
      : { d: serializePathData(d), strokeWidth: Number(strokeWidth.toFixed(DECIMAL_PLACES)) },
  );
}
