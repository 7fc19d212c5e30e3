import type { Manual } from '../types/guidance';
import type { ManualLink, Model, Vehicle, YearRange } from '../types/vehicle';

function containsYear({ from, to }: YearRange, year: number): boolean {
  return year >= from && (to === null || year <= to);
}

/** Returns the manual covering the vehicle's model, fuel and year. An unknown year matches. */
export function findManual(manuals: Manual[], { model, fuelType, year }: Vehicle): Manual | null {
  const manual = manuals.find(
    ({ modelId, fuelTypes, years }) =>
      modelId === model?.id &&
      fuelTypes.includes(fuelType) &&
      (year === null || containsYear(years, year)),
  );
  return manual ?? null;
}

/** Returns the link whose edition covers `year`, otherwise the newest link, otherwise null. */
export function findManualLink(model: Model, year: number | null): ManualLink | null {
  const linkForYear = model.manualLinks.find(
    ({ years }) => year !== null && years !== null && containsYear(years, year),
  );
  return linkForYear ?? model.manualLinks[0] ?? null;
}

/** Returns the link's URL, with the icon's page only if the file is the edition that was read. */
export function getManualPageUrl(link: ManualLink, manuals: Manual[], iconId: string): string {
  const manual = manuals.find(({ url }) => url === link.url);
  const page = manual?.rows.find((row) => row.iconId === iconId)?.manualPage;
  return page ? `${link.url}#page=${page}` : link.url;
}
