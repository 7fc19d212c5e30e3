import { SEVERITIES, type CanDrive, type ManualAction, type Severity } from '../types/guidance';

const CAN_DRIVE_BY_SEVERITY: Record<Severity, CanDrive> = {
  stop: 'no',
  caution: 'limited',
  info: 'yes',
};

export function getCanDrive(severity: Severity): CanDrive {
  return CAN_DRIVE_BY_SEVERITY[severity];
}

/** Sort comparator: negative when `first` is more urgent than `second`. */
export function compareSeverity(first: Severity, second: Severity): number {
  return SEVERITIES.indexOf(first) - SEVERITIES.indexOf(second);
}

/** Returns the mildest severity that satisfies a manual's `action`. */
export function getManualSeverity(action: ManualAction): Severity {
  return action === 'driver' ? 'info' : action;
}
