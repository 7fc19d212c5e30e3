import type { LocalizedText } from './language';

export const FUEL_TYPES = ['petrol', 'diesel', 'ev'] as const;
export type FuelType = (typeof FUEL_TYPES)[number];

/** Factory equipment that adds lamps to a petrol or diesel car. */
export const EQUIPMENT_TYPES = ['cng', 'hybrid', 'mild-hybrid'] as const;
export type Equipment = (typeof EQUIPMENT_TYPES)[number];

/** Inclusive range of years. `to` is null when the range is open-ended. */
export interface YearRange {
  from: number;
  to: number | null;
}

export interface Helpline {
  number: string;
  kind: 'roadside' | 'customer-care';
}

export interface Brand {
  id: string;
  name: string;
  aliases: string[];
  /** Key into the logo artwork; null selects a lettered badge. */
  logoAsset: string | null;
  roadsideHelpline: Helpline | null;
  /** The word that identifies this brand in a workshop's name. */
  serviceSearchTerm: string;
  serviceLocatorUrl: string | null;
  manualPortalUrl: string | null;
  evManualPortalUrl: string | null;
}

export interface ManualLink {
  url: string;
  /** The edition or production period of the linked manual, when known. */
  note: LocalizedText | null;
  years: YearRange | null;
}

export interface Model {
  id: string;
  brandId: string;
  name: string;
  aliases: string[];
  fuelTypes: FuelType[];
  equipment: Equipment[];
  years: YearRange;
  /** Newest edition first; empty when no link is known. */
  manualLinks: ManualLink[];
}

/** The car that guidance is resolved for. `model` is null for "My car isn't listed". */
export interface Vehicle {
  model: Model | null;
  fuelType: FuelType;
  year: number | null;
}
