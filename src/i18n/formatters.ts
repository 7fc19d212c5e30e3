import { getBrand } from '../services/catalog';
import type { CarDetails } from '../types/car';
import type { Emergency, Manual, ModelIcon, Warning } from '../types/guidance';
import type { Language } from '../types/language';
import type { Model, Vehicle } from '../types/vehicle';
import { getStrings } from './languages';
import type { Strings } from './locales/en';

type Part = string | number | null | undefined | false;

/** Joins the non-empty `parts` with `separator`. */
export function joinParts(parts: Part[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}

export function formatModelName(model: Model): string {
  return `${getBrand(model).name} ${model.name}`;
}

export function formatCarTitle({ nickname, model }: CarDetails): string {
  return nickname ?? formatModelName(model);
}

/** Returns the details that `formatCarTitle` leaves out. */
export function formatCarSubtitle(car: CarDetails, strings: Strings): string {
  return formatVehicle(car.nickname === null ? { ...car, model: null } : car, strings);
}

export function formatVehicle({ model, fuelType, year }: Vehicle, strings: Strings): string {
  return joinParts([model && formatModelName(model), strings.fuel[fuelType], year]);
}

function formatEdition(edition: string, language: Language): string {
  const [year, month] = edition.split('-').map(Number);
  if (month === undefined) {
    return edition;
  }
  const options = { month: 'long', year: 'numeric' } as const;
  return new Date(year, month - 1, 15).toLocaleDateString(`${language}-IN`, options);
}

function formatPage({ pageLabel, manualPage }: ModelIcon, strings: Strings): string {
  if (pageLabel !== null) {
    return strings.manual.page(pageLabel);
  }
  return manualPage === null ? strings.manual.pageUnknown : strings.manual.pdfPage(manualPage);
}

/** Returns, for example, "Baleno owner's manual, June 2025, page 4-47". */
export function formatCitation(
  model: Model,
  manual: Manual,
  row: ModelIcon,
  language: Language,
): string {
  const strings = getStrings(language);
  const edition = manual.edition ? formatEdition(manual.edition, language) : strings.manual.undated;
  return [strings.manual.name(model.name), edition, formatPage(row, strings)].join(', ');
}

function formatSteps(steps: string[]): string[] {
  return steps.map((step, index) => `${index + 1}. ${step}`);
}

/** Returns the verdict and steps as plain text, for speech and sharing. */
export function formatWarning(warning: Warning, strings: Strings): string {
  const { icon, canDrive, summary, stopIf, never, steps } = warning;
  return joinParts(
    [
      icon.condition ? `${icon.name} (${icon.condition.badge})` : icon.name,
      `${strings.verdict[canDrive]}: ${summary}`,
      stopIf && `${strings.detail.stopIf} ${stopIf}`,
      never,
      ...formatSteps(steps),
    ],
    '\n',
  );
}

export function formatEmergency({ name, summary, never, steps }: Emergency): string {
  return [name, summary, never, ...formatSteps(steps)].join('\n');
}
