import { parseYear } from '../services/carRules';
import { findModel } from '../services/catalog';
import { FUEL_TYPES, type FuelType, type Model } from '../types/vehicle';
import { useRouteParam } from './useRouteParam';

interface RouteVehicle {
  model: Model | null;
  /** Null when `fuel` is unknown, or absent while several are possible. */
  fuelType: FuelType | null;
  year: number | null;
  possibleFuelTypes: readonly FuelType[];
  isModelUnknown: boolean;
  isFuelUnknown: boolean;
}

/** Parses the route's `model`, `fuel` and `year` parameters. */
export function useRouteVehicle(): RouteVehicle {
  const modelParam = useRouteParam('model');
  const fuelParam = useRouteParam('fuel');
  const year = parseYear(useRouteParam('year'));

  const model = modelParam === '' ? null : findModel(modelParam);
  const possibleFuelTypes = model?.fuelTypes ?? FUEL_TYPES;
  const isFuelImplied = fuelParam === '' && possibleFuelTypes.length === 1;
  const fuelType = possibleFuelTypes.find((type) => isFuelImplied || type === fuelParam) ?? null;
  return {
    model,
    fuelType,
    year: year.isValid ? year.value : null,
    possibleFuelTypes,
    isModelUnknown: modelParam !== '' && model === null,
    isFuelUnknown: fuelParam !== '' && fuelType === null,
  };
}
