import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCars } from '../../contexts/CarsContext';
import { useDisplay } from '../../contexts/DisplayContext';
import { formatCarSubtitle, formatCarTitle } from '../../i18n/formatters';
import { getCarGridHref } from '../../services/navigation';
import type { SavedCar } from '../../types/car';
import { ListRow } from '../ui/ListRow';
import { ModalDialog } from '../ui/ModalDialog';

interface Props {
  currentCarId: string | undefined;
  onDismiss: () => void;
}

export function CarSwitcherDialog({ currentCarId, onDismiss }: Props): ReactNode {
  const { strings } = useDisplay();
  const { cars, markCarUsed } = useCars();

  function switchToCar(car: SavedCar): void {
    onDismiss();
    router.replace(getCarGridHref(car));
    markCarUsed(car);
  }

  function openRoute(pathname: string): void {
    onDismiss();
    router.navigate(pathname);
  }

  return (
    <ModalDialog title={strings.grid.switchCar} onDismiss={onDismiss}>
      <View>
        {cars.map((car) => (
          <ListRow
            key={car.id}
            glyph="car-outline"
            title={formatCarTitle(car)}
            subtitle={formatCarSubtitle(car, strings)}
            trailingGlyph={car.id === currentCarId ? 'checkmark' : undefined}
            onPress={() => switchToCar(car)}
          />
        ))}
        <ListRow glyph="add" title={strings.home.addCar} onPress={() => openRoute('/cars/new')} />
        <ListRow
          glyph="search"
          title={strings.grid.anotherCar}
          onPress={() => openRoute('/browse')}
        />
      </View>
    </ModalDialog>
  );
}
