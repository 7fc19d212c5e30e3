import { z } from 'zod/v3';

import type { Car, SavedCar } from '../types/car';
import { FUEL_TYPES } from '../types/vehicle';
import { findModel } from './catalog';
import { readRecords, writeRecord } from './recordStorage';

// `passthrough` keeps fields added by a later release when the car is written again.
const carSchema: z.ZodType<Omit<Car, 'id'>> = z
  .object({
    nickname: z.string().nullable(),
    brandId: z.string(),
    modelId: z.string(),
    fuelType: z.enum(FUEL_TYPES),
    year: z.number().int().nullable(),
    createdAt: z.string().datetime(),
    lastUsedAt: z.string().datetime(),
  })
  .passthrough();

export interface StoredCars {
  cars: SavedCar[];
  /** Records left untouched because they are damaged, newer, or name an unknown model. */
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
