import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useDisplay } from '../../contexts/DisplayContext';
import { getVehicleHref } from '../../services/navigation';
import type { Vehicle } from '../../types/vehicle';
import { BrokenLinkScreen } from '../ui/BrokenLinkScreen';

export function UnknownLightScreen({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { strings } = useDisplay();
  return (
    <BrokenLinkScreen
      title={strings.errors.iconTitle}
      body={strings.errors.iconBody}
      action={{
        label: strings.grid.showAll,
        onPress: () => router.replace(getVehicleHref('/lights', vehicle)),
      }}
    />
  );
}
