import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TILE_GAP, useTileLayout } from '../../hooks/useTileLayout';
import { SPACE } from '../../theme/metrics';
import { LongList } from '../ui/LongList';
import { createGroupedRows, createTileRows, type GridRow } from './gridRows';
import { LampTile } from './LampTile';
import { SeverityHeading } from './SeverityHeading';
import { isEmergencyTile, type Tile } from './tile';

/** The rows that fit a small phone. Search results share the screen with the keyboard. */
const INITIAL_ROW_COUNTS = { grouped: 4, ranked: 1 };

interface Props {
  tiles: Tile[];
  /** Keeps the order of `tiles` and tags each with its severity, in place of the three groups. */
  isRanked: boolean;
  isSearchFocused: boolean;
  onTilePress: (tile: Tile) => void;
  /** When defined, icon tiles are checkboxes. */
  checkedIds?: string[];
  header: ReactElement;
  emptyState: ReactElement;
}

function getRowKey(row: GridRow): string {
  return row.key;
}

function getRowType(row: GridRow): string {
  return row.type;
}

export function LampGrid({
  tiles,
  isRanked,
  isSearchFocused,
  onTilePress,
  checkedIds,
  header,
  emptyState,
}: Props): ReactNode {
  const { columnCount, tileWidth } = useTileLayout();
  const rows = useMemo(
    () => (isRanked ? createTileRows(tiles, columnCount) : createGroupedRows(tiles, columnCount)),
    [tiles, isRanked, columnCount],
  );

  const renderRow = useCallback(
    ({ item: row }: { item: GridRow }) =>
      row.type === 'heading' ? (
        <SeverityHeading severity={row.severity} />
      ) : (
        <View style={styles.row}>
          {row.tiles.map((tile, columnIndex) => (
            <LampTile
              // Keyed by column, so that a recycled row updates its tiles and mounts none.
              key={columnIndex}
              testID={`${isEmergencyTile(tile) ? 'emergency' : 'tile'}-${tile.id}`}
              tile={tile}
              width={tileWidth}
              showsSeverity={isRanked}
              isChecked={isEmergencyTile(tile) ? undefined : checkedIds?.includes(tile.id)}
              onPress={onTilePress}
            />
          ))}
        </View>
      ),
    [tileWidth, isRanked, checkedIds, onTilePress],
  );

  return (
    <LongList
      data={rows}
      // A keystroke that leaves the tiles as they are does not reset the list.
      filterKey={tiles.map(({ id }) => id).join()}
      isFilterChangeExpected={isSearchFocused && !isRanked}
      initialRowCount={isRanked ? INITIAL_ROW_COUNTS.ranked : INITIAL_ROW_COUNTS.grouped}
      renderAheadScreenCount={2}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: TILE_GAP, paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
});
