import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { CarSwitcherDialog } from '../components/cars/CarSwitcherDialog';
import { VehicleGuard, type GuideProps } from '../components/cars/VehicleGuard';
import { LampFinder } from '../components/lamps/LampFinder';
import { GlyphButton } from '../components/ui/GlyphButton';
import { ScreenFrame } from '../components/ui/ScreenFrame';
import { useCars } from '../contexts/CarsContext';
import { useDisplay } from '../contexts/DisplayContext';
import { useRouteParam } from '../hooks/useRouteParam';
import { formatCarSubtitle, formatCarTitle, formatVehicle } from '../i18n/formatters';
import { getVehicleHref } from '../services/navigation';

function IconGrid({ guide }: GuideProps): ReactNode {
  const { strings } = useDisplay();
  const { cars } = useCars();
  const carId = useRouteParam('car');
  const [isSwitchingCar, setIsSwitchingCar] = useState(false);

  const { vehicle } = guide;
  const { model } = vehicle;
  const savedCar = cars.find((car) => car.id === carId && car.model === model);
  const details = model && { ...vehicle, model, nickname: savedCar?.nickname ?? null };

  return (
    <ScreenFrame
      hasOwnScrolling
      title={details ? formatCarTitle(details) : strings.grid.anyCar}
      subtitle={details ? formatCarSubtitle(details, strings) : formatVehicle(vehicle, strings)}
      titleAction={{ label: strings.grid.switchCar, onPress: () => setIsSwitchingCar(true) }}
      actions={
        <GlyphButton
          glyph="book-outline"
          label={strings.manual.listTitle}
          onPress={() => router.navigate(getVehicleHref('/manuals', { model }))}
        />
      }
    >
      <LampFinder guide={guide} />
      {isSwitchingCar && (
        <CarSwitcherDialog currentCarId={savedCar?.id} onDismiss={() => setIsSwitchingCar(false)} />
      )}
    </ScreenFrame>
  );
}

export function IconGridPage(): ReactNode {
  return <VehicleGuard screen={IconGrid} />;
}
