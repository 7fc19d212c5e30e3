import type { Car } from '../src/types/car';
import { DEFAULT_SETTINGS, type Settings } from '../src/types/settings';

type StorageEntries = Record<string, string>;

/** Returns format 1 entries with the ids `car-0`, `car-1`…, most recently used first. */
export function createStoredCars(...cars: Partial<Car>[]): StorageEntries {
  const entries = cars.map((car, index) => {
    const timestamp = new Date(Date.UTC(2026, 0, 1) - index * 1000).toISOString();
    const data = {
      nickname: null,
      brandId: 'tata',
      modelId: 'tata-nexon',
      fuelType: 'petrol',
      year: null,
      createdAt: timestamp,
      lastUsedAt: timestamp,
      ...car,
    };
    return [`batti.car.car-${index}`, JSON.stringify({ version: 1, data })];
  });
  return Object.fromEntries(entries);
}

export function createNumberedCars(count: number): StorageEntries {
  return createStoredCars(
    ...Array.from({ length: count }, (_, index) => ({ nickname: `Car ${index}` })),
  );
}

export function createStoredSettings(settings: Partial<Settings>): StorageEntries {
  const data = { ...DEFAULT_SETTINGS, ...settings };
  return { 'batti.settings.settings-0': JSON.stringify({ version: 1, data }) };
}
