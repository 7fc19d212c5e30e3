import { appMark, logoArtwork, symbolArtwork } from '../../catalog/artwork';
import { compileGuidance } from './compileGuidance';
import { compileSearchData } from './compileSearchData';
import { compileBrands, compileManual, compileModels } from './compileVehicles';
import type { CatalogSource } from './schema';

/** Returns the content of each generated file by name. The app loads each file on first use. */
export function compileCatalog(source: CatalogSource): Record<string, unknown> {
  return {
    'vehicles.json': {
      version: source.index.version,
      brands: compileBrands(source.brands, Object.keys(logoArtwork)),
      models: compileModels(source.brands),
    },
    'manuals.json': source.manuals.map(compileManual),
    'guidance.en.json': compileGuidance(source, 'en'),
    'guidance.hi.json': compileGuidance(source, 'hi'),
    'search.json': compileSearchData(source),
    'artwork.json': { appMark, symbols: symbolArtwork, logos: logoArtwork },
  };
}
