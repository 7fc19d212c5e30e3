import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { CarPickerScreen } from '../components/cars/CarPickerScreen';
import { useBrowsedModels } from '../contexts/BrowsedModelsContext';
import { useDisplay } from '../contexts/DisplayContext';
import { getVehicleHref } from '../services/navigation';
import type { Model } from '../types/vehicle';

export function BrowsePage(): ReactNode {
  const { strings } = useDisplay();
  const { addBrowsedModel } = useBrowsedModels();

  function openGrid(model: Model): void {
    addBrowsedModel(model);
    router.navigate(getVehicleHref('/lights', { model }));
  }

  return <CarPickerScreen title={strings.picker.browseTitle} onSelect={openGrid} />;
}
