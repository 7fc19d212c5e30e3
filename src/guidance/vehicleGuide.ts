import type { Guidance, Manual } from '../types/guidance';
import type { FuelType, Vehicle } from '../types/vehicle';
import { selectIcons } from './iconSet';
import { findManual } from './manuals';

/** Guidance narrowed to the icons and emergencies of one vehicle. */
export interface VehicleGuide extends Guidance {
  vehicle: Vehicle;
  manual: Manual | null;
}

export function applyEvOverride<T extends { evOverride: object | null }>(
  record: T,
  fuelType: FuelType,
): T {
  return fuelType === 'ev' ? { ...record, ...record.evOverride } : record;
}

export function createVehicleGuide(
  guidance: Guidance,
  manuals: Manual[],
  vehicle: Vehicle,
): VehicleGuide {
  const manual = findManual(manuals, vehicle);
  return {
    ...guidance,
    vehicle,
    manual,
    icons: selectIcons(guidance.icons, vehicle, manual),
    emergencies: guidance.emergencies
      .filter((emergency) => emergency.fuelTypes.includes(vehicle.fuelType))
      .map((emergency) => applyEvOverride(emergency, vehicle.fuelType)),
  };
}
