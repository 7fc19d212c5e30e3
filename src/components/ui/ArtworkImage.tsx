import { Image } from 'expo-image';
import { memo, type ReactNode } from 'react';

import type { Artwork } from '../../types/artwork';
import { renderSvg } from '../../utils/svg';

interface Props {
  artwork: Artwork;
  color: string;
  size: number;
}

/** Draws bundled path data. It is decorative: the parent supplies the accessible name. */
export const ArtworkImage = memo(function ArtworkImage({ artwork, color, size }: Props): ReactNode {
  // expo-image on Android decodes every data URI as base64.
  const uri = `data:image/svg+xml;base64,${btoa(renderSvg(artwork, color, size))}`;
  return (
    <Image
      source={{ uri }}
      // Clears a recycled list cell at once, so that it never shows another lamp's symbol.
      recyclingKey={uri}
      cachePolicy="memory"
      loading="eager"
      accessibilityLabel=""
      aria-hidden
      style={{ width: size, height: size }}
    />
  );
});
