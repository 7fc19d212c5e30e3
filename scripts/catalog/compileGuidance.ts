import { compareSeverity } from '../../src/guidance/severity';
import type { AdviceOverride, Emergency, Guidance, WarningIcon } from '../../src/types/guidance';
import type { Language } from '../../src/types/language';
import {
  EQUIPMENT_TYPES,
  FUEL_TYPES,
  type Equipment,
  type FuelType,
} from '../../src/types/vehicle';
import { getRank } from '../../src/utils/rank';
import {
  PREVALENCES,
  type AdviceSource,
  type CatalogSource,
  type EmergencySource,
  type LampSource,
  type StateSource,
} from './schema';

const FUEL_TYPES_BY_POWERTRAIN: Record<FuelType | Equipment, FuelType[]> = {
  petrol: ['petrol'],
  diesel: ['diesel'],
  ev: ['ev'],
  cng: ['petrol'],
  hybrid: ['petrol'],
  'mild-hybrid': ['petrol', 'diesel'],
};

/** Omits absent fields, so that the result can be spread over the general advice. */
function compileOverride(source: AdviceSource, language: Language): AdviceOverride {
  return {
    ...(source.summary && { summary: source.summary[language] }),
    ...(source.stopIf && { stopIf: source.stopIf[language] }),
    ...(source.never && { never: source.never[language] }),
    ...(source.meaning && { meaning: source.meaning[language] }),
    ...(source.steps && { steps: source.steps.map((step) => step[language]) }),
  };
}

function compileIcon(state: StateSource, lamp: LampSource, language: Language): WarningIcon {
  const { question, powertrains } = lamp;
  const { badge, answer } = state;
  const fuelTypes = powertrains.flatMap((powertrain) => FUEL_TYPES_BY_POWERTRAIN[powertrain]);
  const needsEquipment = !powertrains.includes('petrol') && !powertrains.includes('diesel');
  return {
    id: state.id,
    lampId: lamp.id,
    name: state.name[language],
    iconAsset: lamp.id,
    severity: state.severity,
    litColor: state.color,
    fuelTypes: FUEL_TYPES.filter((fuelType) => fuelTypes.includes(fuelType)),
    equipment: needsEquipment ? EQUIPMENT_TYPES.filter((type) => powertrains.includes(type)) : [],
    brandIds: lamp.brands,
    condition:
      question && badge && answer
        ? {
            question: question[language],
            badge: badge[language],
            answer: answer[language],
            answerIndex: lamp.states.indexOf(state),
          }
        : null,
    lookAlikeLampIds: lamp.lookAlikes,
    manualHint: lamp.manualHint,
    summary: state.summary[language],
    stopIf: state.stopIf?.[language] ?? null,
    never: state.never?.[language] ?? null,
    meaning: state.meaning[language],
    steps: state.steps.map((step) => step[language]),
    evOverride: state.ev ? compileOverride(state.ev, language) : null,
  };
}

function compileEmergency(source: EmergencySource, language: Language): Emergency {
  return {
    id: source.id,
    name: source.name[language],
    iconAsset: source.id,
    fuelTypes: source.fuels,
    summary: source.summary[language],
    never: source.never[language],
    steps: source.steps.map((step) => step[language]),
    evOverride: source.ev ? compileOverride(source.ev, language) : null,
  };
}

/** Returns icons in grid order: by severity, then `leadingIcons`, then prevalence. */
function compileIcons({ lamps, index }: CatalogSource, language: Language): WarningIcon[] {
  return [...lamps]
    .sort((a, b) => getRank(PREVALENCES, a.prevalence) - getRank(PREVALENCES, b.prevalence))
    .flatMap((lamp) => lamp.states.map((state) => compileIcon(state, lamp, language)))
    .sort(
      (a, b) =>
        compareSeverity(a.severity, b.severity) ||
        getRank(index.leadingIcons, a.id) - getRank(index.leadingIcons, b.id),
    );
}

export function compileGuidance(source: CatalogSource, language: Language): Guidance {
  const { index } = source;
  return {
    stopStep: index.stopStep[language],
    icons: compileIcons(source, language),
    overrides: Object.fromEntries(
      source.overrides.map((override) => [override.id, compileOverride(override, language)]),
    ),
    emergencies: [...source.emergencies]
      .sort((a, b) => a.order - b.order)
      .map((emergency) => compileEmergency(emergency, language)),
    combinations: index.combinations.map(({ icons, result, explanation }) => ({
      iconIdGroups: icons,
      resultIconId: result,
      explanation: explanation[language],
    })),
    urgentIconIds: index.urgentIcons,
    relatedLampIds: index.relatedLamps,
  };
}
