import type { Artwork } from '../types/artwork';
import type { Guidance, Manual } from '../types/guidance';
import type { Language } from '../types/language';
import type { SearchData } from '../types/search';
import type { Brand, Model } from '../types/vehicle';

// `npm run catalog` validates and writes these files. Each `require` is inside a function so that
// a file is evaluated on first use, not at start-up.

interface VehicleCatalog {
  version: number;
  brands: Brand[];
  models: Model[];
}

interface ArtworkCatalog {
  appMark: Artwork;
  symbols: Record<string, Artwork>;
  logos: Record<string, Artwork>;
}

export function getVehicleCatalog(): VehicleCatalog {
  return require('../../catalog/generated/vehicles.json');
}

export function getArtworkCatalog(): ArtworkCatalog {
  return require('../../catalog/generated/artwork.json');
}

export function getManuals(): Manual[] {
  return require('../../catalog/generated/manuals.json');
}

export function getGuidance(language: Language): Guidance {
  return language === 'hi'
    ? require('../../catalog/generated/guidance.hi.json')
    : require('../../catalog/generated/guidance.en.json');
}

export function getSearchData(): SearchData {
  return require('../../catalog/generated/search.json');
}

export function findModel(modelId: string): Model | null {
  return getVehicleCatalog().models.find(({ id }) => id === modelId) ?? null;
}

export function getBrand(model: Model): Brand {
  const brand = getVehicleCatalog().brands.find(({ id }) => id === model.brandId);
  if (!brand) {
    throw new Error(`Model "${model.id}" has unknown brandId "${model.brandId}"`);
  }
  return brand;
}
