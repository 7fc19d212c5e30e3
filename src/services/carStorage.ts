import { enums, integer, nullable, refine, string, type, type Struct } from 'superstruct';

import type { Car, SavedCar } from '../types/car';
import { FUEL_TYPES } from '../types/vehicle';
import { findModel } from './catalog';
import { readRecords, writeRecord } from './recordStorage';

const timestamp = refine(string(), 'timestamp', (text) => !Number.isNaN(Date.parse(text)));

// `type` accepts unknown fields, so those added by a later release survive a rewrite.
const carSchema: Struct<Omit<Car, 'id'>> = type({
  nickname: nullable(string()),
  brandId: string(),
  modelId: string(),
  fuelType: enums(FUEL_TYPES),
  year: nullable(integer()),
  createdAt: timestamp,
  lastUsedAt: timestamp,
});

export interface StoredCars {
  cars: SavedCar[];
  /** Records left untouched because they are corrupt, newer, or name an unknown model. */
  unreadableCount: number;
  hasReadFailed: boolean;
}

export async function readCars(): Promise<StoredCars> {
  try {
    const { records, unreadableCount } = await readRecords('car', carSchema);
    const cars = records.flatMap(({ id, data }) => {
      const model = findModel(data.modelId);
      return model ? [{ ...data, id, model }] : [];
    });
    const unknownModelCount = records.length - cars.length;
    return { cars, unreadableCount: unreadableCount + unknownModelCount, hasReadFailed: false };
  } catch {
    return { cars: [], unreadableCount: 0, hasReadFailed: true };
  }
}

export function writeCar({ id, model, ...data }: SavedCar): Promise<void> {
  return writeRecord('car', id, data);
}
