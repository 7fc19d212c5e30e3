import type { Emergency, LitColor, Severity, WarningIcon } from '../../types/guidance';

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

export function createTile(entry: WarningIcon | Emergency): Tile {
  return 'severity' in entry
    ? entry
    : { ...entry, litColor: 'red', condition: null, severity: null };
}
