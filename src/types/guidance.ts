import type { Equipment, FuelType, YearRange } from './vehicle';

/** Ordered from most to least urgent. */
export const SEVERITIES = ['stop', 'caution', 'info'] as const;
export type Severity = (typeof SEVERITIES)[number];

export type CanDrive = 'no' | 'limited' | 'yes';

export const LIT_COLORS = ['red', 'amber', 'green', 'blue', 'white'] as const;
export type LitColor = (typeof LIT_COLORS)[number];

/** What an owner's manual asks for. `driver` means that the driver corrects the cause. */
export const MANUAL_ACTIONS = [...SEVERITIES, 'driver'] as const;
export type ManualAction = (typeof MANUAL_ACTIONS)[number];

export const MAX_STEP_COUNT = 6;

/** The text of an icon that a fuel type or a model can override. */
export interface Advice {
  summary: string;
  /** Completes the sentence "Stop if …". */
  stopIf: string | null;
  never: string | null;
  meaning: string;
  /** Excludes the fixed first step of a Stop, which `resolveWarning` prepends. */
  steps: string[];
}

export type AdviceOverride = { [Field in keyof Advice]?: NonNullable<Advice[Field]> };

/** One state of one dashboard lamp. */
export interface WarningIcon extends Advice {
  id: string;
  lampId: string;
  name: string;
  /** Key into the symbol artwork. */
  iconAsset: string;
  severity: Severity;
  litColor: LitColor;
  fuelTypes: FuelType[];
  /** When non-empty, a petrol or diesel car needs one of these to have the lamp. */
  equipment: Equipment[];
  /** When non-empty, only these brands have the lamp. */
  brandIds: string[];
  /** Null when the lamp has a single state. */
  condition: { badge: string; question: string; answer: string; answerIndex: number } | null;
  lookAlikeLampIds: string[];
  /** The name that owner's manuals usually print for this lamp. */
  manualHint: string | null;
  evOverride: AdviceOverride | null;
}

/** One icon's entry in one owner's manual. */
export interface ModelIcon {
  iconId: string;
  /** Key into `Guidance.overrides`. */
  overrideId: string | null;
  /** 1-based page index in the PDF. */
  manualPage: number | null;
  /** Page label as printed, for example "4-47". */
  pageLabel: string | null;
  manualAction: ManualAction;
}

export interface Manual {
  modelId: string;
  /** "YYYY" or "YYYY-MM"; null when the manual prints no date. */
  edition: string | null;
  fuelTypes: FuelType[];
  years: YearRange;
  /** The maker's file of exactly this edition, when known. */
  url: string | null;
  rows: ModelIcon[];
}

/** A danger that lights no lamp. Its steps are complete: no fixed step is prepended. */
export interface Emergency {
  id: string;
  name: string;
  iconAsset: string;
  fuelTypes: FuelType[];
  summary: string;
  never: string;
  steps: string[];
  evOverride: AdviceOverride | null;
}

/** Lamps that, lit together, are answered by the icon `resultIconId`. */
export interface Combination {
  /** Matches when at least one icon of every group is lit. */
  iconIdGroups: string[][];
  resultIconId: string;
  explanation: string;
}

/** All guidance in one language. `icons` is in grid order. */
export interface Guidance {
  stopStep: string;
  icons: WarningIcon[];
  overrides: Record<string, AdviceOverride>;
  emergencies: Emergency[];
  combinations: Combination[];
  /** Icons that come first among those of equal severity, most urgent first. */
  urgentIconIds: string[];
  /** Groups of lamp ids that one fault commonly lights together. */
  relatedLampIds: string[][];
}

/** An icon with every override applied for one vehicle. `steps` is complete. */
export interface Warning extends Advice {
  icon: WarningIcon;
  canDrive: CanDrive;
  /** Null when the guidance is general. */
  citation: { manual: Manual; row: ModelIcon; isStricterThanManual: boolean } | null;
}
