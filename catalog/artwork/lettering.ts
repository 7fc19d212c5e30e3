import svgpath from 'svgpath';

import type { Artwork } from '../../src/types/artwork';
import { DETAIL_WIDTH, strokePath, type Point } from './geometry/shapes';

/** The center line of one character, from (0, 0) to (`width`, GLYPH_HEIGHT). */
interface Glyph {
  width: number;
  d: string;
}

const GLYPH_HEIGHT = 10;

const GLYPHS: Record<string, Glyph> = {
  A: { width: 7.6, d: 'M0 10L3.5 0H4.1L7.6 10M1.1 7.2H6.5' },
  C: { width: 6, d: 'M6 2.2Q5.6 0 3.1 0Q0 0 0 3.3V6.7Q0 10 3.1 10Q5.6 10 6 7.8' },
  D: { width: 6, d: 'M0 0H2.4Q6 0 6 3.7V6.3Q6 10 2.4 10H0Z' },
  E: { width: 5, d: 'M5 0H0V10H5M0 4.9H4.3' },
  F: { width: 5, d: 'M5 0H0V10M0 5H4.2' },
  G: { width: 6.2, d: 'M6 2Q5.5 0 3.1 0Q0 0 0 3.3V6.7Q0 10 3.1 10Q6.2 10 6.2 7V5.5H3.7' },
  I: { width: 0, d: 'M0 0V10' },
  L: { width: 4.8, d: 'M0 0V10H4.8' },
  M: { width: 8.6, d: 'M0 10V0H0.4L4.3 7.5L8.2 0H8.6V10' },
  N: { width: 6.4, d: 'M0 10V0H0.2L6.2 10H6.4V0' },
  O: { width: 6.4, d: 'M3.2 0Q6.4 0 6.4 3.3V6.7Q6.4 10 3.2 10Q0 10 0 6.7V3.3Q0 0 3.2 0Z' },
  P: { width: 5.8, d: 'M0 10V0H2.8Q5.8 0 5.8 2.9Q5.8 5.8 2.8 5.8H0' },
  R: { width: 6, d: 'M0 10V0H2.9Q5.8 0 5.8 2.75Q5.8 5.5 2.9 5.5H0M3.1 5.5L6 10' },
  S: {
    width: 6,
    d: 'M5.7 1.7Q5.1 0 3 0C1.2 0 0.2 1 0.2 2.5C0.2 5.7 6 4.1 6 7.4C6 9 4.8 10 3 10Q0.6 10 0 8.1',
  },
  T: { width: 6.2, d: 'M0 0H6.2M3.1 0V10' },
  U: { width: 6, d: 'M0 0V6.8Q0 10 3 10Q6 10 6 6.8V0' },
  V: { width: 7, d: 'M0 0L3.3 10H3.7L7 0' },
  Y: { width: 6.6, d: 'M0 0L3.3 5.6L6.6 0M3.3 5.6V10' },
  '0': { width: 5.6, d: 'M2.8 0Q5.6 0 5.6 3.3V6.7Q5.6 10 2.8 10Q0 10 0 6.7V3.3Q0 0 2.8 0Z' },
  '1': { width: 2.6, d: 'M0 1.8L2.6 0V10' },
  '2': { width: 5.6, d: 'M0.1 2.1Q0.4 0 2.8 0Q5.5 0 5.5 2.7C5.5 5.2 1.8 6.8 0 10H5.6' },
  '3': {
    width: 5.6,
    d: 'M0.2 1.6Q0.8 0 2.8 0Q5.3 0 5.3 2.4Q5.3 4.8 2.4 4.8Q5.6 4.8 5.6 7.4Q5.6 10 2.8 10Q0.5 10 0 8.2',
  },
  '4': { width: 7, d: 'M5.3 10V0H4.9L0 7.2H7' },
  '5': {
    width: 5.6,
    d: 'M5.1 0H0.8L0.4 4.4Q1.5 3.8 2.7 3.8Q5.6 3.8 5.6 6.9Q5.6 10 2.7 10Q0.6 10 0 8.4',
  },
  '/': { width: 3.4, d: 'M3.4 0L0 10' },
};

/** Distance between the center lines of adjacent characters, in stroke widths. */
const DEFAULT_SPACING = 1.6;
const KERNED_SPACING: Record<string, number> = {
  AC: 1.35,
  AU: 1.3,
  DY: 1.25,
  EA: 1.4,
  LO: 1.35,
  RT: 1.2,
  TC: 1.35,
  TO: 1.35,
};

interface TextOptions {
  /** Outer width of the whole text. The characters are stretched or condensed to fill it. */
  width: number;
  /** Outer height. */
  height: number;
  strokeWidth?: number;
}

function getGlyph(character: string): Glyph {
  const glyph = GLYPHS[character];
  if (glyph === undefined) {
    throw new Error(`GLYPHS has no entry for character "${character}"`);
  }
  return glyph;
}

function getSpacingAfter(text: string, index: number): number {
  if (index === text.length - 1) {
    return 0;
  }
  return KERNED_SPACING[text.slice(index, index + 2)] ?? DEFAULT_SPACING;
}

/** Returns `text` as one stroked path, centered on the given point. */
export function drawText(
  text: string,
  [centerX, centerY]: Point,
  { width, height, strokeWidth = DETAIL_WIDTH }: TextOptions,
): Artwork {
  const glyphs = [...text].map((character, index) => ({
    ...getGlyph(character),
    spacing: getSpacingAfter(text, index) * strokeWidth,
  }));
  const totalSpacing = glyphs.reduce((sum, glyph) => sum + glyph.spacing, 0);
  const totalGlyphWidth = glyphs.reduce((sum, glyph) => sum + glyph.width, 0);
  const scaleX = (width - strokeWidth - totalSpacing) / totalGlyphWidth;
  const scaleY = (height - strokeWidth) / GLYPH_HEIGHT;

  const top = centerY - (height - strokeWidth) / 2;
  let left = centerX - (width - strokeWidth) / 2;
  let d = '';
  for (const glyph of glyphs) {
    d += svgpath(glyph.d).scale(scaleX, scaleY).translate(left, top).toString();
    left += glyph.width * scaleX + glyph.spacing;
  }
  return strokePath(d, strokeWidth);
}
