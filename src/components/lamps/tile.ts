import { router } from 'expo-router';

import { getVehicleHref } from '../../services/navigation';
import type { Emergency, LitColor, Severity, WarningIcon } from '../../types/guidance';
import type { Vehicle } from '../../types/vehicle';
import { memoize } from '../../utils/memoize';

/** What a tile shows for an icon or an emergency. */
export interface Tile {
  id: string;
  name: string;
  iconAsset: string;
  litColor: LitColor;
  condition: { badge: string } | null;
  /** Null for an emergency. */
  severity: Severity | null;
}

/** Returns the same object for the same `entry`, so that its `LampTile` does not render again. */
export const getTile = memoize((entry: WarningIcon | Emergency): Tile =>
  'severity' in entry ? entry : { ...entry, litColor: 'red', condition: null, severity: null },
);

export function isEmergencyTile(tile: Tile): boolean {
  return tile.severity === null;
}

export function openTile(tile: Tile, vehicle: Vehicle): void {
  const segment = isEmergencyTile(tile) ? 'emergencies' : 'lights';
  router.navigate(getVehicleHref(`/${segment}/${tile.id}`, vehicle));
}
