import { router } from 'expo-router';
import { useCallback, useMemo, useState, type ReactNode } from 'react';

import { VehicleGuard, type GuideProps } from '../components/cars/VehicleGuard';
import { LampGrid } from '../components/lamps/LampGrid';
import { LampSearchField } from '../components/lamps/LampSearchField';
import { NoLampResults } from '../components/lamps/NoLampResults';
import { getTile, isEmergencyTile, openTile, type Tile } from '../components/lamps/tile';
import { ActionButton } from '../components/ui/ActionButton';
import { Notice } from '../components/ui/Notice';
import { ScreenFrame } from '../components/ui/ScreenFrame';
import { useDisplay } from '../contexts/DisplayContext';
import { useLampSearch } from '../hooks/useLampSearch';
import { getVehicleHref } from '../services/navigation';

function SeveralLights({ guide }: GuideProps): ReactNode {
  const { several } = useDisplay().strings;
  const [litIconIds, setLitIconIds] = useState<string[]>([]);
  const search = useLampSearch(guide);
  const { matches } = search;
  const tiles = useMemo(() => (matches ?? guide.icons).map(getTile), [matches, guide]);

  const handleTilePress = useCallback(
    (tile: Tile) => {
      if (isEmergencyTile(tile)) {
        openTile(tile, guide.vehicle);
        return;
      }
      setLitIconIds((ids) =>
        ids.includes(tile.id) ? ids.filter((id) => id !== tile.id) : [...ids, tile.id],
      );
    },
    [guide],
  );

  function openAnswer(): void {
    const params = { icons: litIconIds.join(',') };
    router.navigate(getVehicleHref('/several-lights/answer', guide.vehicle, params));
  }

  return (
    <ScreenFrame
      hasOwnScrolling
      title={several.title}
      subtitle={several.instruction}
      footer={
        litIconIds.length > 0 && (
          <ActionButton label={several.showAnswer(litIconIds.length)} onPress={openAnswer} />
        )
      }
    >
      <LampSearchField testID="several-search" search={search} />
      <LampGrid
        tiles={tiles}
        isRanked={matches !== null}
        isSearchFocused={search.isFocused}
        checkedIds={litIconIds}
        onTilePress={handleTilePress}
        header={<Notice>{several.selfTest}</Notice>}
        emptyState={<NoLampResults onShowAll={() => search.setQuery('')} />}
      />
    </ScreenFrame>
  );
}

export function SeveralLightsPage(): ReactNode {
  return <VehicleGuard screen={SeveralLights} />;
}
