import { SEVERITIES, type Severity } from '../../types/guidance';
import type { Tile } from './tile';

export type GridRow = { key: string } & (
  { type: 'heading'; severity: Severity } | { type: 'tiles'; tiles: Tile[] }
);

/** Search results share the first group's keys, so the first keystroke reuses the mounted rows. */
export function createTileRows(tiles: Tile[], columnCount: number, groupIndex = 0): GridRow[] {
  return Array.from({ length: Math.ceil(tiles.length / columnCount) }, (_, rowIndex) => ({
    key: `${groupIndex}-${rowIndex}`,
    type: 'tiles',
    tiles: tiles.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  }));
}

/** Returns a heading and the tile rows for each severity that has tiles. */
export function createGroupedRows(tiles: Tile[], columnCount: number): GridRow[] {
  return SEVERITIES.flatMap((severity, groupIndex): GridRow[] => {
    const groupTiles = tiles.filter((tile) => tile.severity === severity);
    const rows = createTileRows(groupTiles, columnCount, groupIndex);
    return rows.length === 0 ? [] : [{ key: severity, type: 'heading', severity }, ...rows];
  });
}
