import type { Warning, WarningIcon } from '../types/guidance';
import { compareSeverity, getCanDrive, getManualSeverity } from './severity';
import { applyEvOverride, type VehicleGuide } from './vehicleGuide';

function findCitation({ manual }: VehicleGuide, icon: WarningIcon): Warning['citation'] {
  const row = manual?.rows.find(({ iconId }) => iconId === icon.id);
  if (!manual || !row) {
    return null;
  }
  const manualSeverity = getManualSeverity(row.manualAction);
  return { manual, row, isStricterThanManual: compareSeverity(icon.severity, manualSeverity) < 0 };
}

/** Applies the fuel's override, then the model's, then the fixed first step of a Stop. */
export function resolveWarning(guide: VehicleGuide, icon: WarningIcon): Warning {
  const citation = findCitation(guide, icon);
  const overrideId = citation?.row.overrideId;
  const { summary, stopIf, never, meaning, steps } = {
    ...applyEvOverride(icon, guide.vehicle.fuelType),
    ...(overrideId ? guide.overrides[overrideId] : null),
  };
  return {
    icon,
    canDrive: getCanDrive(icon.severity),
    summary,
    stopIf,
    never,
    meaning,
    steps: icon.severity === 'stop' ? [guide.stopStep, ...steps] : steps,
    citation,
  };
}
