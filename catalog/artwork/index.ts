import type { Artwork } from '../../src/types/artwork';
import { diyaMark } from './appMark';
import { serializeArtwork } from './geometry/serialize';
import { brandLogos } from './logos';
import { symbols } from './symbols';

function serializeCollection(collection: Record<string, Artwork>): Record<string, Artwork> {
  return Object.fromEntries(
    Object.entries(collection).map(([id, artwork]) => [id, serializeArtwork(artwork)]),
  );
}

export const appMark: Artwork = serializeArtwork(diyaMark);

/** Keyed by lamp id or emergency id. */
export const symbolArtwork: Record<string, Artwork> = serializeCollection(symbols);

/** Keyed by brand id. Not every brand has a logo. */
export const logoArtwork: Record<string, Artwork> = serializeCollection(brandLogos);
