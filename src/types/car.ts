import type { FuelType, Model, Vehicle } from './vehicle';

/** The stored record of a user's car. */
export interface Car {
  id: string;
  nickname: string | null;
  brandId: string;
  modelId: string;
  fuelType: FuelType;
  year: number | null;
  /** ISO 8601 date-time. */
  createdAt: string;
  /** ISO 8601 date-time. */
  lastUsedAt: string;
}

/** The fields of a car that the user enters. */
export interface CarDetails extends Vehicle {
  model: Model;
  nickname: string | null;
}

/** A stored car joined with its catalog model. */
export type SavedCar = Car & CarDetails;
