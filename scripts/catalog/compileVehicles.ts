import type { Manual } from '../../src/types/guidance';
import type { Brand, Model } from '../../src/types/vehicle';
import type { BrandSource, ManualSource } from './schema';

function sortByOrder(brands: BrandSource[]): BrandSource[] {
  return [...brands].sort((first, second) => first.order - second.order);
}

export function compileBrands(brands: BrandSource[], logoIds: string[]): Brand[] {
  return sortByOrder(brands).map((brand) => ({
    id: brand.id,
    name: brand.name,
    aliases: brand.aliases,
    logoAsset: logoIds.includes(brand.id) ? brand.id : null,
    roadsideHelpline: brand.helpline && {
      number: brand.helpline.number,
      kind: brand.helpline.kind,
    },
    serviceSearchTerm: brand.serviceSearchTerm,
    serviceLocatorUrl: brand.serviceLocatorUrl,
    manualPortalUrl: brand.manualPortalUrl,
    evManualPortalUrl: brand.evManualPortalUrl ?? null,
  }));
}

export function compileModels(brands: BrandSource[]): Model[] {
  return sortByOrder(brands).flatMap((brand) =>
    [...brand.models]
      .sort((first, second) => first.name.localeCompare(second.name, 'en', { numeric: true }))
      .map((model) => ({
        id: model.id,
        brandId: brand.id,
        name: model.name,
        aliases: model.aliases,
        fuelTypes: model.fuels,
        equipment: model.equipment,
        years: model.years,
        manualLinks: model.manualLinks.map(({ url, note, years }) => ({
          url,
          note: note ?? null,
          years: years ?? null,
        })),
      })),
  );
}

export function compileManual(manual: ManualSource): Manual {
  return {
    modelId: manual.model,
    edition: manual.edition,
    fuelTypes: manual.fuels,
    years: manual.years,
    url: manual.url,
    rows: manual.rows.map((row) => ({
      iconId: row.icon,
      overrideId: row.override ?? null,
      manualPage: row.pdfPage,
      pageLabel: row.page,
      manualAction: row.action,
    })),
  };
}
