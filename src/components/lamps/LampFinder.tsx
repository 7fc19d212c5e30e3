import { memo, useCallback, useMemo, useState, type ReactNode } from 'react';

import { useDisplay } from '../../contexts/DisplayContext';
import { useLampSearch } from '../../hooks/useLampSearch';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import type { Severity } from '../../types/guidance';
import type { GuideProps } from '../cars/VehicleGuard';
import { AppText } from '../ui/AppText';
import { DeferredMount } from '../ui/DeferredMount';
import { StatusText } from '../ui/StatusText';
import { GridShortcuts } from './GridShortcuts';
import { LampGrid } from './LampGrid';
import { LampSearchField } from './LampSearchField';
import { HiddenLampResults, NoLampResults } from './NoLampResults';
import { SeverityChips } from './SeverityChips';
import { getTile, isEmergencyTile, openTile, type Tile } from './tile';

/** The search box, severity chips and tiles of the Icon Grid. */
export const LampFinder = memo(function LampFinder({ guide }: GuideProps): ReactNode {
  const { fuel, grid } = useDisplay().strings;
  const [severity, setSeverity] = useState<Severity | null>(null);
  const search = useLampSearch(guide);
  const { matches } = search;
  const { vehicle } = guide;

  const tiles = useMemo(
    () =>
      (matches ?? guide.icons)
        .map(getTile)
        .filter((tile) => severity === null || isEmergencyTile(tile) || tile.severity === severity),
    [matches, guide, severity],
  );

  const handleTilePress = useCallback((tile: Tile) => openTile(tile, vehicle), [vehicle]);

  function clearFilters(): void {
    search.setQuery('');
    setSeverity(null);
  }

  return (
    <>
      <LampSearchField testID="search" search={search} />
      <LampGrid
        tiles={tiles}
        isRanked={matches !== null}
        isSearchFocused={search.isFocused}
        onTilePress={handleTilePress}
        emptyState={
          matches?.length ? (
            <HiddenLampResults onShowMatches={() => setSeverity(null)} />
          ) : (
            <NoLampResults onShowAll={clearFilters} />
          )
        }
        header={
          <>
            <DeferredMount reservedHeight={MIN_TOUCH_SIZE}>
              {() => <SeverityChips selectedSeverity={severity} onSelect={setSeverity} />}
            </DeferredMount>
            <GridShortcuts vehicle={vehicle} />
            <StatusText
              message={matches && tiles.length > 0 ? grid.matchCount(tiles.length) : null}
            />
            {matches === null && guide.manual === null && (
              <AppText size="caption" isSecondary>
                {grid.commonIcons(fuel[vehicle.fuelType])}
              </AppText>
            )}
          </>
        }
      />
    </>
  );
});
