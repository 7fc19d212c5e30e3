// Renders the launcher, splash and web icons from the app mark.
// Usage: npx tsx scripts/artwork/buildAppIcons.ts

import { appMark } from '../../catalog/artwork';
import { TILE_COLORS } from '../../src/theme/palette';
import { renderInFrame, writePng } from './png';

const MARK_COLOR = '#fbbf24';
const BACKGROUND_COLOR = TILE_COLORS.background;

interface IconSpec {
  outputPath: string;
  size: number;
  /** Width of the mark as a fraction of `size`. The mark fits in a circle of this diameter. */
  markScale: number;
  background?: string;
}

const ICON_SPECS: IconSpec[] = [
  { outputPath: 'assets/icon.png', size: 1024, markScale: 0.74, background: BACKGROUND_COLOR },
  // Android's safe zone is a circle of 66/108 (0.61) of the layer's width.
  { outputPath: 'assets/adaptive-icon.png', size: 1024, markScale: 0.52 },
  // Android masks the splash icon to a circle, which the mark fits at this scale.
  { outputPath: 'assets/splash-icon.png', size: 1024, markScale: 0.9 },
  { outputPath: 'assets/favicon.png', size: 48, markScale: 0.9, background: BACKGROUND_COLOR },
  // The safe zone of a maskable web icon is a circle of 0.8 of its width.
  {
    outputPath: 'public/icons/icon-192.png',
    size: 192,
    markScale: 0.7,
    background: BACKGROUND_COLOR,
  },
  {
    outputPath: 'public/icons/icon-512.png',
    size: 512,
    markScale: 0.7,
    background: BACKGROUND_COLOR,
  },
];

function writeIcon({ outputPath, size, markScale, background }: IconSpec): void {
  const markSize = size * markScale;
  const margin = (size - markSize) / 2;
  const mark = renderInFrame(appMark, MARK_COLOR, { x: margin, y: margin, size: markSize });
  writePng(outputPath, mark, { width: size, height: size, background });
}

ICON_SPECS.forEach(writeIcon);
