import type { Language } from './language';

export const TEXT_SIZES = ['normal', 'large'] as const;
export const RADII_KM = [5, 10, 25] as const;
export const THEME_NAMES = ['light', 'dark'] as const;

export interface Settings {
  textSize: (typeof TEXT_SIZES)[number];
  radiusKm: (typeof RADII_KM)[number];
  lastCarId: string | null;
  /** Null follows the phone. */
  language: Language | null;
  /** Null follows the phone. */
  theme: (typeof THEME_NAMES)[number] | null;
}

export const DEFAULT_SETTINGS: Settings = {
  textSize: 'normal',
  radiusKm: 10,
  lastCarId: null,
  language: null,
  theme: null,
};
