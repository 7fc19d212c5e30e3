import { useState, type ReactNode } from 'react';

import { CarPickerScreen } from '../components/cars/CarPickerScreen';
import { ManualCard, type ManualEntry } from '../components/manuals/ManualCard';
import { ActionButton } from '../components/ui/ActionButton';
import { EmptyState } from '../components/ui/EmptyState';
import { LongList } from '../components/ui/LongList';
import { ScreenFrame } from '../components/ui/ScreenFrame';
import { useBrowsedModels } from '../contexts/BrowsedModelsContext';
import { useCars } from '../contexts/CarsContext';
import { useDisplay } from '../contexts/DisplayContext';
import { useRouteVehicle } from '../hooks/useRouteVehicle';
import { formatCarSubtitle, formatCarTitle, formatModelName } from '../i18n/formatters';
import type { Model } from '../types/vehicle';

/** Returns saved cars, then browsed models, with the entries for `focusedModel` moved first. */
function useManualEntries(focusedModel: Model | null): ManualEntry[] {
  const { strings } = useDisplay();
  const { cars } = useCars();
  const { browsedModels } = useBrowsedModels();

  const carEntries = cars.map((car) => ({
    title: formatCarTitle(car),
    subtitle: formatCarSubtitle(car, strings),
    model: car.model,
    year: car.year,
  }));
  const modelEntries = [...new Set(focusedModel ? [focusedModel, ...browsedModels] : browsedModels)]
    .filter((model) => !cars.some((car) => car.model === model))
    .map((model) => ({
      title: formatModelName(model),
      subtitle: strings.manual.browsed,
      model,
      year: null,
    }));
  return [...carEntries, ...modelEntries].sort(
    (a, b) => Number(b.model === focusedModel) - Number(a.model === focusedModel),
  );
}

export function ManualsPage(): ReactNode {
  const { manual } = useDisplay().strings;
  const { addBrowsedModel } = useBrowsedModels();
  const [focusedModel, setFocusedModel] = useState(useRouteVehicle().model);
  const [isPickingModel, setIsPickingModel] = useState(false);
  const entries = useManualEntries(focusedModel);

  function showModel(model: Model): void {
    addBrowsedModel(model);
    setFocusedModel(model);
    setIsPickingModel(false);
  }

  if (isPickingModel) {
    return (
      <CarPickerScreen
        title={manual.findAnother}
        onSelect={showModel}
        onCancel={() => setIsPickingModel(false)}
      />
    );
  }
  return (
    <ScreenFrame
      hasOwnScrolling
      title={manual.listTitle}
      footer={
        <ActionButton
          glyph="search"
          label={manual.findAnother}
          onPress={() => setIsPickingModel(true)}
        />
      }
    >
      <LongList
        data={entries}
        renderItem={({ item }) => <ManualCard {...item} />}
        ListEmptyComponent={
          <EmptyState glyph="book-outline" title={manual.emptyTitle} body={manual.empty} />
        }
      />
    </ScreenFrame>
  );
}
