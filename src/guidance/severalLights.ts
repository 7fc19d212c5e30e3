import type { Combination, WarningIcon } from '../types/guidance';
import { getRank } from '../utils/rank';
import { compareSeverity } from './severity';
import type { VehicleGuide } from './vehicleGuide';

/** Faults in this many unrelated systems at once suggest a single electrical cause. */
const ELECTRICAL_CAUSE_SYSTEM_COUNT = 3;

export interface Assessment {
  /** The icon whose verdict and steps answer the whole selection. */
  worstIcon: WarningIcon;
  /** The worst state of every other lamp, most urgent first. */
  otherIcons: WarningIcon[];
  combinations: Combination[];
  suggestsElectricalCause: boolean;
}

function findCombinations(guide: VehicleGuide, litIcons: WarningIcon[]): Combination[] {
  return guide.combinations.filter(
    ({ iconIdGroups, resultIconId }) =>
      iconIdGroups.every((group) => litIcons.some(({ id }) => group.includes(id))) &&
      guide.icons.some(({ id }) => id === resultIconId),
  );
}

function countFaultySystems(guide: VehicleGuide, litIcons: WarningIcon[]): number {
  const systemIds = litIcons
    .filter(({ severity }) => severity !== 'info')
    .map(({ lampId }) => guide.relatedLampIds.find((ids) => ids.includes(lampId))?.[0] ?? lampId);
  return new Set(systemIds).size;
}

/** Returns one answer for `litIconIds`, or null when one is unknown: it could be the worst. */
export function assessLights(guide: VehicleGuide, litIconIds: string[]): Assessment | null {
  const litIcons = guide.icons.filter(({ id }) => litIconIds.includes(id));
  if (litIcons.length === 0 || litIcons.length < new Set(litIconIds).size) {
    return null;
  }
  const combinations = findCombinations(guide, litIcons);
  const resultIcons = guide.icons.filter(({ id }) =>
    combinations.some(({ resultIconId }) => resultIconId === id),
  );
  const rankedIcons = [...resultIcons, ...litIcons].sort(
    (a, b) =>
      compareSeverity(a.severity, b.severity) ||
      getRank(guide.urgentIconIds, a.id) - getRank(guide.urgentIconIds, b.id),
  );
  const [worstIcon, ...otherIcons] = rankedIcons.filter(
    (icon, index) => rankedIcons.findIndex(({ lampId }) => lampId === icon.lampId) === index,
  );
  return {
    worstIcon,
    otherIcons,
    combinations,
    suggestsElectricalCause: countFaultySystems(guide, litIcons) >= ELECTRICAL_CAUSE_SYSTEM_COUNT,
  };
}
