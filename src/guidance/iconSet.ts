import type { Manual, WarningIcon } from '../types/guidance';
import type { Vehicle } from '../types/vehicle';

function isFitted(icon: WarningIcon, { model, fuelType }: Vehicle): boolean {
  const hasEquipment =
    icon.equipment.length === 0 ||
    fuelType === 'ev' ||
    icon.equipment.some((equipment) => model?.equipment.includes(equipment));
  const hasBrand = icon.brandIds.length === 0 || icon.brandIds.some((id) => id === model?.brandId);
  return hasEquipment && hasBrand;
}

/** Returns the icons for the vehicle's fuel that it is fitted with or that its manual lists. */
export function selectIcons(
  icons: WarningIcon[],
  vehicle: Vehicle,
  manual: Manual | null,
): WarningIcon[] {
  const manualIconIds = new Set(manual?.rows.map((row) => row.iconId));
  // A row for one state adds the whole lamp, so that a mild state never shows without the worse one.
  const manualLampIds = new Set(
    icons.filter((icon) => manualIconIds.has(icon.id)).map((icon) => icon.lampId),
  );
  return icons.filter(
    (icon) =>
      icon.fuelTypes.includes(vehicle.fuelType) &&
      (isFitted(icon, vehicle) || manualLampIds.has(icon.lampId)),
  );
}

/** Returns every state of the lamp `lampId`, in the order of its question's answers. */
export function getLampStates(icons: WarningIcon[], lampId: string): WarningIcon[] {
  return icons
    .filter((icon) => icon.lampId === lampId)
    .sort((a, b) => (a.condition?.answerIndex ?? 0) - (b.condition?.answerIndex ?? 0));
}

/** Returns the default state of each lamp among `icons` that resembles `icon`. */
export function getLookAlikes(icons: WarningIcon[], icon: WarningIcon): WarningIcon[] {
  return icons.filter(({ id }) => icon.lookAlikeLampIds.includes(id));
}
