import type { Manual } from '../types/guidance';
import type { ManualLink, Model, Vehicle, YearRange } from '../types/vehicle';

/** Returns how far `year` is outside `years`: 0 when it is inside, or when either is unknown. */
function getYearDistance(years: YearRange | null, year: number | null): number {
  return years === null || year === null
    ? 0
    : Math.max(0, years.from - year, year - (years.to ?? year));
}

/** Returns the manual covering the vehicle's model, fuel and year. An unknown year matches. */
export function findManual(manuals: Manual[], { model, fuelType, year }: Vehicle): Manual | null {
  const manual = manuals.find(
    ({ modelId, fuelTypes, years }) =>
      modelId === model?.id && fuelTypes.includes(fuelType) && getYearDistance(years, year) === 0,
  );
  return manual ?? null;
}

/** Returns the link whose edition is nearest to `year`, the newest on a tie, or null. */
export function findManualLink(model: Model, year: number | null): ManualLink | null {
  const links = [...model.manualLinks].sort(
    (a, b) => getYearDistance(a.years, year) - getYearDistance(b.years, year),
  );
  return links[0] ?? null;
}

/** Returns the link's URL, with the icon's page only if the file is the edition that was read. */
export function getManualPageUrl(link: ManualLink, manuals: Manual[], iconId: string): string {
  const manual = manuals.find(({ url }) => url === link.url);
  const page = manual?.rows.find((row) => row.iconId === iconId)?.manualPage;
  return page ? `${link.url}#page=${page}` : link.url;
}
