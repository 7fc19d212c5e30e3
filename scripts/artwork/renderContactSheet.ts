// Renders every symbol and logo, labelled, at a large size and at tile size, into output/.
// Usage: npx tsx scripts/artwork/renderContactSheet.ts

import path from 'node:path';

import { logoArtwork, symbolArtwork } from '../../catalog/artwork';
import { LAMP_COLORS, TILE_COLORS } from '../../src/theme/palette';
import type { Artwork } from '../../src/types/artwork';
import { readCatalog } from '../catalog/readCatalog';
import { PROJECT_ROOT, renderInFrame, writePng } from './png';

const COLUMN_COUNT = 6;
const CELLS_PER_SHEET = 24;
const LARGE_SIZE = 144;
const TILE_SIZE = 44;
const PADDING = 16;
const LABEL_HEIGHT = 24;
const LABEL_COLOR = '#94a3b8';
const CELL_WIDTH = LARGE_SIZE + TILE_SIZE + 3 * PADDING;
const CELL_HEIGHT = LARGE_SIZE + LABEL_HEIGHT + 2 * PADDING;

interface Cell {
  label: string;
  artwork: Artwork;
  color: string;
}

function renderCell({ label, artwork, color }: Cell, index: number): string {
  const x = (index % COLUMN_COUNT) * CELL_WIDTH;
  const y = Math.floor(index / COLUMN_COUNT) * CELL_HEIGHT;
  const largeFrame = { x: PADDING, y: PADDING, size: LARGE_SIZE };
  const tileFrame = {
    x: LARGE_SIZE + 2 * PADDING,
    y: PADDING + (LARGE_SIZE - TILE_SIZE) / 2,
    size: TILE_SIZE,
  };
  return `<g transform="translate(${x} ${y})">
    <rect width="${CELL_WIDTH}" height="${CELL_HEIGHT}" fill="none" stroke="${TILE_COLORS.border}"/>
    ${renderInFrame(artwork, color, largeFrame)}
    ${renderInFrame(artwork, color, tileFrame)}
    <text x="${PADDING}" y="${CELL_HEIGHT - PADDING}" font-family="Arial, DejaVu Sans, sans-serif" font-size="15" fill="${LABEL_COLOR}">${label}</text>
  </g>`;
}

function writeSheets(filePrefix: string, cells: Cell[]): void {
  const sheetCount = Math.ceil(cells.length / CELLS_PER_SHEET);
  for (let sheetIndex = 0; sheetIndex < sheetCount; sheetIndex += 1) {
    const startIndex = sheetIndex * CELLS_PER_SHEET;
    const sheetCells = cells.slice(startIndex, startIndex + CELLS_PER_SHEET);
    writePng(`output/${filePrefix}-${sheetIndex + 1}.png`, sheetCells.map(renderCell).join(''), {
      width: COLUMN_COUNT * CELL_WIDTH,
      height: Math.ceil(sheetCells.length / COLUMN_COUNT) * CELL_HEIGHT,
      background: TILE_COLORS.background,
    });
  }
}

const { lamps } = readCatalog(path.join(PROJECT_ROOT, 'catalog'));
const colorsByStateId = new Map(
  lamps.flatMap(({ states }) => states).map(({ id, color }) => [id, color]),
);
const symbolCells = Object.entries(symbolArtwork).map(([id, artwork]) => ({
  label: id,
  artwork,
  color: LAMP_COLORS[colorsByStateId.get(id) ?? 'white'],
}));
const logoCells = Object.entries(logoArtwork).map(([id, artwork]) => ({
  label: id,
  artwork,
  color: LAMP_COLORS.white,
}));

writeSheets('symbols', symbolCells);
writeSheets('logos', logoCells);
