import { createContext, useState, type ReactNode } from 'react';

import { useRequiredContext } from '../hooks/useRequiredContext';
import { findCarConflict, sortCars } from '../services/carRules';
import { readCars, writeCar, type StoredCars } from '../services/carStorage';
import { createRecordId, deleteCollection, deleteRecord } from '../services/recordStorage';
import type { CarDetails, SavedCar } from '../types/car';
import { useSettings } from './SettingsContext';

export type SaveError = 'duplicate' | 'limit-reached' | 'read-failed' | 'write-failed';

/** `cars` is sorted with the last used car first. */
interface CarsState extends StoredCars {
  reloadCars(): Promise<void>;
  /** Updates `existingCar`, or adds a car when it is null. Resolves to null on success. */
  saveCar(details: CarDetails, existingCar: SavedCar | null): Promise<SaveError | null>;
  markCarUsed(car: SavedCar): void;
  /** Rejects, changing nothing, when storage fails. */
  deleteCar(carId: string): Promise<void>;
  /** Rejects, changing nothing, when storage fails. */
  deleteAllCars(): Promise<void>;
}

const CarsContext = createContext<CarsState | null>(null);

interface Props {
  initialCars: StoredCars;
  children: ReactNode;
}

export function CarsProvider({ initialCars, children }: Props): ReactNode {
  const { settings, updateSettings } = useSettings();
  const [stored, setStored] = useState(initialCars);
  const cars = sortCars(stored.cars, settings.lastCarId);

  /** Replaces the car `carId` in memory; a null `replacement` removes it. */
  function replaceCar(carId: string, replacement: SavedCar | null): void {
    setStored((current) => {
      const otherCars = current.cars.filter(({ id }) => id !== carId);
      return { ...current, cars: replacement ? [replacement, ...otherCars] : otherCars };
    });
  }

  async function storeAsLastUsed(car: SavedCar): Promise<void> {
    await writeCar(car);
    replaceCar(car.id, car);
    await updateSettings({ lastCarId: car.id });
  }

  async function reloadCars(): Promise<void> {
    setStored(await readCars());
  }

  async function saveCar(
    details: CarDetails,
    existingCar: SavedCar | null,
  ): Promise<SaveError | null> {
    // The duplicate and limit rules need the stored cars, so a failed read is retried first.
    const current = stored.hasReadFailed ? await readCars() : stored;
    if (current.hasReadFailed) {
      return 'read-failed';
    }
    setStored(current);
    const otherCars = current.cars.filter(({ id }) => id !== existingCar?.id);
    const conflict = findCarConflict(details, otherCars);
    if (conflict) {
      return conflict;
    }
    const now = new Date().toISOString();
    try {
      await storeAsLastUsed({
        ...(existingCar ?? { id: createRecordId(), createdAt: now }),
        ...details,
        brandId: details.model.brandId,
        modelId: details.model.id,
        lastUsedAt: now,
      });
      return null;
    } catch {
      return 'write-failed';
    }
  }

  function markCarUsed(car: SavedCar): void {
    // A failed write only leaves the list in its previous order, so it does not interrupt the user.
    storeAsLastUsed({ ...car, lastUsedAt: new Date().toISOString() }).catch(() => undefined);
  }

  async function deleteCar(carId: string): Promise<void> {
    await deleteRecord('car', carId);
    replaceCar(carId, null);
    await updateSettings({ lastCarId: cars.find(({ id }) => id !== carId)?.id ?? null });
  }

  async function deleteAllCars(): Promise<void> {
    await deleteCollection('car');
    setStored({ cars: [], unreadableCount: 0, hasReadFailed: false });
    await updateSettings({ lastCarId: null });
  }

  const state = { ...stored, cars, reloadCars, saveCar, markCarUsed, deleteCar, deleteAllCars };
  return <CarsContext value={state}>{children}</CarsContext>;
}

export function useCars(): CarsState {
  return useRequiredContext(CarsContext, 'CarsProvider');
}
