import type { LocalText } from '@/interfaces/locale.interface';
import type {
  CleaningAgent,
  MaterialCode,
  StepKind,
  StopReason,
  Technique,
  TreatedCode,
} from './codes.interface';

export interface StopCondition {
  id: string;
  /** The whole button label, starting with "Stop if". */
  text: LocalText;
  reason: StopReason;
}

export const UNIT_SYSTEMS = ['metric', 'us'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

/** A dose, volume or temperature, authored in each unit system. */
export interface Amount extends Record<UnitSystem, LocalText> {
  label: LocalText;
}

export const GUIDE_SECTIONS = ['opening', 'stage', 'closing'] as const;
export type GuideSection = (typeof GUIDE_SECTIONS)[number];

/** The button labels of a check that asks something other than whether the stain is gone. */
export interface CheckLabels {
  yes: LocalText;
  no: LocalText;
}

export interface Step {
  /** The record id, followed by `.2`, `.3` and so on when the guide repeats the record. */
  id: string;
  section: GuideSection;
  /** Shared by a spot test, its application and their follow-ups. Null in the opening. */
  stageId: string | null;
  /** True for the rinse, airing or check that belongs to the preceding application. */
  isFollowUp: boolean;
  title: LocalText;
  /** One action per line, separated by `\n`. */
  text: LocalText;
  amounts: Amount[];
  kind: StepKind;
  technique: Technique;
  cleaningAgent: CleaningAgent | null;
  /** True for water above 30 °C, a dryer, an iron or steam. */
  usesHeat: boolean;
  warnings: LocalText[];
  stopConditions: StopCondition[];
  timerSeconds: number | null;
  /** The longest that a soak may last. Null for any other step. */
  maxTimerSeconds: number | null;
  checkLabels: CheckLabels | null;
  /** True exactly when kind is 'spot_test'. */
  requiresSpotTest: boolean;
}

export interface Supply extends LocalText {
  id: string;
  /** As in SupplyRecord. An older stored guide has it inside the name. */
  qualifier?: LocalText;
  /** True when only a stage that a check step can skip uses it. */
  optional: boolean;
  /** Null for a tool. */
  agent: CleaningAgent | null;
}

/** An excluded agent that a remaining step would otherwise use. */
export interface Substitution {
  excludedAgent: CleaningAgent;
  /** Null when the stage is omitted or uses plain water. */
  substitute: CleaningAgent | null;
  /** True when an earlier step needs substitute anyway. */
  isReused?: boolean;
}

export interface GuideConditions {
  fresh?: boolean;
  treated?: TreatedCode[];
  heat?: boolean;
}

export interface Guide {
  /** `<stainId>.<variantId>`, followed by `.alternative` after a failed spot test. */
  id: string;
  stainId: string;
  materials: MaterialCode[];
  conditions: GuideConditions;
  immediateAction: LocalText;
  supplies: Supply[];
  substitutions: Substitution[];
  steps: Step[];
  safeAlternativeGuideId: string | null;
  version: number;
}
