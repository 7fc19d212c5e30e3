import type { Artwork, ArtworkPath } from '../types/artwork';

function renderPath({ d, strokeWidth }: ArtworkPath, color: string): string {
  if (strokeWidth === undefined) {
    return `<path d="${d}" fill="${color}"/>`;
  }
  return `<path d="${d}" fill="none" stroke="${color}" stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

/** Returns a standalone SVG document, `size` pixels square, with `color` on every path. */
export function renderSvg(artwork: Artwork, color: string, size: number): string {
  const paths = artwork.map((path) => renderPath(path, color)).join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 24 24">${paths}</svg>`;
}
