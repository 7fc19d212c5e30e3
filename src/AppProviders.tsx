import { useEffect, useState, type ReactNode } from 'react';

import { BrowsedModelsProvider } from './contexts/BrowsedModelsContext';
import { CarsProvider } from './contexts/CarsContext';
import { DisplayProvider } from './contexts/DisplayContext';
import { ServicesContext, type Services } from './contexts/ServicesContext';
import { SettingsProvider } from './contexts/SettingsContext';
import { readCars, type StoredCars } from './services/carStorage';
import { openSettingsStore, type SettingsStore } from './services/settingsStorage';

interface Props {
  services: Services;
  children: ReactNode;
}

/** Reads storage once and renders `children` afterwards, so that no default state flashes. */
export function AppProviders({ services, children }: Props): ReactNode {
  const [storage, setStorage] = useState<[SettingsStore, StoredCars] | null>(null);

  useEffect(() => {
    Promise.all([openSettingsStore(), readCars()]).then(setStorage);
  }, []);

  if (storage === null) {
    return null;
  }
  const [settingsStore, storedCars] = storage;
  return (
    <ServicesContext value={services}>
      <SettingsProvider store={settingsStore}>
        <CarsProvider initialCars={storedCars}>
          <BrowsedModelsProvider>
            <DisplayProvider>{children}</DisplayProvider>
          </BrowsedModelsProvider>
        </CarsProvider>
      </SettingsProvider>
    </ServicesContext>
  );
}
