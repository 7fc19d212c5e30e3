import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import type { Artwork } from '../../src/types/artwork';
import { renderSvg } from '../../src/utils/svg';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

interface Frame {
  x: number;
  y: number;
  size: number;
}

interface Canvas {
  width: number;
  height: number;
  /** Transparent when omitted. */
  background?: string;
}

/** Returns an SVG fragment that shows `artwork` in a square whose top left corner is `x`, `y`. */
export function renderInFrame(artwork: Artwork, color: string, { x, y, size }: Frame): string {
  return `<g transform="translate(${x} ${y})">${renderSvg(artwork, color, size)}</g>`;
}

/** Rasterizes `svgFragment` to `outputPath`, which is relative to the project root. */
export function writePng(outputPath: string, svgFragment: string, canvas: Canvas): void {
  const { width, height, background } = canvas;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${svgFragment}</svg>`;
  const absolutePath = path.join(PROJECT_ROOT, outputPath);
  mkdirSync(path.dirname(absolutePath), { recursive: true });
  writeFileSync(absolutePath, new Resvg(svg, { background }).render().asPng());
  console.log(`Wrote ${outputPath}`);
}
