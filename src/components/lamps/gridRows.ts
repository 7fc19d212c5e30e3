import { SEVERITIES, type Severity } from '../../types/guidance';
import type { Tile } from './tile';

export type GridRow = { type: 'heading'; severity: Severity } | { type: 'tiles'; tiles: Tile[] };

export function createTileRows(tiles: Tile[], columnCount: number): GridRow[] {
  return Array.from({ length: Math.ceil(tiles.length / columnCount) }, (_, rowIndex) => ({
    type: 'tiles',
    tiles: tiles.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  }));
}

/** Returns a heading and the tile rows for each severity that has tiles. */
export function createGroupedRows(tiles: Tile[], columnCount: number): GridRow[] {
  return SEVERITIES.flatMap((severity): GridRow[] => {
    const groupTiles = tiles.filter((tile) => tile.severity === severity);
    return groupTiles.length === 0
      ? []
      : [{ type: 'heading', severity }, ...createTileRows(groupTiles, columnCount)];
  });
}
